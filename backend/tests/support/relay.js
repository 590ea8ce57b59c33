import { once } from 'node:events';
import net from 'node:net';

/** A loopback relay in front of PostgreSQL that can refuse connections or go silent. */
export async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let mode = 'up';
  let silenceOn;

  function forward(from, to) {
    sockets.add(from);
    from.on('data', (chunk) => {
      if (silenceOn && chunk.includes(silenceOn)) mode = 'silent';
      if (mode === 'up') to.write(chunk);
    });
    from.on('error', () => to.destroy()).on('close', () => to.destroy());
  }
  const server = net.createServer((client) => {
    if (mode === 'down') return client.destroy();
    const database = net.connect(target);
    forward(client, database);
    forward(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function set(next) {
    mode = next;
    silenceOn = undefined;
    if (next === 'down') for (const socket of sockets) socket.destroy();
  }
  return {
    url: url.href,
    set,
    /** Goes silent when this text next passes, which can be inside a transaction. */
    silenceAt: (text) => (silenceOn = text),
    close() {
      set('down');
      server.close();
    },
  };
}
