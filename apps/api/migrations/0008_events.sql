ALTER TABLE "branches" ADD COLUMN "other_names" text[] DEFAULT '{}' NOT NULL;
