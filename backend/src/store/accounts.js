import { sql } from 'kysely';
import { slotsFor, statement } from './statement.js';

const EDITABLE = ['name', 'phone', 'passwordHash', 'biometricEnabled'];
const FIXED = ['id', 'email', 'tollAccountNumber', 'termsAcceptedAt', 'createdAt'];

const toUser = ([row]) => row && { ...row, biometricEnabled: row.biometricEnabled === 1 };

const users = (db) => db.selectFrom('users').selectAll();
const userById = statement((db, $) => users(db).where('id', '=', $.id));
const userByEmail = statement((db, $) =>
  users(db).where('email', '=', $.email).where('passwordHash', 'is not', null),
);
const userByTollAccount = statement((db, $) => users(db).where('tollAccountNumber', '=', $.number));
// An update that changes nothing takes the row's lock on PostgreSQL, and the write lock on SQLite.
const lockUser = statement((db, $) =>
  db
    .updateTable('users')
    .set('createdAt', sql.ref('createdAt'))
    .where('id', '=', $.id)
    .returningAll(),
);
const insertUser = statement((db) =>
  db
    .insertInto('users')
    .values(slotsFor(...FIXED, ...EDITABLE))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);
const updateUser = statement((db, $) =>
  db
    .updateTable('users')
    .set(slotsFor(...EDITABLE))
    .where('id', '=', $.id),
);
const deleteUser = statement((db, $) => db.deleteFrom('users').where('id', '=', $.id));

const insertSession = statement((db) =>
  db.insertInto('sessions').values(slotsFor('tokenHash', 'userId', 'lastUsedAt')),
);
const touchSession = statement((db, $) =>
  db.updateTable('sessions').set(slotsFor('lastUsedAt')).where('tokenHash', '=', $.tokenHash),
);
const deleteSession = statement((db, $) =>
  db.deleteFrom('sessions').where('tokenHash', '=', $.tokenHash),
);
const deleteOtherSessions = statement((db, $) =>
  db.deleteFrom('sessions').where('userId', '=', $.userId).where('tokenHash', '!=', $.kept),
);

const addFailure = statement((db, $) => {
  const whileOpen = (kept, fresh) =>
    sql`case when failures.expires_at > ${$.now} then ${kept} else ${fresh} end`;
  return db
    .insertInto('failures')
    .values({ ...slotsFor('key', 'expiresAt'), failures: 1 })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        failures: whileOpen(sql`failures.failures + 1`, sql`1`),
        expiresAt: whileOpen(sql`failures.expires_at`, sql`excluded.expires_at`),
      }),
    )
    .returningAll();
});
const clearFailures = statement((db, $) => db.deleteFrom('failures').where('key', '=', $.key));

/** Users, their sign-ins, and counts of failed attempts. */
export const accountQueries = {
  async findUser(id) {
    return toUser(await userById(this, { id }));
  },
  async findPasswordUser(email) {
    return toUser(await userByEmail(this, { email }));
  },
  async findTollUser(number) {
    return toUser(await userByTollAccount(this, { number }));
  },
  async lockUser(id) {
    return toUser(await lockUser(this, { id }));
  },
  /** False if the email or toll account already has a user. */
  async insertUser(user) {
    return (await insertUser(this, user)).length === 1;
  },
  async updateUser(user) {
    await updateUser(this, user);
  },
  async deleteUser(id) {
    await deleteUser(this, { id });
  },

  async insertSession(session) {
    await insertSession(this, session);
  },
  async touchSession(tokenHash, lastUsedAt) {
    await touchSession(this, { tokenHash, lastUsedAt });
  },
  async deleteSession(tokenHash) {
    await deleteSession(this, { tokenHash });
  },
  async deleteOtherSessions(userId, kept) {
    await deleteOtherSessions(this, { userId, kept });
  },

  findFailures(keys, now) {
    const tallies = this.db.selectFrom('failures').selectAll();
    return this.run(tallies.where('key', 'in', keys).where('expiresAt', '>', now).compile());
  },
  async addFailure(key, now, expiresAt) {
    return (await addFailure(this, { key, now, expiresAt }))[0];
  },
  async clearFailures(key) {
    await clearFailures(this, { key });
  },
};
