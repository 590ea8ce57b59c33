import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { openTable } from '../../src/commands/csv/table.js';
import { toCsv } from '../../src/commands/csv/write.js';
import { fileOf } from './support.js';

const HEADER = 'transponder_number,crossed_at,note';
const ROW = '033000004821,2027-01-06 08:15:00';

async function read(content) {
  const { places, batches } = await openTable(fileOf(content), [
    'transponder_number',
    'crossed_at',
  ]);
  const rows = [];
  for await (const batch of batches) rows.push(...batch);
  return rows.map((row) => ({ ...row, number: row.cells[places.transponder_number] }));
}
const outline = (rows) => rows.map(({ line, problem }) => (problem ? `${line} bad` : `${line}`));

test('finds the header however an export dresses it', async () => {
  for (const [content, line] of [
    [`\ufeff${HEADER}\r\n${ROW},\r\n`, 2],
    [`${HEADER}\r${ROW},`, 2],
    ['Crossed At;"Transponder Number"\n1/6/2027 8:15;033000004821', 2],
    ['CROSSED-AT\t TransponderNumber \n1/6/2027 8:15\t033000004821', 2],
    [['Crossings, "January', '', 'sep=,', HEADER, '', ',,', ' ', `${ROW},,,`, HEADER], 8],
  ]) {
    const rows = await read(content);
    assert.deepEqual(outline(rows), [`${line}`]);
    assert.equal(rows[0].number, '033000004821');
  }
});

test('refuses a file that it cannot make out, naming the cause', async () => {
  for (const [content, message] of [
    ['', /is empty/],
    [[ROW], /has no header.*transponder_number, crossed_at/],
    [['transponder_number,time', ROW], /lacks a column .* line 1: crossed_at/],
    [[`${HEADER},Crossed At`, ROW], /crossed_at twice/],
    [Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), /not UTF-8/],
  ]) {
    await assert.rejects(read(content), message);
  }
});

test('a broken row is reported by its own line, and the rest go on', async () => {
  for (const [broken, cause] of [
    [`${ROW},"never closed`, /quote/],
    [`${ROW},"said "hello" twice"`, /quote/],
    [`${ROW},one,too many`, /4 cells and the header 3/],
    [`${ROW},${'x'.repeat(10_001)}`, /cell is longer than 10,000/],
    [`${ROW},${'x,'.repeat(200_000)}`, /row is longer than 65,536/],
    [`${ROW},"${'x'.repeat(400_000)}"`, /row is longer than 65,536/],
    [`${ROW},Caf\xe9`, /not UTF-8/],
  ]) {
    const lines = [HEADER, `${ROW},"two\nlines"`, broken, `${ROW},`, `${ROW},"a, b"`];
    const rows = await read(Buffer.from(lines.join('\n'), 'latin1'));
    assert.deepEqual(outline(rows), ['2', '4 bad', '5', '6']);
    assert.match(rows[1].problem, cause);
  }
});

test('two stray quotes do not swallow the rows between them', async () => {
  const rows = await read([HEADER, `${ROW},"open`, `${ROW},`, `${ROW},6"`]);
  assert.deepEqual(outline(rows), ['2 bad', '3', '4']);
});

test('a long file reads back whole, with true line numbers, wherever its chunks end', async () => {
  const note = fc.string({ unit: fc.constantFrom('a', 'é', '😀', ',', '"', '\n', ' ') });
  const notes = fc.array(note, { minLength: 1, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(notes, fc.constantFrom('\n', '\r\n'), async (kinds, lineEnd) => {
      const cells = Array.from({ length: 5000 }, (_, n) => [
        ...ROW.split(','),
        kinds[n % kinds.length],
      ]);
      const csv = `${HEADER}\n${Papa.unparse(cells, { newline: '\n' })}`;
      let line = 2;
      const expected = cells.map((row) => {
        const start = line;
        line += row[2].split('\n').length;
        return [start, row, undefined];
      });
      const rows = await read(csv.replaceAll('\n', lineEnd));
      assert.deepEqual(
        rows.map((row) => [row.line, row.cells, row.problem]),
        expected,
      );
    }),
    { seed: 7, numRuns: 15 },
  );
});

test('written cells stay text in a spreadsheet, and negative numbers stay numbers', () => {
  const formulas = ['=1+1', '+1', '-1+2', '@SUM(A1)', '\tx', ' =1', '=A1\nB', '-2\n=1'];
  const plain = ['-2.75', '-1,250.00', 'a=b', '033000004821'];
  const [cells] = Papa.parse(toCsv([[...formulas, ...plain]]), { delimiter: ',' }).data;
  assert.deepEqual(cells, [...formulas.map((cell) => `'${cell}`), ...plain]);
});
