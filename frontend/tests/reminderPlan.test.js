import { createCorridor } from '@hov-declare/core/corridor';
import { cancel, extend, newDeclaration } from '@hov-declare/core/declaration';
import { HOUR, MINUTE } from '@hov-declare/core/limits';
import { planReminders } from '../src/utils/reminderPlan';

const corridor = createCorridor({
  timeZone: 'America/New_York',
  zoneNames: { '-300': 'EST', '-240': 'EDT' },
});
const at = (time) => Date.parse('2027-01-06T' + time + '-05:00');
const vehicle = (plate) => ({ id: plate, plate, verification: 'verified' });
const [van, car] = [vehicle('VAN1'), vehicle('CAR2')];

const declare = (startAt, durationMinutes, vehicles = [van]) =>
  newDeclaration({ id: vehicles[0].id, vehicles, durationMinutes, startAt }, startAt - 2 * HOUR);
const plan = (declarations, now, vehicles = [van, car]) =>
  planReminders({ vehicles, declarations }, now, corridor);
const lines = (reminders) =>
  reminders.map(({ at, title, body }) => `${corridor.exactClock(at)} | ${title} | ${body}`);

const evening = declare(at('17:00'), 60);

test('a scheduled declaration has three reminders, in the clock times of the day they fire', () => {
  expect(lines(plan([evening], at('17:00') - 50 * HOUR))).toEqual([
    '4:40:00 PM | HOV booked for 5:00 PM | VAN1: with fewer than 3 aboard, cancel before then.',
    '5:35:00 PM | HOV due to end 6:00 PM | VAN1: a passenger can extend until 5:45 PM.',
    '6:00:00 PM | HOV was due to end 6:00 PM | VAN1: tolls apply unless it was extended.',
  ]);
});

test.each([
  ['16:39:59', 3],
  ['16:40:00', 2],
  ['17:35:00', 1],
  ['18:00:00', 0],
])('at %s, %i are still to come', (now, count) => {
  expect(plan([evening], at(now))).toHaveLength(count);
});

test('an extension moves the last two', () => {
  const now = at('17:40');
  expect(lines(plan([extend(evening, 30, now)], now))).toEqual([
    '6:05:00 PM | HOV due to end 6:30 PM | VAN1: a passenger can extend until 6:15 PM.',
    '6:30:00 PM | HOV was due to end 6:30 PM | VAN1: tolls apply unless it was extended.',
  ]);
});

test('a cancel before the start leaves none, and one after it leaves only the new end', () => {
  expect(plan([cancel(evening, at('16:00'))], at('16:00'))).toEqual([]);
  expect(lines(plan([cancel(evening, at('17:05'))], at('17:05')))).toEqual([
    '5:20:00 PM | HOV was due to end 5:20 PM | VAN1: tolls apply.',
  ]);
});

test('nothing offers to extend past 12 hours', () => {
  expect(lines(plan([declare(at('06:00'), 720)], at('07:00')))).toEqual([
    '6:00:00 PM | HOV was due to end 6:00 PM | VAN1: tolls apply.',
  ]);
});

test('a shared declaration has one set, and no offer to extend if either vehicle is rejected', () => {
  const shared = [declare(at('17:00'), 60, [van, car])];
  expect(plan(shared, at('16:00')).map(({ body }) => body.split(':')[0])).toEqual(
    Array(3).fill('VAN1, CAR2'),
  );
  const rejected = [van, { ...car, verification: 'rejected' }];
  expect(plan(shared, at('16:00'), rejected).map(({ id }) => id)).toEqual([
    'VAN1/start',
    'VAN1/end',
  ]);
});

test('two declarations keep their own reminders, earliest first', () => {
  const reminders = plan([evening, declare(at('17:30'), 45, [car])], at('17:00'));
  expect(reminders.map(({ id }) => id)).toEqual([
    'CAR2/start',
    'VAN1/extend',
    'CAR2/extend',
    'VAN1/end',
    'CAR2/end',
  ]);
});

test('seconds never overstate cover', () => {
  expect(plan([declare(at('17:00:20'), 60)], at('16:00')).map(({ title }) => title)).toEqual([
    'HOV booked for 5:00:20 PM',
    'HOV due to end 6:00 PM',
    'HOV was due to end 6:00 PM',
  ]);
});

test('a time past midnight says so', () => {
  const [start] = plan([declare(at('23:00') + 70 * MINUTE, 60)], at('12:00'));
  expect(start.title).toBe('HOV booked for tomorrow, 12:10 AM');
});

test('times on two sides of a clock change carry their zones', () => {
  const startAt = Date.parse('2027-11-07T01:10-04:00');
  expect(lines(plan([declare(startAt, 60)], startAt))[0]).toBe(
    '1:45:00 AM | HOV due to end 1:10 AM EST | VAN1: a passenger can extend until 1:55 AM EDT.',
  );
});
