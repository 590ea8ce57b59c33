import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { STORES } from '../support/databases.js';
import { fleetFor } from '../support/instances.js';
import { REAL_SETTINGS } from '../support/targets.js';
import { ok } from '../support/world.js';
import {
  ACCOUNTS_HEADER,
  fileOf,
  newPath,
  outcomeOf,
  reportedLines,
  run,
  sample,
  startCommand,
} from './support.js';

const [ONE, TWO, THREE, FOUR] = ['033000000001', '033000000002', '033000000003', '033000000004'];
const row = (account, number, plate = 'CAR1', standing = 'yes,yes') =>
  `${account},Alex Chen,alex@example.com,${standing},${number},${plate},NC`;
const manyRows = (length) =>
  Array.from({ length }, (_, n) => row(`M-${n % (length / 2)}`, `0${44000000000 + n}`));

async function officeFor(t, createDatabase) {
  const { database, start } = await fleetFor(t, createDatabase, REAL_SETTINGS);
  const settings = { ...REAL_SETTINGS, ...database.settings };
  const select = (text) => database.select(text, 'hov-declare');
  const startImport = (file, ...options) =>
    startCommand(settings, 'import-accounts', file, ...options);
  const importFile = (...args) => outcomeOf(startImport(...args));
  return {
    settings,
    start,
    select,
    startImport,
    importFile,
    importRows: (rows, ...options) => importFile(fileOf([ACCOUNTS_HEADER, ...rows]), ...options),
    /** What is listed, as "account number plate". */
    async listed() {
      const rows = await select('select * from toll_transponders order by transponder_number');
      return rows.map((one) => `${one.account_number} ${one.transponder_number} ${one.plate}`);
    },
    everything: async () => [
      await select('select * from toll_accounts order by account_number'),
      await select('select * from toll_transponders order by transponder_number'),
    ],
  };
}

