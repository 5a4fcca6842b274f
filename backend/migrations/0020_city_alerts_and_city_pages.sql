ALTER TYPE "public"."notification_kind" ADD VALUE 'city_alert' BEFORE 'payment';--> statement-breakpoint
CREATE TABLE "city_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "city_alerts" ADD CONSTRAINT "city_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "city_alerts_user_id_city_index" ON "city_alerts" USING btree ("user_id","city");--> statement-breakpoint
CREATE INDEX "city_alerts_lat_lng_index" ON "city_alerts" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "listings_cities" ON "listings" USING btree ("state","approx_city","type") WHERE status = 'active';
