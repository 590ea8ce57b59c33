// Two phones on one account, through random writes, faults, backgrounding and clock steps.
import { HOUR, MINUTE, SECOND } from '@hov-declare/core/limits';
import { createStandIn } from '@hov-declare/core/standIn/api';
import { toIso } from '@hov-declare/core/wire';
import fc from 'fast-check';
import { createPhone, FAULT_NAMES } from './support/modelPhone';

const SEEDED = { seed: 20270106, numRuns: 40, endOnFailure: true };
// A slow reply can leave the clock's offset wrong by half its round trip.
const CLOCK_ERROR = 5 * SECOND;
// The longest that a phone needs to recover: a timeout, and the longest wait before a retry.
const RECOVERY = 30 * SECOND;
const PAIRS = ['VAN', 'CAR'].map((plate, at) => ({
  transponderNumber: `0550000${at}`,
  plate,
  plateState: 'NC',
}));

const often = (value, ...others) => fc.constantFrom(value, value, value, ...others);
const scripts = fc.array(
  fc.record({
    phone: fc.nat(1),
    car: often(0, 1),
    fault: fc.oneof(fc.constant('none'), fc.constantFrom(...FAULT_NAMES)),
    action: fc.constantFrom(
      ...['declare', 'declare', 'declareBoth', 'extend', 'extend', 'cancel', 'cancelLate'],
      ...['cancelLate', 'background', 'stepClock'],
    ),
    wait: fc.constantFrom(SECOND, 20 * SECOND, 70 * SECOND, 70 * SECOND, 16 * MINUTE),
    step: fc.constantFrom(-HOUR, -MINUTE, 20 * MINUTE),
  }),
  { minLength: 8, maxLength: 14 },
);

async function openWorld(phones, run) {
  jest.setSystemTime(Date.parse('2027-01-06T13:00Z'));
  const server = createStandIn();
  const headers = {};
  const call = async (method, path, body, query) =>
    (await server.answer({ method, path, body, query, headers })).body;
  const person = { name: 'Sam', email: 'sam@example.com' };
  const standing = { active: true, goodStanding: true, transponders: PAIRS };
  await call('PUT', '/back-office/accounts/1', { ...person, ...standing });
  const secrets = { password: 'three or more', phone: '7045550142', acceptTerms: true };
  const { token } = await call('POST', '/auth/register', { ...person, ...secrets });
  headers.authorization = `Bearer ${token}`;
  const vehicles = [];
  for (const pair of PAIRS) vehicles.push(await call('POST', '/vehicles', pair));

  // What the server stored, by key.
  const stored = new Map();
  async function deliver(request) {
    const reply = await server.answer(request);
    const key = request.headers['idempotency-key'];
    if (key && reply.status < 300) stored.set(key, reply.body);
    return reply;
  }
  for (const [at, phone] of phones.entries()) await phone.open(`${run}-${at}`, token, deliver);
  const isCovered = async ({ transponderNumber }, at) =>
    (await call('GET', '/back-office/coverage', undefined, { transponderNumber, at: toIso(at) }))
      .hov;
  return { server, call, vehicles, stored, isCovered };
}

async function checkCards({ server, isCovered }, phones, seen) {
  const now = server.clock.now();
  for (const phone of phones) {
    if (phone.fault !== 'none' || !phone.isInForeground()) phone.troubledUntil = now + RECOVERY;
    if (!phone.isInForeground()) continue;
    for (const { vehicle, spoken, mark } of phone.cards()) {
      if (!spoken.includes('HOV ON')) continue;
      seen[mark ? 'markedOn' : 'on']++;
      if ((await isCovered(vehicle, now)) || (await isCovered(vehicle, now - CLOCK_ERROR)))
        continue;
      if (!mark) throw new Error(`Unmarked, and the back office says no: ${spoken}`);
      if (now > phone.troubledUntil) throw new Error(`Online, and it disagrees: ${spoken}`);
      seen.markedAndWrong++;
    }
  }
}

function checkOutcome({ stored }, { key, kind, promisedEnd, record, message }, seen) {
  const truth = stored.get(key);
  seen[record ? 'stored' : 'notStored']++;
  expect([kind, record?.id]).toEqual([kind, truth?.id]);
  if (!truth) return expect(message).toMatch(/^HOV was not /);
  expect(message).toContain(truth.vehicles.map(({ plate }) => plate).join(', '));
  if (kind === 'extend') expect(Date.parse(truth.endAt)).toBe(promisedEnd);
  return expect(message).toMatch(
    { declare: /^Declared/, extend: /^Extended/, cancel: /ancelled/ }[kind],
  );
}

