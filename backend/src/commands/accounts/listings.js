// Compares a file with what is listed now, to find what a spreadsheet has changed in it.
import { damagedFrom, isDamagedForm, paddedForms, roundedRange } from '../damage.js';

const NUMBERS_PER_LOOKUP = 2000;

async function lookUp(useCases, numbers, listings) {
  for (let first = 0; first < numbers.length; first += NUMBERS_PER_LOOKUP) {
    const found = await useCases.findListings(numbers.slice(first, first + NUMBERS_PER_LOOKUP));
    for (const listing of found) listings.set(listing.transponderNumber, listing);
  }
}

const numbersIn = (row) => [row.values.transponder_number ?? [], row.mayMean ?? []].flat();

/** Every transponder number that the rows give or may mean. */
export const numbersNamedBy = (rows) => new Set(rows.flatMap(numbersIn));

/** The listings, by number, of the rows' transponders and of their forms with zeros in front. */
export async function findListings(useCases, rows) {
  const numbers = [...numbersNamedBy(rows)];
  const listings = new Map();
  await lookUp(useCases, numbers, listings);
  const unlisted = numbers.filter((number) => !listings.has(number));
  await lookUp(useCases, unlisted.flatMap(paddedForms), listings);
  return listings;
}

// Fleets have consecutive numbers, so a round number is suspect only if its neighbour would go.
async function findRoundedFrom(useCases, values, named) {
  const { account_number: accountNumber, transponder_number: number } = values;
  const account = await useCases.readTollAccount(accountNumber).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });
  return account?.transponders
    .map(({ transponderNumber }) => transponderNumber)
    .find((listed) => !named.has(listed) && isDamagedForm(number, listed));
}

function flag(row, column, original) {
  row.problem ??= `${column} "${row.values[column]}": ${damagedFrom(original)}`;
  row.values[column] = undefined;
}

/** Gives a `problem` to each row whose number or plate is a damaged form of the listed one. */
export async function flagDamage(useCases, rows, listings) {
  const named = numbersNamedBy(rows);
  const accountOriginals = new Map();
  for (const row of rows) {
    const { account_number: account, transponder_number: number, plate } = row.values;
    if (!number) continue;
    let original = listings.has(number)
      ? number
      : paddedForms(number).find((form) => listings.has(form));
    if (!original && account && roundedRange(number)) {
      original = await findRoundedFrom(useCases, row.values, named);
    }
    if (original && original !== number) {
      flag(row, 'transponder_number', original);
      Object.assign(row, { isNumberInDoubt: true, mayMean: [original] });
    }
    const listing = listings.get(original);
    if (!listing) continue;
    if (plate && isDamagedForm(plate, listing.plate)) flag(row, 'plate', listing.plate);
    if (account && isDamagedForm(account, listing.accountNumber)) {
      accountOriginals.set(account, listing.accountNumber);
    }
  }
  for (const row of rows) {
    const original = accountOriginals.get(row.values.account_number);
    if (original) flag(row, 'account_number', original);
  }
}
