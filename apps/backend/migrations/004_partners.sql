ALTER TABLE users ADD COLUMN partner_name text;

CREATE TABLE partnerships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Who invited, and who accepted. A declined invite records no one.
  user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b uuid REFERENCES users ON DELETE CASCADE CHECK (user_b <> user_a),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'active', 'ended')),
  invite_code text NOT NULL UNIQUE,
  invite_expires_at timestamptz NOT NULL
);
CREATE INDEX partnerships_by_user_a ON partnerships (user_a);
CREATE INDEX partnerships_by_user_b ON partnerships (user_b);
CREATE UNIQUE INDEX one_partnership_a_pair
  ON partnerships (least(user_a, user_b), greatest(user_a, user_b)) WHERE state = 'active';

-- The session is the other partner's.
CREATE TABLE cheers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  partnership_id uuid NOT NULL REFERENCES partnerships ON DELETE CASCADE,
  from_user uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (partnership_id, from_user, session_id)
);
CREATE INDEX cheers_by_sender ON cheers (from_user);

-- Each active partnership, once from either side.
CREATE VIEW partners AS
  SELECT id AS partnership_id, user_a AS user_id, user_b AS partner_id
  FROM partnerships WHERE state = 'active'
  UNION ALL
  SELECT id, user_b, user_a FROM partnerships WHERE state = 'active';

-- The sessions that a partner may know of. The index repeats the condition, and must match it.
CREATE VIEW shared_sessions AS
  SELECT user_id AS owner_id, id AS session_id, (body ->> 'startedAt')::bigint AS started_at, body
  FROM records
  WHERE kind = 'session' AND body ->> 'state' = 'finished' AND NOT body ? 'importId';
CREATE INDEX shared_sessions_by_start ON records (user_id, ((body ->> 'startedAt')::bigint), id)
  WHERE kind = 'session' AND body ->> 'state' = 'finished' AND NOT body ? 'importId';
