// 1/6/2027 is 6 January, unless something suggests that the file was written day first. Then it is
// both days, and has an answer only if they agree.
import { stat } from 'node:fs/promises';
import { openTable } from '../csv/table.js';
import { isDayFirst, readDate, USE_ISO } from './dates.js';
import { CellProblem } from '../problems.js';

const NUMERIC_DATE = /^\D*(\d\d?[-/]\d\d?[-/]\d+)/;
const DATES_REMEMBERED = 1000;

const doubtBecause = (reason) =>
  `its day and month could be either way round, ${reason}. ${USE_ISO}`;
const hasTwoReadings = ({ day, swapped }) => Boolean(swapped) && swapped !== day;

function numericDateIn(cell) {
  const text = NUMERIC_DATE.exec(cell)?.[1];
  return text ? readDate(text) : {};
}

// Reads the whole file ahead, since the date that gives its order away may be the last.
async function surveyDates(file, column) {
  if (!(await stat(file)).isFile())
    return { doubt: doubtBecause('and a pipe cannot be read ahead') };
  const { places, batches } = await openTable(file, [column]);
  let isMonthFirst = false;
  for await (const rows of batches) {
    for (const { line, cells } of rows) {
      const date = numericDateIn(cells[places[column]] ?? '');
      if (isDayFirst(date)) return { doubt: doubtBecause(`as line ${line} has the day first`) };
      isMonthFirst ||= date.swapped === null;
    }
  }
  return { isMonthFirst };
}

/** Reads the dates in one `column` of a file. `wallNow` is the corridor's clock reading. */
export function createDateOrder(file, column, wallNow) {
  const remembered = new Map();
  let survey;

  function doubtAbout({ day, swapped }) {
    const onlySwappedIsPast = day > wallNow && swapped <= wallNow;
    if (survey.doubt || survey.isMonthFirst || !onlySwappedIsPast) return survey.doubt;
    return doubtBecause('as month first it is in the future');
  }

  function daysOf(text) {
    const date = readDate(text);
    if (date instanceof CellProblem) return date;
    const doubt = hasTwoReadings(date) ? doubtAbout(date) : undefined;
    return { days: doubt ? [date.day, date.swapped] : [date.day], doubt };
  }

  return {
    /** Must be given each batch of cells before their dates are read. */
    async prepareFor(cells) {
      if (survey || !cells.some((cell) => hasTwoReadings(numericDateIn(cell)))) return;
      survey = await surveyDates(file, column);
    },
    /** A date's `{ days, doubt }`, or a CellProblem. */
    readDays(text) {
      if (!remembered.has(text)) {
        if (remembered.size === DATES_REMEMBERED) remembered.clear();
        remembered.set(text, daysOf(text));
      }
      return remembered.get(text);
    },
  };
}
