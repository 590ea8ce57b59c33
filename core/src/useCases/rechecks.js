// A write that can change a verdict also stores a recheck, which stays until the toll program has
// answered. So neither an outage nor a crash leaves a vehicle with a stale verdict.
import { liveForVehicle } from '../declaration.js';
import { isVerified } from '../vehicle.js';
import { askToll, followVerdict } from './verification.js';

/** How many transponders the toll program is asked about at a time. */
export const RECHECKS_AT_ONCE = 100;

// Where users share a number, the holder goes first, then whoever has declared, then the oldest.
async function inOrderOfClaim({ store, clock }, vehicles) {
  if (vehicles.length < 2) return vehicles;
  const now = clock.now();
  const live = await store.findLiveDeclarations(vehicles[0].transponderNumber, now);
  const rank = (vehicle) =>
    2 * isVerified(vehicle) + Boolean(liveForVehicle(live, vehicle.id, now));
  return vehicles.sort((a, b) => rank(b) - rank(a) || (a.id < b.id ? -1 : 1));
}

async function recheckSharing(context, vehicles) {
  const ordered = await inOrderOfClaim(context, vehicles);
  const verdicts = await Promise.all(ordered.map((vehicle) => askToll(context, vehicle)));
  const answered = [];
  for (const [at, vehicle] of ordered.entries()) {
    answered.push(await followVerdict(context, vehicle, verdicts[at]));
  }
  return answered.every(Boolean);
}

/** Verifies every vehicle with one of these numbers. Resolves to how many rechecks that settled. */
export async function recheckTransponders(context, numbers) {
  const { store } = context;
  // Read first: a recheck that is stored from here on may be for a change that these answers miss.
  const due = await store.findRechecks('transponderNumber', numbers);
  const byNumber = new Map();
  for (const vehicle of await store.findVehiclesByTransponders(numbers)) {
    const number = vehicle.transponderNumber;
    if (!vehicle.released) byNumber.set(number, [...(byNumber.get(number) ?? []), vehicle]);
  }

  const unanswered = new Set();
  const groups = [...byNumber];
  for (let first = 0; first < groups.length; first += RECHECKS_AT_ONCE) {
    await Promise.all(
      groups.slice(first, first + RECHECKS_AT_ONCE).map(async ([number, vehicles]) => {
        if (!(await recheckSharing(context, vehicles))) unanswered.add(number);
      }),
    );
  }

  const settled = due.filter(({ transponderNumber }) => !unanswered.has(transponderNumber));
  if (settled.length > 0) await store.transaction((tx) => tx.deleteRechecks(settled));
  return settled.length;
}
