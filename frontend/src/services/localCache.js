import { createCorridor } from '@hov-declare/core/corridor';
import AsyncStorage from '@react-native-async-storage/async-storage';

// A change to what is saved needs a new version, and a migration from this one.
const VERSION = 1;
const PREFIX = 'hov-declare/user/';

// ── Shape ──
// Checked by hand, so that launch does not wait for the schema library to load.

const text = (value) => typeof value === 'string';
const number = Number.isFinite;
const maybe = (fits) => (value) => value === null || value === undefined || fits(value);
const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);
const shape = (fields) => (value) =>
  Object.entries(fields).every(([name, fits]) => fits(value?.[name]));

const pair = { id: text, plate: text, transponderNumber: text };
const window = { startAt: number, endAt: number };
const isWhole = shape({
  version: (version) => version === VERSION,
  offset: number,
  user: maybe(shape({ name: text, email: text, phone: text })),
  program: maybe(shape({ timeZone: text, zoneNames: Boolean })),
  home: maybe(
    shape({
      asOf: number,
      vehicles: listOf(shape({ ...pair, verification: text, nickname: maybe(text) })),
      otherCover: listOf(shape(window)),
      declarations: listOf(
        shape({
          ...window,
          createdAt: number,
          cancelledAt: (value) => value === null || number(value),
          vehicles: listOf(shape(pair)),
          extensions: listOf(shape({ at: number, oldEndAt: number, newEndAt: number })),
        }),
      ),
    }),
  ),
  draft: maybe(
    shape({ vehicleIds: maybe(listOf(text)), occupants: text, durationMinutes: number }),
  ),
  lastDuration: maybe(number),
});

// ── Storage ──
// The server holds the truth, so a cache that cannot be read or written is simply done without.

const ignore = () => {};

/** What was saved for this user, with its `corridor`, or `{}` if nothing whole was. */
export async function readCache(userId) {
  try {
    const saved = JSON.parse(await AsyncStorage.getItem(PREFIX + userId));
    if (!isWhole(saved) || (saved.home && !saved.program)) return {};
    return { ...saved, corridor: saved.program && createCorridor(saved.program) };
  } catch {
    return {};
  }
}

export const writeCache = (userId, saved) =>
  AsyncStorage.setItem(PREFIX + userId, JSON.stringify({ ...saved, version: VERSION })).catch(
    ignore,
  );

/** Removes every user's cache and draft, except those of `keptUserId`. */
export const clearCaches = (keptUserId) =>
  AsyncStorage.getAllKeys()
    .then((keys) => keys.filter((key) => key.startsWith(PREFIX) && key !== PREFIX + keptUserId))
    .then((keys) => keys.length > 0 && AsyncStorage.multiRemove(keys))
    .catch(ignore);
