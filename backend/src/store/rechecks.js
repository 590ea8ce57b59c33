import { sql } from 'kysely';
import { isAmong, rowsOf } from './rows.js';

const LISTING = { transponderNumber: 'text', accountNumber: 'text' };
const KEY = { transponderNumber: 'text', writeId: 'text' };

/** Transponders whose vehicles are still to be verified again. */
export function recheckQueries(tools) {
  const { db, dialect } = tools;
  return {
    /** Stores a recheck for each of the listed transponders that is on a vehicle. */
    async insertRechecks(writeId, listings) {
      const due = db
        .selectFrom(rowsOf(tools, listings, LISTING).as('listed'))
        .select(['transponderNumber', 'accountNumber', sql`cast(${writeId} as text)`.as('writeId')])
        .where(({ exists, selectFrom }) =>
          exists(
            selectFrom('vehicles')
              .select('id')
              .whereRef('vehicles.transponderNumber', '=', 'listed.transponderNumber'),
          ),
        );
      await db
        .insertInto('rechecks')
        .columns([...Object.keys(LISTING), 'writeId'])
        .expression(due)
        .execute();
    },

    /** Those whose `column`, transponderNumber or accountNumber, has one of these values. */
    findRechecks: (column, values) =>
      db
        .selectFrom('rechecks')
        .select(Object.keys(KEY))
        .where(dialect.isOneOf(column, values))
        .execute(),

    findDueTransponders: (after, limit) =>
      db
        .selectFrom('rechecks')
        .select('transponderNumber')
        .distinct()
        .where('transponderNumber', '>', after)
        .orderBy('transponderNumber')
        .limit(limit)
        .execute()
        .then((rows) => rows.map(({ transponderNumber }) => transponderNumber)),

    async deleteRechecks(rechecks) {
      await db
        .deleteFrom('rechecks')
        .where(isAmong(tools, rechecks, KEY))
        .execute();
    },
  };
}
