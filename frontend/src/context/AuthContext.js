import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import strings from '../i18n/strings';
import { api, signInEnded } from '../services/api';
import { keepSynced } from '../services/keepSynced';
import { beginSignIn, endSignIn, restoreSignIn, unlockSignIn } from '../services/signIn';

const AuthContext = createContext();

/** Who is signed in, restored at launch, and their `sync`, kept fresh. */
export function AuthProvider({ children }) {
  const [auth, setAuth] = useState({ status: 'restoring' });

  const value = useMemo(() => {
    const forget = async (problem) => setAuth({ ...(await endSignIn(auth.sync)), problem });
    return {
      ...auth,
      enter: async (session, more) => setAuth({ ...(await beginSignIn(session)), ...more }),
      unlock: async () => setAuth(await unlockSignIn()),
      forget,
      signOut() {
        // The phone forgets the token whether or not the server can be told.
        api.signOut().catch(() => {});
        return forget();
      },
    };
  }, [auth]);

  useEffect(() => {
    restoreSignIn().then(setAuth);
  }, []);
  useEffect(() => auth.sync && keepSynced(auth.sync), [auth.sync]);
  useEffect(() => signInEnded.subscribe(() => value.forget(strings.signIn.ended)), [value]);

  return <AuthContext value={value}>{children}</AuthContext>;
}

export const useAuth = () => useContext(AuthContext);
