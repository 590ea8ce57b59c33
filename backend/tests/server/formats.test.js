import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { STORES } from '../support/databases.js';
import { injectable, REAL_SETTINGS } from '../support/targets.js';
import { at, ok, PASSWORD } from '../support/world.js';

const fixture = (store, extension) =>
  readFileSync(
    new URL(`../fixtures/first-format.${store.toLowerCase()}.${extension}`, import.meta.url),
    'utf8',
  );

const withoutReferences = (reply) => ({
  ...reply,
  declarations: reply.declarations.map(({ reference, ...rest }) => rest),
});

for (const [store, createDatabase] of Object.entries(STORES)) {
  test(`a first-format database opens whole on ${store}`, async (t) => {
    const database = await createDatabase();
    if (database.file) {
      new Database(database.file('hov-declare')).exec(fixture(store, 'sql')).close();
    } else await database.select(fixture(store, 'sql'));
    // What the release that wrote the fixture answered at this instant.
    const known = JSON.parse(fixture(store, 'json'));
    t.mock.method(Date, 'now', () => Date.parse(known.home.asOf));
    const server = await injectable({ ...REAL_SETTINGS, ...database.settings });
    t.after(() => server.app.close().then(database.drop));

    const sam = server.commuterFor(known);
    assert.deepEqual(withoutReferences(await sam.home()), known.home);
    assert.deepEqual(withoutReferences(await sam.history()), known.history);
    assert.deepEqual(ok(await server.signIn(known.user.email)).user, known.user);
    const login = { username: known.tollLogin, password: PASSWORD };
    assert.deepEqual(
      ok(await server.anyone('POST /auth/toll-sign-in', login)).user,
      known.tollUser,
    );

    const [van] = known.home.vehicles;
    const replayed = ok(await sam.declare(van, {}, { key: 'first-key' }));
    assert.equal(replayed.id, known.keyedId);
    assert.equal(ok(await sam.extend(replayed, 15)).endAt, at('09:30'));
    assert.deepEqual(await server.coverage(known.retained, at('05:30')), {
      hov: true,
      declarationId: known.retained.id,
    });
  });
}
