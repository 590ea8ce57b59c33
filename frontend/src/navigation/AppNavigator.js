import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NotLoaded } from '../components/common/Placeholder';
import { useAuth } from '../context/AuthContext';
import strings from '../i18n/strings';
import DeclarationScreen from '../screens/DeclarationScreen';
import DeclareScreen from '../screens/DeclareScreen';
import NameAndPhoneScreen from '../screens/NameAndPhoneScreen';
import PasswordScreen from '../screens/PasswordScreen';
import RegisterScreen from '../screens/RegisterScreen';
import SignInScreen from '../screens/SignInScreen';
import TollSignInScreen from '../screens/TollSignInScreen';
import VehicleFormScreen from '../screens/VehicleFormScreen';
import { colors } from '../theme/theme';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };
const AFTER_REGISTERING = { routes: [{ name: 'Tabs' }, { name: 'VehicleForm' }] };

// Screens are named by function, so each one's code loads when it is first opened.
const SIGNED_OUT_SCREENS = {
  SignIn: () => SignInScreen,
  TollSignIn: () => TollSignInScreen,
  Register: () => RegisterScreen,
};
const SIGNED_IN_SCREENS = {
  Tabs: () => MainTabs,
  Declare: () => DeclareScreen,
  Declaration: () => DeclarationScreen,
  VehicleForm: () => VehicleFormScreen,
  NameAndPhone: () => NameAndPhoneScreen,
  Password: () => PasswordScreen,
};

export default function AppNavigator() {
  const { status, sync, justRegistered } = useAuth();
  if (status === 'restoring') return <NotLoaded />;
  return (
    <NavigationContainer
      key={sync ? 'in' : 'out'}
      theme={THEME}
      initialState={justRegistered ? AFTER_REGISTERING : undefined}
      documentTitle={{ formatter: () => strings.common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(sync ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(
          ([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
