ALTER TABLE "listings" ADD COLUMN "picked_city" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "state" text;--> statement-breakpoint
CREATE INDEX "listings_without_state" ON "listings" USING btree ("id") WHERE state is null and lat is not null;
