import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import WriteOutcome from '../components/app/WriteOutcome';
import { NotLoaded } from '../components/common/Placeholder';
import { useAuth } from '../context/AuthContext';
import strings from '../i18n/strings';
import { colors } from '../theme/theme';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

// Each screen gets an entry in the browser's history, so that Back works. All have one address,
// since every launch starts at the prompt and nothing personal belongs in a URL.
const BROWSER_HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

// Each screen's code runs when it is first opened. An import would run it at launch.
const SIGNED_OUT_SCREENS = {
  SignIn: () => require('../screens/SignInScreen').default,
  TollSignIn: () => require('../screens/TollSignInScreen').default,
  ResetPassword: () => require('../screens/ResetPasswordScreen').default,
  Register: () => require('../screens/RegisterScreen').default,
};
const SIGNED_IN_SCREENS = {
  Tabs: () => require('./MainTabs').default,
  Declare: () => require('../screens/DeclareScreen').default,
  Declaration: () => require('../screens/DeclarationScreen').default,
  VehicleForm: () => require('../screens/VehicleFormScreen').default,
  NameAndPhone: () => require('../screens/NameAndPhoneScreen').default,
  Password: () => require('../screens/PasswordScreen').default,
};

function Navigator({ screens, opensWith }) {
  const navigation = useNavigationContainerRef();
  // Opened a render after the first screen, so that each has its own entry in the history.
  const [opening, setOpening] = useState(null);
  useEffect(() => {
    if (opening) navigation.navigate(opening);
  }, [opening, navigation]);
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={BROWSER_HISTORY}
      documentTitle={{ formatter: () => strings.common.appName }}
      onReady={() => setOpening(opensWith)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function AppNavigator() {
  const { status, userData, justRegistered } = useAuth();
  if (status === 'restoring') return <NotLoaded />;
  if (!userData) return <Navigator screens={SIGNED_OUT_SCREENS} />;
  const isNewcomer = justRegistered && !userData.stores.home.getState().home?.vehicles.length;
  return (
    <WriteOutcome>
      <Navigator screens={SIGNED_IN_SCREENS} opensWith={isNewcomer && 'VehicleForm'} />
    </WriteOutcome>
  );
}
