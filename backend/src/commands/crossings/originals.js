// Finds the known transponder, if any, that a spreadsheet has turned into an unknown number.
import { paddedForms, roundedRange } from '../damage.js';

// The first known number that is from `first` to `last` once it has lost any zeros in front.
async function findKnownAs(useCases, [first, last], forms) {
  for (const { length } of forms) {
    const ends = [first, last].map((end) => end.padStart(length, '0'));
    const known = await useCases.findKnownTransponderBetween(...ends);
    if (known) return known;
  }
  return undefined;
}

/** Makes a function that maps each damaged one of some numbers to its original. */
export function originalsFinder(useCases) {
  // A program's numbers come in few shapes. Asking once for each length and first digit whether
  // any number has them after its zeros spares most crossings every lookup below.
  const followsZeros = new Map();
  const shapeOf = (number) => number.length * 10 + Number(number[0]);

  async function findSuspects(numbers) {
    const suspects = new Set();
    for (const number of numbers) {
      // A spreadsheet that had treated it as a number would have left no zero in front.
      if (number[0] === '0') continue;
      const shape = shapeOf(number);
      if (!followsZeros.has(shape)) {
        const range = ['0', '9'].map((digit) => number[0].padEnd(number.length, digit));
        followsZeros.set(shape, Boolean(await findKnownAs(useCases, range, paddedForms(number))));
      }
      if (followsZeros.get(shape) || roundedRange(number)) suspects.add(number);
    }
    return [...suspects];
  }

  return async (numbers) => {
    const suspects = await findSuspects(numbers);
    if (suspects.length === 0) return new Map();
    const known = new Set(await useCases.findKnownTransponders(suspects));
    const unknown = suspects.filter((number) => !known.has(number));
    const padded = await useCases.findKnownTransponders(unknown.flatMap(paddedForms));
    const originals = new Map(padded.map((original) => [original.replace(/^0+/, ''), original]));
    for (const number of unknown) {
      const range = !originals.has(number) && roundedRange(number);
      if (!range) continue;
      originals.set(number, await findKnownAs(useCases, range, [number, ...paddedForms(number)]));
    }
    return originals;
  };
}
