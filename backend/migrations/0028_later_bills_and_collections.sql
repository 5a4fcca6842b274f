DROP INDEX "bills_booking_id_index";--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "seq" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "due_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "bills" SET "due_at" = "bookings"."due_at" FROM "bookings" WHERE "bookings"."id" = "bills"."booking_id";--> statement-breakpoint
ALTER TABLE "bills" ALTER COLUMN "due_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "collection_failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "earlier_late_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "return_denied_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "upheld_items" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "collection_failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "earlier_late_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "return_notice_email" text;--> statement-breakpoint
CREATE INDEX "bills_booking_id_seq_index" ON "bills" USING btree ("booking_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "bills_one_per_return" ON "bills" USING btree ("booking_id") WHERE return_denied_at is null;--> statement-breakpoint
-- A bill's payments had its booking as their subject.
UPDATE "charges" SET "subject_id" = "bills"."id" FROM "bills"
WHERE "charges"."purpose"::text = 'bill' AND "bills"."booking_id" = "charges"."booking_id";--> statement-breakpoint
UPDATE "payment_operations" SET "subject_id" = "bills"."id" FROM "bills"
WHERE "payment_operations"."purpose"::text = 'bill' AND "bills"."booking_id" = "payment_operations"."booking_id";--> statement-breakpoint
-- A decided bill's line items hold what the agent upheld.
UPDATE "bills" SET "upheld_items" = jsonb_build_object(
  'lateDays', coalesce(jsonb_path_query_first("line_items", '$[*] ? (@.code == "rent").quantity'), '0'),
  'fees', (
    SELECT coalesce(jsonb_agg("fee" - 'photoIds'), '[]') FROM jsonb_array_elements("fees") AS "fee"
    WHERE "line_items" @> jsonb_build_array(jsonb_build_object('code', 'fee', 'label', "fee" -> 'name'))))
WHERE "decided_at" IS NOT NULL;--> statement-breakpoint
-- Bills that outlived an "It isn't back".
UPDATE "bills" SET "return_denied_at" = (
  SELECT min("set_aside_at") FROM "inspections"
  WHERE "inspections"."booking_id" = "bills"."booking_id" AND "set_aside_at" > "bills"."created_at");--> statement-breakpoint
UPDATE "bookings" SET "earlier_late_days" = coalesce(("upheld_items" ->> 'lateDays')::integer, "bills"."late_days")
FROM "bills"
WHERE "bills"."booking_id" = "bookings"."id" AND "bills"."return_denied_at" IS NOT NULL AND "bills"."status" <> 'dismissed';--> statement-breakpoint
UPDATE "bookings" SET "late_days" = CASE WHEN "claim_by" IS NULL THEN 0 ELSE greatest(0, "late_days" - "earlier_late_days") END
WHERE "id" IN (SELECT "booking_id" FROM "bills" WHERE "return_denied_at" IS NOT NULL);
