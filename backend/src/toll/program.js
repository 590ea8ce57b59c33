// The built-in toll program, which answers from the accounts that the back office loads.
export { tollFromTables as createTollProgram } from '@hov-declare/core/tollTables';
