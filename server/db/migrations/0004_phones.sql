ALTER TABLE "folders" ADD COLUMN "phones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "folders" ADD COLUMN "app_outdated" boolean DEFAULT false NOT NULL;