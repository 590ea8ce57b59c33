// Each reader takes a cell's text and returns its value or a CellProblem. The rules are core's, so
// that a file and a call cannot disagree.
import * as field from '@hov-declare/core/fields';
import * as z from 'zod/mini';
import { RETYPE } from './damage.js';
import { CellProblem } from './problems.js';

// The two ways to make a spreadsheet keep digits as text: '0330 and ="0330".
const MARKED_AS_TEXT = /^'?(?:="(.*)"|(.*))$/s;
// Core drops dots and dashes, so it would read some of these as another number or plate.
const NUMBER_FORMAT = /^\d([.,]\d+E[+-]?|E[+-])\d+$|^\d+[.,]0+$/i;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const DATE_FORMAT = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const REFORMATTED = new CellProblem(`a spreadsheet has reformatted it. ${RETYPE}`);

/** A cell's text without the space around it and the marks that keep it text in a spreadsheet. */
export function unmarked(cell) {
  const text = cell.trim();
  if (text[0] !== "'" && text[0] !== '=') return text;
  const [, formula, plain] = MARKED_AS_TEXT.exec(text);
  return formula ?? plain;
}

const bySchema = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  return error ? new CellProblem(error.issues[0].message) : data;
};

function identifier(schema) {
  const read = bySchema(schema);
  return (cell) => {
    const text = unmarked(cell);
    return NUMBER_FORMAT.test(text) || DATE_FORMAT.test(text) ? REFORMATTED : read(text);
  };
}

const yesOrNo = bySchema(
  z.stringbool({
    truthy: ['yes', 'y', 'true', 't', '1'],
    falsy: ['no', 'n', 'false', 'f', '0'],
    error: 'must be yes or no, true or false, or 1 or 0',
  }),
);

export const readAccountNumber = identifier(field.id('Account number'));
export const readTransponderNumber = identifier(field.transponderNumber);
export const readPlate = identifier(field.plate);
export const readPlateState = bySchema(field.plateState);
export const readName = bySchema(field.name);
export const readEmail = bySchema(field.optionalEmail);
export const readFlag = (cell) => yesOrNo(unmarked(cell));

/**
 * Reads a row's cells with `readers`, by column name. `values` has those that could be read, and
 * `problem` names the others.
 */
export function readCells(cells, places, readers) {
  const values = {};
  let problem;
  for (const column in readers) {
    const text = cells[places[column]] ?? '';
    const value = readers[column](text);
    if (value instanceof CellProblem) {
      problem = (problem ? `${problem}; ` : '') + value.describe(column, text);
    } else {
      values[column] = value;
    }
  }
  return { values, problem };
}
