import sql from 'sql-template-tag';

const ANY_ADDRESS = '*';

function buildUsernameHash(username) {
  return sql`sha256(convert_to(lower(${username}), 'UTF8'))`;
}

function buildAttemptCondition({username, clientAddress}) {
  return sql`username_hash = ${buildUsernameHash(username)}
    AND client_address IN (${clientAddress}, ${ANY_ADDRESS})`;
}

/** Queues the attempts on one username, whether or not a user has it. */
export function lockFailureCounters(transaction, username) {
  return transaction.execute(sql`
    SELECT pg_advisory_xact_lock(hashtext('sign_in_failures'), hashtext(lower(${username})))`);
}

/** Resolves with the counters that exist: that of the address, and the account-wide one. */
export function listFailureCounters(executor, attempt) {
  return executor.queryRows(sql`
    SELECT failure_count, last_failure_at, client_address = ${ANY_ADDRESS} AS is_account_wide
    FROM sign_in_failures WHERE ${buildAttemptCondition(attempt)}`);
}

export function incrementFailureCounters(
  executor,
  {username, clientAddress},
  now,
) {
  const usernameHash = buildUsernameHash(username);
  return executor.execute(sql`
    INSERT INTO sign_in_failures (username_hash, client_address, failure_count, last_failure_at)
    VALUES (${usernameHash}, ${clientAddress}, 1, ${now}), (${usernameHash}, ${ANY_ADDRESS}, 1, ${now})
    ON CONFLICT (username_hash, client_address) DO UPDATE
    SET failure_count = sign_in_failures.failure_count + 1, last_failure_at = ${now}`);
}

/** Leaves the counters of other addresses, so that a sign-in does not lift their delay. */
export function deleteFailureCounters(executor, attempt) {
  return executor.execute(sql`
    DELETE FROM sign_in_failures WHERE ${buildAttemptCondition(attempt)}`);
}

export function deleteAllFailureCounters(executor, username) {
  return executor.execute(sql`
    DELETE FROM sign_in_failures WHERE username_hash = ${buildUsernameHash(username)}`);
}

export function deleteExpiredFailureCounters(executor, now) {
  return executor.execute(sql`
    DELETE FROM sign_in_failures
    WHERE last_failure_at <= ${now}::timestamptz - interval '30 days'`);
}
