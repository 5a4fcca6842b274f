CREATE TABLE "empty_searches" (
	"week_start" date NOT NULL,
	"city" text NOT NULL,
	"search_count" integer NOT NULL,
	CONSTRAINT "empty_searches_week_start_city_pk" PRIMARY KEY("week_start","city")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "successor_id" uuid;--> statement-breakpoint
CREATE INDEX "users_by_successor" ON "users" USING btree ("successor_id") WHERE successor_id is not null;--> statement-breakpoint
CREATE INDEX "booking_history_request_ends" ON "booking_history" USING btree ("at") WHERE event in ('accept', 'decline', 'expire');--> statement-breakpoint
CREATE INDEX "claims_by_pair" ON "claims" USING btree ("renter_id","owner_id");--> statement-breakpoint
CREATE INDEX "listings_by_vin" ON "listings" USING btree ("vin") WHERE vin <> '';
