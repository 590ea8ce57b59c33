/** Idempotency keys, and the receipts of writes that ended their own token. */
export function keyQueries({ db, prepared }) {
  async function findKey(userId, key) {
    const row = await db
      .selectFrom('idempotencyKeys')
      .select(['userId', 'fingerprint', 'kind', 'recordId', 'checked'])
      .where('userId', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    return row && { ...row, checked: row.checked === 1 };
  }

  return {
    findKey,

    /** Stores a key, or resolves to the claim that stored it earlier. */
    async claimKey(claim) {
      const stored = await prepared('claimKey', { ...claim, checked: Number(claim.checked) }, ($) =>
        db
          .insertInto('idempotencyKeys')
          .values($)
          .onConflict((conflict) => conflict.doNothing())
          .returning('key'),
      );
      return stored.length === 1 ? undefined : findKey(claim.userId, claim.key);
    },

    findReceipt: (id) =>
      db.selectFrom('receipts').select('fingerprint').where('id', '=', id).executeTakeFirst(),

    async insertReceipt(receipt) {
      await db.insertInto('receipts').values(receipt).execute();
    },
  };
}
