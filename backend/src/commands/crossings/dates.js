// Reads dates. A day is its midnight on the wall clock, counted in milliseconds as if it were UTC.
import { CellProblem } from '../problems.js';

const MONTHS =
  'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER'.split(
    ' ',
  );
const FIRST_YEAR = 1970;

const WEEKDAY = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*\.?,? /;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/;
const NUMERIC = /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)$/;
const MONTH_NAME_FIRST =
  /^(?<month>[A-Z]{3,})\.?[ /-](?<day>\d\d?)(ST|ND|RD|TH)?,?[ /-](?<year>\d{4}|\d\d)$/;
const MONTH_NAME_SECOND =
  /^(?<day>\d\d?)(ST|ND|RD|TH)?[ /-](?<month>[A-Z]{3,})\.?,?[ /-](?<year>\d{4}|\d\d)$/;
const DOTTED = /^\d\d?\. ?\d\d?\. ?\d+$/;

export const USE_ISO = 'Write dates like 2027-01-06';
const UNREADABLE = new CellProblem(`its date cannot be read. ${USE_ISO}`);
const NO_SUCH_DATE = new CellProblem('there is no such date');
const DAY_FIRST = new CellProblem(
  `its date has the day first, where US dates have the month. ${USE_ISO}`,
);
const DOTS = new CellProblem(`a date with dots usually has the day first. ${USE_ISO}`);

function dayOf(year, month, day) {
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const midnight = new Date(Date.UTC(fullYear, month - 1, day));
  const isReal = midnight.getUTCMonth() === month - 1 && midnight.getUTCDate() === Number(day);
  return isReal && fullYear >= FIRST_YEAR ? midnight.getTime() : null;
}

/**
 * An upper-case date's `{ day }`, or a CellProblem. A date in numbers with the year last is read
 * month first, and also gives `swapped`: its day if read day first, or null if it has none.
 */
export function readDate(dateText) {
  const text = dateText.replace(WEEKDAY, '');
  const numeric = NUMERIC.exec(text)?.groups;
  if (numeric) {
    const day = dayOf(numeric.year, numeric.month, numeric.day);
    const swapped = dayOf(numeric.year, numeric.day, numeric.month);
    if (day !== null) return { day, swapped };
    return swapped === null ? NO_SUCH_DATE : DAY_FIRST;
  }
  const match =
    YEAR_FIRST.exec(text) ?? MONTH_NAME_FIRST.exec(text) ?? MONTH_NAME_SECOND.exec(text);
  if (!match) return DOTTED.test(text) ? DOTS : UNREADABLE;
  const { year, month, day: dayOfMonth } = match.groups;
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const day = dayOf(year, monthNumber, dayOfMonth);
  return day === null ? NO_SUCH_DATE : { day };
}

/** Whether a result of `readDate` is a date that can only have the day first. */
export const isDayFirst = (date) => date === DAY_FIRST;
