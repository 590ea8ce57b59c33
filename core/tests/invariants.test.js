import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_COMMUTER, SAMPLE_TOLL_ACCOUNTS } from '../src/demo/samples.js';
import { HOUR, MINUTE } from '../src/limits.js';
import { createStandIn } from '../src/standIn/api.js';
import { toIso } from '../src/wire.js';
import { at, SEEDED } from './support.js';

const quarters = (min, max) => fc.integer({ min, max }).map((count) => count * 15);
const steps = fc.array(
  fc.record({
    // Waits fall on, and a millisecond to either side of, the rules' boundaries.
    wait: fc
      .tuple(fc.constantFrom(0, 5, 15, 15, 30, 90), fc.constantFrom(0, 0, 1, -1))
      .map(([minutes, nudge]) => Math.max(0, minutes * MINUTE + nudge)),
    action: fc.constantFrom(
      'declare',
      'schedule',
      'replace',
      'extend',
      'extend',
      'extend',
      'cancel',
    ),
    cars: fc.constantFrom([0], [1], [0, 1]),
    duration: fc.oneof(quarters(2, 6), quarters(40, 48)),
    minutes: quarters(1, 16),
    back: fc.nat(1),
  }),
  { minLength: 6, maxLength: 20 },
);

// Plays the steps through the whole API, and lists every declaration after each one.
async function play(script) {
  const api = createStandIn();
  let now = at('06:00');
  await api.clock.set({ now, frozen: true });
  const headers = {};
  const call = async (method, path, body) =>
    (await api.answer({ method, path, body, headers })).body;
  await call('PUT', '/back-office/accounts/sam', SAMPLE_TOLL_ACCOUNTS['DEMO-SAM']);
  const { vehicles: sampleVehicles, ...commuter } = SAMPLE_COMMUTER;
  const { token } = await call('POST', '/auth/register', { ...commuter, acceptTerms: true });
  headers.authorization = `Bearer ${token}`;
  const vehicles = [];
  for (const car of sampleVehicles) vehicles.push(await call('POST', '/vehicles', car));

  const ids = [];
  const moments = [];
  for (const { wait, action, cars, duration, minutes, back } of script) {
    now += wait;
    await api.clock.set({ now, frozen: true });
    if (['declare', 'schedule', 'replace'].includes(action)) {
      const { id } = await call('POST', '/declarations', {
        vehicleIds: cars.map((index) => vehicles[index].id),
        occupants: 3,
        durationMinutes: duration,
        startAt: action === 'declare' ? null : toIso(now + minutes * MINUTE),
        replaces: action === 'replace' ? ids.at(-1 - back) : null,
      });
      if (id) ids.push(id);
    } else {
      const change = action === 'extend' ? { action, minutes } : { action };
      await call('PATCH', `/declarations/${ids.at(-1 - back)}`, change);
    }
    const all = await Promise.all(ids.map((id) => call('GET', `/declarations/${id}`)));
    moments.push({ now, action, all });
  }
  return moments;
}

const MIN_TIMES_REACHED = 5;

// A rule says nothing unless the runs get to where it could break, which `reaches` recognises.
const always = (name, { reaches, holds }) =>
  test(name, async () => {
    let timesReached = 0;
    await fc.assert(
      fc.asyncProperty(steps, async (script) => {
        const moments = await play(script);
        moments.forEach((moment, index) => {
          const before = moments[index - 1]?.all ?? [];
          holds(moment, before);
          if (reaches(moment, before)) timesReached++;
        });
      }),
      { ...SEEDED, numRuns: 150 },
    );
    assert.ok(timesReached >= MIN_TIMES_REACHED, `reached ${timesReached} times`);
  });

const liveIn = (all) => all.filter(({ status }) => !['ended', 'cancelled'].includes(status));
const lengthOf = ({ startAt, endAt }) => Date.parse(endAt) - Date.parse(startAt);
const wasCutShort = ({ all }, before) =>
  before.some(({ endAt }, index) => all[index].endAt < endAt);

always('cancelled never revives', {
  reaches: ({ now, all }) =>
    all.some(({ status, startAt }) => status === 'cancelled' && Date.parse(startAt) <= now),
  holds({ all }, before) {
    before.forEach((earlier, index) => {
      if (earlier.status === 'cancelled') assert.deepEqual(all[index], earlier);
      if (earlier.cancelledAt) assert.equal(all[index].endAt, earlier.endAt);
    });
  },
});

always('a cancel never lengthens', {
  reaches: wasCutShort,
  holds({ action, all }, before) {
    if (action !== 'cancel') return;
    before.forEach((earlier, index) => assert.ok(all[index].endAt <= earlier.endAt));
  },
});

always('a vehicle has one live declaration at most', {
  reaches: ({ action, all }, before) =>
    action === 'declare' && liveIn(all).length === 2 && all.length === before.length,
  holds({ all }) {
    const vehicleIds = liveIn(all).flatMap((declaration) => declaration.vehicleIds);
    assert.equal(new Set(vehicleIds).size, vehicleIds.length);
  },
});

always('a replacement cancels the old one and makes the new one, or does neither', {
  reaches: ({ action, all }, before) =>
    action === 'replace' && before.length > 1 && all.length > before.length,
  holds({ action, all }, before) {
    if (action !== 'replace') return;
    const cancelled = before.filter(
      ({ cancelledAt }, index) => all[index].cancelledAt !== cancelledAt,
    );
    if (before.length > 1) assert.equal(cancelled.length, all.length - before.length);
  },
});

always('nothing lasts over 12 hours', {
  reaches: ({ all }) => all.some((one) => one.extensions.length > 0 && lengthOf(one) > 11 * HOUR),
  holds({ all }) {
    for (const declaration of all) assert.ok(lengthOf(declaration) <= 12 * HOUR);
  },
});

always('past cover never changes', {
  reaches: wasCutShort,
  holds({ now, all }, before) {
    const coverSoFar = (declarations) =>
      declarations
        .filter(({ status, startAt }) => status !== 'cancelled' && Date.parse(startAt) <= now)
        .map(({ id, startAt, endAt }) => [id, startAt, Math.min(Date.parse(endAt), now + 1)]);
    assert.deepEqual(coverSoFar(all), coverSoFar(before));
  },
});
