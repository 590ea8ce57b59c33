import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { migrate } from '../migrations/index.js';
import { rowReader } from './rows.js';
import { StoreUnavailable } from './unavailable.js';

const BUSY_TIMEOUT_MS = 3000;
const OUTAGE_CODES = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/;

// Switching to WAL ignores the busy timeout, so instances that start together must take turns.
async function switchToWriteAheadLog(database, triesLeft = 100) {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await pause(50);
    await switchToWriteAheadLog(database, triesLeft - 1);
  }
}

function prepare(database, text) {
  const statement = database.prepare(text);
  if (statement.reader) {
    const readRow = rowReader(statement.raw().columns());
    return (values) => statement.all(values).map(readRow);
  }
  return (values) => {
    statement.run(values);
    return [];
  };
}

// There is one connection, which callers hold in turn. It keeps each statement that it prepares.
function connectInTurn(database) {
  const kept = new Map();
  let lastTurn;

  async function query(text, values = []) {
    try {
      if (!kept.has(text)) kept.set(text, prepare(database, text));
      return kept.get(text)(values);
    } catch (error) {
      throw OUTAGE_CODES.test(error.code) ? new StoreUnavailable(error) : error;
    }
  }
  const connection = {
    query,
    begin: () => query('begin'),
    commit: () => query('commit'),
    // After a full disk or an I/O error, SQLite may have rolled back by itself.
    rollback: async () => database.inTransaction && query('rollback'),
  };

  return async () => {
    const earlier = lastTurn;
    let release;
    lastTurn = new Promise((resolve) => (release = resolve));
    await earlier;
    return { ...connection, release };
  };
}

/** Opens and migrates a SQLite file, and resolves to its `{ dialect, connect, close }`. */
export async function openSqlite({ file }) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  await switchToWriteAheadLog(database);
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  // Kysely takes no migration lock on SQLite, and leaves a half-done migration in place.
  const dialect = new SqliteDialect({ database });
  database.exec('begin immediate');
  await migrate(new Kysely({ dialect }));
  database.exec('commit');

  return { dialect, connect: connectInTurn(database), close: async () => database.close() };
}
