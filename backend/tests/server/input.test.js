import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_ENDPOINTS, ENDPOINTS } from '@hov-declare/core/endpoints';
import fc from 'fast-check';
import { onEachStore } from '../support/targets.js';
import { at, BACK_OFFICE_KEY, newPair, ok, PASSWORD } from '../support/world.js';

const NASTY = [
  '',
  '\0',
  'a\0b@example.com',
  '\ud800 half a pair',
  "'; drop table users; --",
  '__proto__',
  'x'.repeat(400),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-13',
  '999999999999999.x',
];
const oddText = fc.oneof(fc.constantFrom(...NASTY), fc.string({ unit: 'binary', maxLength: 20 }));
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(null, -1, 1e308, 2 ** 53, [], [null]),
  fc.jsonValue(),
);

// A good request with one or two fields spoiled gets further in than pure noise does.
const spoiled = (good, odd) =>
  fc
    .dictionary(fc.constantFrom(...Object.keys(good)), odd, { maxKeys: 2 })
    .map((changes) => ({ ...good, ...changes }));
const encode = (text) => encodeURIComponent(Buffer.from(String(text)).toString());

onEachStore('input', (world) => {
  for (const { route, access, input = {} } of [...ENDPOINTS, ...DEMO_ENDPOINTS]) {
    test(`malformed input to ${route} is never a 5xx`, async () => {
      const sam = await world.commuter(2);
      const declaration = ok(await sam.declare(sam.vehicles[1]));
      const everyField = {
        ...world.registration(),
        ...newPair(),
        username: 'alex',
        currentPassword: PASSWORD,
        nickname: 'Van',
        vehicleIds: [sam.van.id],
        occupants: 3,
        durationMinutes: 60,
        active: true,
        goodStanding: true,
        transponders: [newPair()],
        action: 'extend',
        minutes: 15,
        now: at('08:00'),
        from: at('08:00'),
        to: at('09:00'),
      };
      const goodFor = (schema) => {
        const names = schema?.shape ? Object.keys(schema.shape) : ['action', 'minutes'];
        return Object.fromEntries(names.map((name) => [name, everyField[name]]));
      };
      const [method, pattern] = route.split(' ');
      const requests = fc.record({
        id: fc.oneof(
          fc.constantFrom(sam.van.id, declaration.id),
          oddText.map(encode),
          fc.constant('%E0%A4%A'),
        ),
        query: spoiled(goodFor(input.query), oddText),
        key: fc.option(fc.string(), { nil: undefined }),
        payload: fc.oneof(
          {
            arbitrary: spoiled(goodFor(input.body), oddValue).map((body) => JSON.stringify(body)),
            weight: 4,
          },
          { arbitrary: fc.oneof(fc.json(), oddText), weight: 1 },
        ),
      });
      const answered = async ({ id, query, key, payload }) => {
        const search = Object.entries(query).map(
          ([name, value]) => `${name}=${encode(value ?? '')}`,
        );
        const reply = await world.app.inject({
          method,
          url: `${pattern.replace(/:\w+/, () => id)}?${search.join('&')}`,
          payload: method === 'GET' ? undefined : payload,
          headers: {
            'content-type': 'application/json',
            authorization: `Bearer ${access === 'backOffice' ? BACK_OFFICE_KEY : sam.token}`,
            ...(key !== undefined && { 'idempotency-key': key }),
          },
        });
        assert.ok(reply.statusCode < 500, reply.body);
        assert.match(reply.headers['x-server-time'], /\.\d{3}Z$/);
        if (reply.statusCode >= 400) assert.match(reply.body, /^{"code":"\w+","message":"./);
      };
      await fc.assert(fc.asyncProperty(requests, answered), { seed: 20270106, numRuns: 60 });
    });
  }

  test('an oversized, mistyped or broken body is refused in plain words', async () => {
    const refusalOf = async (payload, type = 'application/json') => {
      const headers = { 'content-type': type };
      const reply = await world.app.inject({
        method: 'POST',
        url: '/auth/register',
        payload,
        headers,
      });
      return [reply.statusCode, reply.json().message];
    };
    assert.deepEqual(await refusalOf(`"${'x'.repeat(33_000)}"`), [
      413,
      'The request is over 32 KB.',
    ]);
    assert.deepEqual(await refusalOf('a=1', 'text/plain'), [
      415,
      'Send the request as application/json.',
    ]);
    assert.deepEqual(await refusalOf('{"name":'), [
      400,
      'The request is not well-formed JSON over HTTP.',
    ]);
    assert.deepEqual(await refusalOf('[]'), [400, 'The request must be a JSON object']);
  });
});
