import { createCorridor, zoneNamesOf } from '../src/corridor.js';
import { newDeclaration } from '../src/declaration.js';

const timeZone = 'America/New_York';

/** An instant on 6 January 2027, from corridor time such as '08:15' or '10:00:01'. */
export const at = (time) => Date.parse(`2027-01-06T${time}-05:00`);

export const corridor = createCorridor({ timeZone, zoneNames: zoneNamesOf(timeZone, at('08:00')) });

export const VAN = { id: 'van', plate: '7KDM214', plateState: 'NC', transponderNumber: '03304821' };

export const declared = (now, plan) =>
  newDeclaration(
    { id: 'one', userId: 'sam', vehicles: [VAN], occupants: 3, durationMinutes: 120, ...plan },
    now,
  );

/** Property tests run the same cases every time. */
export const SEEDED = { seed: 20270106, numRuns: 300 };