async function play(script, phones, seen) {
  const world = await openWorld(phones, seen.runs++);
  const { server, vehicles } = world;
  const outcomes = [];

  // Cards are looked at each second near a start or a change, and less often in between.
  async function pass(span) {
    const until = server.clock.now() + span;
    while (server.clock.now() < until) {
      const now = server.clock.now();
      const { declarations } = phones[0].data.stores.home.getState().home ?? {};
      const isNearStart = declarations?.some(
        ({ startAt }) => Math.abs(startAt - now) < 40 * SECOND,
      );
      const stride = isNearStart || span <= 20 * SECOND ? SECOND : 20 * SECOND;
      await jest.advanceTimersByTimeAsync(Math.min(stride, until - now));
      await checkCards(world, phones, seen);
    }
  }

  function write({ data }, kind, input, promisedEnd) {
    const writes = () => data.stores.writes.getState().writes;
    // The app disables its buttons while a write is under way or unsettled.
    if (writes().some(({ message }) => !message)) return;
    const sending = data.writer.send(kind, input, () => false);
    const outcome = { key: writes().at(-1).key, kind, promisedEnd };
    outcomes.push(outcome);
    const stop = data.stores.writes.subscribe(() => {
      const { stage, message } = writes().find(({ key }) => key === outcome.key);
      outcome.wasLost ||= stage === 'lost';
      if (message) stop(Object.assign(outcome, { message }));
    });
    sending.then(
      (record) => Object.assign(outcome, { record }),
      (error) => expect(error.message).toBeTruthy(),
    );
  }

  const declare = (phone, chosen) =>
    write(phone, 'declare', {
      vehicles: chosen,
      request: { vehicleIds: chosen.map(({ id }) => id), occupants: 3, durationMinutes: 45 },
    });
  const ACTIONS = {
    declare: (phone, { car }) => declare(phone, [vehicles[car]]),
    declareBoth: (phone) => declare(phone, vehicles),
    extend: (phone, step, declaration) =>
      declaration &&
      write(phone, 'extend', { declaration, minutes: 15 }, declaration.endAt + 15 * MINUTE),
    cancel: (phone, step, declaration) => declaration && write(phone, 'cancel', declaration),
    async cancelLate(phone, step, declaration) {
      if (!declaration) return;
      await pass(declaration.startAt - 15 * SECOND - server.clock.now());
      write(phone, 'cancel', declaration);
      await pass(20 * SECOND);
    },
    background: (phone) => phone.setAppState('background'),
    async stepClock(phone, { step }) {
      const now = server.clock.now();
      jest.setSystemTime(Date.now() + step);
      await server.clock.set({ now });
      // Nothing reports a change of clock, so the app takes up to a second to notice.
      await jest.advanceTimersByTimeAsync(SECOND);
    },
  };

  try {
    await pass(SECOND);
    for (const step of script) {
      const phone = phones[step.phone];
      phone.fault = step.fault;
      phone.setAppState('active');
      await checkCards(world, phones, seen);
      const live = phone.cards().filter(({ isLive }) => isLive);
      await ACTIONS[step.action](phone, step, (live[step.car] ?? live[0])?.declaration);
      await pass(step.wait);
    }
    for (const phone of phones) Object.assign(phone, { fault: 'none' }).setAppState('active');
    await pass(RECOVERY + 15 * SECOND);
    for (const outcome of outcomes) {
      checkOutcome(world, outcome, seen);
      if (outcome.wasLost) seen[outcome.record ? 'lostButStored' : 'lostAndNotStored']++;
    }
  } finally {
    for (const phone of phones) phone.close();
    jest.clearAllTimers();
  }
}

async function playAll(spoil) {
  jest.useFakeTimers();
  const phones = [createPhone(spoil), createPhone(spoil)];
  const names = 'runs on markedOn markedAndWrong stored notStored lostButStored lostAndNotStored';
  const seen = Object.fromEntries(names.split(' ').map((name) => [name, 0]));
  const { errorInstance } = await fc.check(
    fc.asyncProperty(scripts, (script) => play(script, phones, seen)),
    SEEDED,
  );
  return { seen, failure: errorInstance?.message };
}

test('no card says HOV ON unmarked when the back office says no, and outcomes are what was stored', async () => {
  const { seen, failure } = await playAll();
  expect(failure).toBeUndefined();
  expect(Object.entries(seen).filter(([, count]) => count < 10)).toEqual([]);
});

test('without the read at the start, a phone that is online disagrees', async () => {
  const { failure } = await playAll(() => ({ startChecks: () => [] }));
  expect(failure).toMatch(/^Online, and it disagrees/);
});

test('if the start is also believed unread, the card is not even marked', async () => {
  const { failure } = await playAll(({ freshnessAt }) => ({
    startChecks: () => [],
    freshnessAt: (now, connection) => freshnessAt(now, connection),
  }));
  expect(failure).toMatch(/^Unmarked, and the back office says no/);
});
