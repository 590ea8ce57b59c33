const COLUMNS = [
  'id',
  'email',
  'name',
  'phone',
  'passwordHash',
  'tollAccountNumber',
  'biometricEnabled',
  'termsAcceptedAt',
  'createdAt',
];

const toUser = ([row]) => row && { ...row, biometricEnabled: row.biometricEnabled === 1 };

/** The app's users. */
export function userQueries({ db, prepared, dialect }) {
  const users = () => db.selectFrom('users').select(COLUMNS);
  return {
    findUser: (id) =>
      prepared('findUser', { id }, ($) => users().where('id', '=', $.id)).then(toUser),

    /** The user, locked until the transaction ends. */
    lockUser: (id) =>
      prepared('lockUser', { id }, ($) => dialect.locking(users().where('id', '=', $.id))).then(
        toUser,
      ),

    findPasswordUser: (email) =>
      users()
        .where('email', '=', email)
        .where('passwordHash', 'is not', null)
        .execute()
        .then(toUser),

    findTollUser: (number) =>
      users().where('tollAccountNumber', '=', number).execute().then(toUser),

    /** False if the email or toll account already has a user. */
    insertUser: (user) =>
      db
        .insertInto('users')
        .values({ ...user, biometricEnabled: Number(user.biometricEnabled) })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst()
        .then(Boolean),

    async updateUser({ id, name, phone, passwordHash, biometricEnabled }) {
      await db
        .updateTable('users')
        .set({ name, phone, passwordHash, biometricEnabled: Number(biometricEnabled) })
        .where('id', '=', id)
        .execute();
    },

    async deleteUser(id) {
      await db.deleteFrom('users').where('id', '=', id).execute();
    },
  };
}
