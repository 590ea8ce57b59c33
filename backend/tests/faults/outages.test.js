import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@hov-declare/core/limits';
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

test('reads are answered while five writes wait for SQLite, and those then go through', async (t) => {
  const { start, database } = await fleetFor(t, STORES.SQLite, REAL_SETTINGS);
  const server = await start();
  const sam = await server.commuter(5);
  const intruder = new Database(database.file('hov-declare')).exec('begin immediate');
  const writes = Promise.all(sam.vehicles.map((vehicle) => sam.declare(vehicle)));
  for (const path of ['/time', '/health', '/home', '/declarations'])
    ok(await sam.call(`GET ${path}`));
  intruder.close();
  (await writes).forEach(ok);
});

for (const [store, createDatabase] of Object.entries(STORES)) {
  test(`Home answers for an idle sign-in while ${store} can be read but not written`, async (t) => {
    const { start, database } = await fleetFor(t, createDatabase, REAL_SETTINGS);
    const first = await start();
    const commuter = await first.commuter();
    await database.select(
      `update sessions set last_used_at = last_used_at - ${2 * HOUR}`,
      'hov-declare',
    );
    if (database.file) {
      const intruder = new Database(database.file('hov-declare')).exec('begin immediate');
      t.after(() => intruder.close());
    } else {
      const name = new URL(database.settings.DATABASE_URL).pathname.slice(1);
      await database.select(`alter database ${name} set default_transaction_read_only = on`);
      await database.select(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and pid <> pg_backend_pid()`,
      );
    }
    assert.deepEqual((await commuter.home()).vehicles, commuter.vehicles);
    await unavailable(commuter.declare(commuter.van));
  });

  test(`a running instance outlasts another's adding columns on ${store}`, async (t) => {
    const { start, database } = await fleetFor(t, createDatabase, {
      ...REAL_SETTINGS,
      DATABASE_POOL_SIZE: '1',
    });
    const server = await start();
    async function commute() {
      const sam = await server.commuter();
      const declared = ok(await sam.declare(sam.van, {}, { key: 'one' }));
      assert.deepEqual((await sam.home()).declarations, [declared]);
      ok(await sam.cancel(declared));
    }
    await commute();
    for (const table of await database.tables('hov-declare')) {
      await database.select(`alter table ${table} add column later text`, 'hov-declare');
    }
    await commute();
  });
}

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
