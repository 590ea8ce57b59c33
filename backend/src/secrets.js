import { hash, randomBytes, timingSafeEqual } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';

/** 256 random bits, as text. */
export const newToken = () => randomBytes(32).toString('base64url');

// An accented letter can be typed as one code point or two, depending on the keyboard.
const hashPassword = (password) => argon2.hash(password.normalize('NFC'));
const decoyHash = await hashPassword(newToken());

export const hasher = {
  hashPassword,

  /** With no hash it checks a decoy, so an unknown login takes as long as a wrong password. */
  verifyPassword: (passwordHash, password) =>
    argon2.verify(passwordHash ?? decoyHash, password.normalize('NFC')),

  /** For tokens and other lookup keys that must not be stored as they are. */
  digest: (text) => hash('sha256', text, 'base64url'),
};

/** Compares in constant time, whatever the lengths. */
export const sameSecret = (a, b) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
