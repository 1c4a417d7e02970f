CREATE TYPE "public"."severity" AS ENUM('urgent', 'warning', 'notice');--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "id_seeds" (
	"bucket" smallint PRIMARY KEY NOT NULL,
	"seed" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"note" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "orphaned_tokens" (
	"refresh_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"invite_id" text,
	"code_hash" text NOT NULL,
	"code_expires_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"access_hash" text NOT NULL,
	"parent_hash" text,
	"sign_in_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tokens_access_hash_unique" UNIQUE("access_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"care_code" text,
	"created_at" timestamp with time zone NOT NULL,
	"disabled_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_care_code_unique" UNIQUE("care_code")
);
--> statement-breakpoint
CREATE TABLE "agenda_rolls" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"rolled_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_occurrences" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"date" date NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"missed_at" timestamp with time zone,
	"body" jsonb NOT NULL,
	CONSTRAINT "open_occurrences_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "clinic" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"restored_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "imported_labels" (
	"set_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"product" text NOT NULL,
	"strength_count" integer NOT NULL,
	"facts" jsonb NOT NULL,
	"openings" jsonb NOT NULL,
	"sections" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "label_picture_files" (
	"name" text PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "label_pictures" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"caption" text NOT NULL,
	CONSTRAINT "label_pictures_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "label_products" (
	"product" text PRIMARY KEY NOT NULL,
	"search_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "latest_periods" (
	"patient_id" uuid NOT NULL,
	"medicine_id" uuid NOT NULL,
	"period" json NOT NULL,
	CONSTRAINT "latest_periods_patient_id_medicine_id_pk" PRIMARY KEY("patient_id","medicine_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"severity" "severity" NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"finding" jsonb NOT NULL,
	"waiting_for" uuid[] NOT NULL,
	CONSTRAINT "alerts_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "tally_reviews" (
	"patient_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"until" timestamp with time zone NOT NULL,
	CONSTRAINT "tally_reviews_patient_id_professional_id_kind_until_pk" PRIMARY KEY("patient_id","professional_id","kind","until")
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"care_team" uuid[] DEFAULT '{}' NOT NULL,
	"stamp" bigint DEFAULT 0 NOT NULL,
	"plan_stamp" bigint DEFAULT 0 NOT NULL,
	"pulled_until" bigint DEFAULT 0 NOT NULL,
	"last_sync_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "profiles_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "care_links" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "care_links_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "medicines_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "regimens" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "regimens_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "regimen_checks" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "regimen_checks_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "recommendations" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "recommendations_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "supplies" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "supplies_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "medicine_photos" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "medicine_photos_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "tasks_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "occurrences" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "occurrences_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "measurements_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "training_sessions" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "training_sessions_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "training_plans" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "training_plans_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "assignments_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "answers_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"topic" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "messages_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agenda_rolls" ADD CONSTRAINT "agenda_rolls_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_occurrences" ADD CONSTRAINT "open_occurrences_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "label_pictures" ADD CONSTRAINT "label_pictures_name_label_picture_files_name_fk" FOREIGN KEY ("name") REFERENCES "public"."label_picture_files"("name") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "latest_periods" ADD CONSTRAINT "latest_periods_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally_reviews" ADD CONSTRAINT "tally_reviews_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally_reviews" ADD CONSTRAINT "tally_reviews_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_links" ADD CONSTRAINT "care_links_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines" ADD CONSTRAINT "medicines_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "regimens" ADD CONSTRAINT "regimens_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "regimen_checks" ADD CONSTRAINT "regimen_checks_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplies" ADD CONSTRAINT "supplies_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_photos" ADD CONSTRAINT "medicine_photos_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_sessions" ADD CONSTRAINT "training_sessions_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_plans" ADD CONSTRAINT "training_plans_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "registrations_email_index" ON "registrations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_sign_in_id_index" ON "tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "agenda_rolls_rolled_at_index" ON "agenda_rolls" USING btree ("rolled_at");--> statement-breakpoint
CREATE INDEX "missed_doses" ON "open_occurrences" USING btree ("patient_id","missed_at","date") WHERE "open_occurrences"."missed_at" is not null;--> statement-breakpoint
CREATE INDEX "imported_labels_product" ON "imported_labels" USING btree ("product","strength_count");--> statement-breakpoint
CREATE INDEX "label_pictures_name" ON "label_pictures" USING btree ("name");--> statement-breakpoint
CREATE INDEX "label_products_search" ON "label_products" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "open_alerts" ON "alerts" USING btree ("patient_id","kind","severity","at" DESC NULLS FIRST,"waiting_for") WHERE "alerts"."waiting_for" <> '{}';--> statement-breakpoint
CREATE INDEX "folders_care_team_index" ON "folders" USING gin ("care_team");--> statement-breakpoint
CREATE INDEX "profiles_patient_id_stamp_index" ON "profiles" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "profiles_patient_id_at_index" ON "profiles" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "care_links_patient_id_stamp_index" ON "care_links" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "care_links_patient_id_at_index" ON "care_links" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "medicines_patient_id_stamp_index" ON "medicines" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "medicines_patient_id_at_index" ON "medicines" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "regimens_patient_id_stamp_index" ON "regimens" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "regimens_patient_id_at_index" ON "regimens" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "regimen_checks_patient_id_stamp_index" ON "regimen_checks" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "regimen_checks_patient_id_at_index" ON "regimen_checks" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "recommendations_patient_id_stamp_index" ON "recommendations" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "recommendations_patient_id_at_index" ON "recommendations" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "supplies_patient_id_stamp_index" ON "supplies" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "supplies_patient_id_at_index" ON "supplies" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "medicine_photos_patient_id_stamp_index" ON "medicine_photos" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "medicine_photos_patient_id_at_index" ON "medicine_photos" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "tasks_patient_id_stamp_index" ON "tasks" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "tasks_patient_id_at_index" ON "tasks" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "occurrences_patient_id_stamp_index" ON "occurrences" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "occurrences_patient_id_at_index" ON "occurrences" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "measurements_patient_id_stamp_index" ON "measurements" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "measurements_patient_id_at_index" ON "measurements" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "training_sessions_patient_id_stamp_index" ON "training_sessions" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "training_sessions_patient_id_at_index" ON "training_sessions" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "training_plans_patient_id_stamp_index" ON "training_plans" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "training_plans_patient_id_at_index" ON "training_plans" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "assignments_patient_id_stamp_index" ON "assignments" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "assignments_patient_id_at_index" ON "assignments" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "answers_patient_id_stamp_index" ON "answers" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "answers_patient_id_at_index" ON "answers" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "messages_patient_id_stamp_index" ON "messages" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "messages_patient_id_at_index" ON "messages" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "unread_messages" ON "messages" USING btree ("topic","patient_id") WHERE "messages"."body"->>'readAt' IS NULL;