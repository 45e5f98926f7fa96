CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  -- The trainee's local day, 2027-01-07.
  day text,
  version integer NOT NULL,
  edit_id text NOT NULL,
  -- Null is a tombstone.
  body jsonb,
  -- Its place among this user's changes. A pull's cursor is one of these.
  seq integer NOT NULL,
  -- The room that it takes in a page, so that a pull reads only the bodies that it sends.
  bytes integer NOT NULL,
  PRIMARY KEY (user_id, kind, id)
);
CREATE UNIQUE INDEX records_in_order ON records (user_id, seq);

-- One row for each of a user's latest pushes that changed something.
CREATE TABLE sync_marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  push_number integer NOT NULL,
  mark text NOT NULL UNIQUE,
  last_seq integer NOT NULL,
  PRIMARY KEY (user_id, push_number)
);
