ALTER TABLE "inspections" DROP CONSTRAINT "inspections_one_per_handover";--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "answer_amount_cents" integer;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "marked_by" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "revisions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "addenda" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "staff_reason" text;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "set_aside_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "recorded_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "inspections_booking_id_index" ON "inspections" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "inspections_current" ON "inspections" USING btree ("booking_id","kind") WHERE set_aside_at is null;
--> statement-breakpoint
-- Release 1 kept only the last revision, and not its author. The author of a first revision is the
-- author of its photos. After that either party may have marked a problem, so both hold the mark.
UPDATE "inspections" SET
  "revisions" = jsonb_build_array(jsonb_build_object(
    'revision', "revision",
    'photoCount', jsonb_array_length("photos"),
    'checklist', "checklist",
    'renterNotes', "renter_notes",
    'ownerNotes', "owner_notes",
    'by', CASE WHEN "revision" = 1 THEN "photos"->0->>'by' END,
    'at', to_char("updated_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))),
  "marked_by" = (
    SELECT coalesce(jsonb_object_agg(item.key, CASE
      WHEN "revision" = 1 THEN jsonb_build_array("photos"->0->>'by')
      ELSE '["renter", "owner"]'::jsonb END), '{}')
    FROM jsonb_each("checklist") item WHERE item.value = 'false');--> statement-breakpoint
UPDATE "inspections" SET "staff_reason" = history."reason"
FROM "booking_history" history
WHERE cardinality("staff_confirmed_for") > 0
  AND history."booking_id" = "inspections"."booking_id"
  AND history."status"::text = CASE "inspections"."kind" WHEN 'pickup' THEN 'active' ELSE 'returned' END;
