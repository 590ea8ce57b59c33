/** Sign-ins, each known by its token's digest. */
export function sessionQueries({ db, prepared }) {
  const deleteOf = (userId) => db.deleteFrom('sessions').where('userId', '=', userId);
  return {
    async findSession(tokenHash) {
      const [session] = await prepared('findSession', { tokenHash }, ($) =>
        db
          .selectFrom('sessions')
          .select(['userId', 'lastUsedAt'])
          .where('tokenHash', '=', $.tokenHash),
      );
      return session;
    },

    async insertSession(session) {
      await db.insertInto('sessions').values(session).execute();
    },

    async touchSession(tokenHash, lastUsedAt) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },

    async deleteSessions(userId) {
      await deleteOf(userId).execute();
    },

    async deleteOtherSessions(userId, kept) {
      await deleteOf(userId).where('tokenHash', '!=', kept).execute();
    },

    async keepLatestSessions(userId, count) {
      const latest = db
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', userId)
        .orderBy('lastUsedAt', 'desc')
        .limit(count);
      await deleteOf(userId).where('tokenHash', 'not in', latest).execute();
    },
  };
}
