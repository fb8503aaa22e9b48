-- No student, case or chair is in two live bookings at once. tstzrange is half-open.
-- The time comes last: the planner also uses these indexes to find one student's or case's bookings.
ALTER TABLE bookings
  ADD CONSTRAINT bookings_student_overlap EXCLUDE USING gist (student_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('requested', 'approved')),
  ADD CONSTRAINT bookings_case_overlap EXCLUDE USING gist (case_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('requested', 'approved')),
  ADD CONSTRAINT bookings_chair_overlap EXCLUDE USING gist (clinic_id WITH =, chair_number WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('requested', 'approved'));
--> statement-breakpoint
CREATE FUNCTION check_capacity(checked uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  slots integer;
BEGIN
  -- The lock comes first, so that the count sees every rival that committed before it.
  SELECT CASE status WHEN 'scheduled' THEN capacity ELSE 0 END INTO slots FROM sessions WHERE id = checked FOR NO KEY UPDATE;
  IF (SELECT count(*) FROM bookings WHERE session_id = checked AND status IN ('requested', 'approved')) > slots THEN
    RAISE check_violation USING CONSTRAINT = 'bookings_capacity', MESSAGE = 'session is over capacity';
  END IF;
END $$;
--> statement-breakpoint
CREATE FUNCTION guard_booking() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' OR OLD.status NOT IN ('requested', 'approved') OR OLD.session_id <> NEW.session_id THEN
    PERFORM check_capacity(NEW.session_id);
  END IF;
  IF (TG_OP = 'INSERT' OR (OLD.chair_number, OLD.clinic_id) <> (NEW.chair_number, NEW.clinic_id))
    AND NEW.chair_number NOT BETWEEN 1 AND (SELECT chair_count FROM clinics WHERE id = NEW.clinic_id) THEN
    RAISE check_violation USING CONSTRAINT = 'bookings_chair_exists', MESSAGE = 'the clinic has no such chair';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard AFTER INSERT OR UPDATE ON bookings
  FOR EACH ROW WHEN (NEW.status IN ('requested', 'approved')) EXECUTE FUNCTION guard_booking();
--> statement-breakpoint
CREATE FUNCTION guard_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM check_capacity(NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard AFTER UPDATE ON sessions
  FOR EACH ROW WHEN (NEW.capacity < OLD.capacity OR NEW.status <> OLD.status) EXECUTE FUNCTION guard_session();
--> statement-breakpoint
-- Keeps earned_credits equal to a recount of the approved entries, however an entry changes.
CREATE FUNCTION count_credit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'approved' THEN
    UPDATE earned_credits SET count = count - 1
    WHERE school_id = OLD.school_id AND student_id = OLD.student_id AND category_id = OLD.category_id;
  END IF;
  IF NEW.status = 'approved' THEN
    INSERT INTO earned_credits (school_id, student_id, category_id, count) VALUES (NEW.school_id, NEW.student_id, NEW.category_id, 1)
    ON CONFLICT (school_id, student_id, category_id) DO UPDATE SET count = earned_credits.count + 1;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER credit AFTER INSERT OR DELETE OR UPDATE OF status, student_id, category_id ON procedure_entries
  FOR EACH ROW EXECUTE FUNCTION count_credit();
--> statement-breakpoint
-- Keeps term_sizes equal to a recount of the scheduled sessions. It adds once for each statement, since one may make thousands.
CREATE FUNCTION count_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO term_sizes (term_id, session_count)
  SELECT term_id, count(*) * TG_ARGV[0]::integer FROM counted WHERE status = 'scheduled' GROUP BY term_id ORDER BY term_id
  ON CONFLICT (term_id) DO UPDATE SET session_count = term_sizes.session_count + excluded.session_count;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_made AFTER INSERT ON sessions REFERENCING NEW TABLE AS counted EXECUTE FUNCTION count_sessions(1);
--> statement-breakpoint
CREATE TRIGGER count_changed AFTER UPDATE ON sessions REFERENCING NEW TABLE AS counted EXECUTE FUNCTION count_sessions(1);
--> statement-breakpoint
CREATE TRIGGER uncount_changed AFTER UPDATE ON sessions REFERENCING OLD TABLE AS counted EXECUTE FUNCTION count_sessions('-1');
--> statement-breakpoint
CREATE TRIGGER uncount_deleted AFTER DELETE ON sessions REFERENCING OLD TABLE AS counted EXECUTE FUNCTION count_sessions('-1');
--> statement-breakpoint
CREATE FUNCTION raise_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  RETURN NEW;
END $$;
--> statement-breakpoint
-- Lists, for live updates, the topics that this transaction has touched. A bulk change becomes "*".
CREATE FUNCTION note_topic(topic text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  noted text := coalesce(current_setting('chairtime.topics', true), '');
BEGIN
  IF topic IS NOT NULL AND noted <> '*' AND strpos(noted, topic) = 0 THEN
    PERFORM set_config('chairtime.topics', CASE WHEN topic = '*' OR length(noted) > 4000 THEN '*' ELSE noted || ' ' || topic END, true);
  END IF;
END $$;
--> statement-breakpoint
-- Records who changed which fields of which record, and never the values.
-- The first argument names the id column; each further one is "*", or a topic's kind and the column with its id.
CREATE FUNCTION audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subject jsonb := to_jsonb(coalesce(NEW, OLD));
  changed text[];
BEGIN
  IF TG_OP = 'UPDATE' THEN
    SELECT array_agg(key ORDER BY key) INTO changed FROM jsonb_each(to_jsonb(OLD)) WHERE key <> 'version' AND value <> subject -> key;
    IF changed IS NULL THEN RETURN NULL; END IF;
  END IF;
  INSERT INTO audit_events (school_id, actor_id, action, record_type, record_id, fields)
  VALUES (
    (subject ->> CASE TG_TABLE_NAME WHEN 'schools' THEN 'id' ELSE 'school_id' END)::uuid,
    nullif(current_setting('chairtime.actor', true), '')::uuid,
    lower(TG_OP), TG_TABLE_NAME, (subject ->> TG_ARGV[0])::uuid, changed
  );
  FOR place IN 1..TG_NARGS - 1 LOOP
    PERFORM note_topic(CASE TG_ARGV[place] WHEN '*' THEN '*'
      ELSE split_part(TG_ARGV[place], ':', 1) || ':' || (subject ->> split_part(TG_ARGV[place], ':', 2)) END);
  END LOOP;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Puts a table on the audit trail and into live updates and, if it has a version, keeps that.
-- A migration calls it for each new table.
CREATE PROCEDURE track_table(tracked regclass, topics text[] DEFAULT '{}', id_column text DEFAULT 'id') LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION audit_change(%s)',
    tracked, (SELECT string_agg(quote_literal(argument), ', ') FROM unnest(id_column || topics) argument));
  IF EXISTS (SELECT FROM pg_attribute WHERE attrelid = tracked AND attname = 'version') THEN
    EXECUTE format('CREATE TRIGGER version BEFORE UPDATE ON %s FOR EACH ROW EXECUTE FUNCTION raise_version()', tracked);
  END IF;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  tracked regclass;
BEGIN
  FOREACH tracked IN ARRAY ARRAY['schools', 'terms', 'clinics', 'categories', 'requirements', 'procedures', 'closures', 'sessions', 'evaluation_forms'] LOOP
    CALL track_table(tracked, '{*}');
  END LOOP;
  FOREACH tracked IN ARRAY ARRAY['plan_steps', 'case_events', 'progress_notes', 'attachments'] LOOP
    CALL track_table(tracked, '{case:case_id}');
  END LOOP;
  FOREACH tracked IN ARRAY ARRAY['accounts', 'rotations', 'entry_events', 'saved_comments'] LOOP
    CALL track_table(tracked);
  END LOOP;
  CALL track_table('users', '{access:id}');
  CALL track_table('calendar_feeds', '{}', 'user_id');
  CALL track_table('session_preceptors', '{*}', 'session_id');
  CALL track_table('cases', '{case:id}');
  CALL track_table('bookings', '{session:session_id, case:case_id, user:student_id}');
  CALL track_table('waitlist_places', '{session:session_id, user:student_id}');
  CALL track_table('procedure_entries', '{board:session_id, case:case_id, user:student_id}');
  CALL track_table('check_calls', '{board:session_id, case:case_id}');
  CALL track_table('evaluations', '{user:evaluator_id}');
  CALL track_table('portfolio_entries', '{user:student_id}');
  CALL track_table('procedure_drafts', '{drafts:student_id}');
  CALL track_table('deletion_requests', '{user:user_id}');
  CALL track_table('time_away', '{user:student_id}');
  CALL track_table('imported_credits', '{user:student_id}');
END $$;
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = TG_TABLE_NAME || ' is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- However a photo's record goes, its files are then swept.
CREATE FUNCTION loosen_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO loose_photos (id) VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER loosen_photo AFTER DELETE ON attachments FOR EACH ROW EXECUTE FUNCTION loosen_photo();
