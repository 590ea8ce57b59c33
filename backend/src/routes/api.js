import rateLimit from '@fastify/rate-limit';
import { bearerToken, DEMO_ENDPOINTS, ENDPOINTS, successStatus } from '@hov-declare/core/endpoints';
import { parseInput, Refusal } from '@hov-declare/core/refusal';
import { sameSecret } from '../secrets.js';
import { FAILURE, NO_CONTENT, REPLIES } from './replies.js';

const SECURITY = { user: [{ session: [] }], backOffice: [{ backOfficeKey: [] }] };

const healthEndpoint = (store) => ({
  route: 'GET /health',
  summary: '200 when the database answers',
  access: 'probe',
  reply: 'health',
  run: () => store.ping().then(() => ({ status: 'ok' })),
});

// Callers are checked before their body is read.
function guardsFor(api, { useCases, config }) {
  const tokenOf = (request) => bearerToken(request.headers.authorization);
  return {
    async user(request) {
      request.caller = await useCases.authenticate(tokenOf(request));
    },
    async backOffice(request) {
      if (!config.backOfficeKey || !sameSecret(tokenOf(request) ?? '', config.backOfficeKey)) {
        throw new Refusal('wrong_credentials', 'The back-office key is missing or wrong.');
      }
    },
    public: api.rateLimit(),
    probe: [],
    demo: [],
  };
}

function schemaOf({ summary, access = 'user', input = {}, reply, ...endpoint }) {
  const { query, ...parts } = input;
  return {
    summary,
    security: SECURITY[access] ?? [],
    ...parts,
    ...(query && { querystring: query }),
    response: {
      [successStatus({ reply, ...endpoint })]: reply ? REPLIES[reply] : NO_CONTENT,
      default: FAILURE,
    },
  };
}

/** Serves core's endpoint table. An endpoint needs a signed-in user unless it says otherwise. */
export async function apiRoutes(api, { useCases, store, config }) {
  await api.register(rateLimit, {
    global: false,
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal('throttled', 'Too many requests. Wait a minute.'),
  });
  api.decorateRequest('caller', null);
  api.setValidatorCompiler(({ schema }) => (data) => {
    try {
      return { value: parseInput(schema, data) };
    } catch (error) {
      return { error };
    }
  });

  const guards = guardsFor(api, { useCases, config });
  for (const endpoint of [
    ...ENDPOINTS,
    healthEndpoint(store),
    ...(config.demo ? DEMO_ENDPOINTS : []),
  ]) {
    const [method, url] = endpoint.route.split(' ');
    const status = successStatus(endpoint);
    api.route({
      method,
      url,
      schema: schemaOf(endpoint),
      onRequest: guards[endpoint.access ?? 'user'],
      async handler(request, reply) {
        const result = await endpoint.run(useCases, request);
        // A stored reply would be a stale status.
        return reply.code(status).header('cache-control', 'no-store').send(result);
      },
    });
  }
}
