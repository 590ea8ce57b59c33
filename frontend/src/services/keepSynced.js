import { SECOND } from '@hov-declare/core/limits';
import { addNetworkStateListener } from 'expo-network';
import { hasLostWrite } from '../stores/userStores';
import { POLL_INTERVAL, startChecks } from '../utils/freshness';
import { foregroundChanged, isInForeground } from './foreground';
import { clockCorrected, clockJumped, serverNow } from './serverClock';

const RETRY_DELAYS = [1, 2, 4, 8, 15].map((seconds) => seconds * SECOND);
// A read that reaches the server a moment before a start is repeated, but not in a tight loop.
const SHORTEST_DELAY = 250;

// Android reports every change of signal strength, which a moving car causes constantly. And the
// library can stick on either answer, so a real change is only a reason to ask the API.
function onNetworkChange(listener) {
  let last;
  const subscription = addNetworkStateListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (network !== last) listener();
    last = network;
  });
  return () => subscription.remove();
}

/** Reads Home whenever it may be stale, and never in the background. Returns a stop. */
export function keepSynced({ stores, sync }) {
  let timer;
  let askedAt;
  let failures = 0;
  let queued = null;

  function nextDelay() {
    const { home } = stores.home.getState();
    if (failures > 0 && !sync.isReading()) return RETRY_DELAYS[failures - 1];
    const knownUpTo = sync.isReading() || !home ? askedAt : home.asOf;
    const checks = home ? startChecks(home).filter((instant) => instant > knownUpTo) : [];
    const delay = Math.min(knownUpTo + POLL_INTERVAL, ...checks) - serverNow();
    return Math.max(SHORTEST_DELAY, Math.min(delay, POLL_INTERVAL));
  }

  function planNext() {
    clearTimeout(timer);
    if (isInForeground()) timer = setTimeout(sync.refresh, nextDelay());
  }

  function readStarted() {
    askedAt = serverNow();
    planNext();
  }

  function readFinished() {
    const hasFailed =
      stores.connection.getState().offline || hasLostWrite(stores.writes.getState());
    failures = hasFailed ? Math.min(failures + 1, RETRY_DELAYS.length) : 0;
    planNext();
  }

  // Waking a phone gives several reasons to read at once, and one read serves them all.
  function refreshSoon() {
    clearTimeout(timer);
    queued ??= Promise.resolve().then(() => {
      queued = null;
      if (isInForeground()) sync.refresh();
    });
  }

  function distrustClock() {
    sync.markAsUpdating();
    refreshSoon();
  }

  function foregroundChange() {
    sync.profile.expire();
    refreshSoon();
  }

  const stops = [
    sync.readStarted.subscribe(readStarted),
    sync.readFinished.subscribe(readFinished),
    clockCorrected.subscribe(planNext),
    clockJumped.subscribe(distrustClock),
    foregroundChanged.subscribe(foregroundChange),
    onNetworkChange(refreshSoon),
    () => clearTimeout(timer),
  ];
  askedAt = serverNow();
  if (isInForeground() && !sync.isReading()) sync.refresh();
  else planNext();
  return () => stops.forEach((stop) => stop());
}
