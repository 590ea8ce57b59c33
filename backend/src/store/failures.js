import { sql } from 'kysely';

const COLUMNS = ['key', 'failures', 'expiresAt'];

/** Counts of failed attempts, for the throttles. */
export const failureQueries = ({ db }) => ({
  findFailures: (keys, now) =>
    db
      .selectFrom('failures')
      .select(COLUMNS)
      .where('key', 'in', keys)
      .where('expiresAt', '>', now)
      .execute(),

  addFailure: (key, now, expiresAt) =>
    db
      .insertInto('failures')
      .values({ key, expiresAt, failures: 1 })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          failures: sql`case when failures.expires_at > ${now} then failures.failures + 1 else 1 end`,
          expiresAt: sql`case when failures.expires_at > ${now} then failures.expires_at else excluded.expires_at end`,
        }),
      )
      .returning(COLUMNS)
      .executeTakeFirst(),

  async clearFailures(key) {
    await db.deleteFrom('failures').where('key', '=', key).execute();
  },
});
