// What the phone keeps for a user. A change to it needs a new version, and a step in UPGRADES.
import * as z from 'zod/mini';

export const CACHE_VERSION = 2;

const [text, number] = [z.string(), z.number()];
const listOf = (shape) => z.array(z.looseObject(shape));
const maybe = (shape) => z.nullish(z.looseObject(shape));
const pair = { id: text, plate: text, transponderNumber: text };
const window = { startAt: number, endAt: number };

const cache = z.object({
  version: z.literal(CACHE_VERSION),
  offset: number,
  user: maybe({ name: text, email: text, phone: text }),
  program: maybe({ timeZone: text, zoneNames: z.record(text, text) }),
  home: maybe({
    asOf: number,
    vehicles: listOf({ ...pair, verification: text, nickname: z.nullish(text) }),
    otherCover: listOf(window),
    declarations: listOf({
      ...window,
      createdAt: number,
      cancelledAt: z.nullable(number),
      vehicles: listOf(pair),
      extensions: listOf({ at: number, oldEndAt: number, newEndAt: number }),
    }),
  }),
  usualTrips: listOf({ vehicleId: text, days: text, minuteOfDay: number, durationMinutes: number }),
  lastUsed: listOf({ vehicleId: text, at: number }),
  draft: maybe({ vehicleIds: z.nullish(z.array(text)), occupants: text, durationMinutes: number }),
  lastDuration: z.nullish(number),
  writes: z.array(z.object({ key: text, kind: text, about: z.looseObject({}), sentAt: number })),
});

export const CACHE_FIELDS = Object.keys(cache.shape);

// From each released version to the next.
const UPGRADES = {
  // Version 1 kept the key of an unanswered declaration in its draft.
  1({ unconfirmed, draft, ...saved }) {
    const { attempt, ...typed } = draft ?? {};
    const lost = { key: attempt?.key, kind: 'declare', about: {}, sentAt: saved.home?.asOf };
    return {
      ...saved,
      version: 2,
      draft: draft && typed,
      usualTrips: [],
      lastUsed: [],
      writes: unconfirmed && attempt ? [lost] : [],
    };
  },
};

/** What was saved, in today's format. Throws if it is not whole. */
export const parseCache = (saved) =>
  UPGRADES[saved.version] ? parseCache(UPGRADES[saved.version](saved)) : cache.parse(saved);
