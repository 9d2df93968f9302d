ALTER TABLE "messages" ADD COLUMN "student_tally" integer;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reply_to_seq" integer;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "unanswered_seq" integer;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "student_tally" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "messages" SET "student_tally" = counted.tally
FROM (
	SELECT "id", count(*) FILTER (WHERE "sender_id" = "student_id") OVER (PARTITION BY "student_id" ORDER BY "seq") AS tally
	FROM "messages"
) counted
WHERE counted."id" = "messages"."id";--> statement-breakpoint
UPDATE "threads" SET "student_tally" = counted.tally, "unanswered_seq" = nullif(counted.answered, "last_seq") + 1
FROM (
	SELECT "student_id", count(*) FILTER (WHERE "sender_id" = "student_id") AS tally,
		coalesce(max("seq") FILTER (WHERE "sender_id" <> "student_id"), 0) AS answered
	FROM "messages" GROUP BY "student_id"
) counted
WHERE counted."student_id" = "threads"."student_id";--> statement-breakpoint
ALTER TABLE "messages" ALTER COLUMN "student_tally" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "threads" DROP COLUMN "unanswered_since";--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_quote_is_earlier" CHECK ("messages"."reply_to_seq" between 1 and "messages"."seq" - 1);--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_unanswered_exists" CHECK ("threads"."unanswered_seq" between 1 and "threads"."last_seq");
