CREATE TABLE "tax_rates" (
	"state" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"rate_percent" numeric(5, 3) NOT NULL,
	"includes_fees" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "week_price_cents" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "month_price_cents" integer;
