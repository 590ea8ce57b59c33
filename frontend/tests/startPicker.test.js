// Schedule, through the picker library's own JavaScript, on a phone that is in Los Angeles.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { button, commuter, launch, setClocks, signIn, tap } from './support/app';

// Android's open dialogs, each as `{ kind, options, close }`.
const mockDialogs = [];

jest.unmock('@react-native-community/datetimepicker');
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = (kind) => ({
    open: (options) => new Promise((close) => mockDialogs.push({ kind, options, close })),
  });
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC\w+Picker$/.test(name) ? dialog(name) : registry.getEnforcing(name),
  };
});

// ── A calendar, as each system has one ──

const wallIn = (timeZone, instant) =>
  new Date(instant).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T').slice(0, 16);

// Like Java's, it takes the later of a time that comes twice, and moves one that never comes.
function instantIn(timeZone, wall) {
  const readings = [0, 4, 5, 7, 8].map((hours) => Date.parse(wall + 'Z') + hours * 3_600_000);
  return (
    readings.findLast((instant) => wallIn(timeZone, instant) === wall) ??
    readings.find((instant) => wallIn(timeZone, instant) > wall)
  );
}

const iosPicker = () => screen.getByLabelText('Start');

async function answerDialog(kind, action, change) {
  const dialog = mockDialogs.pop();
  expect(dialog.kind).toBe(kind);
  const { timeZoneName, value } = dialog.options;
  const timestamp = change && instantIn(timeZoneName, change(wallIn(timeZoneName, value)));
  await act(async () => dialog.close({ action, timestamp }));
}
const answerDate = (day) =>
  answerDialog('RNCDatePicker', 'dateSetAction', (shown) => day + shown.slice(10));

// The user turns the wheels to `day` and `time`, in whichever zone the picker was given.
const pick = Platform.select({
  async ios(day, time) {
    const timestamp = instantIn(iosPicker().props.timeZoneName, `${day}T${time}`);
    await act(async () => fireEvent(iosPicker(), 'change', { nativeEvent: { timestamp } }));
  },
  async android(day, time) {
    await tap(/Change start/);
    await answerDate(day);
    await answerDialog('RNCTimePicker', 'timeSetAction', (shown) => shown.slice(0, 11) + time);
  },
});

async function openSchedule(now) {
  await setClocks(Date.parse(now));
  const sam = await commuter();
  await launch();
  await signIn(sam);
  await tap('Schedule');
  await tap('3 or more people will be aboard', 'checkbox');
  return sam;
}

async function confirmedStart(sam) {
  await tap('Confirm');
  return (await sam.call('GET', '/home')).declarations[0].startAt;
}

test.each([
  ['past a clock change', '2027-03-15', '07:30', '2027-03-15T11:30:00.000Z'],
  ['while it is yesterday on the phone', '2027-03-11', '00:15', '2027-03-11T05:15:00.000Z'],
  ['while it is tomorrow in GMT', '2027-03-10', '23:45', '2027-03-11T04:45:00.000Z'],
])('a start is picked in corridor time, %s', async (name, day, time, startAt) => {
  const sam = await openSchedule('2027-03-10T15:00Z');
  await pick(day, time);
  expect(await confirmedStart(sam)).toBe(startAt);
});

test('a time that comes twice means the first, and the summary shows EDT', async () => {
  const sam = await openSchedule('2027-11-01T15:00Z');
  await pick('2027-11-07', '01:30');
  expect(screen.getByTestId('summary')).toHaveTextContent(/1:30\sAM\sEDT.*2:30\sAM\sEST/);
  expect(await confirmedStart(sam)).toBe('2027-11-07T05:30:00.000Z');
});

test('once its first coming is too soon, a repeated time means the second', async () => {
  const sam = await openSchedule('2027-11-07T01:50-04:00');
  await pick('2027-11-07', '01:30');
  expect(screen.getByTestId('summary')).toHaveTextContent(/1:30\sAM\sEST/);
  expect(await confirmedStart(sam)).toBe('2027-11-07T06:30:00.000Z');
});

test('a start that is too soon is refused by the form', async () => {
  await openSchedule('2027-01-06T14:00Z');
  await pick('2027-01-06', '09:10');
  expect(screen.getByText(/earliest 9:15\sAM/)).toBeOnTheScreen();
  expect(button('Confirm')).toBeDisabled();
});

if (Platform.OS === 'ios') {
  test('the picker shows the start that the form holds, and stops at 30 days', async () => {
    await openSchedule('2027-01-06T14:00Z');
    await pick('2027-01-08', '07:30');
    const { date, maximumDate, timeZoneName } = iosPicker().props;
    expect([date, maximumDate].map((instant) => wallIn(timeZoneName, instant))).toEqual([
      '2027-01-08T07:30',
      '2027-02-05T09:00',
    ]);
  });
}

if (Platform.OS === 'android') {
  test('a time that does not exist is refused, and not moved', async () => {
    await openSchedule('2027-03-10T15:00Z');
    await pick('2027-03-14', '02:30');
    expect(screen.getByText(/That time does not exist/)).toBeOnTheScreen();
    expect(button('Confirm')).toBeDisabled();
  });

  test('dismissing either dialog keeps the start', async () => {
    const sam = await openSchedule('2027-01-06T14:00Z');
    await pick('2027-01-08', '07:30');
    await tap(/Change start/);
    await answerDialog('RNCDatePicker', 'dismissedAction');
    await tap(/Change start/);
    await answerDate('2027-01-20');
    await answerDialog('RNCTimePicker', 'dismissedAction');
    expect(mockDialogs).toEqual([]);
    expect(await confirmedStart(sam)).toBe('2027-01-08T12:30:00.000Z');
  });
}
