import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { openStore } from '../../src/store/index.js';
import { STORES } from '../support/databases.js';
import { REAL_SETTINGS } from '../support/targets.js';

for (const [name, createDatabase] of Object.entries(STORES)) {
  describe(`transactions on ${name}`, () => {
    async function storeFor(t) {
      const database = await createDatabase();
      const settings = { ...REAL_SETTINGS, ...database.settings, DATABASE_POOL_SIZE: '1' };
      const store = await openStore(readConfig(settings).database);
      t.after(() => store.close().then(database.drop));
      return store;
    }

    test('a write that fails just before the commit undoes the others', async (t) => {
      const store = await storeFor(t);
      const orphanSession = store.transaction(async (tx) => {
        await tx.writeSetting('colour', 'teal');
        await tx.insertSession({ tokenHash: 'hash', userId: 'nobody', lastUsedAt: 0 });
      });
      await assert.rejects(orphanSession, /foreign key/i);
      assert.equal(await store.readSetting('colour'), undefined);

      await store.transaction((tx) => tx.writeSetting('colour', 'amber'));
      assert.equal(await store.readSetting('colour'), 'amber');
    });

    test('a transaction that is opened inside another is part of it', async (t) => {
      const store = await storeFor(t);
      const undone = store.transaction(async (tx) => {
        await tx.purge({ retainedBefore: 0, sessionsBefore: 0, keysBefore: 0, failuresBefore: 0 });
        await tx.transaction((inner) => inner.writeSetting('colour', 'teal'));
        throw new Error(await tx.readSetting('colour'));
      });
      await assert.rejects(undone, /teal/);
      assert.equal(await store.readSetting('colour'), undefined);
    });

    test('a transaction that waits for itself gives up, and the store goes on', async (t) => {
      const store = await storeFor(t);
      const stuck = store.transaction(() => store.transaction((tx) => tx.ping()));
      await assert.rejects(stuck, { code: 'STORE_UNAVAILABLE' });
      await store.transaction((tx) => tx.writeSetting('colour', 'amber'));
      assert.equal(await store.readSetting('colour'), 'amber');
    });
  });
}
