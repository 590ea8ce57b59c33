// react-native-web's announceForAccessibility does nothing, so the page gets a live region.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

/** Has the screen reader say something now. */
export function announce(text) {
  region.textContent = text;
}
