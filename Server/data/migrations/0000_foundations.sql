CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- Each write tells the database its time, so that rows agree with the clock that the rules saw.
CREATE FUNCTION write_time() RETURNS timestamptz LANGUAGE sql STABLE AS $$
  SELECT coalesce(nullif(current_setting('chairtime.now', true), '')::timestamptz, now())
$$;
