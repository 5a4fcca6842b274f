ALTER TABLE "conversation_trips" ADD COLUMN "request_masked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "conversation_trips" ADD COLUMN "reason_masked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "messages_masked" ON "messages" USING btree ("conversation_id") WHERE masked;--> statement-breakpoint
ALTER TABLE "conversations" DROP COLUMN "masks_contacts";
