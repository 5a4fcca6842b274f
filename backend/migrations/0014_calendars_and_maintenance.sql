CREATE TYPE "public"."service_kind" AS ENUM('registration', 'tires', 'bearings', 'brakes', 'lights', 'repair', 'other');--> statement-breakpoint
ALTER TYPE "public"."notification_kind" ADD VALUE 'calendar' BEFORE 'payout';--> statement-breakpoint
ALTER TYPE "public"."notification_kind" ADD VALUE 'maintenance' BEFORE 'payout';--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"last_read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "calendar_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"url" text NOT NULL,
	"days" date[] DEFAULT '{}' NOT NULL,
	"clash_days" date[] DEFAULT '{}' NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL,
	"next_sync_at" timestamp (3) with time zone NOT NULL,
	"failure_code" text,
	"failing_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "maintenance_reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" "service_kind" NOT NULL,
	"due_on" date NOT NULL,
	"remind_at" timestamp (3) with time zone NOT NULL,
	"is_notified" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" "service_kind" NOT NULL,
	"description" text NOT NULL,
	"cost_cents" integer,
	"done_on" date,
	"booking_id" uuid,
	"check_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocked_dates" ADD COLUMN "is_imported" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "blocked_dates" ADD COLUMN "note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD CONSTRAINT "calendar_imports_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD CONSTRAINT "calendar_imports_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_reminders" ADD CONSTRAINT "maintenance_reminders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_reminders" ADD CONSTRAINT "maintenance_reminders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_items" ADD CONSTRAINT "service_items_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_items" ADD CONSTRAINT "service_items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_items" ADD CONSTRAINT "service_items_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calendar_imports_listing_id_index" ON "calendar_imports" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "calendar_imports_next_sync_at_index" ON "calendar_imports" USING btree ("next_sync_at");--> statement-breakpoint
CREATE INDEX "calendar_imports_failing" ON "calendar_imports" USING btree ("owner_id") WHERE failure_code is not null;--> statement-breakpoint
CREATE INDEX "calendar_imports_clashing" ON "calendar_imports" USING btree ("owner_id") WHERE clash_days <> '{}';--> statement-breakpoint
CREATE UNIQUE INDEX "maintenance_reminders_listing_id_kind_index" ON "maintenance_reminders" USING btree ("listing_id","kind");--> statement-breakpoint
CREATE INDEX "maintenance_reminders_owner_id_remind_at_index" ON "maintenance_reminders" USING btree ("owner_id","remind_at");--> statement-breakpoint
CREATE INDEX "maintenance_reminders_unnotified" ON "maintenance_reminders" USING btree ("remind_at") WHERE not is_notified;--> statement-breakpoint
CREATE INDEX "service_items_log" ON "service_items" USING btree ("listing_id",coalesce(done_on, '2099-12-31'),"created_at","id");--> statement-breakpoint
CREATE INDEX "service_items_listing_id_done_on_index" ON "service_items" USING btree ("listing_id","done_on");--> statement-breakpoint
CREATE INDEX "service_items_owner_id_done_on_index" ON "service_items" USING btree ("owner_id","done_on");--> statement-breakpoint
CREATE UNIQUE INDEX "service_items_booking_id_check_id_index" ON "service_items" USING btree ("booking_id","check_id");
