import { CamelCasePlugin, Kysely } from 'kysely';
import { accountQueries } from './accounts.js';
import { declarationQueries } from './declarations.js';
import { garageQueries } from './garage.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';
import { tollAccountQueries } from './tollAccounts.js';
import { upkeepQueries } from './upkeep.js';

// PostgreSQL's unique violation and deadlock. The loser of such a race runs again, sees the
// winner's work, and is refused in the usual words. SQLite has one writer and no such races.
const LOST_RACE = new Set(['23505', '40P01']);
const RETRIES = 4;

const queries = {
  ...accountQueries,
  ...garageQueries,
  ...declarationQueries,
  ...tollAccountQueries,
  ...upkeepQueries,

  /** Runs `work` with a store whose queries commit together. Its first query must be a write. */
  async transaction(work, retries = RETRIES) {
    try {
      return await this.db.transaction().execute((db) => work(new Store(db, this.compiled)));
    } catch (error) {
      if (retries === 0 || !LOST_RACE.has(error.code)) throw error;
      return this.transaction(work, retries - 1);
    }
  },

  close() {
    return this.db.destroy();
  },
};

class Store {
  constructor(db, compiled) {
    this.db = db;
    this.compiled = compiled;
  }
}
Object.assign(Store.prototype, queries);

/** Opens and migrates the database: PostgreSQL for `{ url, poolSize }`, SQLite for `{ file }`. */
export async function openStore(database) {
  const dialect = await (database.url ? openPostgres(database) : openSqlite(database));
  return new Store(new Kysely({ dialect, plugins: [new CamelCasePlugin()] }), new Map());
}
