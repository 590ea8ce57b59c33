import { plainEmail } from '../email.js';
import { TERMS_MESSAGE } from '../fields.js';
import { Refusal, signedOut } from '../refusal.js';
import { isVerified } from '../vehicle.js';
import { newUser, startSession, tryLogin, wrongLogin } from './sessions.js';

const CANNOT_RESET =
  "That login cannot reset a password. It works for an account that has the toll account's email and one of its vehicles, verified. Sign in with the toll-website login instead and add your vehicle there, or contact the toll program.";

// An email alone proves nothing, since emails are not verified. Nor does a vehicle alone.
async function lockResettableUser(tx, { accountNumber, email }) {
  const found = email && (await tx.findPasswordUser(email));
  const user = found && (await tx.lockUser(found.id));
  if (!user) return undefined;
  const isOnAccount = (vehicle) => isVerified(vehicle) && vehicle.accountNumber === accountNumber;
  return (await tx.findVehicles(user.id)).some(isOnAccount) ? user : undefined;
}

function termsRequired(existing) {
  if (!existing) return new Refusal('terms_required', TERMS_MESSAGE, { field: 'acceptTerms' });
  const message = `You already have an account as ${existing.email}. Sign in to it or reset its password, or accept the terms to make a second, empty one.`;
  return new Refusal('terms_required', message, {
    field: 'acceptTerms',
    existingEmail: existing.email,
  });
}

/** What a toll-website login can do: sign in, and reset a forgotten app password. */
export function tollLoginUseCases(context) {
  const { store, hasher, toll } = context;

  const askToll = (login) =>
    toll.checkLogin(login).catch((error) => {
      if (error instanceof Refusal) throw error;
      throw new Refusal('unavailable', 'The toll program is not answering. Try again soon.');
    });

  // Resolves to the toll account, and a way to act for it while its login is still the same.
  async function checkLogin({ username, password }, address) {
    const checked = await store.findTollLogin(username);
    const answer = await tryLogin(context, { account: `toll ${username}`, address }, () =>
      askToll({ username, password }),
    );
    if (!answer) throw wrongLogin('username');
    const whileUnchanged = (work) =>
      store.transaction(async (tx) => {
        const current = await tx.lockTollLogin(username);
        if (current?.passwordHash !== checked?.passwordHash) throw wrongLogin('username');
        return work(tx);
      });
    return { account: { ...answer, email: plainEmail(answer.email ?? '') }, whileUnchanged };
  }

  return {
    async tollSignIn({ acceptTerms, ...login }, address) {
      const { account, whileUnchanged } = await checkLogin(login, address);
      const { accountNumber, name, email } = account;
      return whileUnchanged(async (tx) => {
        if (acceptTerms) {
          await tx.insertUser(newUser(context, { name, email, tollAccountNumber: accountNumber }));
        }
        const found = await tx.findTollUser(accountNumber);
        if (!found) throw termsRequired(await lockResettableUser(tx, account));
        const user = await tx.lockUser(found.id);
        if (!user) throw signedOut();
        return startSession(context, tx, user);
      });
    },

    async resetPassword({ newPassword, ...login }, address) {
      const { account, whileUnchanged } = await checkLogin(login, address);
      const passwordHash = await hasher.hashPassword(newPassword);
      return whileUnchanged(async (tx) => {
        const user = await lockResettableUser(tx, account);
        if (!user) throw new Refusal('cannot_reset', CANNOT_RESET);
        await tx.updateUser({ ...user, passwordHash });
        await tx.deleteSessions(user.id);
        return startSession(context, tx, user);
      });
    },
  };
}
