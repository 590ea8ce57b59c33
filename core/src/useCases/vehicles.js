import { liveForVehicle } from '../declaration.js';
import { notFound, Refusal } from '../refusal.js';
import { requireRoomFor, samePair } from '../vehicle.js';
import { vehicleToWire } from '../wire.js';
import { asUser } from './asUser.js';
import { throttle, verificationLimits } from './throttle.js';
import { askToll, claimTransponder, reverified, withVerdict } from './verification.js';

const HELD_MESSAGES = {
  held: 'Transponder number is linked to another HOV Declare account. If it is yours, sign in with your toll-website login and add it there.',
  in_use:
    'Transponder number has a live declaration on another HOV Declare account. Add it with this toll-website login once that has ended.',
};

/** The user's vehicle with this id. */
export function ownVehicle(vehicles, id) {
  const vehicle = vehicles.find((candidate) => candidate.id === id);
  if (!vehicle) throw notFound('Vehicle');
  return vehicle;
}

function requireIdle(declarations, vehicle, now, consequence) {
  if (liveForVehicle(declarations, vehicle.id, now)) {
    throw new Refusal('vehicle_in_use', `${vehicle.plate} has a live declaration. ${consequence}`);
  }
}

// A vehicle whose pair is new to the user starts from pending, whatever it was before.
async function withNewPair(write, vehicle, otherVehicles, verdict) {
  requireRoomFor(vehicle, otherVehicles);
  const obstacle = await claimTransponder(write, vehicle.transponderNumber, verdict);
  if (obstacle) {
    throw new Refusal('transponder_held', HELD_MESSAGES[obstacle], { field: 'transponderNumber' });
  }
  return withVerdict({ ...vehicle, verification: 'pending', rejectReason: null }, verdict);
}

/** Adding, editing and deleting vehicles. The toll program is asked before any lock is taken. */
export function vehicleUseCases(context) {
  const verify = (userId, pair) =>
    throttle(context, {
      limits: verificationLimits(userId),
      attempt: () => askToll(context, pair),
      failed: (verdict) => Boolean(verdict?.rejectReason),
    });

  const inGarage = (userId, change) =>
    asUser(context, userId, async (write) =>
      change(write, await write.tx.findGarage(userId, write.now)),
    );

  const editVehicle = (userId, id, edit) =>
    inGarage(userId, async (write, garage) => {
      const edited = await edit(ownVehicle(garage.vehicles, id), write, garage);
      await write.tx.updateVehicle(edited);
      return vehicleToWire(edited);
    });

  return {
    async addVehicle({ userId }, { nickname = null, ...pair }) {
      const verdict = await verify(userId, pair);
      return inGarage(userId, async (write, { vehicles }) => {
        const draft = { id: context.newId(), userId, ...pair, nickname, createdAt: write.now };
        const vehicle = await withNewPair(write, draft, vehicles, verdict);
        await write.tx.insertVehicle(vehicle);
        return vehicleToWire(vehicle);
      });
    },

    /** A new nickname alone is just saved. Anything else, no change included, verifies again. */
    async changeVehicle({ userId, vehicles: known }, id, changes) {
      if (Object.keys(changes).join() === 'nickname') {
        return editVehicle(userId, id, (vehicle) => ({ ...vehicle, ...changes }));
      }
      const { transponderNumber, plate, plateState } = { ...ownVehicle(known, id), ...changes };
      const pair = { transponderNumber, plate, plateState };
      const verdict = await verify(userId, pair);
      return editVehicle(userId, id, (vehicle, write, { vehicles, declarations }) => {
        const edited = { ...vehicle, ...changes, ...pair };
        if (samePair(vehicle, pair)) return reverified(write, edited, verdict);
        requireIdle(
          declarations,
          vehicle,
          write.now,
          'Only its nickname can change until it ends.',
        );
        const others = vehicles.filter((other) => other !== vehicle);
        return withNewPair(write, edited, others, verdict);
      });
    },

    removeVehicle: ({ userId }, id) =>
      inGarage(userId, async ({ tx, now }, { vehicles, declarations }) => {
        const vehicle = ownVehicle(vehicles, id);
        requireIdle(declarations, vehicle, now, 'It can be deleted once that ends.');
        await tx.deleteVehicle(id);
      }),
  };
}
