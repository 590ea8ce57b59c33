import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, Modal, Platform, useWindowDimensions } from 'react-native';
import {
  button,
  commuter,
  launch,
  openOnDeclaration,
  openTab,
  pass,
  setClocks,
  signIn,
  tap,
} from './support/app';

async function openSchedule(now) {
  await setClocks(Date.parse(now));
  const sam = await commuter();
  await launch();
  await signIn(sam);
  await tap('Schedule');
  await tap('3 or more people will be aboard', 'checkbox');
  return sam;
}

// Picks as each platform's picker reports it: an instant, read in the zone that it was given.
const PICKERS = {
  async ios(day, time, offset) {
    const { props } = screen.UNSAFE_getByType(DateTimePicker);
    expect(props).toMatchObject({ mode: 'datetime', timeZoneName: 'America/New_York' });
    await act(async () => props.onValueChange({}, new Date(`${day}T${time}${offset}`)));
  },
  async android(day, time, offset) {
    await tap(/Change start/);
    for (const [mode, timeZoneName, picked] of [
      ['date', 'America/New_York', `${day}T23:00${offset}`],
      ['time', 'GMT', `${day}T${time}Z`],
    ]) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog).toMatchObject({ mode, timeZoneName });
      if (mode === 'time') expect(dialog.value.toISOString()).toContain(day);
      await act(async () => dialog.onValueChange({}, new Date(picked)));
    }
  },
};
const pick = PICKERS[Platform.OS];

test('a phone in Los Angeles picks a start in corridor time', async () => {
  const sam = await openSchedule('2027-03-10T15:00Z');
  await pick('2027-03-15', '07:30', '-04:00');
  await tap('Confirm');
  expect((await sam.call('GET', '/home')).declarations[0].startAt).toBe('2027-03-15T11:30:00.000Z');
});

test('a time that comes twice means the first, and the summary shows EDT', async () => {
  await openSchedule('2027-11-01T15:00Z');
  await pick('2027-11-07', '01:30', '-05:00');
  expect(screen.getByTestId('summary')).toHaveTextContent(/1:30 AM EDT to Sun, Nov 7, 2:30 AM EST/);
});

test('a start that is too soon is refused by the form', async () => {
  await openSchedule('2027-01-06T14:00Z');
  await pick('2027-01-06', '09:10', '-05:00');
  expect(screen.getByText(/earliest 9:15 AM/)).toBeOnTheScreen();
  expect(button('Confirm')).toBeDisabled();
});

test('Manage toll account opens the website, or gives its address if there is no browser', async () => {
  await openOnDeclaration('09:00');
  await openTab('Account');
  await tap('Manage toll account');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/toll-account');
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity'));
  await tap('Manage toll account');
  expect(screen.getByText(/The address is https:\/\/example.com\/toll-account/)).toBeOnTheScreen();
});

test('at 200% text the digits grow, and still fit a narrow phone', async () => {
  const usual = useWindowDimensions();
  useWindowDimensions.mockReturnValue({ width: 320, height: 568, fontScale: 2 });
  await openOnDeclaration('09:00');
  expect(screen.getByTestId('countdown')).toHaveStyle({ width: 240, fontSize: 61 });
  useWindowDimensions.mockReturnValue(usual);
});

if (Platform.OS === 'android') {
  test('a time that does not exist is refused', async () => {
    await openSchedule('2027-03-10T15:00Z');
    await pick('2027-03-14', '02:30', '-04:00');
    expect(screen.getByText(/That time does not exist/)).toBeOnTheScreen();
    expect(button('Confirm')).toBeDisabled();
  });

  test('the back button closes a sheet, then a form, then a tab, and only then leaves', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    async function pressBack() {
      let wasHandled;
      await act(async () => (wasHandled = listen.mock.lastCall[1]()));
      await pass();
      return wasHandled;
    }
    await openOnDeclaration('09:00');
    await tap('Cancel');
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByText('Cancel HOV?')).toBeNull();
    await openTab('Vehicles');
    await tap('Add Vehicle');
    expect([await pressBack(), await pressBack(), await pressBack()]).toEqual([true, true, false]);
    expect(button('Extend')).toBeOnTheScreen();
  });
}
