import { cancel, isLive } from '../declaration.js';
import { Refusal, signedOut } from '../refusal.js';
import { userToWire } from '../wire.js';
import { asUser } from './asUser.js';
import { passwordCheckLimits, throttle } from './throttle.js';

const wrongPassword = () =>
  new Refusal('wrong_password', 'Current password is wrong', { field: 'currentPassword' });

/** Reading, editing and deleting the caller's account. */
export function accountUseCases(context) {
  const { store, hasher } = context;

  async function findUser(userId) {
    const user = await store.findUser(userId);
    if (!user) throw signedOut();
    return user;
  }

  // Hashing is slow, so it is done before the user's lock is taken.
  async function preparePasswordChange(userId, currentPassword, newPassword) {
    const { passwordHash } = await findUser(userId);
    if (passwordHash === null) {
      throw new Refusal('no_password', 'Change your password on the toll website.');
    }
    if (currentPassword === undefined) {
      throw new Refusal('invalid', 'Current password is required', { field: 'currentPassword' });
    }
    const isRight = await throttle(context, {
      limits: passwordCheckLimits(userId),
      attempt: () => hasher.verifyPassword(passwordHash, currentPassword),
      failed: (matched) => !matched,
    });
    if (!isRight) throw wrongPassword();
    return { from: passwordHash, to: await hasher.hashPassword(newPassword) };
  }

  return {
    readAccount: async ({ userId }) => userToWire(await findUser(userId)),

    async changeAccount({ userId, tokenHash }, { currentPassword, newPassword, ...details }) {
      const password =
        newPassword && (await preparePasswordChange(userId, currentPassword, newPassword));
      return asUser(context, userId, async ({ tx, user }) => {
        const changed = { ...user, ...details };
        if (password) {
          if (user.passwordHash !== password.from) throw wrongPassword();
          changed.passwordHash = password.to;
          await tx.deleteOtherSessions(userId, tokenHash);
        }
        await tx.updateUser(changed);
        return userToWire(changed);
      });
    },

    deleteAccount: ({ userId }) =>
      asUser(context, userId, async ({ tx, now }) => {
        const { declarations } = await tx.findGarage(userId, now);
        for (const declaration of declarations) {
          if (declaration.userId === userId && isLive(declaration, now)) {
            await tx.updateDeclaration(cancel(declaration, now));
          }
        }
        await tx.retainStartedDeclarations(userId, now);
        await tx.deleteUser(userId);
      }),
  };
}
