import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import strings from '../i18n/strings';
import { api, signInEnded } from '../services/api';
import { bugFound, nullIfExpected } from '../services/errors';
import { keepSynced } from '../services/keepSynced';
import { keepRemindersCurrent } from '../services/reminders';
import { beginSignIn, endSignIn, restoreSignIn, unlockSignIn } from '../services/signIn';
import { accountDeleted } from '../services/writeKinds';
import { hasLostWrite } from '../stores/userStores';

const AuthContext = createContext();

/** Who is signed in, restored at launch, and their `userData`, kept fresh. */
export function AuthProvider({ children }) {
  const [auth, setAuth] = useState({ status: 'restoring' });
  const { userData } = auth;

  const value = useMemo(() => {
    const forget = async (problem) => setAuth({ ...(await endSignIn(auth.userData)), problem });
    return {
      ...auth,
      enter: async (session, more) => setAuth({ ...(await beginSignIn(session)), ...more }),
      unlock: async () => setAuth(await unlockSignIn()),
      forget,
      signOut() {
        // The phone forgets the token whether or not the server can be told.
        api.signOut().catch(nullIfExpected);
        return forget();
      },
    };
  }, [auth]);

  const leaveEndedSignIn = useEffectEvent(() => {
    const state = userData.stores.writes.getState();
    // Deleting the account ends the sign-in too, and its own outcome says what happened.
    if (state.writes.some(({ kind, message }) => kind === 'deleteAccount' && !message)) return;
    value.forget(hasLostWrite(state) ? strings.signIn.endedUnsettled : strings.signIn.ended);
  });
  const leaveDeletedAccount = useEffectEvent(() => value.forget(strings.signIn.deleted));

  useEffect(() => {
    restoreSignIn().then(setAuth, bugFound.emit);
  }, []);

  useEffect(() => {
    if (!userData) return undefined;
    const { stores } = userData;
    const stops = [
      signInEnded.subscribe(leaveEndedSignIn),
      accountDeleted.subscribe(leaveDeletedAccount),
      keepSynced(userData),
      keepRemindersCurrent({
        getSnapshot: () => ({ ...stores.home.getState(), ...stores.program.getState() }),
        subscribe: stores.home.subscribe,
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userData]);

  return <AuthContext value={value}>{children}</AuthContext>;
}

export const useAuth = () => useContext(AuthContext);
