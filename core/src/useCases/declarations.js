import {
  cancel,
  extend,
  liveForTransponder,
  newDeclaration,
  startRefusal,
} from '../declaration.js';
import { ID_PATTERN } from '../fields.js';
import { notFound, Refusal } from '../refusal.js';
import { isVerified, requireVerified } from '../vehicle.js';
import { declarationToWire } from '../wire.js';
import { asUser } from './asUser.js';
import { ownVehicle } from './vehicles.js';
import { askToll, recordVerdict } from './verification.js';

async function ownDeclaration(store, userId, id) {
  const declaration = ID_PATTERN.test(id) && (await store.findDeclaration(id));
  if (!declaration || declaration.userId !== userId) throw notFound('Declaration');
  return declaration;
}

/** Declaring, extending and cancelling. */
export function declarationUseCases(context) {
  const { store, clock, hasher, corridor, newId } = context;

  // A rejection is stored on its own, so it outlives the refusal that it causes.
  async function checkStanding(vehicles, vehicleIds) {
    const named = vehicles.filter(
      (vehicle) => isVerified(vehicle) && vehicleIds.includes(vehicle.id),
    );
    await Promise.all(
      named.map(async (vehicle) => {
        const verdict = await askToll(context, vehicle);
        if (verdict?.rejectReason) await recordVerdict(context, vehicle, verdict);
      }),
    );
  }

  function requireFree(vehicle, declarations, now) {
    const other = liveForTransponder(declarations, vehicle.transponderNumber, now);
    if (!other) return;
    const end = corridor.dayTimeAndZone(other.endAt, now);
    if (other.userId !== vehicle.userId) {
      const message = `${vehicle.plate} is declared on another account until ${end}.`;
      throw new Refusal('vehicle_busy', message, { field: 'vehicleIds' });
    }
    const span = `${corridor.dayAndStart(other.startAt, now)} to ${end}`;
    throw new Refusal('vehicle_busy', `${vehicle.plate} already has a declaration: ${span}.`, {
      field: 'vehicleIds',
      declarationId: other.id,
    });
  }

  // The key is claimed in the write's own transaction, so a refusal leaves no trace of it.
  const writeOnce = ({ userId, key, request, declarationId }, apply) =>
    asUser(context, userId, async ({ tx, now }) => {
      const fingerprint = hasher.digest(JSON.stringify(request));
      // Asked together, these two cost one round trip.
      const [earlier, garage] = await Promise.all([
        key && tx.claimKey({ userId, key, fingerprint, declarationId, createdAt: now }),
        tx.findGarage(userId, now),
      ]);
      if (earlier && earlier.fingerprint !== fingerprint) {
        throw new Refusal('key_reused', 'This Idempotency-Key was used for a different request.');
      }
      const declaration = await (earlier
        ? tx.findDeclaration(earlier.declarationId)
        : apply(tx, now, garage));
      return declarationToWire(declaration, now);
    });

  return {
    async declare({ userId, vehicles: known }, { occupants, durationMinutes, ...trip }, key) {
      const vehicleIds = [...new Set(trip.vehicleIds)];
      const startAt = trip.startAt ?? null;
      const request = [[...vehicleIds].sort(), occupants, durationMinutes, startAt];
      const id = newId();
      await checkStanding(known, vehicleIds);
      return writeOnce({ userId, key, request, declarationId: id }, async (tx, now, garage) => {
        const vehicles = vehicleIds.map((vehicleId) => ownVehicle(garage.vehicles, vehicleId));
        const refusal = startAt !== null && startRefusal(startAt, now, corridor);
        if (refusal) throw refusal;
        requireVerified(vehicles);
        for (const vehicle of vehicles) requireFree(vehicle, garage.declarations, now);
        const plan = { id, userId, vehicles, occupants, durationMinutes, startAt };
        const declaration = newDeclaration(plan, now);
        await tx.insertDeclaration(declaration);
        return declaration;
      });
    },

    async changeDeclaration({ userId, vehicles: known }, id, { action, minutes }, key) {
      const vehicleIds = (await ownDeclaration(store, userId, id)).vehicles.map((copy) => copy.id);
      if (action === 'extend') await checkStanding(known, vehicleIds);
      const request = [id, action, minutes];
      return writeOnce({ userId, key, request, declarationId: id }, async (tx, now, garage) => {
        const current = await tx.findDeclaration(id);
        const changed = action === 'extend' ? extend(current, minutes, now) : cancel(current, now);
        if (action === 'extend') {
          requireVerified(garage.vehicles.filter((vehicle) => vehicleIds.includes(vehicle.id)));
        }
        await tx.updateDeclaration(changed);
        return changed;
      });
    },

    readDeclaration: async ({ userId }, id) =>
      declarationToWire(await ownDeclaration(store, userId, id), clock.now()),
  };
}
