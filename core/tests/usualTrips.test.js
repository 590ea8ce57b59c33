import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancel, statusAt } from '../src/declaration.js';
import { SAMPLE_COMMUTER } from '../src/demo/samples.js';
import { HOUR, MINUTE } from '../src/limits.js';
import { createStandIn } from '../src/standIn/api.js';
import { usualTrips } from '../src/usualTrips.js';
import { declarationFromWire } from '../src/wire.js';
import { at, corridor, declared, VAN } from './support.js';

function past(wall, durationMinutes = 90) {
  const startAt = corridor.fromWall(wall);
  return declared(startAt - HOUR, { startAt, durationMinutes });
}
const brief = ({ days, minuteOfDay, durationMinutes }) => [days, minuteOfDay / 60, durationMinutes];
const usualIn = (...declarations) => usualTrips([VAN], declarations, corridor).map(brief);

test('the two most frequent starts win, then the most recent, each with its usual length', () => {
  const mornings = [
    past('2027-01-04T06:53'),
    past('2027-01-05T07:07'),
    past('2027-01-06T07:00', 120),
  ];
  assert.deepEqual(usualIn(...mornings, past('2027-01-04T17:00'), past('2027-01-05T12:15')), [
    ['weekdays', 7, 90],
    ['weekdays', 12.25, 90],
  ]);
});

test('7:00 stays 7:00 across a clock change', () => {
  assert.deepEqual(usualIn(past('2027-03-12T07:00'), past('2027-03-15T07:00')), [
    ['weekdays', 7, 90],
  ]);
});

test("weekends are kept apart, by the corridor's day after rounding", () => {
  assert.deepEqual(usualIn(past('2027-01-08T22:00'), past('2027-01-15T23:55')), [
    ['weekdays', 22, 90],
    ['weekends', 0, 90],
  ]);
});

test('one that never started does not count, and one cut short gives a length that can be booked', () => {
  const booked = past('2027-01-04T07:00');
  assert.deepEqual(usualIn(cancel(booked, booked.startAt - 1)), []);
  assert.deepEqual(usualIn(cancel(booked, booked.startAt)), [['weekdays', 7, 30]]);
  assert.deepEqual(usualIn(cancel(booked, booked.startAt + 37 * MINUTE)), [['weekdays', 7, 60]]);
});

test('the demo opens with usual trips, a varied History and one active declaration', async () => {
  const api = createStandIn();
  const now = at('00:05');
  await api.clock.set({ now, frozen: true });
  await api.seed();
  const { email, password } = SAMPLE_COMMUTER;
  const { token } = (
    await api.answer({ method: 'POST', path: '/auth/sign-in', body: { email, password } })
  ).body;
  const get = async (path) =>
    (await api.answer({ method: 'GET', path, headers: { authorization: `Bearer ${token}` } })).body;

  assert.deepEqual((await get('/declarations/usual')).usualTrips.map(brief).sort(), [
    ['weekdays', 17, 90],
    ['weekdays', 7, 90],
    ['weekends', 10, 120],
  ]);
  const history = (await get('/declarations')).declarations.map(declarationFromWire);
  assert.ok(history.some((one) => statusAt(one, now) === 'cancelled'));
  assert.ok(history.some(({ extensions }) => extensions.length > 0));
  assert.deepEqual(
    (await get('/home')).declarations.map(({ status }) => status),
    ['active'],
  );
});
