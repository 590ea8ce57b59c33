import { pipeline } from 'node:stream/promises';
import { createCorridor } from '@hov-declare/core/corridor';
import { readCells, readTransponderNumber } from './cells.js';
import { answerCrossings } from './crossings/answers.js';
import { columnKey, openTable } from './csv/table.js';
import { toCsv } from './csv/write.js';
import { requireDatabase, withService } from './database.js';
import { createDateOrder } from './crossings/dateOrder.js';
import { counted, problemOf, say, showProgress } from './report.js';
import { timeReader } from './crossings/times.js';

const COLUMNS = ['transponder_number', 'crossed_at'];
const ADDED = ['hov', 'reference', 'problem'];

// A column of the file's own, such as a lane's `reference`, must not be taken for our answer.
const apartFromAdded = (name) => (ADDED.includes(columnKey(name)) ? `input_${name}` : name);

// Cells beyond the header go last, so that the answer stays in its columns.
function outputRow(cells, width, added) {
  if (cells.length === width) return cells.concat(added);
  const own = Array.from({ length: width }, (_, at) => cells[at] ?? '');
  return own.concat(added, cells.slice(width));
}

function crossingReader(file, places, { program, clock }) {
  const corridor = createCorridor(program);
  const dateOrder = createDateOrder(file, 'crossed_at', corridor.wallTime(clock.now()));
  const readers = {
    transponder_number: readTransponderNumber,
    crossed_at: timeReader(corridor, program.zoneNames, dateOrder.readDays),
  };
  function read(row) {
    const { values, problem } = row.problem ? row : readCells(row.cells, places, readers);
    if (problem) return { problem };
    return { transponderNumber: values.transponder_number, ...values.crossed_at };
  }
  return async (rows) => {
    await dateOrder.prepareFor(rows.map(({ cells }) => cells[places.crossed_at] ?? ''));
    return rows.map(read);
  };
}

/** Writes the file's rows with their answers. Resolves to the number of rows that have none. */
export async function checkCrossings(config, file) {
  const { header, places, batches } = await openTable(file, COLUMNS);
  if (!config.demo) await requireDatabase(config.database);
  const tally = { rows: 0, hov: 0, problems: 0 };

  async function* answeredText(useCases) {
    const readCrossings = crossingReader(file, places, useCases);
    yield toCsv([[...header.map(apartFromAdded), ...ADDED]]);
    for await (const rows of batches) {
      const answers = await answerCrossings(useCases, await readCrossings(rows));
      const problems = [];
      const output = rows.map(({ line, cells }, at) => {
        const { hov, reference, problem } = answers[at];
        if (hov) tally.hov++;
        if (problem) problems.push(problemOf({ line, problem }));
        const added = problem ? ['', '', problems.at(-1)] : [String(hov), reference ?? '', ''];
        return outputRow(cells, header.length, added);
      });
      tally.rows += rows.length;
      tally.problems += problems.length;
      await say(problems);
      yield toCsv(output);
      showProgress(`Checked ${counted(tally.rows, 'crossing')}`);
    }
  }

  await withService(config, ({ useCases }) =>
    pipeline(answeredText(useCases), process.stdout, { end: false }),
  );
  const { rows, hov, problems } = tally;
  await say([
    `Checked ${counted(rows, 'crossing')}: ${counted(hov)} HOV, ${counted(rows - hov - problems)} not HOV, ${counted(problems)} with a problem.`,
  ]);
  return problems;
}
