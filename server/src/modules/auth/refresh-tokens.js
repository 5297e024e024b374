import {createHash, createHmac, randomBytes} from 'node:crypto';

export function generateRefreshToken() {
  return randomBytes(32).toString('base64url');
}

/**
 * The successor is derived, not random, so that a repeated refresh can return
 * it again although only its hash is stored. The prefix separates these values
 * from the JWT signatures that use the same secret.
 */
export function deriveSuccessorToken(refreshToken, secret) {
  return createHmac('sha256', secret)
    .update(`refresh-token:${refreshToken}`)
    .digest('base64url');
}

export function hashRefreshToken(refreshToken) {
  return createHash('sha256').update(refreshToken).digest();
}
