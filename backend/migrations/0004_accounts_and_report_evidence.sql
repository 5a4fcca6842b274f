ALTER TYPE "public"."photo_purpose" ADD VALUE 'report';--> statement-breakpoint
CREATE TABLE "retained_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "id_expires_on" date;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "id_renewal_status" "id_status" DEFAULT 'none' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "tow_vehicle" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "snapshot" jsonb;--> statement-breakpoint
ALTER TABLE "id_checks" ADD COLUMN "listing_id" uuid;--> statement-breakpoint
ALTER TABLE "id_checks" ADD COLUMN "start_date" date;--> statement-breakpoint
ALTER TABLE "id_checks" ADD COLUMN "end_date" date;--> statement-breakpoint
ALTER TABLE "id_checks" ADD COLUMN "expires_on" date;--> statement-breakpoint
ALTER TABLE "id_checks" ADD COLUMN "is_adult" boolean;--> statement-breakpoint
ALTER TABLE "retained_messages" ADD CONSTRAINT "retained_messages_id_messages_id_fk" FOREIGN KEY ("id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_messages" ADD CONSTRAINT "retained_messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "retained_messages_conversation_id_index" ON "retained_messages" USING btree ("conversation_id");--> statement-breakpoint
ALTER TABLE "id_checks" ADD CONSTRAINT "id_checks_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_conversation_id_index" ON "reports" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "reports_with_evidence" ON "reports" USING btree ("resolved_at") WHERE snapshot is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_number_index" ON "tickets" USING btree ("number");--> statement-breakpoint
CREATE INDEX "id_checks_by_pickup" ON "id_checks" USING btree (coalesce(start_date, '2099-12-31'),"submitted_at","id") WHERE status = 'pending';
--> statement-breakpoint
-- The hash now also marks a deleted account that is only blocked.
UPDATE "users" SET "google_sub" = replace("google_sub", 'suspended:', 'deleted:')
WHERE "deleted_at" IS NOT NULL AND "google_sub" LIKE 'suspended:%';--> statement-breakpoint
-- Deletion used to erase a suspension's reason. Every account that inherited the suspension shares
-- its time with the account that the audit entry names.
UPDATE "users" SET "suspension_reason" = "original"."note"
FROM (
	SELECT DISTINCT ON ("users"."id") "users"."suspended_at", "audit_entries"."note"
	FROM "users" JOIN "audit_entries" ON "audit_entries"."user_id" = "users"."id"
	WHERE "users"."deleted_at" IS NOT NULL AND "audit_entries"."action" = 'account_suspended'
	ORDER BY "users"."id", "audit_entries"."id" DESC
) AS "original"
WHERE "users"."suspended_at" = "original"."suspended_at" AND "users"."suspension_reason" IS NULL;
