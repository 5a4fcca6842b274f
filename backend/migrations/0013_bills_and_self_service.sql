CREATE TYPE "public"."bill_review_cause" AS ENUM('disputed', 'high_fees', 'late_days', 'no_card');--> statement-breakpoint
CREATE TYPE "public"."bill_status" AS ENUM('sent', 'in_review', 'charging', 'balance', 'paid', 'dismissed');--> statement-breakpoint
ALTER TYPE "public"."notification_kind" ADD VALUE 'bill' BEFORE 'claim';--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"renter_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "bill_status" DEFAULT 'sent' NOT NULL,
	"late_days" integer NOT NULL,
	"fees" jsonb NOT NULL,
	"billed_cents" integer NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"max_late_days" integer NOT NULL,
	"recorded_at" timestamp (3) with time zone,
	"recorded_late_days" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"line_items" jsonb NOT NULL,
	"total_cents" integer NOT NULL,
	"charge_id" uuid,
	"dispute_reason" text,
	"dispute_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"disputed_at" timestamp (3) with time zone,
	"review_cause" "bill_review_cause",
	"escalated_at" timestamp (3) with time zone,
	"decision_reason" text,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "self_service" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "access_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "fees" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "access_code_opened_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "auto_confirm_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "late_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "return_confirmed_for_owner" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "auto_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "fees" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "self_service" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "access_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_renter_id_users_id_fk" FOREIGN KEY ("renter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "bills_booking_id_index" ON "bills" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "bills_unanswered" ON "bills" USING btree ("respond_by") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "bills_in_review" ON "bills" USING btree ("escalated_at","id") WHERE status = 'in_review';--> statement-breakpoint
CREATE INDEX "bills_open_by_renter" ON "bills" USING btree ("renter_id") WHERE status in ('sent', 'in_review', 'charging');--> statement-breakpoint
CREATE INDEX "bills_open_by_owner" ON "bills" USING btree ("owner_id") WHERE status in ('sent', 'in_review', 'charging');--> statement-breakpoint
CREATE INDEX "bookings_to_confirm" ON "bookings" USING btree ("auto_confirm_at") WHERE auto_confirm_at is not null;
--> statement-breakpoint
-- Stored returns get their late days. Those that an agent confirmed for the owner can be denied.
UPDATE bookings SET
  return_confirmed_for_owner = 'owner' = ANY (i.staff_confirmed_for),
  late_days = CASE WHEN i.created_at < due_at + interval '1 hour' THEN 0 ELSE ceil(extract(epoch FROM
    (i.created_at AT TIME ZONE time_zone) - (due_at AT TIME ZONE time_zone)) / 86400) END
FROM inspections i
WHERE i.booking_id = bookings.id AND i.kind = 'return' AND i.set_aside_at IS NULL
  AND claim_by IS NOT NULL AND status IN ('returned', 'disputed');
