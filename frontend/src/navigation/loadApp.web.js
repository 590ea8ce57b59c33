// A browser compiles whatever it loads, so the rest of the app comes after the prompt is drawn.
export const loadApp = () => import('./PreparedApp');
