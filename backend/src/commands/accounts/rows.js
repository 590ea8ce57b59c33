import * as cell from '../cells.js';
import { openTable } from '../csv/table.js';
import { CellProblem } from '../problems.js';
import { counted, showProgress } from '../report.js';

const ACCOUNT_READERS = {
  account_number: cell.readAccountNumber,
  name: cell.readName,
  email: cell.readEmail,
  active: cell.readFlag,
  good_standing: cell.readFlag,
};
const PAIR_READERS = {
  transponder_number: cell.readTransponderNumber,
  plate: cell.readPlate,
  plate_state: cell.readPlateState,
};
const READERS = { ...ACCOUNT_READERS, ...PAIR_READERS };
const PAIR_COLUMNS = Object.keys(PAIR_READERS);

const isReadable = (value) => !(value instanceof CellProblem);

// Any cell but the first may have shifted, so any number in the row may be its transponder.
function brokenRow({ line, cells, problem }, places) {
  const first = cell.readAccountNumber(cells[0] ?? '');
  return {
    line,
    problem,
    values: places.account_number === 0 && isReadable(first) ? { account_number: first } : {},
    isNumberInDoubt: true,
    mayMean: cells
      .map((text) => cell.readTransponderNumber(text.replaceAll('"', '')))
      .filter(isReadable),
  };
}

function readRow(row, { header, places }) {
  if (row.problem) return brokenRow(row, places);
  const { line, cells } = row;
  // An account with no transponders has one row, with all three cells empty.
  const hasPair = PAIR_COLUMNS.some((column) => cells[places[column]]?.trim() !== '');
  const { values, problem } = cell.readCells(cells, places, hasPair ? READERS : ACCOUNT_READERS);
  if (problem && cells.length < header.length) return brokenRow({ line, cells, problem }, places);
  return { line, problem, values, isNumberInDoubt: hasPair && !values.transponder_number };
}

/**
 * Every row of an accounts file, as `{ line, problem, values, isNumberInDoubt, mayMean }`.
 * `values` has the cells that could be read, by column. If the row's transponder number is in
 * doubt, `mayMean` lists those that it could be.
 */
export async function readAccountRows(file) {
  const table = await openTable(file, Object.keys(READERS));
  const rows = [];
  for await (const batch of table.batches) {
    for (const row of batch) rows.push(readRow(row, table));
    showProgress(`Read ${counted(rows.length, 'row')}`);
  }
  return rows;
}
