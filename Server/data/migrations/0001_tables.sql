CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"student_id" uuid NOT NULL,
	"case_id" uuid,
	"rotation_id" uuid,
	"chair_number" integer NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"plan_step_ids" uuid[] DEFAULT '{}' NOT NULL,
	"reason" text,
	"cancel_cause" text,
	"decided_by" uuid,
	"decided_at" timestamp with time zone,
	"approved_by" uuid,
	"approved_at" timestamp with time zone,
	"outcome" text,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "bookings_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "bookings_status" CHECK ("bookings"."status" in ('requested', 'approved', 'declined', 'cancelled')),
	CONSTRAINT "bookings_case_or_duty" CHECK (("bookings"."case_id" is null) <> ("bookings"."rotation_id" is null))
);
--> statement-breakpoint
CREATE TABLE "check_calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "check_calls_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"case_id" uuid,
	"kind" text NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"comment" text,
	"answered_by" uuid,
	"answered_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	CONSTRAINT "check_calls_status" CHECK ("check_calls"."status" in ('waiting', 'passed', 'not_yet', 'withdrawn'))
);
--> statement-breakpoint
CREATE TABLE "rotations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"name" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"weekdays" integer[] NOT NULL,
	"part_of_day" text NOT NULL,
	"student_ids" uuid[] NOT NULL,
	"created_by" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "rotations_in_school" UNIQUE("id","school_id")
);
--> statement-breakpoint
CREATE TABLE "time_away" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"created_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist_places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_places_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"note" text,
	"plan_step_ids" uuid[] DEFAULT '{}' NOT NULL,
	"told_at" timestamp with time zone,
	"lapsed_at" timestamp with time zone,
	CONSTRAINT "waitlist_one_place" UNIQUE("session_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "case_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "case_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"student_id" uuid,
	"session_id" uuid,
	"subject" text,
	"text" text,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"case_code" text NOT NULL,
	"student_id" uuid NOT NULL,
	"preceptor_id" uuid,
	"discipline" text NOT NULL,
	"chief_complaint" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"status_note" text,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "cases_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "cases_status" CHECK ("cases"."status" in ('open', 'in_treatment', 'completed', 'transferred', 'closed'))
);
--> statement-breakpoint
CREATE TABLE "imported_credits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"source" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "imported_credits_count" CHECK ("imported_credits"."count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "plan_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"procedure_code" text NOT NULL,
	"description" text NOT NULL,
	"category_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"phase" text,
	"site" text,
	"done" boolean DEFAULT false NOT NULL,
	"state" text DEFAULT 'planned' NOT NULL,
	"reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "plan_steps_in_case" UNIQUE("case_id","id"),
	CONSTRAINT "plan_steps_with_category" UNIQUE("case_id","id","category_id"),
	CONSTRAINT "plan_steps_state" CHECK ("plan_steps"."state" in ('planned', 'proposed', 'returned', 'withdrawn')),
	CONSTRAINT "plan_steps_code" CHECK ("plan_steps"."procedure_code" ~ '^D[0-9]{4}$')
);
--> statement-breakpoint
CREATE TABLE "procedures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"procedure_code" text NOT NULL,
	"description" text NOT NULL,
	"category_id" uuid NOT NULL,
	CONSTRAINT "procedures_code" UNIQUE("school_id","procedure_code")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"last_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"school_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	CONSTRAINT "calendar_feeds_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "device_keys" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "magic_links" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"code_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "magic_links_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"user_id" uuid,
	"may_reset_until" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"account_id" uuid,
	"role" text NOT NULL,
	"full_name" text NOT NULL,
	"phone" text,
	"cohort_year" integer,
	"active" boolean DEFAULT true NOT NULL,
	"joined_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "users_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "users_account" UNIQUE("account_id","school_id"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('student', 'preceptor', 'admin'))
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "categories_in_school" UNIQUE("id","school_id")
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"chair_count" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"auto_approve" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "clinics_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "clinics_chairs" CHECK ("clinics"."chair_count" between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "requirements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"cohort_year" integer,
	"required_count" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "requirements_count" CHECK ("requirements"."required_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"timezone" text NOT NULL,
	"booking_cutoff_hours" integer DEFAULT 24 NOT NULL,
	"booking_opens_days" integer,
	"weekly_booking_limit" integer,
	"chairs_per_preceptor" integer DEFAULT 8,
	"is_sample" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "terms_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "terms_order" CHECK ("terms"."end_date" >= "terms"."start_date")
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"clinic_id" uuid,
	"name" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "closures_in_school" UNIQUE("id","school_id")
);
--> statement-breakpoint
CREATE TABLE "session_preceptors" (
	"session_id" uuid NOT NULL,
	"preceptor_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	CONSTRAINT "session_preceptors_session_id_preceptor_id_pk" PRIMARY KEY("session_id","preceptor_id")
);
--> statement-breakpoint
CREATE TABLE "session_reminders" (
	"session_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	"series_id" uuid,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"closure_id" uuid,
	"capacity" integer NOT NULL,
	"cohort_years" integer[] DEFAULT '{}' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "sessions_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "sessions_place_and_time" UNIQUE("id","school_id","clinic_id","starts_at","ends_at"),
	CONSTRAINT "sessions_by_start" UNIQUE("school_id","starts_at","id"),
	CONSTRAINT "sessions_status" CHECK ("sessions"."status" in ('scheduled', 'cancelled')),
	CONSTRAINT "sessions_length" CHECK ("sessions"."ends_at" > "sessions"."starts_at" and "sessions"."ends_at" - "sessions"."starts_at" <= interval '16 hours'),
	CONSTRAINT "sessions_capacity" CHECK ("sessions"."capacity" >= 1)
);
--> statement-breakpoint
CREATE TABLE "term_sizes" (
	"term_id" uuid PRIMARY KEY NOT NULL,
	"session_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid,
	"actor_id" uuid,
	"action" text NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"fields" text[],
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text NOT NULL,
	"outcome" jsonb,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"session_id" uuid,
	"last_session_id" uuid,
	"case_id" uuid,
	"subject_id" uuid,
	"count" integer DEFAULT 1 NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid,
	"portfolio_entry_id" uuid,
	"procedure_draft_id" uuid,
	"entry_id" uuid,
	"uploader_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"caption" text,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	CONSTRAINT "attachments_one_owner" CHECK (num_nonnulls("attachments"."case_id", "attachments"."portfolio_entry_id", "attachments"."procedure_draft_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "loose_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "earned_credits" (
	"school_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "earned_credits_school_id_student_id_category_id_pk" PRIMARY KEY("school_id","student_id","category_id"),
	CONSTRAINT "earned_credits_count" CHECK ("earned_credits"."count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "entry_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "entry_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"school_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"text" text,
	"claim" jsonb,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	CONSTRAINT "entry_events_kind" CHECK ("entry_events"."kind" in ('submitted', 'approved', 'returned', 'revoked', 'withdrawn', 'addendum'))
);
--> statement-breakpoint
CREATE TABLE "procedure_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"plan_step_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"changed_step" jsonb,
	"replaced_step" jsonb,
	"student_id" uuid NOT NULL,
	"session_id" uuid,
	"performed_at" timestamp with time zone NOT NULL,
	"notes" text NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"competency_attempt" boolean DEFAULT false NOT NULL,
	"competency_passed" boolean,
	"rating" text,
	"submitted_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"reviewer_id" uuid,
	"review_comment" text,
	"reviewed_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "entries_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "entries_status" CHECK ("procedure_entries"."status" in ('submitted', 'approved', 'returned')),
	CONSTRAINT "entries_not_own_reviewer" CHECK ("procedure_entries"."reviewer_id" <> "procedure_entries"."student_id")
);
--> statement-breakpoint
CREATE TABLE "progress_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"plan_step_id" uuid,
	"session_id" uuid,
	"student_id" uuid NOT NULL,
	"performed_at" timestamp with time zone NOT NULL,
	"notes" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "saved_comments_once" UNIQUE("user_id","text")
);
--> statement-breakpoint
CREATE TABLE "evaluation_forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"title" text NOT NULL,
	"criteria" jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "evaluation_forms_in_school" UNIQUE("id","school_id")
);
--> statement-breakpoint
CREATE TABLE "evaluations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"form_id" uuid NOT NULL,
	"title" text NOT NULL,
	"criteria" jsonb NOT NULL,
	"student_id" uuid NOT NULL,
	"evaluator_id" uuid NOT NULL,
	"session_id" uuid,
	"scores" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"created_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"submitted_at" timestamp with time zone,
	"acknowledged_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "evaluations_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "evaluations_status" CHECK ("evaluations"."status" in ('draft', 'submitted', 'acknowledged')),
	CONSTRAINT "evaluations_not_own" CHECK ("evaluations"."evaluator_id" <> "evaluations"."student_id")
);
--> statement-breakpoint
CREATE TABLE "portfolio_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"competency" text DEFAULT '' NOT NULL,
	"linked_case_id" uuid,
	"linked_evaluation_id" uuid,
	"status" text DEFAULT 'draft' NOT NULL,
	"feedback" text,
	"reviewer_id" uuid,
	"updated_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "portfolio_entries_in_school" UNIQUE("id","school_id"),
	CONSTRAINT "portfolio_status" CHECK ("portfolio_entries"."status" in ('draft', 'submitted', 'reviewed'))
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"requested_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"decided_at" timestamp with time zone,
	"farewell_to" text,
	"files_to_purge" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "deletion_requests_status" CHECK ("deletion_requests"."status" in ('pending', 'completed', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "email_changes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"token_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_changes_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "procedure_drafts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"entry_id" uuid,
	"form" jsonb NOT NULL,
	"updated_at" timestamp with time zone DEFAULT write_time() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "procedure_drafts_in_school" UNIQUE("id","school_id")
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_session_fk" FOREIGN KEY ("session_id","school_id","clinic_id","starts_at","ends_at") REFERENCES "public"."sessions"("id","school_id","clinic_id","starts_at","ends_at") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_rotation_fk" FOREIGN KEY ("rotation_id","school_id") REFERENCES "public"."rotations"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_approver_fk" FOREIGN KEY ("approved_by","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_decider_fk" FOREIGN KEY ("decided_by","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_calls" ADD CONSTRAINT "check_calls_booking_fk" FOREIGN KEY ("booking_id","school_id") REFERENCES "public"."bookings"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_calls" ADD CONSTRAINT "check_calls_session_fk" FOREIGN KEY ("session_id","school_id") REFERENCES "public"."sessions"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_calls" ADD CONSTRAINT "check_calls_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_calls" ADD CONSTRAINT "check_calls_answerer_fk" FOREIGN KEY ("answered_by","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rotations" ADD CONSTRAINT "rotations_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rotations" ADD CONSTRAINT "rotations_clinic_fk" FOREIGN KEY ("clinic_id","school_id") REFERENCES "public"."clinics"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rotations" ADD CONSTRAINT "rotations_author_fk" FOREIGN KEY ("created_by","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_away" ADD CONSTRAINT "time_away_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_away" ADD CONSTRAINT "time_away_author_fk" FOREIGN KEY ("created_by","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_places" ADD CONSTRAINT "waitlist_session_fk" FOREIGN KEY ("session_id","school_id") REFERENCES "public"."sessions"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_places" ADD CONSTRAINT "waitlist_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_places" ADD CONSTRAINT "waitlist_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "case_events_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "case_events_actor_fk" FOREIGN KEY ("actor_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "case_events_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "case_events_session_fk" FOREIGN KEY ("session_id","school_id") REFERENCES "public"."sessions"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_preceptor_fk" FOREIGN KEY ("preceptor_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_credits" ADD CONSTRAINT "imported_credits_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_credits" ADD CONSTRAINT "imported_credits_category_fk" FOREIGN KEY ("category_id","school_id") REFERENCES "public"."categories"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_steps" ADD CONSTRAINT "plan_steps_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_steps" ADD CONSTRAINT "plan_steps_category_fk" FOREIGN KEY ("category_id","school_id") REFERENCES "public"."categories"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedures" ADD CONSTRAINT "procedures_category_fk" FOREIGN KEY ("category_id","school_id") REFERENCES "public"."categories"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_fk" FOREIGN KEY ("user_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_keys" ADD CONSTRAINT "device_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "magic_links" ADD CONSTRAINT "magic_links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinics" ADD CONSTRAINT "clinics_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requirements" ADD CONSTRAINT "requirements_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requirements" ADD CONSTRAINT "requirements_category_fk" FOREIGN KEY ("category_id","school_id") REFERENCES "public"."categories"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_clinic_fk" FOREIGN KEY ("clinic_id","school_id") REFERENCES "public"."clinics"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_preceptors" ADD CONSTRAINT "session_preceptors_session_fk" FOREIGN KEY ("school_id","starts_at","session_id") REFERENCES "public"."sessions"("school_id","starts_at","id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "session_preceptors" ADD CONSTRAINT "session_preceptors_user_fk" FOREIGN KEY ("preceptor_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_reminders" ADD CONSTRAINT "session_reminders_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_clinic_fk" FOREIGN KEY ("clinic_id","school_id") REFERENCES "public"."clinics"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_term_fk" FOREIGN KEY ("term_id","school_id") REFERENCES "public"."terms"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_closure_fk" FOREIGN KEY ("closure_id","school_id") REFERENCES "public"."closures"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "term_sizes" ADD CONSTRAINT "term_sizes_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_fk" FOREIGN KEY ("user_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_entry_fk" FOREIGN KEY ("entry_id","school_id") REFERENCES "public"."procedure_entries"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_uploader_fk" FOREIGN KEY ("uploader_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_portfolio_fk" FOREIGN KEY ("portfolio_entry_id","school_id") REFERENCES "public"."portfolio_entries"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_draft_fk" FOREIGN KEY ("procedure_draft_id","school_id") REFERENCES "public"."procedure_drafts"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earned_credits" ADD CONSTRAINT "earned_credits_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earned_credits" ADD CONSTRAINT "earned_credits_category_fk" FOREIGN KEY ("category_id","school_id") REFERENCES "public"."categories"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_events" ADD CONSTRAINT "entry_events_entry_fk" FOREIGN KEY ("entry_id","school_id") REFERENCES "public"."procedure_entries"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_events" ADD CONSTRAINT "entry_events_actor_fk" FOREIGN KEY ("actor_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_entries" ADD CONSTRAINT "entries_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_entries" ADD CONSTRAINT "entries_step_fk" FOREIGN KEY ("case_id","plan_step_id","category_id") REFERENCES "public"."plan_steps"("case_id","id","category_id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "procedure_entries" ADD CONSTRAINT "entries_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_entries" ADD CONSTRAINT "entries_reviewer_fk" FOREIGN KEY ("reviewer_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_entries" ADD CONSTRAINT "entries_session_fk" FOREIGN KEY ("session_id","school_id") REFERENCES "public"."sessions"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_step_fk" FOREIGN KEY ("case_id","plan_step_id") REFERENCES "public"."plan_steps"("case_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_session_fk" FOREIGN KEY ("session_id","school_id") REFERENCES "public"."sessions"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_comments" ADD CONSTRAINT "saved_comments_user_fk" FOREIGN KEY ("user_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluation_forms" ADD CONSTRAINT "evaluation_forms_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_form_fk" FOREIGN KEY ("form_id","school_id") REFERENCES "public"."evaluation_forms"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_evaluator_fk" FOREIGN KEY ("evaluator_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evaluations" ADD CONSTRAINT "evaluations_session_fk" FOREIGN KEY ("session_id","school_id") REFERENCES "public"."sessions"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_entries" ADD CONSTRAINT "portfolio_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_entries" ADD CONSTRAINT "portfolio_case_fk" FOREIGN KEY ("linked_case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_entries" ADD CONSTRAINT "portfolio_evaluation_fk" FOREIGN KEY ("linked_evaluation_id","school_id") REFERENCES "public"."evaluations"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_entries" ADD CONSTRAINT "portfolio_reviewer_fk" FOREIGN KEY ("reviewer_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_fk" FOREIGN KEY ("user_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_changes" ADD CONSTRAINT "email_changes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_case_fk" FOREIGN KEY ("case_id","school_id") REFERENCES "public"."cases"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedure_drafts" ADD CONSTRAINT "procedure_drafts_entry_fk" FOREIGN KEY ("entry_id","school_id") REFERENCES "public"."procedure_entries"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_by_session" ON "bookings" USING btree ("session_id","status","starts_at","outcome");--> statement-breakpoint
CREATE INDEX "bookings_by_student" ON "bookings" USING btree ("student_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_by_case" ON "bookings" USING btree ("case_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_by_start" ON "bookings" USING btree ("school_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_by_rotation" ON "bookings" USING btree ("rotation_id") WHERE "bookings"."rotation_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_undecided" ON "bookings" USING btree ("school_id","starts_at") WHERE "bookings"."status" = 'requested';--> statement-breakpoint
CREATE UNIQUE INDEX "check_calls_one_waiting" ON "check_calls" USING btree ("booking_id") WHERE "check_calls"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "check_calls_by_session" ON "check_calls" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "check_calls_by_case" ON "check_calls" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "time_away_by_student" ON "time_away" USING btree ("student_id","last_date");--> statement-breakpoint
CREATE INDEX "waitlist_waiting" ON "waitlist_places" USING btree ("school_id","student_id") WHERE "waitlist_places"."lapsed_at" is null;--> statement-breakpoint
CREATE INDEX "case_events_by_case" ON "case_events" USING btree ("case_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cases_code" ON "cases" USING btree ("school_id",lower("case_code"));--> statement-breakpoint
CREATE INDEX "cases_by_student" ON "cases" USING btree ("student_id","status","id");--> statement-breakpoint
CREATE INDEX "cases_by_preceptor" ON "cases" USING btree ("preceptor_id","id");--> statement-breakpoint
CREATE INDEX "cases_active_by_preceptor" ON "cases" USING btree ("preceptor_id","id") WHERE "cases"."status" in ('open', 'in_treatment', 'transferred');--> statement-breakpoint
CREATE INDEX "cases_search" ON "cases" USING btree ("school_id",lower("case_code"),"id","case_code");--> statement-breakpoint
CREATE INDEX "cases_by_discipline" ON "cases" USING btree ("school_id","discipline");--> statement-breakpoint
CREATE INDEX "cases_by_status" ON "cases" USING btree ("school_id","status");--> statement-breakpoint
CREATE INDEX "cases_active" ON "cases" USING btree ("school_id",lower("case_code")) WHERE "cases"."status" in ('open', 'in_treatment', 'transferred');--> statement-breakpoint
CREATE UNIQUE INDEX "imported_credits_once" ON "imported_credits" USING btree ("student_id","category_id",lower("source"));--> statement-breakpoint
CREATE INDEX "plan_steps_under_discussion" ON "plan_steps" USING btree ("school_id","state","case_id") WHERE "plan_steps"."state" in ('proposed', 'returned');--> statement-breakpoint
CREATE INDEX "plan_steps_open" ON "plan_steps" USING btree ("case_id","category_id","id") WHERE "plan_steps"."state" = 'planned' and not "plan_steps"."done";--> statement-breakpoint
CREATE INDEX "sign_ins_by_account" ON "sign_ins" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_membership" ON "users" USING btree ("account_id") WHERE "users"."active" and "users"."joined_at" is not null;--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("school_id",lower("full_name"));--> statement-breakpoint
CREATE UNIQUE INDEX "categories_name" ON "categories" USING btree ("school_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "clinics_name" ON "clinics" USING btree ("school_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "requirements_category" ON "requirements" USING btree ("category_id",coalesce("cohort_year", 0));--> statement-breakpoint
CREATE INDEX "requirements_by_school" ON "requirements" USING btree ("school_id");--> statement-breakpoint
CREATE UNIQUE INDEX "terms_name" ON "terms" USING btree ("school_id",lower("name"));--> statement-breakpoint
CREATE INDEX "closures_by_date" ON "closures" USING btree ("school_id","last_date");--> statement-breakpoint
CREATE INDEX "session_preceptors_by_user" ON "session_preceptors" USING btree ("preceptor_id","starts_at","session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_term" ON "sessions" USING btree ("term_id","status");--> statement-breakpoint
CREATE INDEX "sessions_by_closure" ON "sessions" USING btree ("closure_id") WHERE "sessions"."closure_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_series" ON "sessions" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "audit_by_record" ON "audit_events" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "notices_by_user" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","created_at") WHERE not "notices"."read";--> statement-breakpoint
CREATE INDEX "notices_unread_by_subject" ON "notices" USING btree ("subject_id") WHERE not "notices"."read";--> statement-breakpoint
CREATE INDEX "attachments_by_portfolio_entry" ON "attachments" USING btree ("portfolio_entry_id");--> statement-breakpoint
CREATE INDEX "attachments_by_draft" ON "attachments" USING btree ("procedure_draft_id");--> statement-breakpoint
CREATE INDEX "attachments_by_case" ON "attachments" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "entry_events_by_entry" ON "entry_events" USING btree ("entry_id");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_one_per_step" ON "procedure_entries" USING btree ("plan_step_id") WHERE "procedure_entries"."status" <> 'returned';--> statement-breakpoint
CREATE INDEX "entries_by_case" ON "procedure_entries" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "entries_by_session" ON "procedure_entries" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "entries_competencies" ON "procedure_entries" USING btree ("student_id") WHERE "procedure_entries"."competency_passed";--> statement-breakpoint
CREATE INDEX "entries_by_student" ON "procedure_entries" USING btree ("student_id","status");--> statement-breakpoint
CREATE INDEX "entries_by_time" ON "procedure_entries" USING btree ("school_id","performed_at","id");--> statement-breakpoint
CREATE INDEX "entries_to_review" ON "procedure_entries" USING btree ("school_id","performed_at") WHERE "procedure_entries"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "entries_to_review_by_case" ON "procedure_entries" USING btree ("case_id","plan_step_id") WHERE "procedure_entries"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "entries_to_review_by_session" ON "procedure_entries" USING btree ("session_id","case_id") WHERE "procedure_entries"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "progress_notes_by_case" ON "progress_notes" USING btree ("case_id");--> statement-breakpoint
CREATE UNIQUE INDEX "evaluation_forms_title" ON "evaluation_forms" USING btree ("school_id",lower("title"));--> statement-breakpoint
CREATE INDEX "evaluations_by_student" ON "evaluations" USING btree ("student_id","created_at");--> statement-breakpoint
CREATE INDEX "evaluations_by_evaluator" ON "evaluations" USING btree ("evaluator_id","created_at");--> statement-breakpoint
CREATE INDEX "evaluations_drafts" ON "evaluations" USING btree ("evaluator_id") WHERE "evaluations"."status" = 'draft';--> statement-breakpoint
CREATE INDEX "evaluations_by_time" ON "evaluations" USING btree ("school_id","created_at");--> statement-breakpoint
CREATE INDEX "portfolio_by_student" ON "portfolio_entries" USING btree ("student_id","updated_at");--> statement-breakpoint
CREATE INDEX "portfolio_by_time" ON "portfolio_entries" USING btree ("school_id","updated_at");--> statement-breakpoint
CREATE INDEX "portfolio_by_evaluation" ON "portfolio_entries" USING btree ("linked_evaluation_id") WHERE "portfolio_entries"."linked_evaluation_id" is not null;--> statement-breakpoint
CREATE INDEX "portfolio_by_status" ON "portfolio_entries" USING btree ("school_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_one_pending" ON "deletion_requests" USING btree ("user_id") WHERE "deletion_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "procedure_drafts_by_student" ON "procedure_drafts" USING btree ("student_id","updated_at");