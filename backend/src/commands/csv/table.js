import { CommandError } from '../problems.js';
import { readLines } from './lines.js';
import { isBlank, parse, readRows, SAVE_AS_UTF8 } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;

/** What is left of a column's name without its case, spaces and punctuation. */
export const columnKey = (name) => name.toLowerCase().replace(/[^\p{L}\d]/gu, '');

// The line and delimiter that give the most of the wanted columns.
function bestHeader(lines, columns) {
  const candidates = lines.flatMap((text, index) =>
    DELIMITERS.map((delimiter) => {
      const cells = parse(text, delimiter).data[0] ?? [];
      const keys = cells.map(columnKey);
      const found = columns.filter((column) => keys.includes(columnKey(column)));
      return { line: index + 1, delimiter, cells, keys, found };
    }),
  );
  return candidates.sort((a, b) => b.found.length - a.found.length)[0];
}

function findHeader(file, lines, columns) {
  const refusal = (cause) => new CommandError(`${file} ${cause}.`);
  if (lines.every(isBlank)) throw refusal('is empty, or starts with too many empty lines');
  if (lines[0].includes('\0')) {
    throw refusal(`is not UTF-8 text: it may be UTF-16, a workbook or an archive. ${SAVE_AS_UTF8}`);
  }
  const header = bestHeader(lines, columns);
  if (header.found.length === 0) {
    throw refusal(
      `has no header in its first ${MAX_HEADER_LINE} lines. It needs the columns ${columns.join(', ')}, separated by commas, semicolons, tabs or bars`,
    );
  }
  const missing = columns.filter((name) => !header.found.includes(name));
  if (missing.length > 0) {
    throw refusal(`lacks a column in its header on line ${header.line}: ${missing.join(', ')}`);
  }
  const places = Object.fromEntries(
    columns.map((name) => [name, header.keys.indexOf(columnKey(name))]),
  );
  const doubled = columns.find((name) => header.keys.lastIndexOf(columnKey(name)) > places[name]);
  if (doubled) throw refusal(`has the column ${doubled} twice on line ${header.line}`);
  return { ...header, places };
}

/**
 * Opens a CSV file that has these `columns`, or refuses it. Resolves to its `header` cells, each
 * column's index in `places`, and `batches` of rows, without the empty ones and repeated headers.
 */
export async function openTable(file, columns) {
  const source = readLines(file);
  let top = [];
  while (top.length < MAX_HEADER_LINE) {
    const { value, done } = await source.next().catch((error) => {
      throw new CommandError(`${file} cannot be read. ${error.message}`);
    });
    if (done) break;
    top = top.concat(value);
  }
  const header = findHeader(file, top.slice(0, MAX_HEADER_LINE), columns);

  async function* linesBelow() {
    yield top.slice(header.line);
    yield* source;
  }
  const repeatsHeader = (cells) => header.cells.every((name, at) => cells[at] === name);
  const holdsData = ({ cells, problem }) =>
    problem || !(cells.every(isBlank) || repeatsHeader(cells));
  async function* batches() {
    const layout = { delimiter: header.delimiter, width: header.cells.length };
    for await (const rows of readRows(linesBelow(), header.line + 1, layout)) {
      yield rows.filter(holdsData);
    }
  }
  return { header: header.cells, places: header.places, batches: batches() };
}
