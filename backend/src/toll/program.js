// The one module to replace with calls to a real toll system. docs/operations.md has the contract.
export { tollFromTables as createTollProgram } from '@hov-declare/core/tollTables';
