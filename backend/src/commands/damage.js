// A spreadsheet that takes digits for a number drops the zeros in front and keeps 15 digits. Once
// saved as 1.23457E+11 it keeps six. What is left is still a valid number, but someone else's or
// nobody's, so it shows only beside the numbers that the database knows.
const LONGEST_NUMBER = 16;
const ROUNDED = /^([1-9]\d{0,5}?)0{5,}$/;
const SHORTEST_ROUNDED = 11;
const CUT_TO_15_DIGITS = /^[1-9]\d{14}0+$/;

export const RETYPE = 'Export it again, with the column formatted as text';

/** Why a value that is a damaged form of `original` is not used. */
export const damagedFrom = (original) =>
  `a spreadsheet seems to have changed it from ${original}. ${RETYPE}`;

/** The transponder numbers that become `number` when they lose their leading zeros. */
export function paddedForms(number) {
  const forms = [];
  if (number[0] === '0') return forms;
  for (let form = `0${number}`; form.length <= LONGEST_NUMBER; form = `0${form}`) forms.push(form);
  return forms;
}

/** The `[first, last]` of the numbers that a spreadsheet could round to `number`, if any could. */
export function roundedRange(number) {
  if (number.length < SHORTEST_ROUNDED || !number.endsWith('0')) return null;
  const [, kept] = ROUNDED.exec(number) ?? [];
  if (kept) {
    // 3.3E+10 has at least its two decimals, though they may be zeros.
    const half = 5n * 10n ** BigInt(number.length - Math.max(kept.length, 3) - 1);
    const least = 10n ** BigInt(number.length - 1);
    const first = BigInt(number) - half;
    return [String(first < least ? least : first), String(BigInt(number) + half - 1n)];
  }
  return CUT_TO_15_DIGITS.test(number)
    ? [number, number.slice(0, 15).padEnd(number.length, '9')]
    : null;
}

/** Whether a spreadsheet could have turned `original` into the different `value`. */
export function isDamagedForm(value, original) {
  if (value === original || !/^\d+$/.test(original)) return false;
  const digits = original.replace(/^0+(?=\d)/, '');
  if (digits === value) return true;
  const range = digits.length === value.length && roundedRange(value);
  return Boolean(range) && range[0] <= digits && digits <= range[1];
}
