import {randomBytes} from 'node:crypto';
import {hash, hashSync, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's parameters for Argon2id, which is the library's default variant.
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Hashing shares libuv's four threads with gzip, so a burst of sign-ins must not take them all.
const runHashing = pLimit(2);

const UNMATCHABLE_HASH = hashSync(randomBytes(32), ARGON2_OPTIONS);

// Keyboards differ in whether they compose a letter with its accent.
function normalizePassword(password) {
  return password.normalize('NFC');
}

export function hashPassword(password) {
  return runHashing(() => hash(normalizePassword(password), ARGON2_OPTIONS));
}

/** Without a `passwordHash`, resolves with false after the same amount of work. */
export function verifyPassword(passwordHash, password) {
  return runHashing(() =>
    verify(passwordHash ?? UNMATCHABLE_HASH, normalizePassword(password)),
  );
}
