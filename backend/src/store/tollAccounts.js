import { slotsFor, statement } from './statement.js';

const DETAILS = ['active', 'goodStanding', 'name', 'email', 'username', 'passwordHash'];
const LISTING = ['accountNumber', 'plate', 'plateState'];

const listingByNumber = statement((db, $) =>
  db
    .selectFrom('tollTransponders as listed')
    .innerJoin('tollAccounts as account', 'account.accountNumber', 'listed.accountNumber')
    .selectAll('listed')
    .select(['account.active', 'account.goodStanding'])
    .where('transponderNumber', '=', $.number),
);
const accountByUsername = statement((db, $) =>
  db.selectFrom('tollAccounts').selectAll().where('username', '=', $.username),
);

const upsert = (table, key, columns) =>
  statement((db) =>
    db
      .insertInto(table)
      .values(slotsFor(key, ...columns))
      .onConflict((conflict) => conflict.column(key).doUpdateSet(slotsFor(...columns))),
  );
const saveAccount = upsert('tollAccounts', 'accountNumber', DETAILS);
const saveListing = upsert('tollTransponders', 'transponderNumber', LISTING);
const deleteListings = statement((db, $) =>
  db
    .deleteFrom('tollTransponders')
    .where('accountNumber', '=', $.accountNumber)
    .returning('transponderNumber'),
);

/** The toll accounts that the back office loads. */
export const tollAccountQueries = {
  async findTollTransponder(number) {
    return (await listingByNumber(this, { number }))[0];
  },
  async findTollLogin(username) {
    return (await accountByUsername(this, { username }))[0];
  },
  /** Resolves to the numbers that the account listed before, or null if its username is taken. */
  async replaceTollAccount(account, transponders) {
    const { accountNumber, username } = account;
    const namesake = username !== null && (await this.findTollLogin(username));
    if (namesake && namesake.accountNumber !== accountNumber) return null;
    return this.transaction(async (tx) => {
      await saveAccount(tx, account);
      const before = await deleteListings(tx, account);
      for (const pair of transponders) await saveListing(tx, { ...pair, accountNumber });
      return before.map(({ transponderNumber }) => transponderNumber);
    });
  },
};
