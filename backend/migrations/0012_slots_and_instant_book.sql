CREATE TABLE "pending_bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"renter_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"terms" jsonb NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"change_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"is_legacy_overlap" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reservations_not_empty" CHECK (starts_at < due_at)
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "usual_reply_minutes" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_instant" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "reply_uncounted_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "blocked_dates" ADD COLUMN "change_id" uuid;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "handover_hours" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "instant_book" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pending_bookings" ADD CONSTRAINT "pending_bookings_renter_id_users_id_fk" FOREIGN KEY ("renter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_bookings" ADD CONSTRAINT "pending_bookings_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_bookings_respond_by_index" ON "pending_bookings" USING btree ("respond_by");--> statement-breakpoint
CREATE INDEX "reservations_listing_id_due_at_starts_at_index" ON "reservations" USING btree ("listing_id","due_at","starts_at");--> statement-breakpoint
CREATE INDEX "reservations_booking_id_index" ON "reservations" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "reservations_legacy_overlaps" ON "reservations" USING btree ("listing_id") WHERE is_legacy_overlap;--> statement-breakpoint
CREATE INDEX "bookings_answered_by_owner" ON "bookings" USING btree ("owner_id","created_at") WHERE not is_instant;--> statement-breakpoint
CREATE INDEX "bookings_with_uncounted_reply" ON "bookings" USING btree ("reply_uncounted_since") WHERE reply_uncounted_since is not null;--> statement-breakpoint
CREATE INDEX "bookings_cancelled_instant" ON "bookings" USING btree ("renter_id") WHERE is_instant and bookings.status = 'cancelled';--> statement-breakpoint
CREATE INDEX "listings_instant" ON "listings" USING gist ("pos","type","hitch") WHERE status = 'active' and instant_book;--> statement-breakpoint
ALTER TABLE "bookings" DROP COLUMN "handover_time";--> statement-breakpoint
-- Version 1.0.0 let a trip run past the next one's start. That part gets a row of its own.
INSERT INTO reservations (listing_id, booking_id, starts_at, due_at, is_legacy_overlap)
SELECT listing_id, id, part.*
FROM (
  SELECT id, listing_id, starts_at, due_at,
    least(due_at, lead(starts_at) OVER (PARTITION BY listing_id ORDER BY starts_at, id)) AS exclusive_until
  FROM bookings WHERE id IN (SELECT booking_id FROM blocked_dates)
) trip, LATERAL (
  VALUES (starts_at, exclusive_until, false), (exclusive_until, due_at, true)
) part (starts_at, due_at, is_legacy_overlap)
WHERE part.starts_at < part.due_at;--> statement-breakpoint
ALTER TABLE reservations ADD CONSTRAINT reservations_no_overlap
  EXCLUDE USING gist (listing_id WITH =, tstzrange(starts_at, due_at) WITH &&) WHERE (NOT is_legacy_overlap);--> statement-breakpoint
-- One ended request for each owner makes the sweep work out their usual reply time.
UPDATE bookings SET reply_uncounted_since = created_at
WHERE id IN (SELECT DISTINCT ON (owner_id) id FROM bookings WHERE status <> 'requested' ORDER BY owner_id, created_at DESC);
