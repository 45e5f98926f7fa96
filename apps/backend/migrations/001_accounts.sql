CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  -- False where a sign-in provider gave the address without vouching for it.
  email_verified boolean NOT NULL,
  auth_provider text NOT NULL CHECK (auth_provider IN ('email', 'apple', 'google')),
  entitlement_expires_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_by_verified_email ON users (email) WHERE email_verified;

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's, kept only to revoke the sign-in when the account is deleted.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_by_user ON identities (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE tokens (
  token_hash text PRIMARY KEY,
  -- A token outlives its owner, so that their other phones learn of the deletion.
  user_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX tokens_by_user ON tokens (user_id);
