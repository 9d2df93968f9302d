CREATE TABLE "exchange_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"rupees" numeric NOT NULL,
	"quoted_on" date NOT NULL,
	CONSTRAINT "exchange_rates_positive" CHECK ("exchange_rates"."rupees" > 0)
);
