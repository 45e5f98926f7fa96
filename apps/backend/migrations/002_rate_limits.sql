-- The columns are rate-limiter-flexible's. Unlogged, since a crash loses only a few counts.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
