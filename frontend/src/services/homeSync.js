import { createCorridor } from '@hov-declare/core/corridor';
import { declarationFromWire } from '@hov-declare/core/wire';
import { api } from './api';
import { writeCache } from './localCache';
import { currentOffset, restoreOffset } from './serverClock';
import { createSignal } from './signal';

const homeFromWire = ({ vehicles, declarations, otherCover, asOf }) => ({
  vehicles,
  declarations: declarations.map(declarationFromWire),
  otherCover: otherCover.map(({ vehicleId, startAt, endAt }) => ({
    vehicleId,
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
  })),
  asOf: Date.parse(asOf),
});

/**
 * One user's copy of what the server holds, starting from their cache. In its state, `offline`
 * is what the API last showed, `isFresh` that it has answered since launch, and `unconfirmed`
 * that a write went unanswered and Home has not been read since.
 */
export function createHomeSync(userId, { offset, ...cached }) {
  if (offset !== undefined) restoreOffset(offset);
  const [changed, refreshed] = [createSignal(), createSignal()];
  let state = { ...cached, offline: false, isFresh: false };
  let isClosed = false;
  // Reads are numbered as they leave. One that has been overtaken changes nothing.
  let latest = 0;
  let appliedUpTo = 0;
  let settledUpTo = 0;

  function update(changes) {
    if (isClosed) return;
    state = { ...state, ...changes };
    const { user, program, home, draft, lastDuration, unconfirmed } = state;
    writeCache(userId, {
      user,
      program,
      home,
      draft,
      lastDuration,
      unconfirmed,
      offset: currentOffset(),
    });
    changed.emit();
  }

  async function readProfile() {
    const [user, program] = await Promise.all([api.account(), api.program()]);
    return { user, program, corridor: createCorridor(program) };
  }

  // The user and the program seldom change, so they are read once a launch.
  async function read() {
    const profile = state.isFresh ? {} : readProfile();
    const [home, rest] = await Promise.all([api.home(), profile]);
    return { ...rest, home: homeFromWire(home), isFresh: true, unconfirmed: false };
  }

  async function refresh() {
    const number = ++latest;
    const answer = await read().catch(() => null);
    const changes = {
      ...(answer && number > appliedUpTo && answer),
      ...(number > settledUpTo && { offline: !answer }),
    };
    if (answer) appliedUpTo = Math.max(appliedUpTo, number);
    settledUpTo = Math.max(settledUpTo, number);
    if (Object.keys(changes).length > 0) update(changes);
    refreshed.emit();
  }

  /** Sends a write, shows its result through `merge(home, data)`, and then reads Home again. */
  async function write(request, merge) {
    try {
      const { data, serverTime } = await request;
      const { home } = state;
      // A snapshot taken after the write has it already, and perhaps another phone's later one.
      update({
        offline: false,
        ...(home && home.asOf <= serverTime && { home: merge(home, data) }),
      });
      return data;
    } catch (error) {
      if (error.unanswered) update({ offline: true, unconfirmed: true });
      throw error;
    } finally {
      appliedUpTo = settledUpTo = latest;
      if (!isClosed) refresh();
    }
  }

  return {
    getState: () => state,
    subscribe: changed.subscribe,
    onRefreshed: refreshed.subscribe,
    update,
    refresh,
    isReading: () => latest > settledUpTo,
    write,
    close() {
      isClosed = true;
    },
  };
}
