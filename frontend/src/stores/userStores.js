import { createCorridor } from '@hov-declare/core/corridor';
import { createStore } from 'zustand/vanilla';

const storeOf = (state) => createStore(() => state);

/** The toll program, with the `corridor` that reads and writes its clock times. */
export const programState = (program) => ({
  program,
  corridor: program && createCorridor(program),
});

/** What the app holds for one signed-in user, starting from what was `saved` on this phone. */
export const createUserStores = (saved) => ({
  profile: storeOf({ user: saved.user }),
  program: storeOf(programState(saved.program)),
  home: storeOf({ home: saved.home }),
  usualTrips: storeOf({ usualTrips: saved.usualTrips ?? [], lastUsed: saved.lastUsed ?? [] }),
  draft: storeOf({ draft: saved.draft, lastDuration: saved.lastDuration }),
  // Each write stays here from before it is sent until the user has been told its outcome.
  writes: storeOf({ writes: (saved.writes ?? []).map((write) => ({ ...write, stage: 'lost' })) }),
  // `isUpdating` holds from launch, or from a jump of the phone's clock, until Home is read.
  connection: storeOf({ offline: false, isUpdating: true }),
});

/** Whether a write has gone unanswered, and the server has yet to say if it was stored. */
export const hasLostWrite = ({ writes }) => writes.some(({ stage }) => stage === 'lost');
