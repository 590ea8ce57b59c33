// Answers a file of crossings, and hands the main thread one finished batch at a time.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { createCorridor } from '@hov-declare/core/corridor';
import { readConfig, SettingsError } from '../../config.js';
import { readCells, readTransponderNumber } from '../cells.js';
import { columnKey, openTable } from '../csv/table.js';
import { toCsv } from '../csv/write.js';
import { requireDatabase, withService } from '../database.js';
import { CommandError } from '../problems.js';
import { problemOf } from '../report.js';
import { crossingAnswerer } from './answers.js';
import { createDateOrder } from './dateOrder.js';
import { timeReader } from './times.js';

const COLUMNS = ['transponder_number', 'crossed_at'];
const ADDED = ['hov', 'reference', 'problem'];

// A column of the file's own, such as a lane's `reference`, must not be taken for our answer.
const apartFromAdded = (name) => (ADDED.includes(columnKey(name)) ? `input_${name}` : name);

// Cells beyond the header go last, so that the answer stays in its columns.
function outputRow(cells, width, added) {
  if (cells.length === width) return [...cells, ...added];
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
    const { instants, doubt } = values.crossed_at;
    return { transponderNumber: values.transponder_number, instants, doubt };
  }
  return async (rows) => {
    await dateOrder.prepareFor(rows.map(({ cells }) => cells[places.crossed_at] ?? ''));
    return rows.map(read);
  };
}

function finishedBatch(rows, answers, width) {
  const problems = [];
  const output = rows.map(({ line, cells }, at) => {
    const { hov, reference, problem } = answers[at];
    if (!problem) return outputRow(cells, width, [String(hov), reference ?? '', '']);
    problems.push(problemOf({ line, problem }));
    return outputRow(cells, width, ['', '', problems.at(-1)]);
  });
  const hovCount = answers.filter(({ hov }) => hov).length;
  return { csv: toCsv(output), problems, rowCount: rows.length, hovCount };
}

async function handOver(batch) {
  parentPort.postMessage(batch);
  await once(parentPort, 'message');
}

async function answerFile({ file }) {
  const config = readConfig(process.env);
  const { header, places, batches } = await openTable(file, COLUMNS);
  if (!config.demo) await requireDatabase(config.database);
  // Cover is a matter of record, so the toll system is not needed.
  await withService({ ...config, tollModule: undefined }, async ({ useCases }) => {
    const readCrossings = crossingReader(file, places, useCases);
    const answerCrossings = crossingAnswerer(useCases);
    await handOver({ csv: toCsv([[...header.map(apartFromAdded), ...ADDED]]) });
    for await (const rows of batches) {
      const answers = await answerCrossings(await readCrossings(rows));
      await handOver(finishedBatch(rows, answers, header.length));
    }
  });
  parentPort.postMessage(null);
}

await answerFile(workerData).catch((error) => {
  // An error keeps its code between threads, but not its class.
  throw error instanceof SettingsError ? new CommandError(error.message) : error;
});
