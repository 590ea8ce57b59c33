import helmet from '@fastify/helmet';

// JSON loads nothing, so it needs only a short policy. The plugin works it out for every reply.
const JSON_POLICY = {
  useDefaults: false,
  directives: { 'default-src': "'self'", 'frame-ancestors': "'none'" },
};
// TLS ends at the proxy in front, and the demo has none, so requests are not upgraded here.
const PAGE_POLICY = { directives: { upgradeInsecureRequests: null } };

/** Adds helmet's headers to every reply of a Fastify `app`. */
export const addSecurityHeaders = (app) =>
  app.register(helmet, { contentSecurityPolicy: JSON_POLICY });

/** Gives the replies of a `scope` that serves pages the full content security policy. */
export const addPagePolicy = (scope) =>
  scope.addHook('onRequest', async (request, reply) => {
    reply.helmet({ contentSecurityPolicy: PAGE_POLICY });
  });
