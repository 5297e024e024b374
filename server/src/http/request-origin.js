import {createHash} from 'node:crypto';
import stringifySorted from 'safe-stable-stringify';
import {Type} from 'typebox';

export const IdempotencyHeaders = Type.Object({
  'idempotency-key': Type.Optional(
    Type.String({
      pattern: '^[!-~]{1,100}$',
      description:
        'Repeating a create with the same key returns the same record.',
    }),
  ),
});

function hashBody(body) {
  return createHash('sha256').update(stringifySorted(body)).digest('base64url');
}

/** Returns the columns that tie a created row to the request that created it. */
export function getRequestOrigin({user, headers, body}) {
  const idempotencyKey = headers['idempotency-key'] ?? null;
  return {
    createdBy: user.id,
    idempotencyKey,
    requestHash: idempotencyKey && hashBody(body),
  };
}
