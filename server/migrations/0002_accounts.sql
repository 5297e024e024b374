CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL CHECK (char_length(username) BETWEEN 1 AND 60),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 120),
  email text CHECK (char_length(email) <= 254),
  role text NOT NULL CHECK (role IN ('admin', 'user')),
  active boolean NOT NULL DEFAULT true,
  permissions text[] NOT NULL DEFAULT '{}',
  password_hash text NOT NULL,
  -- Set while the password is a temporary one.
  temporary_password_expires_at timestamptz,
  last_sign_in_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  request_hash text,
  CHECK (role = 'admin' OR NOT 'users.manage' = ANY (permissions))
);

CREATE UNIQUE INDEX users_username_key ON users (lower(username));
CREATE UNIQUE INDEX users_idempotency_key ON users (created_by, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  refreshed_at timestamptz NOT NULL DEFAULT now(),
  -- The generation of the newest refresh token.
  current_generation integer NOT NULL DEFAULT 0,
  revoked_at timestamptz
);

CREATE INDEX sessions_user_id ON sessions (user_id);

-- One row per rotation, so that the reuse of any earlier token is recognized.
CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL
);

CREATE INDEX refresh_tokens_session_id ON refresh_tokens (session_id);

-- Consecutive failures per username and client address. The row whose address
-- is '*' counts them across addresses. Unknown usernames are counted too, and
-- are hashed because they can be passwords typed into the wrong field.
CREATE TABLE sign_in_failures (
  username_hash bytea NOT NULL,
  client_address text NOT NULL,
  failure_count integer NOT NULL,
  last_failure_at timestamptz NOT NULL,
  PRIMARY KEY (username_hash, client_address)
);
