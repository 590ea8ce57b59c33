import helmet from '@fastify/helmet';

/** Adds helmet's headers to every reply of a Fastify `app`. */
export const addSecurityHeaders = (app) =>
  app.register(helmet, {
    // TLS ends at the proxy in front, and the demo has none, so requests are not upgraded here.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
