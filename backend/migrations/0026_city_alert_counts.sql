CREATE TABLE "city_alert_counts" (
	"city" text PRIMARY KEY NOT NULL,
	"user_count" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "city_alert_counts_ranking" ON "city_alert_counts" USING btree ((-user_count),"city");--> statement-breakpoint
-- The argument is 1 or -1. The order prevents a deadlock between statements that span cities.
CREATE FUNCTION count_city_alerts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO public.city_alert_counts AS counts (city, user_count)
    SELECT city, count(*) * TG_ARGV[0]::integer FROM changed GROUP BY city ORDER BY city
    ON CONFLICT (city) DO UPDATE SET user_count = counts.user_count + excluded.user_count;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER city_alerts_count_inserts AFTER INSERT ON city_alerts
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_city_alerts('1');
--> statement-breakpoint
CREATE TRIGGER city_alerts_count_deletes AFTER DELETE ON city_alerts
  REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_city_alerts('-1');
--> statement-breakpoint
INSERT INTO city_alert_counts (city, user_count) SELECT city, count(*) FROM city_alerts GROUP BY city;
