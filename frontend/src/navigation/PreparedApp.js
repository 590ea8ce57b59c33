import { Activity } from 'react';
import Toasts from '../components/common/Toasts';
import { AuthProvider } from '../context/AuthContext';
import AppNavigator from './AppNavigator';

/** Everything after the safe-use prompt. Until `isShown`, it is rendered out of sight. */
export default function PreparedApp({ isShown }) {
  return (
    <AuthProvider>
      {/* A hidden Activity runs no effects: nothing ticks, speaks or asks for a face. */}
      <Activity mode={isShown ? 'visible' : 'hidden'}>
        <AppNavigator />
        <Toasts />
      </Activity>
    </AuthProvider>
  );
}
