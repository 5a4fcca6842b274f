CREATE TABLE "quota_windows" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"use_count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quota_windows_user_id_name_pk" PRIMARY KEY("user_id","name")
);
--> statement-breakpoint
CREATE INDEX "quota_windows_ends_at_index" ON "quota_windows" USING btree ("ends_at");
