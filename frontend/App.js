import { SafeAreaProvider } from 'react-native-safe-area-context';
import GestureRoot from './src/components/common/GestureRoot';
import Launch from './src/navigation/Launch';
import MisconfiguredScreen from './src/screens/MisconfiguredScreen';
import { apiAddress } from './src/services/apiAddress';

export default function App() {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        {apiAddress() === null ? <MisconfiguredScreen /> : <Launch />}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
