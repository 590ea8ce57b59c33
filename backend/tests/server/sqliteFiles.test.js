import assert from 'node:assert/strict';
import { chmodSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { hasher } from '../../src/secrets.js';
import { STORES } from '../support/databases.js';
import { writeFixture } from '../support/fixtures.js';
import { injectable, REAL_SETTINGS, serverFor } from '../support/targets.js';
import { ok } from '../support/world.js';

const filesIn = ({ settings: { DATA_DIR } }) =>
  readdirSync(DATA_DIR).map((name) => path.join(DATA_DIR, name));
const bytesOf = (database) =>
  filesIn(database)
    .map((file) => readFileSync(file, 'latin1'))
    .join();

test('an upgraded file becomes private, and loses what was deleted from it before', async (t) => {
  const database = await STORES.SQLite();
  await writeFixture(database, 'first-format');
  const file = database.file('hov-declare');
  new Database(file)
    .exec("insert into users values ('gone', 'gone@example.com', 'Gone', '', 'x', null, 0, 0, 0)")
    .exec("delete from users where id = 'gone'")
    .close();
  assert.ok(bytesOf(database).includes('gone@example.com'));
  chmodSync(database.settings.DATA_DIR, 0o755);
  chmodSync(file, 0o644);

  const server = await injectable({ ...REAL_SETTINGS, ...database.settings });
  t.after(() => server.app.close().then(database.drop));
  assert.deepEqual(
    filesIn(database).map((name) => statSync(name).mode & 0o777),
    [0o600, 0o600, 0o600],
  );
  assert.ok(!bytesOf(database).includes('gone@example.com'));
});

test("deleted users' details are nowhere in the files, among many other users", async (t) => {
  const server = await serverFor(t, STORES.SQLite, REAL_SETTINGS);
  t.mock.method(hasher, 'hashPassword', async () => 'not checked here');
  const commuters = [];
  for (let n = 1000; n < 1600; n++) {
    const scattered = hasher.digest(String(n)).toLowerCase().slice(0, 12);
    commuters.push(
      await server.register({
        name: `Name ${n}`,
        email: `${scattered}@example.com`,
        phone: `704555${n}`,
      }),
    );
  }
  const leaving = commuters.filter((_, at) => at % 3 > 0);
  for (const { call } of leaving) ok(await call('DELETE /account'));

  const bytes = bytesOf(server.database);
  const tracesOf = ({ user }) =>
    [user.name, user.email, user.phone].filter((detail) => bytes.includes(detail));
  assert.equal(tracesOf(commuters[0]).length, 3);
  assert.deepEqual(leaving.flatMap(tracesOf), []);
});
