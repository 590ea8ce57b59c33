import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { slotsFor, statement } from './statement.js';

// Small batches keep each delete inside the query timeout, and out of commuters' way.
const BATCH_SIZE = 500;

// The age is checked twice, because a row can be renewed while the delete waits for its lock.
const expire = (table, keys, age) =>
  statement((db, $) => {
    const batch = db.selectFrom(table).select(keys).where(age, '<=', $.before).limit(BATCH_SIZE);
    return db
      .deleteFrom(table)
      .where(sql`(${sql.join(keys.map((key) => sql.ref(key)))})`, 'in', batch)
      .where(age, '<=', $.before)
      .returning(age);
  });

const EXPIRIES = {
  retainedBefore: expire('declarations', ['id'], 'retainedAt'),
  sessionsBefore: expire('sessions', ['tokenHash'], 'lastUsedAt'),
  keysBefore: expire('idempotencyKeys', ['userId', 'key'], 'createdAt'),
  failuresBefore: expire('failures', ['key'], 'expiresAt'),
};

const settingByName = statement((db, $) =>
  db.selectFrom('settings').select('value').where('name', '=', $.name),
);
const insertSetting = (onConflict) =>
  statement((db) =>
    db
      .insertInto('settings')
      .values(slotsFor('name', 'value'))
      .onConflict((conflict) => onConflict(conflict.column('name'))),
  );
const overwriteSetting = insertSetting((conflict) => conflict.doUpdateSet(slotsFor('value')));
const offerSetting = insertSetting((conflict) => conflict.doNothing());

/** Settings, the health probe and the purge. */
export const upkeepQueries = {
  async readSetting(name) {
    const [setting] = await settingByName(this, { name });
    return setting && JSON.parse(setting.value);
  },
  async writeSetting(name, value) {
    await overwriteSetting(this, { name, value: JSON.stringify(value) });
  },
  /** Stores a setting unless it has a value, and resolves to the value that stands. */
  async settleSetting(name, value) {
    await offerSetting(this, { name, value: JSON.stringify(value) });
    return this.readSetting(name);
  },
  async ping() {
    await this.readSetting('mode');
  },
  async purge(cutoffs) {
    for (const [cutoff, deleteBatch] of Object.entries(EXPIRIES)) {
      const nextBatch = (tx) => deleteBatch(tx, { before: cutoffs[cutoff] });
      // SQLite answers without yielding, so requests are let in between batches.
      while ((await this.transaction(nextBatch)).length === BATCH_SIZE) await nextTurn();
    }
  },
};
