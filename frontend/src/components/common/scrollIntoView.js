const MARGIN = 16;

export default function scrollIntoView(view, scrollView) {
  view.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
    scrollView.scrollTo({ y: Math.max(0, top - MARGIN) }),
  );
}
