ALTER TABLE "tickets" ADD COLUMN "is_urgent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "tickets_queue" ON "tickets" USING btree ("status",((not is_urgent)::int),"since","number");
