// A wrong "not HOV" charges someone, so a crossing gets one only if nothing about it is in doubt.
import { damagedFrom, paddedForms, roundedRange } from '../damage.js';

async function findRoundedFrom(useCases, number) {
  const range = roundedRange(number);
  if (!range) return undefined;
  for (const form of [number, ...paddedForms(number)]) {
    const [first, last] = range.map((end) => end.padStart(form.length, '0'));
    const original = await useCases.findKnownTransponderBetween(first, last);
    if (original) return original;
  }
  return undefined;
}

// Maps each unknown number that is a damaged form of a known one to that one.
async function findOriginals(useCases, numbers) {
  // A spreadsheet that had treated it as a number would have left no zero in front.
  const suspects = [...new Set(numbers)].filter((number) => number[0] !== '0');
  const known = new Set(await useCases.findKnownTransponders(suspects));
  const unknown = suspects.filter((number) => !known.has(number));
  const padded = await useCases.findKnownTransponders(unknown.flatMap(paddedForms));
  const originals = new Map(padded.map((original) => [original.replace(/^0+/, ''), original]));
  for (const number of unknown.filter((one) => !originals.has(one) && roundedRange(one))) {
    originals.set(number, await findRoundedFrom(useCases, number));
  }
  return originals;
}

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
 * Each crossing's `{ hov, reference }` or `{ problem }`, in order. A crossing is
 * `{ transponderNumber, instants, doubt }`, or already a `{ problem }`.
 */
export async function answerCrossings(useCases, crossings) {
  const answers = await readAnswers(useCases, crossings);
  const uncovered = crossings.filter((_, at) => answers[at].hov === false);
  const originals = await findOriginals(
    useCases,
    uncovered.map(({ transponderNumber }) => transponderNumber),
  );
  return crossings.map(({ transponderNumber }, at) => {
    const original = originals.get(transponderNumber);
    if (!original) return answers[at];
    return { problem: `transponder_number "${transponderNumber}": ${damagedFrom(original)}` };
  });
}
