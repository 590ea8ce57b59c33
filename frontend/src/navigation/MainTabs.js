import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { useProfile } from '../hooks/useUserData';
import strings from '../i18n/strings';
import { setFaceGate } from '../services/signIn';
import styles, { TAB_BAR_HEIGHT } from '../styles/MainTabs.styles';
import { colors } from '../theme/theme';

const Tabs = createBottomTabNavigator();
const TABS = [
  ['Home', strings.home.title, 'home', () => require('../screens/HomeScreen').default],
  ['Vehicles', strings.vehicles.title, 'car', () => require('../screens/VehiclesScreen').default],
  ['History', strings.history.title, 'time', () => require('../screens/HistoryScreen').default],
  ['Account', strings.account.title, 'person', () => require('../screens/AccountScreen').default],
];

// Tabs stay mounted. Only the one in front sets the status bar, or can be reached on the web.
function TabScene({ name, children }) {
  const isInFront = useIsFocused();
  return (
    <View style={isInFront || Platform.OS !== 'web' ? styles.scene : styles.hidden}>
      {isInFront && <StatusBar style={name === 'Home' ? 'dark' : 'light'} />}
      {children}
    </View>
  );
}

export default function MainTabs() {
  const { bottom } = useSafeAreaInsets();
  const wantsFaceCheck = useProfile().user?.biometricEnabled;

  // The setting belongs to the account, so it may have been changed on another phone.
  useEffect(() => {
    if (wantsFaceCheck !== undefined) setFaceGate(wantsFaceCheck).catch(() => {});
  }, [wantsFaceCheck]);

  return (
    <Tabs.Navigator
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.teal,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      {TABS.map(([name, title, icon, getComponent]) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
