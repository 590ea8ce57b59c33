import { SafeAreaProvider } from 'react-native-safe-area-context';
import GestureRoot from './src/components/GestureRoot';
import Toasts from './src/components/Toasts';
import { AuthProvider } from './src/context/AuthContext';
import { useSafeUse } from './src/hooks/useSafeUse';
import AppNavigator from './src/navigation/AppNavigator';
import MisconfiguredScreen from './src/screens/MisconfiguredScreen';
import SafeUseScreen from './src/screens/SafeUseScreen';
import { apiAddress } from './src/services/apiAddress';

// The sign-in and Home are restored while the prompt is up, so both are ready when it is answered.
function Launch() {
  const safeUse = useSafeUse();
  return (
    <AuthProvider>
      {safeUse.isParked ? <AppNavigator /> : <SafeUseScreen {...safeUse} />}
    </AuthProvider>
  );
}

export default function App() {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        {apiAddress() === null ? <MisconfiguredScreen /> : <Launch />}
        <Toasts />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
