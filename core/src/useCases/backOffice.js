import { DAY, IDEMPOTENCY_KEY_LIFETIME, SESSION_LIFETIME } from '../limits.js';
import { readPage } from '../paging.js';
import { Refusal } from '../refusal.js';
import { isVerified } from '../vehicle.js';
import { pageToWire } from '../wire.js';
import { askToll, recordVerdict } from './verification.js';

const PAGE_SIZE = 100;

/** What the toll back office loads and asks, and the purge that its retention period drives. */
export function backOfficeUseCases(context) {
  const { store, clock, hasher, retentionDays } = context;

  async function reverifyVehicles(transponderNumber) {
    const vehicles = await store.findVehiclesByTransponder(transponderNumber);
    const live = vehicles.length > 1 && (await store.findLiveCover(transponderNumber, clock.now()));
    // Where users share a number, the holder goes first, then whoever is mid-trip, then the oldest.
    const rank = (vehicle) => 2 * isVerified(vehicle) + (vehicle.id === live?.vehicleId);
    for (const vehicle of vehicles.sort((a, b) => rank(b) - rank(a))) {
      await recordVerdict(context, vehicle, await askToll(context, vehicle));
    }
  }

  return {
    async loadTollAccount(accountNumber, { webLogin, transponders, ...details }) {
      const account = {
        accountNumber,
        ...details,
        username: webLogin?.username ?? null,
        passwordHash: webLogin ? await hasher.hashPassword(webLogin.password) : null,
      };
      const dropped = await store.replaceTollAccount(account, transponders);
      if (!dropped) {
        throw new Refusal('username_taken', 'Username belongs to another toll account.', {
          field: 'webLogin.username',
        });
      }
      const listed = transponders.map(({ transponderNumber }) => transponderNumber);
      for (const number of new Set([...dropped, ...listed])) await reverifyVehicles(number);
      return { accountNumber };
    },

    async readCoverage({ transponderNumber, at = clock.now() }) {
      // One transponder's declarations never overlap, so only the next to end can cover `at`.
      const next = await store.findLiveCover(transponderNumber, at);
      const hov = Boolean(next) && next.startAt <= at;
      return { hov, declarationId: hov ? next.declarationId : null };
    },

    listCovering: async (query) =>
      pageToWire(
        await readPage(PAGE_SIZE, (limit) => store.findCovering({ ...query, limit })),
        clock.now(),
      ),

    /** Deletes whatever has outlived its period. Any number of instances may run it at once. */
    purge() {
      const now = clock.now();
      return store.purge({
        retainedBefore: now - retentionDays * DAY,
        sessionsBefore: now - SESSION_LIFETIME,
        keysBefore: now - IDEMPOTENCY_KEY_LIFETIME,
        failuresBefore: now,
      });
    },
  };
}
