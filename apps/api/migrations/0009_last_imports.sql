CREATE TABLE "last_imports" (
	"table_name" text PRIMARY KEY NOT NULL,
	"imported_at" timestamp(3) with time zone NOT NULL
);
