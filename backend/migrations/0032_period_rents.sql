CREATE TABLE "period_rents" (
	"last_week_start" date NOT NULL,
	"city" text NOT NULL,
	"rent_cents" bigint NOT NULL,
	CONSTRAINT "period_rents_last_week_start_city_pk" PRIMARY KEY("last_week_start","city")
);
--> statement-breakpoint
CREATE INDEX "period_rents_ranking" ON "period_rents" USING btree ("last_week_start",(-rent_cents),"city");--> statement-breakpoint
INSERT INTO period_rents (last_week_start, city, rent_cents)
  SELECT week_start + 7 * week_offset AS last_week_start, city, sum(rent_cents)
  FROM weekly_figures, generate_series(0, 12) week_offset
  WHERE city <> '' AND rent_cents <> 0 GROUP BY last_week_start, city;
