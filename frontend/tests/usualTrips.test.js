import { nextUsualTrips } from '../src/utils/usualTrips';
import { corridor, VAN } from './support/cards';

const trip = (days, hour) => ({ vehicleId: VAN.id, days, minuteOfDay: hour * 60 });
const COMMUTE = [trip('weekdays', 7), trip('weekdays', 17)];

const offered = (trips, now) =>
  nextUsualTrips(VAN, trips, Date.parse(now), corridor).map(({ startAt }) =>
    corridor.stamp(startAt),
  );

test.each([
  [
    'at midday',
    '2027-01-06T13:05-05:00',
    ['Jan 6, 2027, 5:00:00 PM EST', 'Jan 7, 2027, 7:00:00 AM EST'],
  ],
  [
    'too soon before one',
    '2027-01-06T06:46-05:00',
    ['Jan 6, 2027, 5:00:00 PM EST', 'Jan 7, 2027, 7:00:00 AM EST'],
  ],
  [
    'just in time',
    '2027-01-06T06:45:30-05:00',
    ['Jan 6, 2027, 7:00:00 AM EST', 'Jan 6, 2027, 5:00:00 PM EST'],
  ],
  [
    'before a weekend with a clock change',
    '2027-03-12T19:00-05:00',
    ['Mar 15, 2027, 7:00:00 AM EDT', 'Mar 15, 2027, 5:00:00 PM EDT'],
  ],
])('the next two are offered %s', (name, now, expected) => {
  expect(offered(COMMUTE, now)).toEqual(expected);
});

test('a weekend trip is offered for the weekend only', () => {
  const trips = [...COMMUTE, trip('weekends', 10)];
  expect(offered(trips, '2027-01-06T13:05-05:00').join()).not.toContain('10:00');
  expect(offered(trips, '2027-01-08T19:00-05:00')[0]).toBe('Jan 9, 2027, 10:00:00 AM EST');
});

test('a time that the clocks skip is offered for the next day that has it', () => {
  expect(offered([trip('weekends', 2.5)], '2027-03-13T12:00-05:00')).toEqual([
    'Mar 20, 2027, 2:30:00 AM EDT',
  ]);
});

test("another vehicle's trips are not offered", () => {
  expect(offered([{ ...COMMUTE[0], vehicleId: 'other' }], '2027-01-06T13:05-05:00')).toEqual([]);
});
