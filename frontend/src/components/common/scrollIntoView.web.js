export default function scrollIntoView(view) {
  view.style.scrollMargin = '16px';
  view.scrollIntoView({ block: 'nearest' });
}
