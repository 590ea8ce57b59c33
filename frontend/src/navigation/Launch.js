import { useEffect, useState } from 'react';
import { NotLoaded } from '../components/common/Placeholder';
import { useRemote } from '../hooks/useRemote';
import { useSafeUse } from '../hooks/useSafeUse';
import strings from '../i18n/strings';
import SafeUseScreen from '../screens/SafeUseScreen';
import { loadApp } from './loadApp';

// Long enough for the prompt to be drawn, and much shorter than it takes to read.
const HEAD_START_MS = 50;

/**
 * The safe-use prompt, and then the app. The prompt is drawn first. While it is being read, the
 * sign-in is restored and Home is rendered out of sight, so the tap only has to reveal it.
 */
export default function Launch() {
  const safeUse = useSafeUse();
  const [isWarming, setWarming] = useState(false);
  const isAsking = safeUse.lockedSeconds === 0;
  const { isParked } = safeUse;
  const { data: app, error, retry } = useRemote(isWarming || isParked ? loadApp : undefined);

  useEffect(() => {
    const timer = isAsking ? setTimeout(() => setWarming(true), HEAD_START_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isAsking]);

  return (
    <>
      {!isParked && <SafeUseScreen {...safeUse} />}
      {isParked && !app && <NotLoaded failed={error} title={strings.home.failed} onRetry={retry} />}
      {app && <app.default isShown={isParked} />}
    </>
  );
}
