ALTER TABLE "bookings" ADD COLUMN "delivery_address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "delivery_area" jsonb;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "extras" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "delivery" jsonb;--> statement-breakpoint
CREATE INDEX "listings_delivery" ON "listings" USING gist ("pos",cube_enlarge(pos, (delivery ->> 'radiusMi')::float8 / 3958.8 + 1e-6, 3),"type","hitch") WHERE status = 'active' and delivery is not null;
