CREATE TABLE "notices" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"reader" text NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"first_seq" integer,
	"last_seq" integer,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notices_one_per_subject" PRIMARY KEY("student_id","reader","kind","subject_id"),
	CONSTRAINT "notices_id_unique" UNIQUE("id"),
	CONSTRAINT "notices_reader" CHECK ("notices"."reader" in ('student', 'counsellor')),
	CONSTRAINT "notices_kind" CHECK ("notices"."kind" in ('application', 'document', 'visit', 'batch', 'counsellor'))
);
--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
-- What a student has not yet seen on a timeline becomes their notice of that application.
INSERT INTO "notices" ("student_id", "reader", "kind", "subject_id", "first_seq", "last_seq", "at")
SELECT a."student_id", 'student', 'application', a."id", min(e."seq"), max(e."seq"), max(e."at")
FROM "applications" a
JOIN "status_events" e ON e."application_id" = a."id"
WHERE a."student_id" IS NOT NULL AND e."seq" > a."seen_seq" AND e."by_id" IS DISTINCT FROM a."student_id"
GROUP BY a."id";
--> statement-breakpoint
ALTER TABLE "applications" DROP COLUMN "seen_seq";
