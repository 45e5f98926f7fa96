-- A trainee's message together with its reply, so that neither is ever stored alone.
CREATE TABLE coach_exchanges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The phone draws it, which lets a retry find its first attempt.
  message_id uuid NOT NULL,
  -- Its place in this conversation.
  seq integer NOT NULL,
  message text NOT NULL,
  reply_id uuid NOT NULL DEFAULT gen_random_uuid(),
  reply jsonb NOT NULL,
  -- What the coach took the message to ask, for a follow-up to build on.
  question jsonb,
  created_at timestamptz NOT NULL,
  -- The daily limit: this message's number in its day, and when that day ends.
  number_in_day integer NOT NULL,
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, message_id)
);
CREATE UNIQUE INDEX coach_exchanges_in_order ON coach_exchanges (user_id, seq);

-- Lets the coach read the recent months without touching the years before them.
CREATE INDEX live_records_by_day ON records (user_id, kind, day) WHERE body IS NOT NULL;
