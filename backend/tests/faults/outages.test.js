import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { STORES } from '../support/databases.js';
import { fleetFor } from '../support/instances.js';
import { startRelay } from '../support/relay.js';
import { REAL_SETTINGS } from '../support/targets.js';
import { ok, refused } from '../support/world.js';

const unavailable = async (reply) => refused(await reply, 503, 'unavailable');

test('while SQLite is locked, writes get a 503, reads work, and it recovers', async (t) => {
  const { start, database } = await fleetFor(t, STORES.SQLite, REAL_SETTINGS);
  const sam = await (await start()).commuter();
  const intruder = new Database(database.file('hov-declare')).exec('begin immediate');
  await unavailable(sam.declare(sam.van));
  assert.deepEqual((await sam.home()).declarations, []);
  intruder.close();
  ok(await sam.declare(sam.van));
});

test('PostgreSQL outages', { skip: !STORES.PostgreSQL && 'needs TEST_DATABASE_URL' }, async (t) => {
  const { start, database } = await fleetFor(t, STORES.PostgreSQL, REAL_SETTINGS);
  const relay = await startRelay(database.settings.DATABASE_URL);
  t.after(relay.close);
  const server = await start({ DATABASE_URL: relay.url });

  for (const outage of ['down', 'silent']) {
    await t.test(
      `while it is ${outage} the reply is 503, never 401, and then it recovers`,
      async () => {
        const sam = await server.commuter();
        relay.set(outage);
        const calls = [
          sam.call('GET /home'),
          sam.declare(sam.van),
          server.signIn(sam.user.email),
          server.anyone('GET /health'),
        ];
        await Promise.all(calls.map(unavailable));
        ok(await server.anyone('GET /time'));
        relay.set('up');
        ok(await sam.declare(sam.van));
      },
    );
  }

  await t.test(
    'a connection lost inside a transaction stores nothing and is not reused',
    async () => {
      const sam = await server.commuter();
      relay.silenceAt('"plateState"');
      await unavailable(sam.declare(sam.van));
      relay.set('up');
      const { id } = ok(await sam.declare(sam.van));
      const stored = await database.select(
        `select id from declarations where user_id = '${sam.user.id}'`,
      );
      assert.deepEqual(stored, [{ id }]);
    },
  );
});
