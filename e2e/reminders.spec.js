import { devices } from '@playwright/test';
import { expect, test } from './support/fixtures.js';
import { at } from './support/phone.js';

/** Keeps each real notification that the page makes, and what the browser then did with it. */
const recordNotifications = (page) =>
  page.addInitScript(() => {
    window.notifications = [];
    window.Notification = class extends window.Notification {
      constructor(...args) {
        super(...args);
        window.notifications.push(this);
        for (const type of ['show', 'error', 'close']) {
          this.addEventListener(type, () => (this.lastEvent = type));
        }
      }
    };
  });

const notifications = (page) =>
  page.evaluate(() =>
    window.notifications.map(({ title, body, lastEvent }) => ({ title, body, lastEvent })),
  );

test('a browser notification fires before extending closes, and opens Home', async ({
  page,
  phone,
  server,
}) => {
  await page.context().grantPermissions(['notifications']);
  await recordNotifications(page);
  const sam = await server.commuter();
  await phone.stopClock(at('08:00'));
  await phone.open(sam);
  await phone.tap('Declare now');
  // With the clock stopped, the guard against double taps would never lift.
  await page.clock.runFor(1000);
  await phone.attest();
  await phone.tap('Confirm');
  await expect(page.getByTestId('reminder-offer')).toContainText('while this tab is open');
  await page.clock.runFor(1000);
  await phone.tap('Remind me');
  await expect(page.getByTestId('reminder-offer')).toBeHidden();

  // A browser's timers run by the time that has passed, so the clock is wound forward, not set.
  await server.setClock(at('09:49'));
  await page.clock.fastForward(Date.parse(at('09:49')) - (await page.evaluate(() => Date.now())));
  await expect(phone.card(sam.van)).toContainText('HOV ON');
  expect(await notifications(page)).toEqual([]);
  await server.setClock(at('09:50:01'));
  await page.clock.fastForward(61_000);
  await expect
    .poll(() => notifications(page))
    .toEqual([
      {
        title: 'HOV due to end 10:15 AM',
        body: `${sam.van.plate}: a passenger can extend until 10:00 AM.`,
        lastEvent: 'show',
      },
    ]);

  await page.evaluate(() => window.notifications[0].dispatchEvent(new Event('click')));
  await phone.park();
  await expect(phone.card(sam.van)).toContainText('HOV ON');
});

async function expectRefusal({ page, phone, server }) {
  await phone.open(await server.commuter());
  await phone.openTab('Account');
  const remindersSwitch = page.getByRole('switch', { name: 'Reminders' });
  await remindersSwitch.click();
  await expect(phone.text(/On a computer, allow them in its site settings/)).toBeVisible();
  await expect(remindersSwitch).not.toBeChecked();
}

test('a browser that refuses says how to allow it', async ({ page, phone, server }) => {
  await page.context().grantPermissions([]);
  await expectRefusal({ page, phone, server });
});

test.describe('in Android’s browser', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent, permissions: ['notifications'] });

  test('reminders never read as on', ({ page, phone, server }) =>
    expectRefusal({ page, phone, server }));
});
