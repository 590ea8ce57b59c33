import cors from '@fastify/cors';
import { notFound } from '@hov-declare/core/refusal';
import { toIso } from '@hov-declare/core/wire';
import Fastify from 'fastify';
import { loggerOptions } from './logging.js';
import { apiRoutes } from './routes/api.js';
import { BODY_LIMIT, rawError, sendError } from './routes/errors.js';
import { addOpenApi } from './routes/openApi.js';
import { serializerFor } from './routes/replies.js';
import { SECURITY_HEADERS } from './routes/securityHeaders.js';
import { webAppRoutes } from './routes/webApp.js';

// Many clients send the JSON content type with no body, as on a DELETE.
function acceptOnlyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Builds the HTTP server over an open service, and closes the service with it. */
export async function buildApp(config, { store, useCases }) {
  const serverTime = () => toIso(useCases.clock.now());
  const stamp = (reply) => reply.headers(SECURITY_HEADERS).header('x-server-time', serverTime());
  const app = Fastify({
    logger: loggerOptions(config.logLevel),
    bodyLimit: BODY_LIMIT,
    requestTimeout: 15_000,
    trustProxy: config.trustProxy,
    // Requests that arrive on an open connection during a drain are answered, not refused.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => sendError(error, request, stamp(reply)),
    clientErrorHandler(error, socket) {
      if (socket.writable) socket.write(rawError(error, serverTime()));
      socket.destroy();
    },
  });

  acceptOnlyJson(app);
  app.setSerializerCompiler(({ schema }) => serializerFor(schema));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Route'), request, reply));
  app.addHook('onSend', (request, reply, payload, done) => {
    stamp(reply);
    done();
  });
  app.addHook('onClose', () => store.close());

  if (config.corsOrigins) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['X-Server-Time'],
    });
  }
  await addOpenApi(app);
  await app.register(apiRoutes, { useCases, store, config });
  await webAppRoutes(app);
  return app;
}
