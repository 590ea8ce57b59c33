import { chmodSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { migrate } from '../migrations/index.js';

// Nobody is being served yet, so this connection may block while another instance migrates.
const START_TIMEOUT_MS = 600_000;
const OTHERS_BITS = 0o077;

// SQLite gives the files that it adds later the database's own mode.
function keepPrivate(file) {
  for (const name of [file, `${file}-wal`, `${file}-shm`]) {
    const mode = statSync(name, { throwIfNoEntry: false })?.mode;
    if (mode & OTHERS_BITS) chmodSync(name, mode & ~OTHERS_BITS);
  }
}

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

// A file that was written without secure_delete still holds what was deleted from it.
function eraseOldDeletions(database) {
  if (database.pragma('user_version', { simple: true }) > 0) return;
  database.exec('vacuum');
  database.pragma('user_version = 1');
}

/** Creates the SQLite file if need be, keeps it to its owner, and brings it to the current format. */
export async function prepareSqliteFile(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file, { timeout: START_TIMEOUT_MS });
  try {
    keepPrivate(file);
    await switchToWriteAheadLog(database);
    // Kysely takes no migration lock on SQLite, and leaves a half-done migration in place.
    database.exec('begin immediate');
    await migrate(new Kysely({ dialect: new SqliteDialect({ database }) }), 'sqlite');
    database.exec('commit');
    eraseOldDeletions(database);
  } finally {
    database.close();
  }
}
