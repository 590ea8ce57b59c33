// Works out what to load, so that a bad row changes nothing about its transponder.
import { tollAccount } from '@hov-declare/core/requests';
import { numbersNamedBy } from './listings.js';

const ACCOUNT_COLUMNS = ['name', 'email', 'active', 'good_standing'];
const TRANSPONDER_COLUMNS = ['account_number', 'plate', 'plate_state'];

function groupRows(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    const key = row.values[column];
    if (key === undefined) continue;
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

// Nothing says which of two rows that disagree is right, so the whole group is left out.
function flagDisagreement(group, subject, columns) {
  if (group.length === 1) return false;
  for (const column of columns) {
    const [one, ...rest] = group.filter(({ values }) => values[column] !== undefined);
    const other = rest.find(({ values }) => values[column] !== one.values[column]);
    if (!other) continue;
    const problem = `${subject} has a different ${column} on lines ${one.line} and ${other.line}`;
    for (const row of group) row.problem ??= problem;
    return true;
  }
  return false;
}

// A row with no transponder says that the account has none, which its other rows contradict.
function flagEmptyRows(group) {
  const isEmpty = ({ problem, values }) => !problem && !values.transponder_number;
  if (group.every(isEmpty)) return;
  for (const row of group.filter(isEmpty)) {
    row.problem = 'transponder_number, plate and plate_state are empty';
    row.isNumberInDoubt = true;
  }
}

// The account as a PUT would get it from its good rows, or null if it has none.
function accountOf(accountNumber, group) {
  const good = group.filter(({ problem }) => !problem);
  if (good.length === 0) return null;
  const pairs = new Map();
  for (const { values } of good) {
    const { transponder_number: transponderNumber, plate, plate_state: plateState } = values;
    if (transponderNumber) pairs.set(transponderNumber, { transponderNumber, plate, plateState });
  }
  const { name, email, active, good_standing: goodStanding } = good[0].values;
  const transponders = [...pairs.values()];
  const body = { name, email, active, goodStanding, transponders };
  const { data, error } = tollAccount.safeParse(body);
  if (!error) return { accountNumber, ...data };
  for (const row of good) row.problem = `account ${accountNumber}: ${error.issues[0].message}`;
  return null;
}

// What the file names is never dropped. That covers a bad row's transponder, and one that moves:
// it stays on its old account until the new one takes it.
function keptByAccount(rows, listings) {
  const kept = new Map();
  for (const number of numbersNamedBy(rows)) {
    const holder = listings.get(number)?.accountNumber;
    if (holder) kept.set(holder, [...(kept.get(holder) ?? []), number]);
  }
  return kept;
}

/**
 * The `accounts` for `loadTollAccounts`. Rows that disagree get a `problem`. `blindRow` is a bad
 * row that could be about any transponder of any account; if there is one, nothing is dropped.
 */
export function planAccounts(rows, listings) {
  for (const [number, group] of groupRows(rows, 'transponder_number')) {
    // Two numbers that a spreadsheet has rounded to the same one look like this too.
    if (flagDisagreement(group, `transponder ${number}`, TRANSPONDER_COLUMNS)) {
      for (const row of group) row.isNumberInDoubt = true;
    }
  }
  const blindRow = rows.find((row) => row.isNumberInDoubt && !row.values.account_number);
  const kept = keptByAccount(rows, listings);
  const accounts = [];
  for (const [accountNumber, group] of groupRows(rows, 'account_number')) {
    flagDisagreement(group, `account ${accountNumber}`, ACCOUNT_COLUMNS);
    flagEmptyRows(group);
    const account = accountOf(accountNumber, group);
    if (!account) continue;
    const keepsAll = Boolean(blindRow) || group.some((row) => row.isNumberInDoubt);
    account.keep = keepsAll || (kept.get(accountNumber) ?? []);
    accounts.push(account);
  }
  return { accounts, blindRow };
}
