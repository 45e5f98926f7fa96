CREATE TABLE cheers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    partnership_id uuid NOT NULL,
    from_user uuid NOT NULL,
    session_id text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE coach_exchanges (
    user_id uuid NOT NULL,
    message_id uuid NOT NULL,
    seq integer NOT NULL,
    message text NOT NULL,
    reply_id uuid DEFAULT gen_random_uuid() NOT NULL,
    reply jsonb NOT NULL,
    question jsonb,
    created_at timestamp with time zone NOT NULL,
    number_in_day integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE identities (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    refresh_token text,
    CONSTRAINT identities_provider_check CHECK ((provider = ANY (ARRAY['apple'::text, 'google'::text])))
);
CREATE TABLE migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE migrations_id_seq OWNED BY migrations.id;
CREATE TABLE partnerships (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_a uuid NOT NULL,
    user_b uuid,
    state text DEFAULT 'pending'::text NOT NULL,
    invite_code text NOT NULL,
    invite_expires_at timestamp with time zone NOT NULL,
    CONSTRAINT partnerships_check CHECK ((user_b <> user_a)),
    CONSTRAINT partnerships_state_check CHECK ((state = ANY (ARRAY['pending'::text, 'active'::text, 'ended'::text])))
);
CREATE VIEW partners AS
 SELECT partnerships.id AS partnership_id,
    partnerships.user_a AS user_id,
    partnerships.user_b AS partner_id
   FROM partnerships
  WHERE (partnerships.state = 'active'::text)
UNION ALL
 SELECT partnerships.id AS partnership_id,
    partnerships.user_b AS user_id,
    partnerships.user_a AS partner_id
   FROM partnerships
  WHERE (partnerships.state = 'active'::text);
CREATE UNLOGGED TABLE rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE records (
    user_id uuid NOT NULL,
    kind text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    day text,
    version integer NOT NULL,
    edit_id text NOT NULL,
    body jsonb,
    seq integer NOT NULL,
    bytes integer NOT NULL
);
CREATE VIEW shared_sessions AS
 SELECT records.user_id AS owner_id,
    records.id AS session_id,
    ((records.body ->> 'startedAt'::text))::bigint AS started_at,
    records.body
   FROM records
  WHERE ((records.kind = 'session'::text) AND ((records.body ->> 'state'::text) = 'finished'::text) AND (NOT (records.body ? 'importId'::text)));
CREATE TABLE sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE sync_marks (
    user_id uuid NOT NULL,
    push_number integer NOT NULL,
    mark text NOT NULL,
    last_seq integer NOT NULL,
    account_bytes integer DEFAULT 0 NOT NULL
);
CREATE TABLE tokens (
    token_hash text NOT NULL,
    user_id uuid
);
CREATE TABLE users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    email_verified boolean NOT NULL,
    auth_provider text NOT NULL,
    entitlement_expires_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    partner_name text,
    CONSTRAINT users_auth_provider_check CHECK ((auth_provider = ANY (ARRAY['email'::text, 'apple'::text, 'google'::text])))
);
ALTER TABLE ONLY migrations ALTER COLUMN id SET DEFAULT nextval('migrations_id_seq'::regclass);
INSERT INTO cheers VALUES ('abbf2721-c281-456c-83f0-39eb10288cff', 'e8c2c1d3-1bc4-467f-bc77-6f8381f281fc', 'df335187-1448-4174-83c8-92d129f94248', 'planned-workout', '2027-01-08 00:55:05.392+00');
INSERT INTO coach_exchanges VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', '0894fd15-bd91-4ced-9a7a-0f3023a263c8', 1, 'What does RPE mean?', 'cd52c929-eeda-40ea-83f9-d2fe6aa16a10', '{"day": "2027-01-08", "text": "RPE is how hard something felt, from 1 to 10. In lifting, count the reps you had in reserve: 10 is none, 9 is one, 8 is two and 7 is three. Most sets should land at 7 or 8, and hitting every rep at an average of 8 or less earns Progress.", "facts": [], "topic": "basics", "urgent": false, "actions": [], "suggestions": []}', NULL, '2027-01-08 00:55:05.402+00', 1, '2027-01-09 00:00:00+00');
INSERT INTO identities VALUES ('google', 'runner@example.com', 'df335187-1448-4174-83c8-92d129f94248', NULL);
INSERT INTO identities VALUES ('google', 'lifter@example.com', '20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', NULL);
INSERT INTO migrations VALUES (1, '001_accounts', '2027-01-08 00:55:02.533131');
INSERT INTO migrations VALUES (2, '002_rate_limits', '2027-01-08 00:55:02.555294');
INSERT INTO migrations VALUES (3, '003_sync', '2027-01-08 00:55:02.560566');
INSERT INTO migrations VALUES (4, '004_partners', '2027-01-08 00:55:02.573156');
INSERT INTO migrations VALUES (5, '005_coach', '2027-01-08 00:55:02.594414');
INSERT INTO migrations VALUES (6, '006_account_size', '2027-01-08 00:55:02.603308');
INSERT INTO partnerships VALUES ('e8c2c1d3-1bc4-467f-bc77-6f8381f281fc', '20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'df335187-1448-4174-83c8-92d129f94248', 'active', '99TM7XNW', '2027-01-15 00:55:05.371+00');
INSERT INTO rate_limits VALUES ('invitesPerUser:7d461b3d2428683d74a1faa295c304a9f5cdc0c85aae4c94c5676f1a24c3b4ef', 1, 1799456105370);
INSERT INTO rate_limits VALUES ('inviteTriesPerUser:320aa382002a754d03995e3dffaf1a3e974a66984d8ecea00bcd078f93fe6f54', 1, 1799370605380);
INSERT INTO rate_limits VALUES ('inviteTriesPerIp:12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 1, 1799369765380);
INSERT INTO rate_limits VALUES ('requestsPerUser:320aa382002a754d03995e3dffaf1a3e974a66984d8ecea00bcd078f93fe6f54', 6, 1799369765214);
INSERT INTO rate_limits VALUES ('requestsPerUser:7d461b3d2428683d74a1faa295c304a9f5cdc0c85aae4c94c5676f1a24c3b4ef', 6, 1799369765298);
INSERT INTO rate_limits VALUES ('signInsPerIp:12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 4, 1799369765167);
INSERT INTO rate_limits VALUES ('hourlyCodesPerEmail:61682272aab004aacaeb9e85698a7722150f5319ea3542c83bbaa3a1dcbd7eb4', 1, 1799373305825);
INSERT INTO rate_limits VALUES ('dailyCodesPerEmail:61682272aab004aacaeb9e85698a7722150f5319ea3542c83bbaa3a1dcbd7eb4', 1, 1799456105826);
INSERT INTO records VALUES ('df335187-1448-4174-83c8-92d129f94248', 'program', 'program-1', NULL, 1, 'id-1', '{"id": "program-1", "notes": [], "sessions": [{"id": "w1d1", "type": "strength", "week": 1, "items": [{"reps": 6, "sets": 3, "restSec": 180, "exerciseId": "back-squat"}, {"reps": 6, "sets": 3, "restSec": 180, "exerciseId": "bench-press"}, {"reps": 8, "sets": 3, "restSec": 120, "exerciseId": "barbell-row"}, {"reps": 8, "sets": 3, "restSec": 120, "exerciseId": "romanian-deadlift"}, {"reps": 12, "sets": 3, "restSec": 60, "exerciseId": "lateral-raise"}, {"reps": 0, "sets": 3, "restSec": 60, "seconds": 40, "exerciseId": "plank"}], "title": "Full body A", "weekday": 1, "dayIndex": 0}], "lightWeek": 4, "startDate": "2027-01-04"}', 1, 641);
INSERT INTO records VALUES ('df335187-1448-4174-83c8-92d129f94248', 'profile', 'profile', NULL, 1, 'id-2', '{"goal": "strength", "location": "gym", "weekdays": [1, 3, 5], "equipment": ["barbell", "rack", "bench", "dumbbells", "kettlebell", "pullUpBar", "bands", "cables", "machines", "treadmill"], "experience": "intermediate", "limitations": [], "weeklyRunKm": 0, "limitationNote": "", "sessionMinutes": 45, "activeProgramId": "program-1"}', 2, 383);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'route', 'id-18', '2027-01-02', 1, 'id-19', '{"day": "2027-01-02", "sessionId": "id-18", "stretches": [[{"t": 1798880400000, "lat": 51.443021, "lng": -0.270719}, {"t": 1798880412000, "lat": 51.443263, "lng": -0.271138}, {"t": 1798880422000, "lat": 51.443559, "lng": -0.27117}, {"t": 1798880427000, "lat": 51.443691, "lng": -0.271274}, {"t": 1798880440000, "lat": 51.443897, "lng": -0.271802}, {"t": 1798880445000, "lat": 51.444014, "lng": -0.271948}]]}', 1, 453);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'schedule', 'program-2', NULL, 1, 'id-4', '{"moves": [], "pauses": [], "skipped": [], "programId": "program-2"}', 2, 145);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'program', 'program-2', NULL, 1, 'id-5', '{"id": "program-2", "notes": [], "sessions": [{"id": "w1d1", "type": "strength", "week": 1, "items": [{"reps": 6, "sets": 3, "restSec": 180, "exerciseId": "back-squat"}], "title": "Full body A", "weekday": 1, "dayIndex": 0}, {"id": "w1d2", "type": "run", "week": 1, "title": "Easy + strides", "weekday": 2, "dayIndex": 1, "runTarget": {"kind": "easy", "minutes": 40, "intervals": {"count": 4, "fastM": 100, "recoveryM": 200}, "distanceKm": 6.3}}], "lightWeek": 4, "startDate": "2026-12-07"}', 3, 518);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'profile', 'profile', NULL, 1, 'id-6', '{"goal": "hybrid", "location": "gym", "weekdays": [1, 2, 4, 6], "equipment": ["barbell", "rack", "bench", "dumbbells", "kettlebell", "pullUpBar", "bands", "cables", "machines", "treadmill"], "experience": "intermediate", "limitations": [], "recent5kSec": 1470, "weeklyRunKm": 14.8, "limitationNote": "", "longRunMinutes": 75, "sessionMinutes": 45, "activeProgramId": "program-2"}', 4, 425);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'weights', 'weights', NULL, 1, 'id-7', '{"bar": 20, "unit": "kg", "plates": [{"pairs": 8, "weight": 20}, {"pairs": 2, "weight": 10}, {"pairs": 2, "weight": 5}, {"pairs": 2, "weight": 2.5}, {"pairs": 2, "weight": 1.25}], "dumbbells": [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28, 30, 32, 34, 36, 38, 40, 42, 44, 46, 48, 50], "stackStep": 2.5, "kettlebells": [8, 12, 16, 20, 24, 28, 32]}', 5, 383);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'settings', 'settings', NULL, 1, 'id-8', '{"location": true, "voiceCues": true, "hapticCues": true, "weightUnit": "kg", "distanceUnit": "km", "reminderTime": null, "notifications": true, "connectedSources": ["ring"]}', 6, 242);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'liftPreference', 'bench-press', NULL, 1, 'id-9', '{"exerciseId": "bench-press", "recentBest": {"reps": 5, "loadKg": 70, "enteredAt": 1798966800000}}', 7, 182);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'ownExercise', 'sandbag-squat', NULL, 1, 'id-10', '{"id": "sandbag-squat", "name": "Sandbag squat", "measure": "reps", "pattern": "squat", "perSide": false, "resistance": "dumbbell"}', 8, 212);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'session', 'planned-workout', '2026-12-31', 1, 'id-11', '{"id": "planned-workout", "day": "2026-12-31", "type": "strength", "lifts": [{"sets": [{"rpe": 7, "reps": 6, "loadKg": 117.5}, {"rpe": 7, "reps": 6, "loadKg": 117.5}], "reason": "Same as last time.", "target": {"reps": 6, "sets": 2, "loadKg": 117.5, "restSec": 180}, "exerciseId": "deadlift"}], "state": "finished", "title": "Full body B", "endedAt": 1798703604000, "planned": {"week": 4, "light": true, "programId": "program-2", "sessionId": "w4d3"}, "decision": {"kind": "hold", "reason": "Light week: less work, so that you recover. Progress returns next week.", "changes": ["Light week"]}, "startedAt": 1798702080000, "durationSec": 1524}', 9, 682);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'session', 'planned-run', '2026-12-29', 1, 'id-12', '{"id": "planned-run", "day": "2026-12-29", "run": {"rpe": 4, "kind": "easy", "mode": "treadmill", "target": {"kind": "easy", "minutes": 34, "distanceKm": 5.4}, "hasRoute": false, "distanceKm": 5.4}, "type": "run", "state": "finished", "title": "Easy run", "endedAt": 1798530644000, "planned": {"week": 4, "light": true, "programId": "program-2", "sessionId": "w4d2"}, "decision": {"kind": "hold", "reason": "Light week: less work, so that you recover. Progress returns next week.", "changes": ["Light week"]}, "startedAt": 1798528680000, "durationSec": 1964}', 10, 603);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'session', 'deleted', '2027-01-02', 2, 'id-17', NULL, 11, 94);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'checkIn', '2027-01-04', '2027-01-04', 1, 'id-14', '{"date": "2027-01-04", "pain": 0, "energy": 3, "stress": 3, "soreness": 3, "painAreas": [], "readiness": 72, "restrictions": []}', 12, 206);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'recovery', 'ring:2027-01-04', '2027-01-04', 1, 'id-15', '{"hrv": 71, "date": "2027-01-04", "source": "ring", "restingHr": 51, "sleepHours": 7.6, "readinessScore": 88}', 13, 197);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'dayChoice', '2027-01-04', '2027-01-04', 1, 'id-16', '{"date": "2027-01-04", "easier": true, "minutes": 30}', 14, 143);
INSERT INTO records VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'session', 'id-18', '2027-01-02', 1, 'id-20', '{"id": "id-18", "day": "2027-01-02", "run": {"kind": "easy", "mode": "outdoor", "hasRoute": true, "measured": {"splits": {"km": [], "mi": []}, "bestEfforts": []}, "distanceKm": 0.15}, "type": "run", "state": "finished", "title": "Free run", "endedAt": 1798880445000, "startedAt": 1798880400000, "durationSec": 45}', 15, 369);
INSERT INTO sign_in_codes VALUES ('lifter@example.com', '743be7f0a586bc637695677ad4e7f0a9a4e92d3c0b913dae1d08fa2d5476f142', 0, '2027-01-08 01:05:05.826+00');
INSERT INTO sync_marks VALUES ('df335187-1448-4174-83c8-92d129f94248', 1, '589f8403-6686-4220-86af-aa4557e2178f', 2, 1024);
INSERT INTO sync_marks VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 1, 'c1b07cb9-00bf-41a0-9abf-a4e40f05096b', 15, 4854);
INSERT INTO tokens VALUES ('7419c72126bfb7f8ccc73a8b87496e7ad030f850838dd5b57dda2217ef09d410', 'df335187-1448-4174-83c8-92d129f94248');
INSERT INTO tokens VALUES ('4d1566a1d7df42a8517456d60ea06ed284e535cfe4c956aa6ee172dbcdf945f7', '20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da');
INSERT INTO users VALUES ('df335187-1448-4174-83c8-92d129f94248', 'runner@example.com', true, 'google', NULL, '2027-01-08 00:55:05.181+00', NULL);
INSERT INTO users VALUES ('20c3a1b3-95f9-4ec9-ac1e-7f77db93f5da', 'lifter@example.com', true, 'google', '2100-01-01 00:00:00+00', '2027-01-08 00:55:05.287+00', 'Lifter');
SELECT pg_catalog.setval('migrations_id_seq', 6, true);
ALTER TABLE ONLY cheers
    ADD CONSTRAINT cheers_partnership_id_from_user_session_id_key UNIQUE (partnership_id, from_user, session_id);
