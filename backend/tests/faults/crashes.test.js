import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { STORES } from '../support/databases.js';
import { fleetFor } from '../support/instances.js';
import { REAL_SETTINGS } from '../support/targets.js';
import { ok } from '../support/world.js';

// Declares, extends and cancels until the server dies. Notes each write that was acknowledged.
async function keepWriting(commuter, van, acknowledge) {
  try {
    for (const live of (await commuter.home()).declarations)
      acknowledge(ok(await commuter.cancel(live)));
    for (let lap = 0; lap < 500; lap++) {
      const declaration = acknowledge(ok(await commuter.declare(van)));
      acknowledge(ok(await commuter.extend(declaration, 15)));
      acknowledge(ok(await commuter.cancel(declaration)));
    }
  } catch (error) {
    if (error instanceof assert.AssertionError) throw error;
  }
}

for (const [store, createDatabase] of Object.entries(STORES)) {
  test(`20 kills under load lose no acknowledged write on ${store}`, async (t) => {
    const { start, database } = await fleetFor(t, createDatabase, REAL_SETTINGS);
    let server = await start();
    const commuters = await Promise.all(Array.from({ length: 6 }, () => server.commuter()));
    const acknowledged = new Map();

    for (let kill = 0; kill < 20; kill++) {
      const victim = server;
      let writesLeft = 20 + kill;
      const acknowledge = (declaration) => {
        acknowledged.set(declaration.id, declaration);
        if (--writesLeft === 0) victim.stop('SIGKILL');
        return declaration;
      };
      await Promise.all(
        commuters.map((sam) => keepWriting(victim.commuterFor(sam), sam.van, acknowledge)),
      );
      assert.ok(writesLeft <= 0);
      server = await start();
      // A write that committed but was never acknowledged must not block the next round.
      await pause(50);
    }

    for (const declaration of acknowledged.values()) {
      const owner = commuters.find(({ user }) => user.id === declaration.userId);
      const stored = await server.commuterFor(owner).read(declaration);
      assert.ok(stored.extensions.length >= declaration.extensions.length);
      if (declaration.cancelledAt) assert.deepEqual(stored, declaration);
    }
    const halfWritten = await database.select(
      `select id from declarations d left join cover c on c.declaration_id = d.id
       where c.live_until is null or c.live_until <> d.live_until`,
      'hov-declare',
    );
    assert.deepEqual(halfWritten, []);
  });

  test(`SIGTERM finishes the request under way on ${store}`, async (t) => {
    const { start } = await fleetFor(t, createDatabase, REAL_SETTINGS);
    const server = await start();
    const sam = await server.commuter();
    const request = http.request(`${server.address}/declarations`, {
      method: 'POST',
      agent: new http.Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${sam.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');
    const exitCode = server.stop('SIGTERM');
    await pause(200);
    request.end(JSON.stringify({ vehicleIds: [sam.van.id], occupants: 3, durationMinutes: 60 }));
    const [reply] = await once(request, 'response');
    reply.resume();
    assert.deepEqual([reply.statusCode, await exitCode], [201, 0]);
    assert.equal((await (await start()).commuterFor(sam).home()).declarations.length, 1);
  });
}
