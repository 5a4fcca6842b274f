CREATE TABLE "receipts" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"renter_id" uuid NOT NULL,
	"seq" bigserial NOT NULL,
	"company_name" text DEFAULT '' NOT NULL,
	"job_reference" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "unreceipted_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_renter_id_users_id_fk" FOREIGN KEY ("renter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "receipts_renter_id_index" ON "receipts" USING btree ("renter_id");--> statement-breakpoint
CREATE INDEX "charges_to_receipt" ON "charges" USING btree ("unreceipted_since") WHERE unreceipted_since is not null;
