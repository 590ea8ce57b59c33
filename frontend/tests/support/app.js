// The whole app over the in-memory API, with the phone's clock and timers under the test's control.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import App from '../../App';
import { standIn } from '../../src/services/api';
import '../../src/services/foreground';

const [[, onAppState]] = AppState.addEventListener.mock.calls;
const PASSWORD = 'three or more';
let serial = 0;
let launches;

export const { keychain } = jest.requireMock('expo-secure-store');
export const { switches, server } = standIn;

/** An instant on 6 January 2027, from corridor time such as '08:15'. */
export const at = (time) => Date.parse('2027-01-06T' + time + '-05:00');

/** Lets `span` ms pass, with every timer and reply in it. */
export const pass = (span = 0) => act(() => jest.advanceTimersByTimeAsync(span));

/** Sets the phone's clock and the server's, with no timer firing: what a sleep looks like. */
export async function setClocks(serverTime, phoneTime = serverTime) {
  jest.setSystemTime(phoneTime);
  await server.clock.set({ now: serverTime });
}

export const setAppState = (state) => act(async () => onAppState(state));

beforeEach(async () => {
  launches = 0;
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(switches, { offline: false, slow: false, reject: false });
  keychain.clear();
  await AsyncStorage.clear();
  await setClocks(at('08:00'));
  await setAppState('active');
});

/** A new commuter with one verified van. `call` is their second phone. */
export async function commuter() {
  const headers = {};
  const call = async (method, path, body) =>
    (await server.answer({ method, path, body, headers })).body;
  const number = String(++serial).padStart(4, '0');
  const pair = { transponderNumber: `0550${number}`, plate: `VAN${number}`, plateState: 'NC' };
  const details = { name: `Rider${number}`, email: `rider${number}@example.com` };
  const account = { ...details, active: true, goodStanding: true, transponders: [pair] };
  await call('PUT', `/back-office/accounts/${number}`, account);
  const registration = { ...details, password: PASSWORD, phone: '7045550142', acceptTerms: true };
  const { token, user } = await call('POST', '/auth/register', registration);
  headers.authorization = `Bearer ${token}`;
  const van = await call('POST', '/vehicles', pair);
  const declare = (declaration) =>
    call('POST', '/declarations', {
      vehicleIds: [van.id],
      occupants: 3,
      durationMinutes: 120,
      ...declaration,
    });
  return { user, van, call, declare, card: () => screen.getByTestId(`card-${van.plate}`) };
}

export const button = (name) => screen.getByRole('button', { name });

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

export async function openTab(name) {
  fireEvent.press(screen.getByText(name));
  await pass();
}

/** Starts the app, ending any earlier run, and answers the safe-use prompt. */
export async function launch({ readingTime = 0 } = {}) {
  (launches++ > 0 ? screen.rerender : render)(
    <View>
      <App key={launches} />
    </View>,
  );
  await pass();
  await pass(readingTime);
  await tap("I'm a passenger / parked");
}

export async function signIn({ user }) {
  fireEvent.changeText(screen.getByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
}

/** Opens Home at `time`, on a declaration from 08:15 to 10:15. */
export async function openOnDeclaration(time, phoneTime = time) {
  const sam = await commuter();
  const declaration = await sam.declare();
  await setClocks(at(time), at(phoneTime));
  await launch();
  await signIn(sam);
  return { ...sam, declaration };
}
