import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { migrate } from '../migrations/index.js';
import { StoreUnavailable } from './unavailable.js';

const BUSY_TIMEOUT_MS = 3000;
const OUTAGE_CODES = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/;

// Switching to WAL ignores the busy timeout, so instances that start together must take turns.
async function useWriteAheadLog(database, triesLeft = 100) {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await pause(50);
    await useWriteAheadLog(database, triesLeft - 1);
  }
}

// Kysely prepares a statement for every query. This keeps each one, and names outages.
function withStatementsKept(database) {
  const kept = new Map();
  const call = (statement, method) => (parameters) => {
    try {
      return statement[method](parameters);
    } catch (error) {
      throw OUTAGE_CODES.test(error.code) ? new StoreUnavailable(error) : error;
    }
  };
  return {
    prepare(text) {
      if (!kept.has(text)) {
        const statement = database.prepare(text);
        const { reader } = statement;
        kept.set(text, { reader, all: call(statement, 'all'), run: call(statement, 'run') });
      }
      return kept.get(text);
    },
    close: () => database.close(),
  };
}

/** Opens and migrates a SQLite file, and resolves to its Kysely dialect. */
export async function openSqlite({ file }) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  await useWriteAheadLog(database);
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  // Kysely takes no migration lock on SQLite, and leaves a half-done migration in place.
  database.exec('begin immediate');
  await migrate(new Kysely({ dialect: new SqliteDialect({ database }) }));
  database.exec('commit');

  return new SqliteDialect({ database: withStatementsKept(database) });
}
