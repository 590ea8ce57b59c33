import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, Modal, Platform, useWindowDimensions } from 'react-native';
import { button, openOnDeclaration, openTab, pass, tap } from './support/app';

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
  expect(screen.getByTestId('countdown')).toHaveStyle({
    width: 282,
    marginHorizontal: -20,
    fontSize: 64,
  });
  useWindowDimensions.mockReturnValue(usual);
});

if (Platform.OS === 'android') {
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
