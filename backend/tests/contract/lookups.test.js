import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contract } from '../support/targets.js';
import { at, newPair, ok, refused } from '../support/world.js';

contract('support lookups', (world) => {
  const search = (query) => world.office('GET /back-office/declarations', undefined, { query });
  const idsFor = async (query) => ok(await search(query)).declarations.map(({ id }) => id);

  test('declarations are found by transponder, plate or account, cancelled ones on request', async () => {
    const [sam, alex] = [await world.commuter(2), await world.commuter()];
    const [van, car] = sam.vehicles;
    ok(await alex.declare(alex.van));
    const both = ok(await sam.declare([van, car])).id;
    await world.setClock(at('11:00'));
    const cancelled = ok(await sam.cancel(ok(await sam.declare(van)))).id;
    const evening = ok(await sam.declare(car, { startAt: at('17:00') })).id;
    const [{ transponderNumber }, accountNumber] = [van, sam.account.number];

    assert.deepEqual(await idsFor({ transponderNumber }), [both]);
    assert.deepEqual(await idsFor({ plate: car.plate.toLowerCase() }), [both, evening]);
    assert.deepEqual(await idsFor({ accountNumber, includeCancelled: 'true' }), [
      both,
      cancelled,
      evening,
    ]);
    assert.deepEqual(await idsFor({ accountNumber, from: at('10:15') }), [evening]);
    assert.deepEqual(await idsFor({ accountNumber, plate: alex.van.plate }), []);
    assert.deepEqual(
      await idsFor({ from: at('11:00'), to: at('12:00'), includeCancelled: 'true' }),
      [cancelled],
    );
    await sam.account.load({ transponders: [] });
    assert.deepEqual(await idsFor({ accountNumber }), [both, evening]);
  });

  test("an account's declarations are paged, each once", async () => {
    const sam = await world.commuter(2);
    const made = [];
    while (made.length < 101)
      made.push(ok(await sam.cancel(ok(await sam.declare(sam.vehicles)))).id);
    const query = { accountNumber: sam.account.number, includeCancelled: 'true' };
    const { declarations, nextCursor } = ok(await search(query));
    assert.deepEqual(
      [...declarations.map(({ id }) => id), ...(await idsFor({ ...query, cursor: nextCursor }))],
      made,
    );
  });

  test('a declaration is found by its reference as typed, or by its id', async () => {
    const sam = await world.commuter();
    const declaration = ok(await sam.declare(sam.van));
    const { id, reference } = declaration;
    const find = (typed) =>
      world.office(`GET /back-office/declarations/${encodeURIComponent(typed)}`);
    assert.match(reference, /^[^01258BGILOSUVZ]{4}-[^01258BGILOSUVZ]{4}$/);
    for (const typed of [
      id,
      reference,
      reference.toLowerCase().replace('-', ''),
      ` ${reference.replace('-', ' ')}`,
    ]) {
      assert.deepEqual(ok(await find(typed)), declaration);
    }
    refused(await find('AAAA-AAAA'), 404, 'not_found');
  });

  test('a toll account reads as it was loaded, with what is linked and no secret', async () => {
    const sam = await world.commuter();
    const { number, pairs, load, webLogin } = sam.account;
    const vanity = { ...newPair(), plate: 'ME&YOU' };
    await webLogin();
    await load({ email: undefined, transponders: [pairs[0], vanity] });
    assert.deepEqual(ok(await world.office(`GET /back-office/accounts/${number}`)), {
      accountNumber: number,
      active: true,
      goodStanding: true,
      name: 'Alex Chen',
      email: null,
      webLogin: { username: number.toLowerCase() },
      transponders: [
        { ...pairs[0], linked: true },
        { ...vanity, plate: 'MEYOU', linked: false },
      ],
    });
    assert.equal(ok(await sam.add(vanity)).verification, 'verified');
    refused(await world.office('GET /back-office/accounts/unknown'), 404, 'not_found');
  });

  test('a misspelt field or a blank question is refused by name, never answered another way', async () => {
    const sam = await world.commuter();
    const { transponderNumber } = sam.van;
    const coverage = (query) =>
      world.office('GET /back-office/coverage', undefined, {
        query: { transponderNumber, ...query },
      });
    const window = { from: at('08:00'), to: at('09:00') };
    for (const [field, call] of [
      ['start_at', () => sam.declare(sam.van, { start_at: at('17:00') })],
      ['duration', () => sam.declare(sam.van, { durationMinutes: undefined, duration: 60 })],
      ['nickName', () => sam.edit(sam.van, { nickName: 'Van' })],
      ['password', () => sam.call('PATCH /account', { password: 'a new password' })],
      ['vehicle', () => sam.call('GET /declarations', undefined, { query: { vehicle: 'x' } })],
      ['at', () => coverage({ at: '' })],
      ['time', () => coverage({ time: at('09:00') })],
      ['plate', () => search({ ...window, plate: '' })],
      ['transponder', () => search({ ...window, transponder: transponderNumber })],
      ['from', () => search({})],
    ]) {
      assert.equal(refused(await call(), 400, 'invalid').field, field);
    }
    assert.deepEqual((await sam.home()).declarations, []);
  });
});
