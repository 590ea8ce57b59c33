import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAuth } from '../context/AuthContext';

/** The signed-in user's synced state, and the `sync` that holds it. */
export function useHome() {
  const { sync } = useAuth();
  return { ...useSyncExternalStore(sync.subscribe, sync.getState), sync };
}

export function useRefreshOnFocus() {
  const { sync } = useAuth();
  useFocusEffect(
    useCallback(() => {
      if (!sync.isReading()) sync.refresh();
    }, [sync]),
  );
}
