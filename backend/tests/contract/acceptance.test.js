import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contract } from '../support/targets.js';
import { at, newPair, ok, refused } from '../support/world.js';

contract('acceptance over HTTP', (world) => {
  async function activeUntilQuarterPastTen(now) {
    const sam = await world.commuter();
    const declaration = ok(await sam.declare(sam.van));
    await world.setClock(at(now));
    return { sam, declaration };
  }

  test('check 2: a sixth vehicle is blocked', async () => {
    const sam = await world.commuter(5);
    assert.equal(
      refused(await sam.add(newPair()), 409, 'vehicle_limit').message,
      'Maximum 5 vehicles',
    );
  });

  test('check 3: declared at 08:00 for 2 h, pending, then on from 08:15 to 10:15', async () => {
    const { sam, declaration } = await activeUntilQuarterPastTen('08:14:59');
    assert.deepEqual(
      [declaration.startAt, declaration.endAt, declaration.source],
      [at('08:15'), at('10:15'), 'now'],
    );
    for (const [time, status] of [
      ['08:14:59', 'pending'],
      ['08:15:00', 'active'],
      ['10:15:00', 'ended'],
      ['10:45:00', undefined],
    ]) {
      await world.setClock(at(time));
      assert.equal((await sam.home()).declarations[0]?.status, status, time);
    }
  });

  test('check 4: two occupants are refused', async () => {
    const sam = await world.commuter();
    assert.deepEqual(refused(await sam.declare(sam.van, { occupants: 2 }), 400, 'invalid'), {
      code: 'invalid',
      message: '3 or more occupants required',
      field: 'occupants',
    });
  });

  test('check 5: a start 10 minutes away is refused with the earliest', async () => {
    const sam = await world.commuter();
    await world.setClock(at('09:00'));
    const refusal = refused(await sam.declare(sam.van, { startAt: at('09:10') }), 422, 'too_early');
    assert.equal(refusal.earliestStartAt, at('09:15'));
    assert.match(refusal.message, /earliest 9:15 AM/);
  });

  test('check 6: extending by 1 h at 09:30 ends at 11:15', async () => {
    const { sam, declaration } = await activeUntilQuarterPastTen('09:30');
    ok(await sam.extend(declaration, 60));
    const { endAt, extensions } = await sam.read(declaration);
    assert.equal(endAt, at('11:15'));
    assert.deepEqual(extensions, [
      { at: at('09:30'), oldEndAt: at('10:15'), newEndAt: at('11:15') },
    ]);
  });

  test('check 7: extending at 10:05 is too late', async () => {
    const { sam, declaration } = await activeUntilQuarterPastTen('10:05');
    refused(await sam.extend(declaration, 60), 409, 'too_late');
    assert.equal((await sam.read(declaration)).endAt, at('10:15'));
  });

  test('check 8: a cancelled scheduled declaration goes to History', async () => {
    const sam = await world.commuter();
    const declaration = ok(await sam.declare(sam.van, { startAt: at('10:00') }));
    assert.deepEqual([declaration.status, declaration.source], ['scheduled', 'scheduled']);
    const cancelled = ok(await sam.cancel(declaration));
    assert.equal(cancelled.status, 'cancelled');
    assert.deepEqual((await sam.history()).declarations, [cancelled]);
    assert.deepEqual((await sam.home()).declarations, []);
  });

  test('check 9: cancelling at 09:00 ends at 09:15', async () => {
    const { sam, declaration } = await activeUntilQuarterPastTen('09:00');
    const { status, endAt } = ok(await sam.cancel(declaration));
    assert.deepEqual([status, endAt], ['active', at('09:15')]);
    assert.equal((await world.coverage(sam.van, at('09:14:59'))).hov, true);
    assert.equal((await world.coverage(sam.van, at('09:15:00'))).hov, false);
  });

  test('check 11: a rejected vehicle cannot be declared, and the reason is given', async () => {
    const sam = await world.register();
    const vehicle = ok(await sam.add(newPair()));
    assert.equal(vehicle.verification, 'rejected');
    const { message } = refused(await sam.declare(vehicle), 409, 'not_verified');
    assert.ok(message.includes(vehicle.rejectReason));
  });
});
