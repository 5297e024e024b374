import sql from 'sql-template-tag';
import {
  hideFromPlanner,
  prepareStatement,
} from '../../database/prepare-statement.js';
import {buildRecordJson} from '../../database/record-json.js';
import {insertRow} from '../../database/rows.js';
import {USER_COLUMNS} from '../users/repository.js';
import {SessionUser} from './schemas.js';

const SESSION_USER_JSON = buildRecordJson(
  SessionUser,
  sql`${USER_COLUMNS}, sessions.id AS session_id, revoked_at IS NOT NULL AS is_session_revoked`,
);

function buildExpiryCondition(now) {
  return sql`(
    sessions.refreshed_at <= ${now}::timestamptz - interval '30 days'
    OR sessions.created_at <= ${now}::timestamptz - interval '180 days')`;
}

export function insertSession(executor, {userId, createdAt}) {
  return insertRow(executor, 'sessions', {
    userId,
    createdAt,
    refreshedAt: createdAt,
  });
}

/** Selects each `SessionUser` as one JSON column, which pg parses faster than typed columns. */
export async function findSessionUsers(executor, sessionIds) {
  const rows = await executor.queryRows(
    prepareStatement(sql`
    SELECT ${SESSION_USER_JSON} FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.id = ANY (${hideFromPlanner(sessionIds, 'uuid[]')})`),
  );
  return rows.map(row => JSON.parse(row.json));
}

/** Locks the session of a refresh token, so that its refreshes run one at a time. */
export function lockSessionByToken(transaction, tokenHash, now) {
  return transaction.queryRow(sql`
    SELECT session_id, user_id, active, temporary_password_expires_at,
      generation AS token_generation, current_generation,
      revoked_at IS NOT NULL OR ${buildExpiryCondition(now)} AS is_ended
    FROM refresh_tokens
      JOIN sessions ON sessions.id = refresh_tokens.session_id
      JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ${tokenHash}
    FOR NO KEY UPDATE OF sessions`);
}

/** Makes `tokenHash` the session's newest token. Storing it again only renews the session. */
export function storeRefreshToken(
  executor,
  {sessionId, tokenHash, generation, now},
) {
  return executor.execute(sql`
    WITH inserted_token AS (
      INSERT INTO refresh_tokens (token_hash, session_id, generation)
      VALUES (${tokenHash}, ${sessionId}, ${generation})
      ON CONFLICT (token_hash) DO NOTHING
    )
    UPDATE sessions SET current_generation = ${generation}, refreshed_at = ${now}
    WHERE id = ${sessionId}`);
}

function revokeMatchingSessions(executor, condition, now) {
  return executor.execute(sql`
    UPDATE sessions SET revoked_at = ${now} WHERE revoked_at IS NULL AND ${condition}`);
}

export function revokeSession(executor, sessionId, now) {
  return revokeMatchingSessions(executor, sql`id = ${sessionId}`, now);
}

export function revokeUserSessions(executor, userId, now) {
  return revokeMatchingSessions(executor, sql`user_id = ${userId}`, now);
}

export function revokeOtherSessions(executor, {userId, sessionId}, now) {
  const condition = sql`user_id = ${userId} AND id <> ${sessionId}`;
  return revokeMatchingSessions(executor, condition, now);
}

/** Resolves with the number of sessions that were revoked. */
export function revokeAllSessions(executor, now) {
  return revokeMatchingSessions(executor, sql`true`, now);
}

/**
 * A revoked session is kept until it expires, so that a disabled user's tokens
 * still lead to `account_disabled`.
 */
export function deleteExpiredSessions(executor, now) {
  return executor.execute(
    sql`DELETE FROM sessions WHERE ${buildExpiryCondition(now)}`,
  );
}
