export default function scrollIntoView(view) {
  view.scrollIntoView({ block: 'nearest' });
}
