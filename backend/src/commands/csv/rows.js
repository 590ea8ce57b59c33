// Turns lines into rows. Papa Parse reads the cells, but is never shown more than a batch of
// lines: on a whole file, one unclosed quote would swallow every row after it.
import Papa from 'papaparse';
import { counted } from '../report.js';
import { MAX_ROW_LENGTH } from './lines.js';

const MAX_CELL_LENGTH = 10_000;
const MAX_ROW_LINES = 100;
const MAX_BATCH_CELLS = 8000;
const NOT_UTF8 = '\ufffd';
const LONG_NUMBER = /(\d[ -]?){8}/;

export const SAVE_AS_UTF8 = 'Save the file as "CSV UTF-8"';
const PROBLEMS = {
  longRow: `the row is longer than ${counted(MAX_ROW_LENGTH, 'character')}`,
  longCell: `a cell is longer than ${counted(MAX_CELL_LENGTH, 'character')}`,
  quote: 'a quote is not closed, or is out of place. Inside a quoted cell, write it twice',
  encoding: `the text is not UTF-8. ${SAVE_AS_UTF8}`,
};

export const isBlank = (cell) => cell.trim() === '';
export const parse = (text, delimiter) => Papa.parse(text, { delimiter, newline: '\n' });

const isStillOpen = ({ errors }) => errors.length === 1 && errors[0].code === 'MissingQuotes';
const cut = (cells) => cells.map((cell) => cell.slice(0, MAX_CELL_LENGTH));

function checkedRow(line, cells, text, { width }) {
  if (text.length > MAX_ROW_LENGTH) {
    return { line, cells: cut(cells.slice(0, width)), problem: PROBLEMS.longRow };
  }
  if (text.length > MAX_CELL_LENGTH && cells.some((cell) => cell.length > MAX_CELL_LENGTH)) {
    return { line, cells: cut(cells), problem: PROBLEMS.longCell };
  }
  while (cells.length > width && isBlank(cells.at(-1))) cells.pop();
  if (cells.length > width) {
    const problem = `the row has ${cells.length} cells and the header ${width}. Put quotes around a cell that holds the separator`;
    return { line, cells, problem };
  }
  return { line, cells, problem: text.includes(NOT_UTF8) ? PROBLEMS.encoding : undefined };
}

// The row whose quoted cell runs on from the first of these lines, if it really is one row.
function joinLines(lines, { delimiter, width }) {
  // Two stray quotes make valid CSV of the rows between them.
  const looksLikeRow = (line) => LONG_NUMBER.test(line) && line.split(delimiter).length >= width;
  let text = lines[0];
  let rowsSeen = Number(looksLikeRow(text));
  for (let count = 2; count <= lines.length; count++) {
    const next = lines[count - 1];
    text += `\n${next}`;
    if (looksLikeRow(next)) rowsSeen++;
    if (rowsSeen > 1 || text.length > MAX_ROW_LENGTH) return null;
    if (!next.includes('"')) continue;
    const ending = parse(`"${next}`, delimiter);
    if (isStillOpen(ending)) continue;
    const { data, errors } = parse(text, delimiter);
    return errors.length === 0 ? { text, count, cells: data[0] } : null;
  }
  return null;
}

// The row that starts at `lines[index]`, and the `count` of lines that it takes up.
function rowAt(lines, index, line, layout) {
  const text = lines[index];
  const parsed = parse(text, layout.delimiter);
  if (parsed.errors.length === 0) {
    return { row: checkedRow(line, parsed.data[0] ?? [], text, layout), count: 1 };
  }
  const joined =
    isStillOpen(parsed) && joinLines(lines.slice(index, index + MAX_ROW_LINES), layout);
  if (joined) {
    return { row: checkedRow(line, joined.cells, joined.text, layout), count: joined.count };
  }
  const problem = text.length > MAX_ROW_LENGTH ? PROBLEMS.longRow : PROBLEMS.quote;
  return { row: { line, cells: cut(text.split(layout.delimiter)), problem }, count: 1 };
}

// Reads the rows that start before `lines[end]`. The later lines are there to finish them.
function takeRows(lines, end, firstLine, layout) {
  const text = lines.slice(0, end).join('\n');
  // Papa Parse keeps an error for each misplaced quote, so it is not given a huge text at once.
  const whole = text.length <= 2 * MAX_ROW_LENGTH && parse(text, layout.delimiter);
  if (whole && whole.errors.length === 0 && whole.data.length === end) {
    const rows = whole.data.map((cells, at) =>
      checkedRow(firstLine + at, cells, lines[at], layout),
    );
    return { rows, taken: end };
  }
  const rows = [];
  let taken = 0;
  while (taken < end) {
    const { row, count } = rowAt(lines, taken, firstLine + taken, layout);
    rows.push(row);
    taken += count;
  }
  return { rows, taken };
}

/**
 * Batches of `{ line, cells, problem }` from batches of lines, the first of which is `firstLine`.
 * `layout` is the header's `{ delimiter, width }`.
 */
export async function* readRows(batches, firstLine, layout) {
  let waiting = [];
  let line = firstLine;
  function* takeAllBut(spare) {
    while (waiting.length > spare) {
      const end = Math.min(waiting.length - spare, Math.ceil(MAX_BATCH_CELLS / layout.width));
      const { rows, taken } = takeRows(waiting, end, line, layout);
      waiting = waiting.slice(taken);
      line += taken;
      yield rows;
    }
  }
  for await (const lines of batches) {
    waiting = waiting.concat(lines);
    yield* takeAllBut(MAX_ROW_LINES);
  }
  yield* takeAllBut(0);
}
