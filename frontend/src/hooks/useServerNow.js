import { SECOND } from '@hov-declare/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useReducer } from 'react';
import { serverNow } from '../services/serverClock';
import { wakeAt } from '../services/ticker';
import { nextStep } from '../utils/format';
import { nextHomeChange } from '../utils/homeCards';
import { useHome } from './useHome';

/** The server's time, read at each render. While on screen, renders again at `nextChange(now)`. */
export function useServerNow(nextChange = (now) => nextStep(now, 0, SECOND)) {
  const isOnScreen = useIsFocused();
  const [, wake] = useReducer((count) => count + 1, 0);
  const now = serverNow();
  useEffect(() => (isOnScreen ? wakeAt(nextChange(now), wake) : undefined));

  // What was rendered behind the safe-use prompt is brought up to date before it is drawn.
  const catchUp = useEffectEvent(() => {
    if (serverNow() < now || serverNow() >= nextChange(now)) wake();
  });
  useLayoutEffect(() => catchUp(), []);
  return now;
}

/** The server's time, renewed whenever a declaration's state or wording can change. */
export function useStatusNow() {
  const { home, corridor } = useHome();
  return useServerNow((now) => (home ? nextHomeChange(home, now, corridor) : Infinity));
}
