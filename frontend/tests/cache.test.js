import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readCache } from '../src/services/localCache';
import firstFormat from './fixtures/cache-format-1.json';
import { at, keychain, launch, setClocks, switches } from './support/app';

async function launchOfflineWith(saved) {
  await AsyncStorage.multiSet([
    ['hov-declare/installed', 'yes'],
    ['hov-declare/user/sam', typeof saved === 'string' ? saved : JSON.stringify(saved)],
  ]);
  keychain.set('hov-declare.owner', 'sam').set('hov-declare.token', 'token');
  switches.offline = true;
  await launch();
}

test('a cache of the first format opens whole, and its offset corrects a wrong clock', async () => {
  await setClocks(at('09:00'), at('10:00'));
  await launchOfflineWith(firstFormat);
  expect(screen.getByTestId('card-7KDM214')).toHaveTextContent(/Family van.*HOV ON.*1:15:00/);
  expect(screen.getByText('Offline · Last updated 8:52 AM')).toBeOnTheScreen();
  expect(await readCache('sam')).toMatchObject(firstFormat);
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
