import { setTimeout as pause } from 'node:timers/promises';
import { readConfig } from '../config.js';
import { findListings, flagDamage } from './accounts/listings.js';
import { planAccounts } from './accounts/plan.js';
import { readAccountRows } from './accounts/rows.js';
import { databaseExists, nameOf, withService } from './database.js';
import { counted, problemOf, say, showProgress } from './report.js';

const ROWS_PER_BATCH = 500;
// SQLite has one writer and no queue for it: the server only gets a turn in a gap between batches.
const GAP_PER_WRITING_TIME = 0.5;

function* inBatches(accounts) {
  let batch = [];
  let rowCount = 0;
  // In the order of their index, a batch's accounts share pages, so far fewer are written.
  for (const account of accounts.toSorted((a, b) => (a.accountNumber < b.accountNumber ? -1 : 1))) {
    batch.push(account);
    rowCount += account.transponders.length || 1;
    if (rowCount < ROWS_PER_BATCH) continue;
    yield batch;
    [batch, rowCount] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function load(useCases, accounts, { file: isSqlite }) {
  let loaded = 0;
  try {
    for (const batch of inBatches(accounts)) {
      const began = performance.now();
      await useCases.loadTollAccounts(batch);
      loaded += batch.length;
      showProgress(`Loaded ${counted(loaded)} of ${counted(accounts.length, 'account')}`);
      if (isSqlite) await pause((performance.now() - began) * GAP_PER_WRITING_TIME);
    }
  } catch (error) {
    await say([`Stopped after ${counted(loaded, 'account')}. It is safe to run the import again.`]);
    throw error;
  }
}

async function planAndReport(rows, listings) {
  const { accounts, blindRow } = planAccounts(rows, listings);
  await say(rows.filter(({ problem }) => problem).map(problemOf));
  if (blindRow) {
    await say([
      `No transponder is dropped from any account, since line ${blindRow.line} could be about any of them.`,
    ]);
  }
  return accounts;
}

async function importRows({ useCases, toll }, rows, database, isDryRun) {
  const listings = await findListings(useCases, rows);
  await flagDamage(useCases, rows, listings);
  const accounts = await planAndReport(rows, listings);
  if (isDryRun) return accounts;

  let failures = 0;
  toll.onFailure(() => failures++);
  await load(useCases, accounts, database);
  if (failures > 0) {
    await say([
      `The toll system did not answer ${counted(failures, 'check')} of commuters' vehicles. The server will ask again.`,
    ]);
  }
  return accounts;
}

/** Loads the file's toll accounts. Resolves to the number of rows that were left out. */
export async function importAccounts(file, { isDryRun }) {
  const config = readConfig(process.env);
  const { database } = config;
  // An account's rows can be anywhere, so nothing is loaded until the whole file is read.
  const rows = await readAccountRows(file);
  const accounts =
    isDryRun && !(await databaseExists(database))
      ? await planAndReport(rows, new Map())
      : await withService(config, (service) => importRows(service, rows, database, isDryRun));

  const pairCount = accounts.reduce((sum, { transponders }) => sum + transponders.length, 0);
  const problemCount = rows.filter(({ problem }) => problem).length;
  await say([
    `${isDryRun ? 'Would load' : 'Loaded'} ${counted(accounts.length, 'account')} with ${counted(pairCount, 'transponder')} into ${nameOf(database)}. ${counted(problemCount, 'row')} had a problem.`,
  ]);
  return problemCount;
}
