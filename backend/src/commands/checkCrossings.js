import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import { counted, say, showProgress } from './report.js';

const WORKER = new URL('crossings/worker.js', import.meta.url);
// The work holds about 20 MB, but on a large machine Node lets garbage reach ten times that. Only
// a worker's heap can be sized from inside a program.
const HEAP = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 128 };

/** Writes the file's rows with their answers. Resolves to the number of rows that have none. */
export async function checkCrossings(file) {
  const worker = new Worker(WORKER, { workerData: { file }, resourceLimits: HEAP });
  let [rows, hov, unanswered] = [0, 0, 0];

  async function* answeredText() {
    for await (const [batch] of on(worker, 'message')) {
      if (batch === null) return;
      const { csv, problems = [], rowCount = 0, hovCount = 0 } = batch;
      rows += rowCount;
      hov += hovCount;
      unanswered += problems.length;
      await say(problems);
      showProgress('');
      yield csv;
      showProgress(`Checked ${counted(rows, 'crossing')}`);
      worker.postMessage('next');
    }
  }

  await pipeline(answeredText, process.stdout, { end: false });
  await say([
    `Checked ${counted(rows, 'crossing')}: ${counted(hov)} HOV, ${counted(rows - hov - unanswered)} not HOV, ${counted(unanswered)} with a problem.`,
  ]);
  return unanswered;
}
