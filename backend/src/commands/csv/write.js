import Papa from 'papaparse';

// What a spreadsheet would run as a formula. A plain negative number is only a number.
const FORMULA = /^(?!-\d[\d.,]*$)(\s*[=+\-@]|[\t\r])/;

/** Rows of cells as CSV lines. A cell that starts like a formula gets an apostrophe in front. */
export const toCsv = (rows) =>
  rows.length === 0 ? '' : `${Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA })}\n`;
