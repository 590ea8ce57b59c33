import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';

/** Fills an empty database as a release left it. Resolves to what that release answered from it. */
export async function writeFixture(database, format) {
  const store = database.file ? 'sqlite' : 'postgresql';
  const read = (extension) =>
    readFileSync(new URL(`../fixtures/${format}.${store}.${extension}`, import.meta.url), 'utf8');
  if (database.file) new Database(database.file('hov-declare')).exec(read('sql')).close();
  else await database.select(read('sql'));
  return JSON.parse(read('json'));
}
