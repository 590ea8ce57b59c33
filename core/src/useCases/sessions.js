import { TERMS_MESSAGE } from '../fields.js';
import { HOUR, JUST_ENDED_SPAN, SESSION_LIFETIME } from '../limits.js';
import { Refusal, signedOut } from '../refusal.js';
import { userToWire } from '../wire.js';
import { asUser } from './asUser.js';
import { signInLimits, throttle } from './throttle.js';

// Recording every use would turn each read into a write.
const USE_RECORDED_EVERY = HOUR;

const wrongLogin = (what) => new Refusal('wrong_credentials', `Wrong ${what} or password.`);

/** Registering, signing in and out, and recognising a token. */
export function sessionUseCases(context) {
  const { store, clock, hasher, toll, newId, newToken } = context;

  function newUser(details) {
    const now = clock.now();
    return {
      id: newId(),
      phone: '',
      passwordHash: null,
      tollAccountNumber: null,
      biometricEnabled: false,
      termsAcceptedAt: now,
      createdAt: now,
      ...details,
    };
  }

  async function startSession(tx, user) {
    const token = newToken();
    const tokenHash = hasher.digest(token);
    await tx.insertSession({ tokenHash, userId: user.id, lastUsedAt: clock.now() });
    return { token, user: userToWire(user) };
  }

  const checkLogin = (account, address, attempt) =>
    throttle(context, { limits: signInLimits(account, address), attempt, failed: (who) => !who });

  return {
    async register({ name, email, phone, password }) {
      const passwordHash = await hasher.hashPassword(password);
      const user = newUser({ name, email, phone, passwordHash });
      return store.transaction(async (tx) => {
        if (await tx.insertUser(user)) return startSession(tx, user);
        throw new Refusal('email_taken', 'Email is already registered. Sign in instead.', {
          field: 'email',
        });
      });
    },

    async signIn({ email, password }, address) {
      const found = await checkLogin(`app ${email}`, address, async () => {
        const user = await store.findPasswordUser(email);
        return (await hasher.verifyPassword(user?.passwordHash, password)) && user;
      });
      if (!found) throw wrongLogin('email');
      return asUser(context, found.id, ({ tx, user }) => {
        // The password may have been changed while it was being checked.
        if (user.passwordHash !== found.passwordHash) throw wrongLogin('email');
        return startSession(tx, user);
      });
    },

    async tollSignIn({ username, password, acceptTerms }, address) {
      const account = await checkLogin(`toll ${username}`, address, () =>
        toll.checkLogin({ username, password }).catch(() => {
          throw new Refusal('unavailable', 'The toll program is not answering. Try again soon.');
        }),
      );
      if (!account) throw wrongLogin('username');
      const { accountNumber, name, email } = account;
      if (acceptTerms) {
        await store.insertUser(newUser({ name, email, tollAccountNumber: accountNumber }));
      }
      const found = await store.findTollUser(accountNumber);
      if (!found) throw new Refusal('terms_required', TERMS_MESSAGE, { field: 'acceptTerms' });
      return asUser(context, found.id, ({ tx, user }) => startSession(tx, user));
    },

    /**
     * Who holds this token. The same query brings their vehicles and the recent declarations on
     * those transponders, so Home costs one round trip and needs no cache.
     */
    async authenticate(token) {
      if (!token) throw signedOut();
      const asOf = clock.now();
      const tokenHash = hasher.digest(token);
      const session = await store.findSession(tokenHash, asOf - JUST_ENDED_SPAN);
      if (!session || asOf - session.lastUsedAt >= SESSION_LIFETIME) throw signedOut();
      if (asOf - session.lastUsedAt >= USE_RECORDED_EVERY) {
        await store.touchSession(tokenHash, asOf);
      }
      const { userId, vehicles, declarations } = session;
      return { tokenHash, userId, vehicles, declarations, asOf };
    },

    signOut: ({ tokenHash }) => store.deleteSession(tokenHash),
  };
}
