import { useEffect, useEffectEvent } from 'react';

/**
 * While `isWanted`, the browser's Back calls `onBack`. This is for the first screen, where Back
 * would leave the app: it gets a second entry in the history, which is used again each time.
 */
export function useBrowserBack(isWanted, onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isWanted) return undefined;
    if (!history.state?.isSpare) history.pushState({ ...history.state, isSpare: true }, '');
    const listener = () => goBack();
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  }, [isWanted]);
}
