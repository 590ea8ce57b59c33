// How far Home's snapshot can be trusted. Every change gives 15 minutes' notice, which a poll
// covers, except a cancel just before the start. So a start is believed only once it is read.
import { MINUTE, SECOND } from '@hov-declare/core/limits';

/** Just under a minute, so that another phone's change is on screen within one. */
export const POLL_INTERVAL = 58 * SECOND;
/** How long a card says that it is starting while it waits for the server. */
export const START_WAIT = 2 * SECOND;
// A cancel that was made just before the start may be stored just after it.
const SECOND_CHECK = 4 * SECOND;

/** The instants at which Home is read to confirm a start. */
export const startChecks = ({ declarations, otherCover }) =>
  [...declarations, ...otherCover].flatMap(({ startAt }) => [startAt, startAt + SECOND_CHECK]);

/** The instant from which a snapshot has missed its poll. */
export const staleFrom = (asOf) => asOf + MINUTE + START_WAIT;

/**
 * 'fresh', 'starting', 'updating' or 'unconfirmed', for a card at `now`. `activeSince` is its
 * declaration's start, if the clock says that it is active.
 */
export function freshnessAt(now, { asOf, offline, isUpdating }, activeSince) {
  if (offline) return 'unconfirmed';
  if (activeSince > asOf) return now < activeSince + START_WAIT ? 'starting' : 'unconfirmed';
  return isUpdating || now >= staleFrom(asOf) ? 'updating' : 'fresh';
}
