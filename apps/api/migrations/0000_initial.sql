CREATE TABLE "one_time_codes" (
	"subject" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"full_name" text,
	"phone" text,
	"phone_verified" boolean DEFAULT false NOT NULL,
	"email" text,
	"branch_id" uuid,
	"counsellor_id" uuid,
	"push_token" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"password_hash" text,
	"muted_pushes" text[] DEFAULT '{}' NOT NULL,
	"handed_over_at" timestamp(3) with time zone,
	"disabled_at" timestamp(3) with time zone,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_role" CHECK ("profiles"."role" in ('student', 'counsellor')),
	CONSTRAINT "profiles_staff" CHECK ("profiles"."role" = 'student' or ("profiles"."counsellor_id" is null and "profiles"."branch_id" is not null and "profiles"."full_name" is not null))
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid,
	"institute_id" uuid NOT NULL,
	"course" text NOT NULL,
	"intake" text NOT NULL,
	"status" text NOT NULL,
	"next_step" jsonb,
	"previous_application_id" uuid,
	"seen_seq" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "applications_status" CHECK ("applications"."status" in ('draft', 'submitted', 'offer_received', 'offer_accepted', 'visa_filed', 'visa_granted', 'refused', 'withdrawn'))
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" text NOT NULL,
	"from_status" text,
	"to_status" text NOT NULL,
	"note" text,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"by_id" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "status_events_in_order" UNIQUE("application_id","seq"),
	CONSTRAINT "status_events_kind" CHECK ("status_events"."kind" in ('created', 'moved', 'taken_back', 'note', 'details_changed', 'step_set', 'step_done'))
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"branch_id" uuid NOT NULL,
	"exam" text NOT NULL,
	"start_date" date NOT NULL,
	"timing" text NOT NULL,
	"mode" text NOT NULL,
	"capacity" integer NOT NULL,
	"enrolled" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	CONSTRAINT "batches_exam" CHECK ("batches"."exam" in ('IELTS', 'TOEFL', 'PTE', 'GRE', 'GMAT', 'SAT')),
	CONSTRAINT "batches_mode" CHECK ("batches"."mode" in ('in_person', 'online')),
	CONSTRAINT "batches_status" CHECK ("batches"."status" in ('scheduled', 'cancelled')),
	CONSTRAINT "batches_seats" CHECK ("batches"."enrolled" between 0 and "batches"."capacity")
);
--> statement-breakpoint
CREATE TABLE "batch_enrolments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"batch_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"phone" text NOT NULL,
	"hours" text NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "branches_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "edited_guides" (
	"destination" text PRIMARY KEY NOT NULL,
	"guide" jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "edited_guides_destination" CHECK ("edited_guides"."destination" in ('australia', 'uk', 'usa', 'canada', 'new_zealand', 'uae', 'europe', 'ireland'))
);
--> statement-breakpoint
CREATE TABLE "deleted_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"application_id" uuid,
	"category" text NOT NULL,
	"type" text NOT NULL,
	"file_key" text NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"preview" jsonb,
	"status" text NOT NULL,
	"reject_reason" text,
	"reviewed_by" uuid,
	"reviewed_at" timestamp(3) with time zone,
	"replaces_id" uuid,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "documents_file_key_unique" UNIQUE("file_key"),
	CONSTRAINT "documents_replaces_id_unique" UNIQUE("replaces_id"),
	CONSTRAINT "documents_category" CHECK ("documents"."category" in ('academic', 'identity', 'visa')),
	CONSTRAINT "documents_status" CHECK ("documents"."status" in ('pending', 'verified', 'rejected')),
	CONSTRAINT "documents_reason" CHECK (("documents"."status" = 'rejected') = ("documents"."reject_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "eligibility_results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"destination" text NOT NULL,
	"outcome" text NOT NULL,
	"reasons" text[] NOT NULL,
	"criteria" jsonb NOT NULL,
	"notes" text[] NOT NULL,
	"remedies" jsonb NOT NULL,
	"advice" text,
	"computed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "eligibility_results_one_each" UNIQUE("student_id","destination"),
	CONSTRAINT "eligibility_results_destination" CHECK ("eligibility_results"."destination" in ('australia', 'uk', 'usa', 'canada', 'new_zealand', 'uae', 'europe', 'ireland')),
	CONSTRAINT "eligibility_results_outcome" CHECK ("eligibility_results"."outcome" in ('eligible', 'borderline', 'not_eligible')),
	CONSTRAINT "eligibility_results_have_reasons" CHECK (cardinality("eligibility_results"."reasons") > 0)
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"education_level" text NOT NULL,
	"grade_pct" numeric NOT NULL,
	"passing_year" integer NOT NULL,
	"english_test" text NOT NULL,
	"english_score" numeric,
	"aptitude_test" text NOT NULL,
	"aptitude_score" integer,
	"gap_years" integer NOT NULL,
	"target_level" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "qualifications_student_id_unique" UNIQUE("student_id"),
	CONSTRAINT "qualifications_education" CHECK ("qualifications"."education_level" in ('secondary', 'higher_secondary', 'diploma', 'bachelors', 'masters')),
	CONSTRAINT "qualifications_english_test" CHECK ("qualifications"."english_test" in ('IELTS', 'TOEFL', 'PTE', 'none')),
	CONSTRAINT "qualifications_aptitude_test" CHECK ("qualifications"."aptitude_test" in ('GRE', 'GMAT', 'SAT', 'none')),
	CONSTRAINT "qualifications_target" CHECK ("qualifications"."target_level" in ('UG', 'PG', 'diploma')),
	CONSTRAINT "qualifications_grade" CHECK ("qualifications"."grade_pct" between 0 and 100),
	CONSTRAINT "qualifications_gap" CHECK ("qualifications"."gap_years" >= 0),
	CONSTRAINT "qualifications_scores_match_tests" CHECK (("qualifications"."english_test" = 'none') = ("qualifications"."english_score" is null)
        and ("qualifications"."aptitude_test" = 'none') = ("qualifications"."aptitude_score" is null))
);
--> statement-breakpoint
CREATE TABLE "institutes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text,
	"name" text NOT NULL,
	"destination" text NOT NULL,
	"city" text NOT NULL,
	"levels" text[] DEFAULT '{}' NOT NULL,
	"fields" text[] DEFAULT '{}' NOT NULL,
	"min_grade_pct" numeric,
	"min_english" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"tuition_per_year" numeric,
	"currency" text NOT NULL,
	CONSTRAINT "institutes_code_unique" UNIQUE("code"),
	CONSTRAINT "institutes_destination" CHECK ("institutes"."destination" in ('australia', 'uk', 'usa', 'canada', 'new_zealand', 'uae', 'europe', 'ireland'))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"sender_name" text,
	"body" text NOT NULL,
	"attachment_key" text,
	"attachment" jsonb,
	"about" jsonb,
	"sent_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"delivered_at" timestamp(3) with time zone,
	"read_at" timestamp(3) with time zone,
	CONSTRAINT "messages_in_thread" UNIQUE("student_id","seq")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"student_id" uuid PRIMARY KEY NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"student_delivered_seq" integer DEFAULT 0 NOT NULL,
	"student_read_seq" integer DEFAULT 0 NOT NULL,
	"counsellor_delivered_seq" integer DEFAULT 0 NOT NULL,
	"counsellor_read_seq" integer DEFAULT 0 NOT NULL,
	"unanswered_since" timestamp(3) with time zone,
	CONSTRAINT "threads_marks_in_order" CHECK ("threads"."student_delivered_seq" between "threads"."student_read_seq" and "threads"."last_seq"
        and "threads"."counsellor_delivered_seq" between "threads"."counsellor_read_seq" and "threads"."last_seq")
);
--> statement-breakpoint
CREATE TABLE "shortlist_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"institute_id" uuid NOT NULL,
	"rank" integer,
	"score" integer NOT NULL,
	"points" jsonb NOT NULL,
	"reasons" text[] NOT NULL,
	"saved" boolean DEFAULT false NOT NULL,
	"target_level" text NOT NULL,
	"field" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "shortlist_items_one_each" UNIQUE("student_id","institute_id"),
	CONSTRAINT "shortlist_items_score" CHECK ("shortlist_items"."score" between 0 and 100),
	CONSTRAINT "shortlist_items_have_reasons" CHECK (cardinality("shortlist_items"."reasons") > 0)
);
--> statement-breakpoint
CREATE TABLE "shortlist_searches" (
	"student_id" uuid PRIMARY KEY NOT NULL,
	"destination" text NOT NULL,
	"target_level" text NOT NULL,
	"field" text NOT NULL,
	"budget" numeric NOT NULL,
	"searched_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visit_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"student_id" uuid,
	"cancelled_for" uuid,
	CONSTRAINT "visit_slots_minutes" CHECK ("visit_slots"."minutes" > 0)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"branch_id" uuid NOT NULL,
	"institute_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"listed_until" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "visits_status" CHECK ("visits"."status" in ('scheduled', 'cancelled'))
);
--> statement-breakpoint
CREATE TABLE "loose_files" (
	"key" text PRIMARY KEY NOT NULL,
	"since" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_counsellor_id_profiles_id_fk" FOREIGN KEY ("counsellor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_previous_application_id_applications_id_fk" FOREIGN KEY ("previous_application_id") REFERENCES "public"."applications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_by_id_profiles_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batch_enrolments" ADD CONSTRAINT "batch_enrolments_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batch_enrolments" ADD CONSTRAINT "batch_enrolments_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_documents" ADD CONSTRAINT "deleted_documents_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_reviewed_by_profiles_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_replaces_id_documents_id_fk" FOREIGN KEY ("replaces_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "eligibility_results" ADD CONSTRAINT "eligibility_results_student_id_qualifications_student_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."qualifications"("student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_student_id_threads_student_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."threads"("student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shortlist_searches" ADD CONSTRAINT "shortlist_searches_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_slots" ADD CONSTRAINT "visit_slots_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_slots" ADD CONSTRAINT "visit_slots_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_slots" ADD CONSTRAINT "visit_slots_cancelled_for_profiles_id_fk" FOREIGN KEY ("cancelled_for") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_institute_id_institutes_id_fk" FOREIGN KEY ("institute_id") REFERENCES "public"."institutes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_by_proved_phone" ON "profiles" USING btree ("phone") WHERE "profiles"."phone_verified";--> statement-breakpoint
CREATE INDEX "profiles_by_counsellor" ON "profiles" USING btree ("counsellor_id");--> statement-breakpoint
CREATE INDEX "profiles_to_purge" ON "profiles" USING btree ("deleted_at") WHERE "profiles"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "profiles_staff_by_branch" ON "profiles" USING btree ("branch_id") WHERE "profiles"."role" = 'counsellor';--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_profile" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "applications_by_student" ON "applications" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "applications_by_previous" ON "applications" USING btree ("previous_application_id") WHERE "applications"."previous_application_id" is not null;--> statement-breakpoint
CREATE INDEX "status_events_by_author" ON "status_events" USING btree ("by_id");--> statement-breakpoint
CREATE INDEX "batches_by_date" ON "batches" USING btree ("start_date","id");--> statement-breakpoint
CREATE INDEX "batches_by_branch" ON "batches" USING btree ("branch_id","start_date","id");--> statement-breakpoint
CREATE UNIQUE INDEX "batch_enrolments_once" ON "batch_enrolments" USING btree ("student_id","batch_id");--> statement-breakpoint
CREATE INDEX "batch_enrolments_by_batch" ON "batch_enrolments" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "deleted_documents_by_student" ON "deleted_documents" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "documents_by_student" ON "documents" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "documents_by_application" ON "documents" USING btree ("application_id") WHERE "documents"."application_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_pending" ON "documents" USING btree ("student_id","uploaded_at") WHERE "documents"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "institutes_by_name" ON "institutes" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "institutes_by_destination" ON "institutes" USING btree ("destination","name","id");--> statement-breakpoint
CREATE UNIQUE INDEX "institutes_uncoded" ON "institutes" USING btree (lower("name"),lower("city"),"destination") WHERE "institutes"."code" is null;--> statement-breakpoint
CREATE INDEX "messages_by_attachment" ON "messages" USING btree ("attachment_key") WHERE "messages"."attachment_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "visit_slots_by_start" ON "visit_slots" USING btree ("visit_id","starts_at");--> statement-breakpoint
CREATE UNIQUE INDEX "visit_slots_one_per_student" ON "visit_slots" USING btree ("student_id","visit_id") WHERE "visit_slots"."student_id" is not null;--> statement-breakpoint
CREATE INDEX "visit_slots_by_cancelled_for" ON "visit_slots" USING btree ("cancelled_for") WHERE "visit_slots"."cancelled_for" is not null;--> statement-breakpoint
CREATE INDEX "visits_by_date" ON "visits" USING btree ("date","id");--> statement-breakpoint
CREATE INDEX "visits_by_branch" ON "visits" USING btree ("branch_id","date","id");