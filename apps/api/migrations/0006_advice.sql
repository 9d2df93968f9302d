CREATE TABLE "exchange_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"rupees" numeric NOT NULL,
	"quoted_on" date NOT NULL,
	CONSTRAINT "exchange_rates_positive" CHECK ("exchange_rates"."rupees" > 0)
);
--> statement-breakpoint
CREATE TABLE "family_budgets" (
	"student_id" uuid PRIMARY KEY NOT NULL,
	"rupees" numeric NOT NULL,
	CONSTRAINT "family_budgets_positive" CHECK ("family_budgets"."rupees" > 0)
);
--> statement-breakpoint
ALTER TABLE "shortlist_items" DROP CONSTRAINT "shortlist_items_one_each";--> statement-breakpoint
ALTER TABLE "qualifications" ADD COLUMN "english_taken_on" date;--> statement-breakpoint
ALTER TABLE "qualifications" ADD COLUMN "english_lowest_section" numeric;--> statement-breakpoint
ALTER TABLE "qualifications" ADD COLUMN "backlogs" integer;--> statement-breakpoint
ALTER TABLE "shortlist_searches" ADD COLUMN "budget_typed" text;--> statement-breakpoint
ALTER TABLE "family_budgets" ADD CONSTRAINT "family_budgets_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "eligibility_results" DROP COLUMN "criteria";--> statement-breakpoint
ALTER TABLE "eligibility_results" DROP COLUMN "notes";--> statement-breakpoint
ALTER TABLE "eligibility_results" DROP COLUMN "remedies";--> statement-breakpoint
ALTER TABLE "eligibility_results" DROP COLUMN "advice";--> statement-breakpoint
ALTER TABLE "shortlist_items" ADD CONSTRAINT "shortlist_items_one_each" UNIQUE("student_id","institute_id","target_level","field");--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_backlogs" CHECK ("qualifications"."backlogs" >= 0);

