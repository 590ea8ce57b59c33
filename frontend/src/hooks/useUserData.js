// The signed-in user's stores, one hook for each.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAuth } from '../context/AuthContext';
import { hasLostWrite } from '../stores/userStores';

export const useUserData = () => useAuth().userData;

export const useProfile = () => useStore(useUserData().stores.profile);
export const useProgram = () => useStore(useUserData().stores.program);
export const useHome = () => useStore(useUserData().stores.home);
export const useUsualTrips = () => useStore(useUserData().stores.usualTrips);
export const useDraft = () => useStore(useUserData().stores.draft);
export const useWrites = () => useStore(useUserData().stores.writes);

/** Nothing can be changed while offline, or until the last change is known to be stored or not. */
export function useConnection() {
  const { stores } = useUserData();
  const { offline, isUpdating } = useStore(
    stores.connection,
    useShallow((state) => state),
  );
  const isSettling = useStore(stores.writes, hasLostWrite);
  return { offline, isUpdating, isSettling, canWrite: !offline && !isSettling };
}
