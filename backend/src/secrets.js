import { hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@hov-declare/core/refusal';
import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';

/** 256 random bits, as text. */
export const newToken = () => randomBytes(32).toString('base64url');

// A hash takes about 20 ms, so a full queue is a wait of under 2 s.
const MAX_WAITING_PER_THREAD = 80;

function hashingQueue(threads) {
  const limit = pLimit(threads);
  return async (work) => {
    if (limit.pendingCount < threads * MAX_WAITING_PER_THREAD) return limit(work);
    throw new Refusal('throttled', 'The service is busy. Try again in a minute.');
  };
}

// Anyone can send registrations, so they queue apart and cannot hold up a sign-in. Together the
// queues leave one of Node's four worker threads for files and name lookups.
const strangersQueue = hashingQueue(1);
const mainQueue = hashingQueue(2);

// An accented letter can be typed as one code point or two, depending on the keyboard.
const hashPassword = (password, { forStranger = false } = {}) =>
  (forStranger ? strangersQueue : mainQueue)(() => argon2.hash(password.normalize('NFC')));
const decoyHash = await hashPassword(newToken());

export const hasher = {
  hashPassword,

  /** With no hash it checks a decoy, so an unknown login takes as long as a wrong password. */
  verifyPassword: (passwordHash, password) =>
    mainQueue(() => argon2.verify(passwordHash ?? decoyHash, password.normalize('NFC'))),

  /** For tokens and other lookup keys that must not be stored as they are. */
  digest: (text) => hash('sha256', text, 'base64url'),
};

/** Compares in constant time, whatever the lengths. */
export const sameSecret = (a, b) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