ALTER TABLE ONLY cheers
    ADD CONSTRAINT cheers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY coach_exchanges
    ADD CONSTRAINT coach_exchanges_pkey PRIMARY KEY (user_id, message_id);
ALTER TABLE ONLY identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (provider, subject);
ALTER TABLE ONLY migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY partnerships
    ADD CONSTRAINT partnerships_invite_code_key UNIQUE (invite_code);
ALTER TABLE ONLY partnerships
    ADD CONSTRAINT partnerships_pkey PRIMARY KEY (id);
ALTER TABLE ONLY rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY records
    ADD CONSTRAINT records_pkey PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY sync_marks
    ADD CONSTRAINT sync_marks_mark_key UNIQUE (mark);
ALTER TABLE ONLY sync_marks
    ADD CONSTRAINT sync_marks_pkey PRIMARY KEY (user_id, push_number);
ALTER TABLE ONLY tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX cheers_by_sender ON cheers USING btree (from_user);
CREATE UNIQUE INDEX coach_exchanges_in_order ON coach_exchanges USING btree (user_id, seq);
CREATE INDEX identities_by_user ON identities USING btree (user_id);
CREATE INDEX live_records_by_day ON records USING btree (user_id, kind, day) WHERE (body IS NOT NULL);
CREATE UNIQUE INDEX one_partnership_a_pair ON partnerships USING btree (LEAST(user_a, user_b), GREATEST(user_a, user_b)) WHERE (state = 'active'::text);
CREATE INDEX partnerships_by_user_a ON partnerships USING btree (user_a);
CREATE INDEX partnerships_by_user_b ON partnerships USING btree (user_b);
CREATE UNIQUE INDEX records_in_order ON records USING btree (user_id, seq);
CREATE INDEX shared_sessions_by_start ON records USING btree (user_id, (((body ->> 'startedAt'::text))::bigint), id) WHERE ((kind = 'session'::text) AND ((body ->> 'state'::text) = 'finished'::text) AND (NOT (body ? 'importId'::text)));
CREATE INDEX tokens_by_user ON tokens USING btree (user_id);
CREATE UNIQUE INDEX users_by_verified_email ON users USING btree (email) WHERE email_verified;
ALTER TABLE ONLY cheers
    ADD CONSTRAINT cheers_from_user_fkey FOREIGN KEY (from_user) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY cheers
    ADD CONSTRAINT cheers_partnership_id_fkey FOREIGN KEY (partnership_id) REFERENCES partnerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY coach_exchanges
    ADD CONSTRAINT coach_exchanges_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY identities
    ADD CONSTRAINT identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY partnerships
    ADD CONSTRAINT partnerships_user_a_fkey FOREIGN KEY (user_a) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY partnerships
    ADD CONSTRAINT partnerships_user_b_fkey FOREIGN KEY (user_b) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY records
    ADD CONSTRAINT records_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY sync_marks
    ADD CONSTRAINT sync_marks_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY tokens
    ADD CONSTRAINT tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE SET NULL;
