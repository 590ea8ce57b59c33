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

// Kysely writes the SQL. It is run on the database's own connections, because Kysely would send
// a transaction's queries one round trip at a time.
class Store {
  constructor(database, connection) {
    this.database = database;
    this.db = database.db;
    this.connection = connection;
  }

  /** The rows of a compiled query. */
  async run({ sql, parameters }) {
    if (this.connection) return this.connection.query(sql, parameters);
    const connection = await this.database.connect();
    try {
      return await connection.query(sql, parameters);
    } finally {
      connection.release();
    }
  }

  /** Runs `work` with a store whose queries commit together. Its first query must be a write. */
  async transaction(work, retries = RETRIES) {
    const connection = await this.database.connect();
    try {
      await connection.begin();
      const result = await work(new Store(this.database, connection));
      await connection.commit();
      return result;
    } catch (error) {
      // The first error is the one that explains what went wrong.
      await connection.rollback().catch(() => {});
      if (retries === 0 || !LOST_RACE.has(error.code)) throw error;
    } finally {
      connection.release();
    }
    return this.transaction(work, retries - 1);
  }

  close() {
    return this.database.close();
  }
}
Object.assign(
  Store.prototype,
  accountQueries,
  garageQueries,
  declarationQueries,
  tollAccountQueries,
  upkeepQueries,
);

/** Opens and migrates the database: PostgreSQL for `{ url, poolSize }`, SQLite for `{ file }`. */
export async function openStore(settings) {
  const { dialect, connect, close } = await (settings.url ? openPostgres : openSqlite)(settings);
  const db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  return new Store({ db, compiled: new Map(), connect, close });
}
