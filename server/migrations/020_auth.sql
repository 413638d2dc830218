-- One row for each sign-in. Deleting it ends that device's access and pushes.
CREATE TABLE auth_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  -- The refresh token presented last. Only it and its direct successors are valid.
  last_used_refresh_hash bytea,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON auth_sessions (member_id);
CREATE INDEX ON auth_sessions (expires_at);

CREATE TABLE auth_tokens (
  access_hash bytea PRIMARY KEY,
  refresh_hash bytea UNIQUE,
  parent_refresh_hash bytea,
  auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
  access_expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON auth_tokens (auth_session_id, access_expires_at);

CREATE TABLE password_links (
  token_hash bytea PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members,
  -- The recipient. The link is invalid once members.email differs from it.
  email text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON password_links (member_id);

CREATE TABLE throttles (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
