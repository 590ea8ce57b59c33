import { Migrator } from 'kysely';
import * as firstFormat from './001-first-format.js';

// A released migration is never edited. A change of format is a new entry.
const MIGRATIONS = { '001-first-format': firstFormat };

/** Brings a database to the current format. */
export async function migrate(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
