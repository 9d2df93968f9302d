ALTER TABLE "documents" DROP CONSTRAINT "documents_replaces_id_unique";--> statement-breakpoint
ALTER TABLE "documents" ALTER COLUMN "file_key" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "added_by_staff" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "settled_as" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "settled_by" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "settled_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "retracted_by" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "retracted_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_settled_by_profiles_id_fk" FOREIGN KEY ("settled_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_retracted_by_profiles_id_fk" FOREIGN KEY ("retracted_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "documents_one_successor" ON "documents" USING btree ("replaces_id") WHERE "documents"."retracted_at" is null;--> statement-breakpoint
CREATE INDEX "documents_by_replaced" ON "documents" USING btree ("replaces_id") WHERE "documents"."replaces_id" is not null;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_settled_as" CHECK ("documents"."settled_as" in ('completed', 'not_needed'));--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_settlement" CHECK (("documents"."settled_at" is null) = ("documents"."settled_as" is null)
        and ("documents"."settled_at" is null or "documents"."status" = 'rejected'));--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_retraction" CHECK (("documents"."retracted_at" is null) = ("documents"."file_key" is not null)
        and ("documents"."retracted_at" is null or "documents"."added_by_staff"));
