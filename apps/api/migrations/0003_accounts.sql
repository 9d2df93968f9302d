CREATE TABLE "deleted_account_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unconfirmed_restores" (
	"at" timestamp(3) with time zone PRIMARY KEY NOT NULL
);
