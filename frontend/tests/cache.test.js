import { SECOND } from '@hov-declare/core/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { parseCache } from '../src/services/cacheFormat';
import firstFormat from './fixtures/cache-format-1.json';
import secondFormat from './fixtures/cache-format-2.json';
import {
  at,
  commuter,
  keychain,
  launch,
  openOnDeclaration,
  pass,
  server,
  setClocks,
  switches,
} from './support/app';

async function launchOfflineWith(saved, token = 'token') {
  await AsyncStorage.multiSet([
    ['hov-declare/installed', 'yes'],
    ['hov-declare/user/sam', typeof saved === 'string' ? saved : JSON.stringify(saved)],
  ]);
  keychain.set('hov-declare.owner', 'sam').set('hov-declare.token', token);
  switches.offline = true;
  await launch();
}

test('a cache of the first format opens whole, and its offset corrects a wrong clock', async () => {
  await setClocks(at('09:00'), at('10:00'));
  await launchOfflineWith(firstFormat);
  expect(screen.getByTestId('card-7KDM214')).toHaveTextContent(/HOV ON.*Family van.*1:15:00/);
  expect(screen.getByText('Offline · Last updated 8:52 AM')).toBeOnTheScreen();
  const { version, unconfirmed, draft, ...kept } = firstFormat;
  const { attempt, ...typed } = draft;
  expect(parseCache(firstFormat)).toMatchObject({ ...kept, draft: typed, writes: [] });
});

test('a declaration that the first format left unconfirmed is settled under its own key', async () => {
  const sam = await commuter();
  const headers = { authorization: `Bearer ${sam.token}`, 'idempotency-key': 'declare-1' };
  const body = { vehicleIds: [sam.van.id], occupants: 3, durationMinutes: 90 };
  await server.answer({ method: 'POST', path: '/declarations', headers, body });
  await launchOfflineWith({ ...firstFormat, offset: 0, unconfirmed: true }, sam.token);
  switches.offline = false;
  await pass(SECOND);
  expect(
    screen.getByText(/^Declared VAN\d+. HOV starts 8:15 AM and ends 9:45 AM/),
  ).toBeOnTheScreen();
});

test('a cache of the second format opens whole', async () => {
  expect(parseCache(secondFormat)).toEqual(secondFormat);
  await setClocks(at('09:00'));
  await launchOfflineWith({ ...secondFormat, offset: 0 });
  expect(screen.getByTestId('card-7KDM214')).toHaveTextContent(/HOV ON.*Family van.*1:15:00/);
  expect(screen.getByTestId('usual-trip')).toHaveTextContent(/5:00 PM – 6:30 PM.*Today · RTE5590/);
  expect(screen.getByText(/Your last change is not confirmed/)).toBeOnTheScreen();
});

test('what is saved today has the fields of the second format', async () => {
  const { user } = await openOnDeclaration('09:00');
  const saved = JSON.parse(await AsyncStorage.getItem(`hov-declare/user/${user.id}`));
  const { draft, lastDuration, ...always } = secondFormat;
  expect(Object.keys(saved)).toEqual(Object.keys(always));
  expect(parseCache(saved)).toEqual(saved);
});

const withHome = (changes) => ({ ...firstFormat, home: { ...firstFormat.home, ...changes } });

test.each([
  ['cut short', JSON.stringify(firstFormat).slice(0, 300)],
  ['not an object', '7'],
  ['of another version', { ...firstFormat, version: 0 }],
  ['missing its program', { ...firstFormat, program: null }],
  ['in an unknown zone', { ...firstFormat, program: { timeZone: 'Mars', zoneNames: {} } }],
  ['with a broken vehicle', withHome({ vehicles: [null] })],
  [
    'with a broken end',
    withHome({ declarations: [{ ...firstFormat.home.declarations[0], endAt: 'soon' }] }),
  ],
])(
  'a cache that is %s is dropped, and the failure does not look like no vehicles',
  async (name, saved) => {
    await launchOfflineWith(saved);
    expect(screen.getByText('Could not load your HOV status')).toBeOnTheScreen();
    expect(screen.queryByText('Add your first vehicle')).toBeNull();
  },
);
