CREATE TABLE "city_alert_counts" (
	"city" text PRIMARY KEY NOT NULL,
	"user_count" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "city_alert_counts_ranking" ON "city_alert_counts" USING btree ((-user_count),"city");