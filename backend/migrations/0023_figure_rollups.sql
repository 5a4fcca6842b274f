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
CREATE INDEX "listings_cities" ON "listings" USING btree ("approx_city","type","id") WHERE status = 'active';--> statement-breakpoint
-- Transfers to and from the gateway are in no figure.
CREATE FUNCTION queue_ledger_facts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO public.pending_facts (ledger_seq)
    SELECT seq FROM inserted WHERE event NOT IN ('capture', 'refund', 'payout', 'payout_return');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_queue_facts AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION queue_ledger_facts();
--> statement-breakpoint
CREATE FUNCTION queue_history_facts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO public.pending_facts (history_seq)
    SELECT seq FROM inserted WHERE event IN ('accept', 'decline', 'expire');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER booking_history_queue_facts AFTER INSERT ON booking_history
  REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION queue_history_facts();
--> statement-breakpoint
CREATE FUNCTION queue_search_fact() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO public.pending_facts (week_start, city, search_count)
    VALUES (coalesce(NEW.week_start, OLD.week_start), coalesce(NEW.city, OLD.city),
      coalesce(NEW.search_count, 0) - coalesce(OLD.search_count, 0));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER empty_searches_queue_fact AFTER INSERT OR UPDATE OR DELETE ON empty_searches
  FOR EACH ROW EXECUTE FUNCTION queue_search_fact();
--> statement-breakpoint
INSERT INTO pending_facts (ledger_seq)
  SELECT seq FROM ledger_entries
  WHERE event NOT IN ('capture', 'refund', 'payout', 'payout_return') ORDER BY seq;
--> statement-breakpoint
INSERT INTO pending_facts (history_seq)
  SELECT seq FROM booking_history WHERE event IN ('accept', 'decline', 'expire') ORDER BY seq;
--> statement-breakpoint
INSERT INTO pending_facts (week_start, city, search_count)
  SELECT week_start, city, search_count FROM empty_searches ORDER BY week_start;
