import { createCorridor } from '@hov-declare/core/corridor';
import { cancel, newDeclaration } from '@hov-declare/core/declaration';
import { HOUR, MINUTE } from '@hov-declare/core/limits';
import fc from 'fast-check';
import { describeCard } from '../src/utils/cardState';
import { countdownDigits } from '../src/utils/format';
import { describeHome, nextHomeChange } from '../src/utils/homeCards';

const at = (time) => Date.parse(`2027-01-06T${time}-05:00`);
const corridor = createCorridor({
  timeZone: 'America/New_York',
  zoneNames: { '-300': 'EST', '-240': 'EDT' },
});
const car = (plate) => ({ id: plate, plate, transponderNumber: plate, verification: 'verified' });
const VAN = car('VAN');
const SUSPENDED = { ...VAN, verification: 'rejected', rejectReason: 'Toll account is suspended.' };
const declared = (plan, now = at('08:00')) =>
  newDeclaration({ id: 'trip', vehicles: [VAN], durationMinutes: 120, ...plan }, now);
const MORNING = declared();

// The card as it reads, top to bottom.
function shown({ vehicle = VAN, declaration = MORNING, now, offline = false }) {
  const card = describeCard(vehicle, declaration, now, { corridor, offline });
  return [
    card.status,
    card.countdown && countdownDigits(card.countdown.to - now, card.countdown.withHours),
    [card.detail, card.zone].filter(Boolean).join(' '),
    ...card.notes.map(({ tone, text }) => `${tone}: ${text}`),
    card.extend && `Extend ${card.extend}`,
    card.cancel && `Cancel ${card.cancel}`,
  ]
    .filter(Boolean)
    .join(' | ');
}

const BOTH = 'Extend enabled | Cancel enabled';
const CANCEL_ONLY = 'Extend disabled | Cancel enabled';
const ENDS = 'Ends 10:15 AM EST';

test.each([
  ['none', { declaration: null, now: at('08:00') }, 'HOV off | tolls apply'],
  [
    'checking',
    { vehicle: { ...VAN, verification: 'pending' }, declaration: null, now: at('08:00') },
    'Checking | The toll program has not confirmed it yet.',
  ],
  [
    'rejected',
    { vehicle: SUSPENDED, declaration: null, now: at('08:00') },
    'Rejected | Toll account is suspended.',
  ],
  [
    'scheduled',
    { declaration: declared({ startAt: at('07:30') + 24 * HOUR }), now: at('08:00') },
    'SCHEDULED | Starts tomorrow, 7:30 AM EST | Cancel enabled',
  ],
  [
    'pending',
    { now: at('08:02:42') },
    `PENDING | 12:18 | Starts 8:15 AM | strip: Tolls apply until then. Ends 10:15 AM. | ${BOTH}`,
  ],
  [
    'active',
    { now: at('09:49:59') },
    `HOV ON | 0:25:01 | ${ENDS} | plain: Need longer? Extend by 10:00 AM | ${BOTH}`,
  ],
  [
    '10 min before the deadline',
    { now: at('09:50') },
    `HOV ON | 0:25:00 | ${ENDS} | warning: 10 min left to extend (by 10:00 AM) | ${BOTH}`,
  ],
  [
    'at the deadline',
    { now: at('10:00') },
    `HOV ON | 0:15:00 | ${ENDS} | warning: 1 min left to extend (by 10:00 AM) | ${BOTH}`,
  ],
  [
    'last 15 min',
    { now: at('10:00:01') },
    `HOV ON | 0:14:59 | ${ENDS} | warning: Too late to extend. Tolls apply from 10:15 AM. | ${CANCEL_ONLY}`,
  ],
  [
    'rejected while live',
    { vehicle: SUSPENDED, now: at('09:00') },
    `HOV ON | 1:15:00 | ${ENDS} | danger: Rejected: Toll account is suspended. Tolls may apply. | ${CANCEL_ONLY}`,
  ],
  [
    'at the 12 h limit',
    { declaration: declared({ durationMinutes: 720 }), now: at('08:15:01') },
    `HOV ON | 11:59:59 | Ends 8:15 PM EST | plain: At the 12-hour limit. It cannot be extended. | ${CANCEL_ONLY}`,
  ],
  [
    'cancelled while active',
    { declaration: cancel(MORNING, at('09:00')), now: at('09:01') },
    'HOV ON | 0:14:00 | Ends 9:15 AM EST | warning: Cancelled. Keep 3 or more aboard until 9:15 AM.',
  ],
  [
    'cancelled while pending',
    { declaration: cancel(MORNING, at('08:05')), now: at('08:20') },
    'HOV off | tolls apply',
  ],
  ['just ended', { now: at('10:44:59') }, 'HOV ended 10:15 AM | tolls apply'],
  ['ended 30 min ago', { now: at('10:45') }, 'HOV off | tolls apply'],
  [
    'offline',
    { now: at('09:00'), offline: true },
    `HOV ON | 1:15:00 | ${ENDS} | plain: Reconnect by 10:00 AM to extend | Extend disabled | Cancel disabled`,
  ],
  [
    'declared on another account',
    { declaration: { ...MORNING, isElsewhere: true }, now: at('10:05') },
    `HOV ON | 0:10:00 | ${ENDS} | plain: Declared on another account. It needs 3 or more aboard.`,
  ],
])('%s', (name, moment, expected) => {
  expect(shown(moment)).toBe(expected);
});

