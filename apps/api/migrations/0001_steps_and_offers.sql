CREATE TABLE "offers" (
	"application_id" uuid PRIMARY KEY NOT NULL,
	"reference" text,
	"currency" text,
	"tuition" numeric(11, 2),
	"scholarship" numeric(11, 2),
	"deposit" numeric(11, 2),
	"course_months" integer,
	"choice" text,
	CONSTRAINT "offers_choice" CHECK ("offers"."choice" in ('accept', 'decline')),
	CONSTRAINT "offers_sums_have_currency" CHECK ("offers"."currency" is not null or num_nonnulls("offers"."tuition", "offers"."scholarship", "offers"."deposit") = 0)
);
--> statement-breakpoint
CREATE TABLE "steps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"owner" text NOT NULL,
	"due_on" date,
	"due_time" text,
	"state" text NOT NULL,
	"since" timestamp(3) with time zone NOT NULL,
	"usual_for" text,
	"returned_reason" text,
	"chased_at" timestamp(3) with time zone,
	CONSTRAINT "steps_in_order" UNIQUE("application_id","seq"),
	CONSTRAINT "steps_kind" CHECK ("steps"."kind" in ('task', 'reply', 'deposit', 'condition')),
	CONSTRAINT "steps_owner" CHECK ("steps"."owner" in ('student', 'counsellor', 'institute', 'visa_office')),
	CONSTRAINT "steps_state" CHECK ("steps"."state" in ('open', 'claimed', 'done', 'dropped')),
	CONSTRAINT "steps_time_has_date" CHECK ("steps"."due_time" is null or "steps"."due_on" is not null)
);
--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "steps" ADD CONSTRAINT "steps_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "steps_unfinished" ON "steps" USING btree ("application_id") WHERE "steps"."state" in ('open', 'claimed');
--> statement-breakpoint
CREATE UNIQUE INDEX "steps_one_reply_and_deposit" ON "steps" USING btree ("application_id","kind") WHERE "steps"."kind" in ('reply', 'deposit') and "steps"."state" <> 'dropped';
--> statement-breakpoint
ALTER TABLE "status_events" DROP CONSTRAINT "status_events_kind";
--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_kind" CHECK ("status_events"."kind" in ('created', 'moved', 'taken_back', 'note', 'details_changed', 'step_set', 'step_changed', 'step_done', 'step_confirmed', 'step_returned', 'step_reopened', 'step_dropped', 'step_chased', 'offer_changed', 'choice_changed'));
--> statement-breakpoint
-- A next step of the first format, which an application had at a status, as a row of "steps".
CREATE FUNCTION upgraded_step(application uuid, status text, next_step jsonb) RETURNS "steps"
LANGUAGE sql AS $$
	SELECT gen_random_uuid(), application, 1,
		CASE WHEN is_usual AND status = 'offer_received' THEN 'reply' ELSE 'task' END,
		-- Words that a person chose, or claimed to have done, stay.
		CASE WHEN is_usual AND status = 'offer_received' AND NOT (was_set OR is_claimed)
			THEN 'Reply to the offer' ELSE given->>'text' END,
		CASE WHEN is_claimed THEN 'student' ELSE given->>'owner' END,
		CASE WHEN was_set THEN (given->>'due_on')::date END,
		NULL::text,
		CASE WHEN is_claimed THEN 'claimed' ELSE 'open' END,
		(next_step->>'since')::timestamp(3) with time zone,
		CASE WHEN is_usual THEN status END,
		NULL::text,
		NULL::timestamp(3) with time zone
	FROM (SELECT next_step @> '{"done_by_student": true}' AS is_claimed) claim,
	-- A claim replaced the step's owner and date. Its event holds the step as it had been.
	LATERAL (
		SELECT coalesce((
			SELECT e."detail"->'step' FROM "status_events" e
			WHERE is_claimed AND e."application_id" = application AND e."kind" = 'step_done'
				AND e."detail"->'step' @> jsonb_build_object('text', next_step->'text', 'owner', 'student')
			ORDER BY e."at" = (next_step->>'since')::timestamptz DESC, e."seq" DESC LIMIT 1
		), next_step) AS given
	) unclaimed,
	LATERAL (
		SELECT EXISTS (
			SELECT FROM "status_events" e
			WHERE e."application_id" = application AND e."kind" = 'step_set' AND e."detail"->'step' = given
		) AS was_set,
		(status, given->>'text') IN (
			('draft', 'Review and submit the application'),
			('submitted', 'A decision on the application'),
			('offer_received', 'Accept the offer and pay the deposit'),
			('offer_accepted', 'Upload the visa documents'),
			('visa_filed', 'A decision on the visa')
		) AS is_usual
	) origin
$$;
--> statement-breakpoint
INSERT INTO "steps"
SELECT step.* FROM "applications" a, upgraded_step(a."id", a."status", a."next_step") step
WHERE jsonb_typeof(a."next_step") = 'object';
--> statement-breakpoint
UPDATE "status_events"
SET "detail" = jsonb_build_object('settled', CASE jsonb_typeof("detail"->'ended_step')
	WHEN 'object' THEN jsonb_build_array(
		to_jsonb(upgraded_step("application_id", "from_status", "detail"->'ended_step'))
			|| jsonb_build_object('since', "detail"->'ended_step'->'since'))
	ELSE '[]' END)
WHERE "detail" ? 'ended_step';
--> statement-breakpoint
-- Last, and worked out in full before any row is written, since the function reads these events.
CREATE TEMPORARY TABLE upgraded_events AS
SELECT e."id", jsonb_build_object('step', jsonb_build_object(
	'text', e."detail"->'step'->'text', 'owner', step."owner", 'due_on', step."due_on", 'due_time', NULL,
	'state', CASE WHEN e."kind" = 'step_set' THEN 'open' WHEN e."by_id" = a."student_id" THEN 'claimed' ELSE 'done' END
)) AS "detail"
FROM "status_events" e
JOIN "applications" a ON a."id" = e."application_id",
upgraded_step(a."id", e."to_status", e."detail"->'step') step
WHERE e."detail" ? 'step';
--> statement-breakpoint
UPDATE "status_events" e SET "detail" = upgraded."detail"
FROM upgraded_events upgraded WHERE upgraded."id" = e."id";
--> statement-breakpoint
DROP TABLE upgraded_events;
--> statement-breakpoint
DROP FUNCTION upgraded_step;
--> statement-breakpoint
ALTER TABLE "applications" DROP COLUMN "next_step";
--> statement-breakpoint
-- An offer without terms for each application that has come that far, or had when it closed.
INSERT INTO "offers" ("application_id")
SELECT a."id" FROM "applications" a
WHERE a."student_id" IS NOT NULL AND CASE WHEN a."status" IN ('refused', 'withdrawn') THEN (
	SELECT e."from_status" FROM "status_events" e
	WHERE e."application_id" = a."id" AND e."kind" = 'moved' ORDER BY e."seq" DESC LIMIT 1
) ELSE a."status" END IN ('offer_received', 'offer_accepted', 'visa_filed', 'visa_granted');
