ALTER TABLE "profiles" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "care_links" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "medicines" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "regimens" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "regimen_checks" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "recommendations" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "supplies" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "medicine_photos" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "tasks" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "occurrences" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "measurements" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "training_sessions" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "training_plans" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "assignments" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "answers" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
ALTER TABLE "messages" RENAME COLUMN "topic" TO "group_key";
