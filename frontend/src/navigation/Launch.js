import { Activity, useEffect, useState } from 'react';
import Toasts from '../components/Toasts';
import { AuthProvider } from '../context/AuthContext';
import { useSafeUse } from '../hooks/useSafeUse';
import SafeUseScreen from '../screens/SafeUseScreen';
import AppNavigator from './AppNavigator';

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

  useEffect(() => {
    const timer = isAsking ? setTimeout(() => setWarming(true), HEAD_START_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isAsking]);

  return (
    <>
      {!safeUse.isParked && <SafeUseScreen {...safeUse} />}
      {(isWarming || safeUse.isParked) && (
        <AuthProvider>
          {/* A hidden Activity runs no effects: nothing ticks, speaks or asks for a face. */}
          <Activity mode={safeUse.isParked ? 'visible' : 'hidden'}>
            <AppNavigator />
            <Toasts />
          </Activity>
        </AuthProvider>
      )}
    </>
  );
}
