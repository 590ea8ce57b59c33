import { expect, test } from './support/fixtures.js';
import { at, ok } from './support/phone.js';

// Lets a write reach the server, and loses its reply.
const loseReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a phone clock that is wrong, and then changed, is corrected by the server', async ({
  phone,
  page,
  server,
}) => {
  const sam = await server.commuter();
  ok(await sam.declare(sam.van));
  await phone.stopClock(at('11:00'));
  await server.setClock(at('09:00'));
  await phone.open(sam);
  await expect(phone.card(sam.van)).toContainText(/HOV ON.*1:15:00/);
  await page.clock.setSystemTime(at('03:00'));
  await page.clock.runFor(1000);
  await expect(phone.card(sam.van)).toContainText(/HOV ON.*1:15:00/);
});

test('an extension whose reply is lost is shown, and applied once', async ({
  phone,
  page,
  openOnDeclaration,
}) => {
  const { sam, declaration, card } = await openOnDeclaration('09:30');
  await loseReply(page, '**/declarations/*');
  await phone.tap('Extend');
  await phone.tap('Confirm');
  await expect(phone.sheet).toBeHidden();
  await expect(card).toContainText('Ends 10:45 AM');
  expect((await sam.read(declaration)).extensions).toHaveLength(1);
});

test('a declaration whose reply is lost is shown on Home', async ({ phone, page, server }) => {
  const sam = await server.commuter();
  await phone.open(sam);
  await loseReply(page, '**/declarations');
  await phone.tap('Declare now');
  await phone.attest();
  await phone.tap('Confirm');
  await expect(phone.card(sam.van).getByText('PENDING')).toBeVisible();
});

test('a vehicle whose reply is lost is shown on Home', async ({ phone, page, server }) => {
  const [pair] = (await server.tollAccount()).pairs;
  await phone.open(await server.register());
  await loseReply(page, '**/vehicles');
  await phone.tap('Add your first vehicle');
  await phone.fill({
    'Transponder number': pair.transponderNumber,
    Plate: pair.plate,
    State: 'NC',
  });
  await phone.tap('Save');
  await expect(phone.card(pair)).toBeVisible();
});

test('a draft survives a restart, and is never sent by itself', async ({ phone, page, server }) => {
  const sam = await server.commuter();
  const keys = [];
  await page.route('**/declarations', (route) => {
    keys.push(route.request().headers()['idempotency-key']);
    return keys.length === 1 ? route.abort() : route.continue();
  });
  await phone.open(sam);
  await phone.tap('Declare now');
  await phone.fill({ Occupants: '5' });
  await page.getByRole('radio', { name: '4 h' }).click();
  await phone.attest();
  await phone.tap('Confirm');
  await expect(phone.text('It did not go through')).toBeVisible();

  await phone.launch();
  await phone.tap('Declare now');
  await expect(phone.field('Occupants')).toHaveValue('5');
  await expect(phone.button('Confirm')).toBeDisabled();
  expect(keys).toHaveLength(1);
  await phone.attest();
  await phone.tap('Confirm');
  await expect(phone.card(sam.van)).toContainText('Ends 12:15 PM');
  // The first key was settled as never stored, so it is not used again.
  expect(new Set(keys).size).toBe(2);

  await phone.tap('Cancel');
  await phone.tap('Cancel HOV');
  await phone.tap('Declare now');
  await expect(page.getByRole('radio', { name: '4 h' })).toBeChecked();
});

test('a Schedule form left open checks again, and never moves the start', async ({
  phone,
  server,
}) => {
  const sam = await server.commuter();
  await phone.stopClock(at('09:00:20'));
  await phone.open(sam);
  await phone.tap('Schedule');
  await phone.attest();
  await phone.fill({ Start: '2027-01-06T09:15' });
  await expect(phone.button('Confirm')).toBeEnabled();
  await phone.passTo(at('09:01'));
  await expect(phone.text('earliest 9:16 AM')).toBeVisible();
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.tap('Use earliest');
  await expect(phone.field('Start')).toHaveValue('2027-01-06T09:16');
  await phone.passTo(at('09:02'));
  await expect(phone.field('Start')).toHaveValue('2027-01-06T09:17');
  await expect(phone.button('Confirm')).toBeEnabled();
});

test('a phone in Los Angeles schedules in corridor time, across the clock change', async ({
  phone,
  server,
}) => {
  await server.setClock('2027-03-10T15:00:00Z');
  const sam = await server.commuter();
  await phone.open(sam);
  await phone.tap('Schedule');
  await phone.attest();
  await phone.fill({ Start: '2027-03-14T02:30' });
  await expect(phone.text('That time does not exist')).toBeVisible();
  await phone.fill({ Start: '2027-03-15T07:30' });
  await phone.tap('Confirm');
  await expect(phone.card(sam.van)).toContainText(/Mon, Mar 15.*7:30 AM – 9:30 AM EDT/);
  expect((await sam.home()).declarations[0].startAt).toBe('2027-03-15T11:30:00.000Z');
});

test('Extend and Cancel name every plate', async ({ phone, server }) => {
  const sam = await server.commuter(2);
  ok(await sam.declare(sam.vehicles));
  await phone.open(sam);
  for (const [action, leave] of [
    ['Extend', 'Not now'],
    ['Cancel', 'Keep HOV'],
  ]) {
    await phone.button(action, phone.card(sam.van)).click();
    await expect(phone.sheet).toContainText(sam.vehicles.map(({ plate }) => plate).join(', '));
    await phone.tap(leave);
  }
});

test('in the last 15 minutes, Cancel says that the end will not move', async ({
  phone,
  openOnDeclaration,
}) => {
  await openOnDeclaration('10:10');
  await phone.tap('Cancel');
  await expect(phone.sheet).toContainText('The end will not move: 10:15 AM EST');
});

test('Extend offers only what the 12-hour limit leaves', async ({ phone, server }) => {
  const sam = await server.commuter();
  ok(await sam.declare(sam.van, { durationMinutes: 705 }));
  await phone.open(sam);
  await phone.tap('Extend');
  await expect(phone.sheet.getByRole('radio')).toHaveText(['15 min']);
  await expect(phone.button('Increase added time')).toBeDisabled();
  await expect(phone.sheet).toContainText('New end: 8:15 PM');
});

test('the demo control skips ahead, and the change of state is announced', async ({
  phone,
  page,
  server,
}) => {
  const sam = await server.commuter();
  ok(await sam.declare(sam.van));
  await phone.open(sam);
  await phone.tap('Demo');
  await phone.tap('+15 min');
  await expect(phone.card(sam.van)).toContainText('HOV ON');
  await expect(
    page.locator('[aria-live]').filter({ hasText: /HOV\d+\. HOV ON\. 2 hours/ }),
  ).toHaveCount(1);
});

test('a toast shows what was stored, with the seconds of its start', async ({
  phone,
  page,
  server,
}) => {
  const sam = await server.commuter();
  await server.setClock(at('12:00:53'));
  await phone.open(sam);
  await phone.tap('Declare now');
  await expect(page.getByTestId('summary')).toContainText('From about 12:15 PM');
  await phone.attest();
  await phone.tap('Confirm');
  const words = `Declared ${sam.van.plate}. HOV starts 12:15:53 PM and ends 2:15 PM.`;
  await expect(page.locator('[aria-hidden]').getByText(words)).toBeInViewport({ ratio: 1 });
});
