import {randomInt} from 'node:crypto';
import {hashPassword} from './passwords.js';
import {loadWordLists} from './word-lists.js';

export const TEMPORARY_PASSWORD_TTL_H = 72;

const WORD_COUNT = 4;
const HOUR_MS = 3_600_000;

/** Resolves with a new `temporaryPassword` and the user `columns` that store it. */
export async function generateTemporaryPassword(now) {
  const {dicewareWords} = await loadWordLists();
  const temporaryPassword = Array.from(
    {length: WORD_COUNT},
    () => dicewareWords[randomInt(dicewareWords.length)],
  ).join('-');
  return {
    temporaryPassword,
    columns: {
      passwordHash: await hashPassword(temporaryPassword),
      temporaryPasswordExpiresAt: new Date(
        now.getTime() + TEMPORARY_PASSWORD_TTL_H * HOUR_MS,
      ),
    },
  };
}

export function isTemporaryPasswordExpired({temporaryPasswordExpiresAt}, now) {
  return (
    temporaryPasswordExpiresAt !== null && temporaryPasswordExpiresAt <= now
  );
}
