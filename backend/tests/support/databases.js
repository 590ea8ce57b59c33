import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import pg from 'pg';

// A PostgreSQL login that may create databases. Without it, tests run on SQLite alone.
const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function runOnPostgres(connectionString, text) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(text).finally(() => client.end());
}

const namesOf = (rows) => rows.map(({ name }) => name);

function freshSqlite() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'hov-test-'));
  const file = (name = 'demo') => path.join(DATA_DIR, `${name}.sqlite`);
  async function select(text, name) {
    const database = new Database(file(name));
    const statement = database.prepare(text);
    const rows = statement.reader ? statement.all() : void statement.run();
    database.close();
    return rows;
  }
  return {
    settings: { DATA_DIR },
    file,
    select,
    tables: (name) =>
      select("select name from sqlite_schema where type = 'table'", name).then(namesOf),
    drop: async () => rmSync(DATA_DIR, { recursive: true, force: true }),
  };
}

async function freshPostgres() {
  const name = `hov_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(TEST_DATABASE_URL, `create database ${name}`);
  const DATABASE_URL = new URL(`/${name}`, TEST_DATABASE_URL).href;
  const select = async (text) => (await runOnPostgres(DATABASE_URL, text)).rows;
  return {
    settings: { DATABASE_URL },
    select,
    tables: () =>
      select("select tablename as name from pg_tables where schemaname = 'public'").then(namesOf),
    drop: () => runOnPostgres(TEST_DATABASE_URL, `drop database ${name} with (force)`),
  };
}

/** For each store under test, a function that makes an empty database. */
export const STORES = {
  SQLite: freshSqlite,
  ...(TEST_DATABASE_URL && { PostgreSQL: freshPostgres }),
};
