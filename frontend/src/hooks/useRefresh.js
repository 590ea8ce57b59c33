import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useUserData } from './useUserData';

/** Reads Home when the screen comes to the front. */
export function useRefreshOnFocus() {
  const { sync } = useUserData();
  useFocusEffect(
    useCallback(() => {
      if (!sync.isReading()) sync.refresh();
    }, [sync]),
  );
}

/**
 * Calls a stable `reload` when the screen comes to the front, and then whenever Home is read:
 * each minute, on return to the app, after a write and on reconnecting.
 */
export function useReloadWithHome(reload) {
  const { stores } = useUserData();
  useFocusEffect(
    useCallback(() => {
      reload();
      return stores.home.subscribe(() => reload());
    }, [stores, reload]),
  );
}
