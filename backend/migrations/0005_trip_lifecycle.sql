CREATE TYPE "public"."loss_cause" AS ENUM('never_returned', 'wreck', 'theft');--> statement-breakpoint
DROP INDEX "claims_booking_id_index";--> statement-breakpoint
DROP INDEX "claims_open";--> statement-breakpoint
ALTER TABLE "booking_history" ADD COLUMN "event" text;--> statement-breakpoint
ALTER TABLE "booking_history" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "renter_recorded_pickup" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "owner_recorded_pickup" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "pickup_denied_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "pickup_denial_conversation_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "return_recorded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "loss_cause" "loss_cause";--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "late_fee_waived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "takedown_reason" text;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "withdrawn_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "claims_by_booking" ON "claims" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_per_booking" ON "claims" USING btree ("booking_id") WHERE withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "claims_open" ON "claims" USING btree ("created_at","id") WHERE decided_at is null and withdrawn_at is null;
--> statement-breakpoint

-- An agent's claim could only be for a trailer that never came back.
UPDATE bookings SET loss_cause = 'never_returned'
FROM claims WHERE claims.booking_id = bookings.id AND claims.reporter = 'staff';--> statement-breakpoint

UPDATE bookings SET
  renter_recorded_pickup = i.renter_confirmed_at IS NOT NULL OR i.renter_notes <> '' OR i.photos @> '[{"by": "renter"}]',
  owner_recorded_pickup = i.owner_confirmed_at IS NOT NULL OR i.owner_notes <> '' OR i.photos @> '[{"by": "owner"}]'
FROM inspections i WHERE i.booking_id = bookings.id AND i.kind = 'pickup';--> statement-breakpoint

UPDATE bookings SET return_recorded_at = i.created_at
FROM inspections i WHERE i.booking_id = bookings.id AND i.kind = 'return';--> statement-breakpoint

UPDATE bookings b SET pickup_notes = l.pickup_notes
FROM listings l
WHERE l.id = b.listing_id AND b.status IN ('requested', 'accepted', 'active')
  AND l.pickup_notes <> b.pickup_notes AND l.address = b.address
  AND CASE WHEN l.address = '' THEN l.lat = b.lat AND l.lng = b.lng ELSE l.approx_city = b.approx_city END;--> statement-breakpoint

UPDATE booking_history h SET
  event = CASE h.status
    WHEN 'requested' THEN 'request'
    WHEN 'accepted' THEN 'accept'
    WHEN 'declined' THEN 'decline'
    WHEN 'expired' THEN 'expire'
    WHEN 'cancelled' THEN 'cancel'
    WHEN 'active' THEN 'pickup'
    WHEN 'returned' THEN 'return'
    WHEN 'disputed' THEN CASE h.actor WHEN 'staff' THEN 'escalate' ELSE 'claim' END
    WHEN 'completed' THEN CASE h.actor WHEN 'staff' THEN 'resolve' ELSE 'complete' END
  END,
  cause = CASE
    WHEN h.status = 'expired' AND b.capture_failed THEN 'capture_failed'
    WHEN h.status = 'declined' AND h.actor = 'system' THEN CASE h.reason
      WHEN 'These dates went to another request.' THEN 'dates_taken'
      WHEN 'The host removed this listing.' THEN 'listing_removed'
      WHEN 'This trailer is no longer listed.' THEN 'listing_unavailable'
      WHEN 'Towfolk can’t go ahead with this request.' THEN 'account_unavailable'
    END
    WHEN h.status = 'cancelled' AND h.actor = 'renter' AND b.accepted_at IS NOT NULL
      AND h.at >= b.starts_at - interval '48 hours' THEN 'late'
    WHEN h.status IN ('disputed', 'completed') THEN b.loss_cause::text
  END
FROM bookings b WHERE b.id = h.booking_id;--> statement-breakpoint

ALTER TABLE "booking_history" ALTER COLUMN "event" SET NOT NULL;
