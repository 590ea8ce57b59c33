import { SECOND } from '@hov-declare/core/limits';
import { addNetworkStateListener } from 'expo-network';
import { foregroundChanged, isInForeground } from './foreground';
import { clockJumped } from './ticker';

// Just under a minute, so that another phone's change is on screen within one.
const POLL_DELAY = 58 * SECOND;
const RETRY_DELAYS = [1, 2, 4, 8, 15].map((seconds) => seconds * SECOND);

/** Refreshes `sync` whenever it may be stale, and never in the background. Returns a stop. */
export function keepSynced(sync) {
  let timer;
  let failures = 0;

  function refreshNow() {
    clearTimeout(timer);
    if (isInForeground()) sync.refresh();
  }

  function planNext() {
    clearTimeout(timer);
    failures = sync.getState().offline ? Math.min(failures + 1, RETRY_DELAYS.length) : 0;
    if (isInForeground()) timer = setTimeout(refreshNow, RETRY_DELAYS[failures - 1] ?? POLL_DELAY);
  }

  // expo-network can stick on either answer, so any word from it is only a reason to ask the API.
  const network = addNetworkStateListener(refreshNow);
  const stops = [
    sync.onRefreshed(planNext),
    foregroundChanged.subscribe(refreshNow),
    clockJumped.subscribe(refreshNow),
    () => network.remove(),
    () => clearTimeout(timer),
  ];
  refreshNow();
  return () => stops.forEach((stop) => stop());
}
