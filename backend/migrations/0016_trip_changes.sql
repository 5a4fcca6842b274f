CREATE TYPE "public"."change_status" AS ENUM('requested', 'accepted', 'declined', 'withdrawn', 'expired', 'unpaid');--> statement-breakpoint
CREATE TABLE "trip_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"booking_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "change_status" NOT NULL,
	"cause" text,
	"reason" text DEFAULT '' NOT NULL,
	"is_instant" boolean NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"days" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"previous" jsonb NOT NULL,
	"difference_cents" integer NOT NULL,
	"payout_difference_cents" integer NOT NULL,
	"charge_id" uuid,
	"capture_id" uuid,
	"capture_started_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "open_change_id" uuid;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "changed_late_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD CONSTRAINT "trip_changes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD CONSTRAINT "trip_changes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD CONSTRAINT "trip_changes_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trip_changes_booking_id_seq_index" ON "trip_changes" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "trip_changes_one_open" ON "trip_changes" USING btree ("booking_id") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "trip_changes_open_by_owner" ON "trip_changes" USING btree ("owner_id") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "trip_changes_to_expire" ON "trip_changes" USING btree ("respond_by") WHERE status = 'requested';
