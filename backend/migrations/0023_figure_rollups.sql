CREATE TABLE "monthly_taxes" (
	"month_start" date NOT NULL,
	"rate" jsonb NOT NULL,
	"taxable_cents" bigint NOT NULL,
	"collected_cents" bigint NOT NULL,
	"refunded_cents" bigint NOT NULL,
	CONSTRAINT "monthly_taxes_month_start_rate_pk" PRIMARY KEY("month_start","rate")
);
--> statement-breakpoint
CREATE TABLE "pending_facts" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ledger_seq" bigint,
	"history_seq" bigint,
	"week_start" date,
	"city" text,
	"search_count" integer
);
--> statement-breakpoint
CREATE TABLE "weekly_figures" (
	"week_start" date NOT NULL,
	"booking_count" bigint NOT NULL,
	"rent_cents" bigint NOT NULL,
	"service_fee_cents" bigint NOT NULL,
	"coverage_cents" bigint NOT NULL,
	"claims_cents" bigint NOT NULL,
	"goodwill_cents" bigint NOT NULL,
	"revenue_cents" bigint NOT NULL,
	"tax_cents" bigint NOT NULL,
	"accepted_count" bigint NOT NULL,
	"declined_count" bigint NOT NULL,
	"expired_count" bigint NOT NULL,
	"empty_search_count" bigint NOT NULL,
	"city" text NOT NULL,
	"reply_histogram" json NOT NULL,
	CONSTRAINT "weekly_figures_week_start_city_pk" PRIMARY KEY("week_start","city")
);
--> statement-breakpoint
DROP INDEX "booking_history_request_ends";--> statement-breakpoint
DROP INDEX "ledger_entries_posted_at_index";--> statement-breakpoint
DROP INDEX "listings_cities";--> statement-breakpoint
CREATE INDEX "users_by_email" ON "users" USING btree (lower(email));--> statement-breakpoint
CREATE INDEX "listings_cities" ON "listings" USING btree ("approx_city","type","id") WHERE status = 'active';