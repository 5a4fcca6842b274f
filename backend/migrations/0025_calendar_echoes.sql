ALTER TABLE "calendar_imports" ADD COLUMN "clashes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD COLUMN "echoes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_imports" ADD COLUMN "echo_title_hashes" text[] DEFAULT '{}' NOT NULL;