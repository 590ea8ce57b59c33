export const terms = {
  title: 'Terms',
  points: [
    'I will not use this app while driving.',
    'I will declare HOV only with 3 or more people aboard, at least 15 minutes before I enter the lanes.',
    'My toll account is active and in good standing, and the transponder is properly installed in the vehicle.',
  ],
  accept: 'I agree to these terms',
};

export const signIn = {
  tagline: 'Three or more aboard? Ride the express lanes free.',
  email: 'Email',
  password: 'Password',
  submit: 'Sign in',
  face: 'Face sign-in',
  tollLogin: 'Use toll-website login',
  register: 'Register',
  forgot: 'Forgot password?',
  ended: 'Your sign-in has ended. Sign in again to see your HOV status.',
  endedUnsettled:
    'Your sign-in ended before your last change was confirmed. Sign in again to see whether it went through.',
  deleted: 'Your account has been deleted.',
  keychain: 'Your saved sign-in could not be read. Try again, or use your password.',
  tollTitle: 'Toll-website login',
  tollIntro: 'Sign in as you do on the toll program’s website.',
  username: 'Username',
  existingTitle: 'You already have an account',
  existing: (email) =>
    `${email} holds your vehicles and past declarations. Use it, or agree to the terms below to make a second, empty account.`,
  useExisting: 'Use that account',
  resetExisting: 'Reset its password',
};

export const reset = {
  title: 'Reset password',
  intro:
    'Your toll-website login resets the account that has your toll account’s email and one of its vehicles. Its other phones are signed out.',
  tollPassword: 'Toll-website password',
  unanswered:
    'Not confirmed: the server did not answer, so the password may have been reset. It is safe to try again.',
};

export const face = {
  prompt: 'Sign in to HOV Declare',
  fallback: 'Use password',
  declined: 'Face check cancelled.',
  lockout: 'Face check is locked after too many tries.',
  missing: 'Face check is not set up, or not allowed, on this device.',
  failed: 'Face check did not work.',
  usePassword: (problem) => `${problem} Sign in with your password.`,
};

export const register = {
  title: 'Register',
  name: 'Name',
  phone: 'Mobile number',
  passwordHint: '8 or more characters',
  submit: 'Create account',
  unanswered:
    'Not confirmed: the server did not answer, so the account may have been made. Try again, and sign in if it has.',
};

export const account = {
  title: 'Account',
  failed: 'Could not load your account',
  details: 'Name and phone',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  noPassword: 'You sign in with your toll-website login, so you have no app password.',
  faceHint: 'Asked for each time the app starts',
  manageToll: 'Manage toll account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutHint: 'Signing out does not cancel HOV. Your declarations keep running.',
  signOutUnsettled: 'Your last change is not confirmed yet. If you sign out, you will not be told.',
  stay: 'Stay signed in',
  signOutOthers: 'Sign out other phones',
  signOutOthersTitle: 'Sign out other phones?',
  signOutOthersHint: 'Every other phone and browser must sign in again. HOV is not cancelled.',
  notNow: 'Not now',
  remove: 'Delete account',
  removeTitle: 'Delete your account?',
  removeHint:
    'Your details and vehicles are removed, and declarations that have not started are cancelled. Active HOV ends within 15 minutes. The toll program keeps past trips for its retention period. Your toll account is not affected. This cannot be undone.',
  keep: 'Keep account',
};