for (const [store, createDatabase] of Object.entries(STORES)) {
  describe(`import-accounts on ${store}`, () => {
    test("the sample, a spreadsheet's copy of it and the PUT load the same accounts", async (t) => {
      const [clean, untidy, byCall] = await Promise.all(
        [1, 2, 3].map(() => officeFor(t, createDatabase)),
      );
      const { code, stdout, stderr } = await clean.importFile(sample('accounts.csv'));
      assert.deepEqual([code, stdout], [0, '']);
      assert.match(stderr, /Loaded 4 accounts with 5 transponders/);

      const lines = [
        '\ufeffToll accounts, January;;;',
        '',
        'Plate State;Plate;Transponder Number;Good Standing;ACTIVE;Email;Name;Account Number;Note',
        "nc;hjw 6024;'033000005404;Yes;No;Priya@Example.com; Priya  Nair;A-1004;closed",
        ';;;;;;;;',
        'NC;KLT-4410;0330 0000 5101;1;1;maria@example.com;Maria Santos;A-1001',
        'VA;BXP1185;="033000005303";0;1;;José Okoye;A-1003;',
        'SC;RDG7731;033000005202;TRUE;TRUE;dana@example.com;Whitfield, Dana;A-1002;',
        'NC;VAN2290;033000005102;y;y;maria@example.com;Maria Santos;A-1001;',
        'NC;VAN2290;033000005102;y;y;maria@example.com;Maria Santos;A-1001;the same again',
      ];
      assert.equal((await untidy.importFile(fileOf(lines.join('\r\n')))).code, 0);
      assert.deepEqual(await untidy.everything(), await clean.everything());

      const { office } = await byCall.start();
      const pair = (digits, plate, plateState = 'NC') => ({
        transponderNumber: `03300000${digits}`,
        plate,
        plateState,
      });
      for (const [number, name, email, active, goodStanding, ...transponders] of [
        [
          'A-1001',
          'Maria Santos',
          'maria@example.com',
          true,
          true,
          pair(5101, 'KLT4410'),
          pair(5102, 'VAN2290'),
        ],
        ['A-1002', 'Whitfield, Dana', 'dana@example.com', true, true, pair(5202, 'RDG7731', 'SC')],
        ['A-1003', 'José Okoye', undefined, true, false, pair(5303, 'BXP1185', 'VA')],
        ['A-1004', 'Priya Nair', 'priya@example.com', false, true, pair(5404, 'HJW6024')],
      ]) {
        const body = { name, email, active, goodStanding, transponders };
        ok(await office(`PUT /back-office/accounts/${number}`, body));
      }
      assert.deepEqual(await byCall.everything(), await clean.everything());
    });

    test('drops and moves transponders, and leaves other accounts alone', async (t) => {
      const office = await officeFor(t, createDatabase);
      await office.importRows([row('A', ONE), row('A', TWO), row('B', THREE), row('C', FOUR)]);
      const { code } = await office.importRows([
        row('D', ONE),
        'A,Alex Chen,,yes,yes,,,',
        'B,Alex Chen,,no,no,,,',
      ]);
      assert.equal(code, 0);
      assert.deepEqual(await office.listed(), [`D ${ONE} CAR1`, `C ${FOUR} CAR1`]);
    });

    test("keeps the web login, and brings commuters' vehicles up to date", async (t) => {
      const office = await officeFor(t, createDatabase);
      const server = await office.start();
      const sam = await server.commuter();
      const login = await sam.account.webLogin();
      const { transponderNumber, plate } = sam.van;
      for (const [standing, verification] of [
        ['yes,no', 'rejected'],
        ['yes,yes', 'verified'],
      ]) {
        await office.importRows([row(sam.account.number, transponderNumber, plate, standing)]);
        assert.equal((await sam.home()).vehicles[0].verification, verification);
      }
      ok(await server.anyone('POST /auth/toll-sign-in', { ...login, acceptTerms: true }));
    });

    test('says so when the toll system fails, and loads the accounts all the same', async (t) => {
      const office = await officeFor(t, createDatabase);
      const sam = await (await office.start()).commuter();
      const TOLL_MODULE = `${newPath()}.mjs`;
      writeFileSync(
        TOLL_MODULE,
        `const fail = async () => { throw new Error('down'); };
         setInterval(() => {}, 1000);
         export const createTollProgram = () => ({ checkPair: fail, checkLogin: fail });`,
      );
      const { transponderNumber } = sam.van;
      const file = fileOf([ACCOUNTS_HEADER, row('A', transponderNumber)]);
      const { code, stderr } = await run(
        { ...office.settings, TOLL_MODULE },
        'import-accounts',
        file,
      );
      assert.equal(code, 0);
      assert.match(stderr, /toll system did not answer 1 check/);
      assert.deepEqual(await office.listed(), [`A ${transponderNumber} CAR1`]);
    });

    test('a bad row leaves its transponder as it was, and the rest go on', async (t) => {
      const office = await officeFor(t, createDatabase);
      const [LONG, ROUND] = ['1234567890123456', '123456789012'];
      const before = [
        row('0042', ONE, '007'),
        row('0042', TWO),
        row('0042', LONG),
        row('0042', ROUND),
        row('B', THREE),
        row('B', FOUR),
      ];
      const [one, two, long, round, three] = before;
      await office.importRows(before);
      const listed = await office.listed();
      // Each file also leaves out FOUR, which goes unless a row could be about it.
      for (const [rows, lines, cause, keepsFour] of [
        [[row('0042', ONE, 'TOO LONG A PLATE'), two, long, round], [2], /plate .*8 characters/],
        [[row('0042', ONE, '007', 'maybe,yes'), two, long, round], [2], /active "maybe"/],
        [[row('B', ONE, '?'), two, long, round], [2], /plate/],
        [[row('', ONE), two, long, round], [2], /account_number is empty/],
        [[row('0042', '3.3E+10'), two], [2], /spreadsheet/],
        [[row('0042', '33000000001.0'), two], [2], /spreadsheet/],
        [[row('0042', '33000000001'), two], [2], /changed it from 033000000001/],
        [[row('C', '33000000001'), two, long, round], [2], /changed it from 033000000001/],
        [[row('0042', '1234567890123450'), two], [2], /changed it from 1234567890123456/],
        [[row('0042', '123457000000'), two], [2], /changed it from 123456789012/],
        [[row('0042', ONE, '7'), two, long, round], [2], /plate "7".*from 007/],
        [[row('42', TWO), row('42', '033000000009')], [2, 3], /account_number "42".*from 0042/],
        [[one, row('0042', TWO, 'CAR1', 'no,yes')], [2, 3], /different active on lines 2 and 3/],
        [[one, row('C', ONE), two], [2, 3], /different account_number/],
        [['0042,Alex Chen,alex@example.com,yes,yes,,,', two], [2], /are empty/],
        [['0042,Alex Chen,alex@example.com,yes,yes'], [2], /transponder_number is empty/],
        [[one.replace('Alex Chen', 'Chen, Alex'), two], [2], /9 cells/],
        [[one.replace('Alex', '"Alex'), two], [2], /quote/],
        [[row('4.2E+01', '3.3E+10'), two], [2], /No transponder is dropped/, true],
      ]) {
        const result = await office.importRows([...rows, three]);
        assert.deepEqual([result.code, reportedLines(result)], [1, lines], result.stderr);
        assert.match(result.stderr, cause);
        const expected = listed.filter((listing) => keepsFour || !listing.includes(FOUR));
        assert.deepEqual(await office.listed(), expected, result.stderr);
        if (!keepsFour) {
          await office.select(
            `insert into toll_transponders (transponder_number, account_number, plate, plate_state)
             values ('${FOUR}', 'B', 'CAR1', 'NC')`,
          );
        }
      }
    });

    test("an account over the PUT's limit is refused in the PUT's words", async (t) => {
      const office = await officeFor(t, createDatabase);
      const fleet = Array.from({ length: 101 }, (_, n) => row('FLEET', `0${55000000000 + n}`));
      const { code, stderr } = await office.importRows([...fleet, row('A', ONE)]);
      assert.equal(code, 1);
      assert.match(stderr, /Line 2: account FLEET: List 100 transponders at most/);
      assert.deepEqual(await office.listed(), [`A ${ONE} CAR1`]);
    });

    test('--dry-run reports what a real run does, and changes nothing', async (t) => {
      const office = await officeFor(t, createDatabase);
      await office.importRows([row('A', ONE), row('A', TWO)]);
      const before = await office.everything();
      const rows = [row('A', '33000000001'), row('A', THREE, 'NEW1', 'yes,yes'), row('B', TWO)];
      const dry = await office.importRows(rows, '--dry-run');
      assert.deepEqual(await office.everything(), before);
      const real = await office.importRows(rows);
      assert.deepEqual(dry, { ...real, stderr: real.stderr.replace('Loaded', 'Would load') });
      assert.equal(dry.code, 1);
    });

    test('an import that is killed leaves whole accounts, and can be run again', async (t) => {
      const office = await officeFor(t, createDatabase);
      await office.importRows([]);
      const file = fileOf([ACCOUNTS_HEADER, ...manyRows(40_000)]);
      const count = async (table) =>
        Number((await office.select(`select count(*) as n from ${table}`))[0].n);
      const child = office.startImport(file);
      const ended = outcomeOf(child);
      while (child.exitCode === null && (await count('toll_accounts')) === 0) await pause(5);
      child.kill('SIGKILL');
      await ended;
      const [{ accounts, listings }] = await office.select(
        'select (select count(*) from toll_accounts) as accounts, count(*) as listings from toll_transponders',
      );
      assert.ok(accounts > 0 && accounts < 20_000, `killed after ${accounts} accounts`);
      assert.equal(Number(listings), 2 * accounts);

      assert.equal((await office.importFile(file)).code, 0);
      assert.equal(await count('toll_accounts'), 20_000);
      assert.equal(await count('toll_transponders'), 40_000);
    });

    test('commuters declare all through an import that moves their transponder', async (t) => {
      const office = await officeFor(t, createDatabase);
      const server = await office.start({ USER_RATE_LIMIT_PER_MINUTE: '1000000' });
      const sam = await server.commuter();
      const { transponderNumber, plate } = sam.van;
      let result;
      office
        .importRows([
          row(sam.account.number, '099000000001'),
          ...manyRows(20_000),
          row('Z-1', transponderNumber, plate),
        ])
        .then((outcome) => (result = outcome));
      while (!result) ok(await sam.cancel(ok(await sam.declare(sam.van))));
      assert.equal(result.code, 0, result.stderr);
      assert.ok((await office.listed()).includes(`Z-1 ${transponderNumber} ${plate}`));
    });
  });
}

test('--dry-run makes no database', async () => {
  const settings = { ...REAL_SETTINGS, DATA_DIR: newPath() };
  const { code, stderr } = await run(
    settings,
    'import-accounts',
    sample('accounts.csv'),
    '--dry-run',
  );
  assert.equal(code, 0);
  assert.match(stderr, /Would load 4 accounts/);
  assert.equal(existsSync(settings.DATA_DIR), false);
});
