import { createStore } from 'zustand/vanilla';

/** Where the last tap landed. `count` rises each time that the place is to be shielded. */
export const lastTap = createStore(() => ({ place: null, count: 0 }));

/** Shields the place of a press event. Keyboards and screen readers give none. */
export function shieldTap(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  lastTap.setState(({ count }) => ({ place: x || y ? { x, y } : null, count: count + 1 }));
}

/** Shields the same place again, when a tap's slow result changes what is there. */
export const shieldAgain = () => lastTap.setState(({ count }) => ({ count: count + 1 }));
