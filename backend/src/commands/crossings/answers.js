// A wrong "not HOV" charges someone, so a crossing gets one only if nothing about it is in doubt.
import { damagedFrom } from '../damage.js';
import { originalsFinder } from './originals.js';

async function readAnswers(useCases, crossings) {
  const questions = [];
  for (const { transponderNumber, instants = [] } of crossings) {
    for (const at of instants) questions.push({ transponderNumber, at });
  }
  const coverages = await useCases.readCoverages(questions);
  let next = 0;
  return crossings.map((crossing) => {
    if (crossing.problem) return crossing;
    const readings = coverages.slice(next, (next += crossing.instants.length));
    const [first] = readings;
    const agree = readings.every(({ hov }) => hov === first.hov);
    return agree ? first : { problem: `crossed_at: ${crossing.doubt}` };
  });
}

/**
 * Makes a function that gives each crossing's `{ hov, reference }` or `{ problem }`, in order. A
 * crossing is `{ transponderNumber, instants, doubt }`, or already a `{ problem }`.
 */
export function crossingAnswerer(useCases) {
  const findOriginals = originalsFinder(useCases);
  return async (crossings) => {
    const answers = await readAnswers(useCases, crossings);
    const uncovered = crossings.filter((_, at) => answers[at].hov === false);
    const originals = await findOriginals(uncovered.map((one) => one.transponderNumber));
    return crossings.map(({ transponderNumber }, at) => {
      const original = originals.get(transponderNumber);
      if (!original) return answers[at];
      return { problem: `transponder_number "${transponderNumber}": ${damagedFrom(original)}` };
    });
  };
}
