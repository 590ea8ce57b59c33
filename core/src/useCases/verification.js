import { isVerified, REJECT_REASONS, samePair } from '../vehicle.js';

/** A vehicle's fields once it is rejected. */
export const rejection = (rejectReason) => ({ verification: 'rejected', rejectReason });

/** The toll program's verdict on a pair, or null if it cannot answer. */
export const askToll = ({ toll }, { transponderNumber, plate, plateState }) =>
  toll.checkPair({ transponderNumber, plate, plateState }).catch(() => null);

/** The vehicle as a verdict leaves it. With no verdict, its last verification stands. */
export function withVerdict(vehicle, verdict) {
  if (!verdict) return vehicle;
  if (verdict.rejectReason) return { ...vehicle, ...rejection(verdict.rejectReason) };
  return { ...vehicle, verification: 'verified', rejectReason: null };
}

/**
 * Clears the way for `user` to have a transponder. Resolves to null if no other user holds it,
 * or if its toll account's owner has just taken it; otherwise to 'held' or 'in_use'.
 */
export async function claimTransponder({ tx, user, now }, transponderNumber, verdict) {
  const findHolder = async () =>
    (await tx.findVehiclesByTransponder(transponderNumber)).find(
      (vehicle) => isVerified(vehicle) && vehicle.userId !== user.id,
    );
  const seen = await findHolder();
  if (!seen) return null;
  if (!verdict?.accountNumber || verdict.accountNumber !== user.tollAccountNumber) return 'held';

  // With the holder's lock, they cannot declare between this check and the takeover.
  await tx.lockUser(seen.userId);
  const holder = await findHolder();
  if (holder?.id !== seen.id)
    return claimTransponder({ tx, user, now }, transponderNumber, verdict);
  if (await tx.findLiveCover(transponderNumber, now)) return 'in_use';
  await tx.updateVehicle({ ...holder, ...rejection(REJECT_REASONS.held) });
  return null;
}

/** The vehicle after a fresh verdict on its unchanged pair. It cannot displace a holder. */
export async function reverified(write, vehicle, verdict) {
  const judged = withVerdict(vehicle, verdict);
  const isHeld =
    isVerified(judged) && (await claimTransponder(write, vehicle.transponderNumber, verdict));
  return isHeld ? { ...vehicle, ...rejection(REJECT_REASONS.held) } : judged;
}

/** Stores a verdict that was asked for outside the lock, unless the vehicle has since changed. */
export const recordVerdict = ({ store, clock }, asked, verdict) =>
  store.transaction(async (tx) => {
    const user = await tx.lockUser(asked.userId);
    const listed = await tx.findVehiclesByTransponder(asked.transponderNumber);
    const vehicle = listed.find(({ id }) => id === asked.id);
    if (!vehicle || !samePair(vehicle, asked)) return;
    await tx.updateVehicle(await reverified({ tx, user, now: clock.now() }, vehicle, verdict));
  });
