DROP INDEX "bills_booking_id_index";--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "seq" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "due_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "collection_failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "earlier_late_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "return_denied_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "upheld_items" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "collection_failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "earlier_late_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "return_notice_email" text;--> statement-breakpoint
CREATE INDEX "bills_booking_id_seq_index" ON "bills" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "bills_one_per_return" ON "bills" USING btree ("booking_id") WHERE return_denied_at is null;