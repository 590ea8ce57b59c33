import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MINUTE, SECOND } from '@hov-declare/core/limits';
import fc from 'fast-check';
import { STORES } from '../support/databases.js';
import { DEMO_SETTINGS, onEachStore, REAL_SETTINGS } from '../support/targets.js';
import { at, ok } from '../support/world.js';
import { fileOf, newPath, reportedLines, rowsOf, run, sample, startCommand } from './support.js';

const HEADER = 'transponder_number,crossed_at';
const iso = (instant) => new Date(instant).toISOString();

// Ways to write an instant, made by Intl so that they owe nothing to the reader under test.
const inNewYork = (locale, options) =>
  new Intl.DateTimeFormat(locale, { timeZone: 'America/New_York', ...options }).format;
const SPELLINGS = [
  iso,
  inNewYork('sv-SE', { dateStyle: 'short', timeStyle: 'medium' }),
  inNewYork('en-US', { dateStyle: 'short', timeStyle: 'medium' }),
  inNewYork('en-US', { dateStyle: 'full', timeStyle: 'long' }),
];

onEachStore('check-crossings', (world) => {
  const settings = () => ({ ...DEMO_SETTINGS, ...world.database.settings });
  async function check(lines) {
    const result = await run(settings(), 'check-crossings', fileOf(lines));
    return { ...result, rows: rowsOf(result.stdout) };
  }
  async function declaredFor(transponderNumber, changes) {
    const pair = { transponderNumber, plate: 'HOV3', plateState: 'NC' };
    const account = await world.tollAccount();
    await account.load({ transponders: [pair] });
    const commuter = await world.register();
    const declaration = ok(await commuter.declare(ok(await commuter.add(pair)), changes));
    return { account, declaration };
  }

  test('agrees with the coverage call, whatever was declared, extended and cancelled', async () => {
    const step = fc.record({
      action: fc.constantFrom('declare', 'declare', 'extend', 'cancel'),
      vehicles: fc.subarray([0, 1], { minLength: 1 }),
      waitSeconds: fc.integer({ min: 1, max: 3600 }),
    });
    const seen = { true: 0, false: 0 };
    async function agrees(steps, spellingOffset) {
      const sam = await world.commuter(2);
      let now = Date.parse(at('08:00'));
      let latest;
      const edges = new Set();
      for (const { action, vehicles, waitSeconds } of steps) {
        await world.setClock(iso((now += waitSeconds * SECOND)));
        // A step that the rules refuse changes nothing, which is one more case.
        const { status, body } = await (action === 'declare' || !latest
          ? sam.declare(
              vehicles.map((n) => sam.vehicles[n]),
              { durationMinutes: 30 },
            )
          : action === 'extend'
            ? sam.extend(latest, 15)
            : sam.cancel(latest));
        if (status < 300) latest = body;
        edges.add(now).add(Date.parse(latest.startAt)).add(Date.parse(latest.endAt));
      }
      const crossings = [...edges].flatMap((edge) =>
        [-SECOND, -1, 0, 7 * MINUTE].flatMap((shift) =>
          [...sam.vehicles, { transponderNumber: '77700001234' }].map(({ transponderNumber }) => ({
            transponderNumber,
            instant: edge + shift,
          })),
        ),
      );
      const lines = crossings.map(({ transponderNumber, instant }, n) => {
        const spell = instant % SECOND ? iso : SPELLINGS[(n + spellingOffset) % SPELLINGS.length];
        return `${transponderNumber},"${spell(instant)}"`;
      });
      const { code, rows, stderr } = await check([HEADER, ...lines]);
      assert.deepEqual([code, rows.length], [0, crossings.length], stderr);
      for (const [n, crossing] of crossings.entries()) {
        const { hov, declarationId } = await world.coverage(crossing, iso(crossing.instant));
        const reference = hov ? (await sam.read({ id: declarationId })).reference : '';
        assert.deepEqual([rows[n].hov, rows[n].reference], [String(hov), reference], lines[n]);
        seen[hov]++;
      }
    }
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), fc.nat(3), agrees),
      { seed: 11, numRuns: 8 },
    );
    assert.ok(seen.true > 50 && seen.false > 50, JSON.stringify(seen));
  });

  test('keeps every row and column in order, and answers none that it cannot read', async () => {
    const { declaration } = await declaredFor('044000000001');
    const result = await check([
      'Lane report',
      'Reference;Crossed At;Transponder Number;Note',
      'r1;1/6/2027 9:00 AM;044000000001;=HYPERLINK("x")',
      '',
      'r2;soon;044000000001;-2.75',
      'r3;1/6/2027 9:00 AM;;a, b',
      'r4;1/6/2027 9:00 AM;044000000001;one;too many',
      'r5;1/6/2027 7:00 AM;044000000001',
    ]);
    assert.deepEqual([result.code, reportedLines(result)], [1, [5, 6, 7]]);
    assert.deepEqual(result.stdout.replace(/"(Line \d).*"|(Line \d)[^,\n]*/g, '$1$2').split('\n'), [
      'input_Reference,Crossed At,Transponder Number,Note,hov,reference,problem',
      `r1,1/6/2027 9:00 AM,044000000001,"'=HYPERLINK(""x"")",true,${declaration.reference},`,
      'r2,soon,044000000001,-2.75,,,Line 5',
      'r3,1/6/2027 9:00 AM,,"a, b",,,Line 6',
      'r4,1/6/2027 9:00 AM,044000000001,one,,,Line 7,too many',
      'r5,1/6/2027 7:00 AM,044000000001,,false,,',
      '',
    ]);
    assert.match(result.stderr, /5 crossings: 1 HOV, 1 not HOV, 3 with a problem/);
  });

  test('a number that a spreadsheet has damaged is a problem, and an unknown one is not', async () => {
    const { account } = await declaredFor('0045000004821');
    await account.load({ transponders: [] });
    await declaredFor('4234567890123456');
    const expected = {
      '0045000004821': 'true',
      45000004821: '',
      45000000000: '',
      '4.5E+10': '',
      '45000004821.0': '',
      4234567890123450: '',
      4234570000000000: '',
      45000004822: 'false',
      46000000000: 'false',
      4234567890123460: 'false',
    };
    const lines = Object.keys(expected).map((number) => `${number},${at('09:00')}`);
    const { rows } = await check([HEADER, ...lines]);
    assert.deepEqual(
      Object.fromEntries(rows.map((row) => [row.transponder_number, row.hov])),
      expected,
    );
    for (const { hov, problem } of rows) assert.match(problem, hov ? /^$/ : /spreadsheet/);
  });

  test('a time with several readings is answered only if they agree', async () => {
    await world.setClock('2027-11-07T04:00:00Z');
    await declaredFor('046000000001', { startAt: '2027-11-07T05:20:30Z', durationMinutes: 90 });
    const expected = [
      ['2027-11-07 01:10:00', '', /came twice/],
      ['2027-11-07 01:30:00', 'true'],
      ['2027-11-07 01:10:00 EDT', 'false'],
      ['2027-11-07 01:10:00-05:00', 'true'],
      ['2027-11-07 01:20 EDT', '', /Give the seconds/],
      ['2027-11-07 01:21 EDT', 'true'],
      ['2027-03-14 02:30:00', '', /clocks went forward/],
      ['7/11/2027 01:30:00', '', /either way round, as line 11/],
      ['7/10/2027 01:30:00', 'false'],
      ['13/11/2027 01:30:00', '', /day first/],
    ];
    const { rows } = await check([HEADER, ...expected.map(([time]) => `046000000001,${time}`)]);
    expected.forEach(([time, hov, cause = /^$/], n) => {
      assert.equal(rows[n].hov, hov, time);
      assert.match(rows[n].problem, cause);
    });
  });

  test('stops quietly when its reader leaves', async () => {
    const file = fileOf([HEADER, ...Array(50_000).fill(`044000000009,${at('09:00')}`)]);
    const child = startCommand(settings(), 'check-crossings', file);
    await once(child.stdout, 'data');
    child.stdout.destroy();
    const [stderr, [code]] = await Promise.all([text(child.stderr), once(child, 'close')]);
    assert.deepEqual([code, stderr], [2, '']);
  });
});

