import { DAY, IDEMPOTENCY_KEY_LIFETIME, SESSION_LIFETIME } from '../limits.js';
import { RECHECKS_AT_ONCE, recheckTransponders } from './rechecks.js';

/** What is done on a timer. Any number of instances may do it at once. */
export function upkeepUseCases(context) {
  const { store, clock, retentionDays } = context;
  let lastRechecked = '';

  return {
    /** Deletes whatever has outlived its period. */
    async purge() {
      const now = clock.now();
      await store.purge({
        retainedBefore: now - retentionDays * DAY,
        sessionsBefore: now - SESSION_LIFETIME,
        keysBefore: now - IDEMPOTENCY_KEY_LIFETIME,
        failuresBefore: now,
      });
      await store.eraseDeleted();
    },

    /**
     * Checks the next batch of vehicles that an outage or a crash left unchecked. Resolves to
     * whether another batch should follow at once: one that got no answers should not.
     */
    async runDueRechecks() {
      const numbers = await store.findDueTransponders(lastRechecked, RECHECKS_AT_ONCE);
      const hasMore = numbers.length === RECHECKS_AT_ONCE;
      lastRechecked = hasMore ? numbers.at(-1) : '';
      return numbers.length > 0 && (await recheckTransponders(context, numbers)) > 0 && hasMore;
    },
  };
}
