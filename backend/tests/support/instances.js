import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createWorld, overHttp } from './world.js';

const COMMAND = fileURLToPath(new URL('../../bin/hov-declare.js', import.meta.url));

/** Starts the server as a process of its own on a free loopback port. Rejects if it exits. */
export async function startInstance(settings, command = [process.execPath, COMMAND]) {
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    USER_RATE_LIMIT_PER_MINUTE: '1000000',
    ...settings,
  };
  const child = spawn(command[0], command.slice(1), { env });
  const exited = once(child, 'close');
  let output = '';
  const address = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const announced = /running at (\S+)\n/.exec(output);
        if (announced) resolve(announced[1]);
      });
    }
    exited.then(() => reject(new Error(output)), reject);
  });
  return {
    address,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
    ...createWorld(overHttp(address)),
  };
}

/** An empty database, and a way to start instances on it. All are gone when test `t` ends. */
export async function fleetFor(t, createDatabase, settings) {
  const database = await createDatabase();
  const starts = [];
  t.after(async () => {
    for (const { value } of await Promise.allSettled(starts)) await value?.stop('SIGKILL');
    await database.drop();
  });
  function start(changes) {
    starts.push(startInstance({ ...settings, ...database.settings, ...changes }));
    return starts.at(-1);
  }
  return { database, start };
}