for (const [store, createDatabase] of Object.entries(STORES)) {
  test(`the sample has both answers in a new demo on ${store}`, async (t) => {
    const database = await createDatabase();
    t.after(database.drop);
    const settings = { DEMO: '1', ...database.settings };
    const { code, stdout } = await run(settings, 'check-crossings', sample('crossings.csv'));
    assert.equal(code, 0);
    const answers = rowsOf(stdout).map(({ hov }) => hov);
    assert.deepEqual(answers, ['false', 'true', 'false', 'true', 'false', 'false']);
  });

  test(`a database that is not there is refused each time on ${store}`, async (t) => {
    const database = await createDatabase();
    t.after(database.drop);
    const settings = { ...REAL_SETTINGS, ...database.settings };
    for (const attempt of ['first', 'second']) {
      const { code, stdout, stderr } = await run(
        settings,
        'check-crossings',
        sample('crossings.csv'),
      );
      assert.deepEqual([code, stdout], [2, ''], attempt);
      assert.match(stderr, /no HOV Declare data/);
    }
  });
}

test('huge and hugely wide rows fit in memory', async () => {
  const settings = { DEMO: '1', DATA_DIR: newPath() };
  const good = `044000000009,${at('09:00')}`;
  for (const [lines, summary] of [
    [[HEADER, ...Array(100).fill(`"${'a"'.repeat(30_000)}a`), good], /1 not HOV, 100 with a/],
    [[HEADER + ','.repeat(16_000), ...Array(700).fill(good)], /700 not HOV/],
  ]) {
    assert.match((await run(settings, 'check-crossings', fileOf(lines))).stderr, summary);
  }
});
