import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { openStore } from '../../src/store/index.js';
import { STORES } from '../support/databases.js';
import { REAL_SETTINGS } from '../support/targets.js';

for (const [name, createDatabase] of Object.entries(STORES)) {
  test(`a write that fails just before the commit undoes the others on ${name}`, async (t) => {
    const database = await createDatabase();
    const settings = { ...REAL_SETTINGS, ...database.settings, DATABASE_POOL_SIZE: '1' };
    const store = await openStore(readConfig(settings).database);
    t.after(() => store.close().then(database.drop));

    const orphanSession = store.transaction(async (tx) => {
      await tx.writeSetting('colour', 'teal');
      await tx.insertSession({ tokenHash: 'hash', userId: 'nobody', lastUsedAt: 0 });
    });
    await assert.rejects(orphanSession, /foreign key/i);
    assert.equal(await store.readSetting('colour'), undefined);

    await store.transaction((tx) => tx.writeSetting('colour', 'amber'));
    assert.equal(await store.readSetting('colour'), 'amber');
  });
}