test.each([
  ['2027-01-06T14:15Z', 'Ends 10:15 AM EST'],
  ['2027-07-06T13:15Z', 'Ends 10:15 AM EDT'],
  ['2027-03-14T06:30Z', 'Ends 3:30 AM EDT'],
  ['2027-11-07T05:30Z', 'Ends 1:30 AM EST'],
])('an hour from %s reads 1:00:00 and "%s"', (start, end) => {
  const now = Date.parse(start);
  const declaration = declared({ startAt: now, durationMinutes: 60 });
  expect(shown({ declaration, now })).toContain(`1:00:00 | ${end}`);
});

test('cards are ordered active, pending, scheduled, and then the rest', () => {
  const vehicles = ['IDLE', 'LATER', 'SOON', 'ON'].map(car);
  const declarations = ['12:00', '09:10', '08:30'].map((time, index) =>
    declared({ vehicles: [vehicles[index + 1]], startAt: at(time) }),
  );
  const cards = describeHome({ vehicles, declarations, otherCover: [] }, at('09:00'), { corridor });
  expect(cards.map(({ vehicle }) => vehicle.plate)).toEqual(['ON', 'SOON', 'LATER', 'IDLE']);
});

test('no card changes before the instant at which Home next wakes', () => {
  const instants = fc.integer({ min: 0, max: 5 * HOUR });
  const unchanged = (madeAfter, cancelAfter, minute, nudge) => {
    const made = declared({}, at('21:00') + madeAfter);
    const cancelledAt = made.createdAt + cancelAfter;
    const declarations = [cancelledAt < made.endAt ? cancel(made, cancelledAt) : made];
    const home = { vehicles: [VAN], declarations, otherCover: [] };
    const now = made.createdAt + minute * MINUTE + nudge;
    const wake = nextHomeChange(home, now, corridor);
    expect(wake).toBeGreaterThan(now);
    expect(describeHome(home, wake - 1, { corridor })).toEqual(
      describeHome(home, now, { corridor }),
    );
  };
  const minutes = fc.constantFrom(-1, 0, 14, 15, 109, 110, 119, 120, 134, 135, 164, 165);
  fc.assert(fc.property(instants, instants, minutes, fc.constantFrom(0, 1, 31_234), unchanged), {
    seed: 20270106,
    numRuns: 400,
  });
});
