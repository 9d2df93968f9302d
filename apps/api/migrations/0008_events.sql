ALTER TABLE "branches" ADD COLUMN "other_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "batch_enrolments" ADD COLUMN "dismissed" boolean DEFAULT false NOT NULL;
