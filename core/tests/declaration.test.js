import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cancel,
  earliestSlot,
  extend,
  extensionRoom,
  startRefusal,
  statusAt,
} from '../src/declaration.js';
import { DAY } from '../src/limits.js';
import { at, corridor, declared } from './support.js';

const morning = declared(at('08:00'));

test('status follows from the timestamps', () => {
  const scheduled = declared(at('07:00'), { startAt: at('08:15') });
  const expected = {
    '07:59:59': 'scheduled',
    '08:00:00': 'pending',
    '08:14:59': 'pending',
    '08:15:00': 'active',
    '10:14:59': 'active',
    '10:15:00': 'ended',
  };
  for (const [time, status] of Object.entries(expected)) {
    assert.equal(statusAt({ ...scheduled, status: 'active' }, at(time)), status, time);
  }
});

test('cancelled is final', () => {
  const cancelled = cancel(declared(at('08:00'), { startAt: at('11:00') }), at('09:00'));
  assert.equal(statusAt(cancelled, at('11:30')), 'cancelled');
  assert.equal(statusAt(cancelled, at('14:00')), 'cancelled');
});

test('a cancel before the start cancels outright', () => {
  assert.equal(statusAt(cancel(morning, at('08:05')), at('08:16')), 'cancelled');
  assert.equal(statusAt(cancel(morning, at('08:15') - 1), at('08:16')), 'cancelled');
});

test('a cancel while active leaves 15 minutes at most', () => {
  const cancelled = cancel(morning, at('09:00'));
  assert.deepEqual([cancelled.cancelledAt, cancelled.endAt], [at('09:00'), at('09:15')]);
  assert.equal(statusAt(cancelled, at('09:14:59')), 'active');
  assert.equal(statusAt(cancelled, at('09:15')), 'ended');
  assert.equal(cancel(morning, at('08:15')).endAt, at('08:30'));
  assert.equal(cancel(morning, at('10:10')).endAt, at('10:15'));
  assert.deepEqual(cancel(cancelled, at('09:05')), cancelled);
  assert.throws(() => cancel(morning, at('10:15')), { code: 'ended' });
});

test('extending closes exactly 15 minutes before the end', () => {
  assert.deepEqual(extend(morning, 60, at('10:00:00')).extensions, [
    { at: at('10:00'), oldEndAt: at('10:15'), newEndAt: at('11:15') },
  ]);
  assert.throws(() => extend(morning, 60, at('10:00:01')), { code: 'too_late' });
  assert.throws(() => extend(morning, 60, at('10:15')), { code: 'ended' });
});

test('only a pending or active declaration that is not cancelled extends', () => {
  assert.equal(extend(morning, 15, at('08:01')).endAt, at('10:30'));
  const scheduled = declared(at('08:00'), { startAt: at('11:00') });
  assert.throws(() => extend(scheduled, 15, at('09:00')), { code: 'not_started' });
  assert.throws(() => extend(cancel(morning, at('09:00')), 15, at('09:00')), { code: 'cancelled' });
});

test('a declaration lasts 12 hours in all', () => {
  const long = declared(at('08:00'), { durationMinutes: 690 });
  assert.deepEqual([extensionRoom(morning), extensionRoom(long)], [240, 30]);
  assert.throws(() => extend(long, 45, at('09:00')), { code: 'too_long' });
  assert.equal(extend(long, 30, at('09:00')).endAt, at('20:15'));
});

test('Declare now starts 15 minutes after it is made', () => {
  assert.deepEqual([morning.startAt, morning.endAt], [at('08:15'), at('10:15')]);
  assert.equal(morning.source, 'now');
});

test('a short start is refused with the earliest one', () => {
  assert.deepEqual(startRefusal(at('09:10'), at('09:00:20'), corridor).body, {
    code: 'too_early',
    message: 'Too soon to start: earliest 9:15 AM EST.',
    field: 'startAt',
    earliestStartAt: '2027-01-06T14:15:20.000Z',
  });
  assert.equal(earliestSlot(at('09:00:20')), at('09:15'));
  assert.equal(startRefusal(at('09:15'), at('09:00'), corridor), null);
});

test('a start is at most 30 days ahead', () => {
  const now = at('09:00');
  assert.equal(startRefusal(now + 30 * DAY, now, corridor), null);
  assert.equal(startRefusal(now + 31 * DAY, now, corridor).code, 'too_far_ahead');
});

test('a start that is only seconds short is told the earliest to the second', () => {
  assert.equal(
    startRefusal(at('09:16'), at('09:01:20'), corridor).message,
    'Too soon to start: earliest 9:16:20 AM EST.',
  );
});
