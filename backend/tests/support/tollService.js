import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

/** A toll system on loopback for `tollModule.js` to ask. `service.answer` decides each reply. */
export async function startTollService(t) {
  const service = { answer: () => null };
  const server = http.createServer(async (request, response) => {
    const answer = await service.answer(await json(request), response);
    response.end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  service.url = `http://127.0.0.1:${server.address().port}`;
  return service;
}
