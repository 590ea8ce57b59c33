import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';

// Small batches keep each delete inside the query timeout, and out of commuters' way.
const BATCH_SIZE = 500;

const EXPIRIES = [
  { table: 'declarations', keys: ['id'], age: 'retainedAt', cutoff: 'retainedBefore' },
  { table: 'sessions', keys: ['tokenHash'], age: 'lastUsedAt', cutoff: 'sessionsBefore' },
  { table: 'idempotencyKeys', keys: ['userId', 'key'], age: 'createdAt', cutoff: 'keysBefore' },
  { table: 'receipts', keys: ['id'], age: 'createdAt', cutoff: 'keysBefore' },
  { table: 'failures', keys: ['key'], age: 'expiresAt', cutoff: 'failuresBefore' },
];

/** Settings, the health probe and the purge. */
export function upkeepQueries({ db, transaction }) {
  async function readSetting(name) {
    const setting = await db
      .selectFrom('settings')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst();
    return setting && JSON.parse(setting.value);
  }

  const insertSetting = (name, value) =>
    db.insertInto('settings').values({ name, value: JSON.stringify(value) });

  return {
    readSetting,

    ping: () => readSetting('mode'),

    async writeSetting(name, value) {
      await insertSetting(name, value)
        .onConflict((conflict) =>
          conflict.column('name').doUpdateSet({ value: sql.ref('excluded.value') }),
        )
        .execute();
    },

    /** Stores a setting unless it has a value. */
    async offerSetting(name, value) {
      await insertSetting(name, value)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    /** The age is checked twice, because a row can be renewed while the delete waits for its lock. */
    async deleteExpired({ table, keys, age }, before) {
      const batch = db.selectFrom(table).select(keys).where(age, '<=', before).limit(BATCH_SIZE);
      const { numDeletedRows } = await db
        .deleteFrom(table)
        .where(sql`(${sql.join(keys.map((key) => sql.ref(key)))})`, 'in', batch)
        .where(age, '<=', before)
        .executeTakeFirst();
      return Number(numDeletedRows);
    },

    async purge(cutoffs) {
      for (const expiry of EXPIRIES) {
        const nextBatch = (tx) => tx.deleteExpired(expiry, cutoffs[expiry.cutoff]);
        // SQLite answers without yielding, so requests are let in between batches.
        while ((await transaction(nextBatch)) === BATCH_SIZE) await nextTurn();
      }
    },
  };
}
