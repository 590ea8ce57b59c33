// Every state of Home and every other screen, for the reach tests and the screenshots.
import { at, ok, PASSWORD } from './phone.js';

const pair = (transponderNumber, plate) => ({ transponderNumber, plate, plateState: 'NC' });
const VAN = { ...pair('044000004821', '7KDM214'), nickname: 'Family van' };
const OTHERS = [pair('044000000937', 'RTE5590'), pair('044000007710', 'BLU3JAY')];

async function household(server, cars = [VAN, OTHERS[0]]) {
  const account = await server.tollAccount();
  const load = (changes) => account.load({ transponders: [VAN, ...OTHERS], ...changes });
  await load();
  const sam = await server.register({ email: 'sam.rivera@example.com' });
  const vehicles = [];
  for (const car of cars) vehicles.push(ok(await sam.add(car)));
  return { ...sam, vehicles, load };
}

// Home at `time`, for a trip declared at 08:00. `before` acts on the server, `after` on the phone.
const trip =
  (time, { minutes = 120, cars, before, after } = {}) =>
  async (phone, server, setTime) => {
    const sam = await household(server, cars);
    const declared = ok(await sam.declare(sam.vehicles[0], { durationMinutes: minutes }));
    await setTime(at(time));
    await before?.(sam, declared);
    await phone.open(sam);
    await after?.(phone, sam);
  };

const goOffline = async (phone) => {
  await phone.page.context().setOffline(true);
  await phone.text(/Offline · Last updated/).waitFor();
};
const tapping = (...names) => ({
  async after(phone) {
    for (const name of names) await phone.tap(name);
  },
});
const inTab = (tab, next) => ({
  cars: [VAN, OTHERS[0], pair('044000001166', 'PWX8832')],
  async before(sam, declared) {
    const later = ok(await sam.declare(sam.vehicles[1], { startAt: at('17:30') }));
    ok(await sam.cancel(later));
    await sam.extend(declared, 30);
  },
  async after(phone) {
    await phone.openTab(tab);
    await next?.(phone);
  },
});
const openLink = (name) => (phone) => phone.page.getByRole('link', { name }).click();
const signedOut = (next) => async (phone, server) => {
  await phone.launch();
  await next?.(phone, server);
};

export const COUNTDOWN_SCENES = {
  pending: trip('08:02:42'),
  active: trip('08:30'),
  'extend-soon': trip('09:54'),
  'last-15': trip('10:05'),
  'at-limit': trip('08:15:01', { minutes: 720 }),
  rejected: trip('09:00', { before: (sam) => sam.load({ goodStanding: false }) }),
  cancelled: trip('09:00', { before: (sam, declared) => sam.cancel(declared) }),
  offline: trip('09:02:51', { after: goOffline }),
};

export const SCENES = {
  ...COUNTDOWN_SCENES,
  resting: trip('10:20', {
    cars: [VAN, ...OTHERS, pair('044000001166', 'PWX8832')],
    before: (sam) => sam.declare(sam.vehicles[1], { startAt: at('07:30', '2027-01-07') }),
  }),
  empty: async (phone, server) => phone.open(await household(server, [])),
  loading: signedOut(async (phone, server) => {
    await phone.page.route('**/home', () => {});
    await phone.signIn(await household(server));
    await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  }),
  failed: signedOut(async (phone, server) => {
    await phone.page.route('**/home', (route) => route.abort());
    await phone.signIn(await household(server));
    await phone.button('Try again').waitFor();
  }),
  extend: trip('09:30', tapping('Extend')),
  cancel: trip('09:00', tapping('Cancel')),
  demo: trip('09:00', tapping('Demo')),
  declare: trip('09:00', tapping('Declare now')),
  schedule: trip('09:00', tapping('Schedule')),
  detail: trip('09:30', inTab('Home', openLink(/HOV ON/))),
  vehicles: trip('09:30', inTab('Vehicles')),
  vehicle: trip('09:30', inTab('Vehicles', openLink(/PWX8832/))),
  history: trip(
    '11:00',
    inTab('History', (phone) => phone.text('Ended').first().waitFor()),
  ),
  filter: trip(
    '11:00',
    inTab('History', async (phone) => {
      await phone.tap('All vehicles');
      await phone.page.getByRole('radio', { name: '7KDM214' }).waitFor();
    }),
  ),
  account: trip('09:30', inTab('Account')),
  password: trip(
    '09:30',
    inTab('Account', (phone) => phone.tap('Change password')),
  ),
  'delete-account': trip(
    '09:30',
    inTab('Account', (phone) => phone.tap('Delete account')),
  ),
  'safe-use': async (phone, server) => {
    await phone.page.goto(server.address);
    await phone.button('Driving').waitFor();
  },
  'sign-in': signedOut(),
  register: signedOut(async (phone) => {
    await phone.tap('Register');
    await phone.fill({ Name: 'Sam Rivera', Email: 'sam@example', Password: PASSWORD });
    await phone.tap('Create account');
  }),
  'toll-sign-in': signedOut((phone) => phone.tap('Use toll-website login')),
};

/** The sample data, less what a real commuter would not see: the demo button. */
export const hideDemo = (page) =>
  page.route('**/program', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), demo: undefined } });
  });

/** Sets the browser's text size, as a user would in its settings. */
export async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}
