-- The size of all the user's records after that push, so that no push has to add them up.
ALTER TABLE sync_marks ADD COLUMN account_bytes integer NOT NULL DEFAULT 0;

UPDATE sync_marks SET account_bytes = totals.bytes
FROM (SELECT user_id, sum(bytes) AS bytes FROM records GROUP BY user_id) AS totals
WHERE sync_marks.user_id = totals.user_id;
