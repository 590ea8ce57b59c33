import { existsSync } from 'node:fs';
import { CommandError } from './problems.js';

/** The database's name for a message. It leaves out the login in a PostgreSQL address. */
export const nameOf = ({ url, file }) => (url ? 'the database at DATABASE_URL' : file);

/** Whether there is a database of ours to open. Opening one that is not there would create it. */
export async function databaseExists({ url, file }) {
  if (!url) return existsSync(file);
  const { default: pg } = await import('pg');
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  const found = client.query("select to_regclass('declarations') as name");
  return (await found.finally(() => client.end())).rows[0].name !== null;
}

/** Refuses a wrong DATA_DIR or DATABASE_URL, where a new database would say that nobody declared. */
export async function requireDatabase(database) {
  if (await databaseExists(database)) return;
  throw new CommandError(
    `There is no HOV Declare data in ${nameOf(database)}. Use the server's DATA_DIR or DATABASE_URL.`,
  );
}

/** Runs `work` with the service's `{ useCases, toll }`, and closes the database after it. */
export async function withService(config, work) {
  const { openService } = await import('../service.js');
  const service = await openService(config, undefined, { serving: false });
  try {
    return await work(service);
  } finally {
    await service.close();
  }
}
