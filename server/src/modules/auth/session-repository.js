import sql from 'sql-template-tag';

export async function insertSession(executor, {userId, createdAt}) {
  const {id} = await executor.queryRow(sql`
    INSERT INTO sessions (user_id, created_at) VALUES (${userId}, ${createdAt})
    RETURNING id`);
  return id;
}

export function findSessionUser(executor, sessionId) {
  return executor.queryRow(sql`
    SELECT users.id, username, display_name, email, role, active, permissions,
      last_sign_in_at, users.created_at,
      temporary_password_expires_at IS NOT NULL AS must_change_password,
      sessions.id AS session_id, revoked_at IS NOT NULL AS is_session_revoked
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.id = ${sessionId}`);
}
