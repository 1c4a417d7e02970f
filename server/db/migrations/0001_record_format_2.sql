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
ALTER TABLE "messages" RENAME COLUMN "topic" TO "group_key";--> statement-breakpoint
CREATE TABLE "medicine_reviews" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"group_key" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "medicine_reviews_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);--> statement-breakpoint
CREATE TABLE "allergies" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"group_key" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "allergies_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);--> statement-breakpoint
ALTER TABLE "medicine_reviews" ADD CONSTRAINT "medicine_reviews_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allergies" ADD CONSTRAINT "allergies_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "medicine_reviews_patient_id_stamp_index" ON "medicine_reviews" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "medicine_reviews_patient_id_at_index" ON "medicine_reviews" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "allergies_patient_id_stamp_index" ON "allergies" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "allergies_patient_id_at_index" ON "allergies" USING btree ("patient_id","at");--> statement-breakpoint
CREATE TABLE "folder_reads" (
	"patient_id" uuid NOT NULL,
	"day" date NOT NULL,
	"professional_id" uuid NOT NULL,
	"professional_name" text NOT NULL,
	CONSTRAINT "folder_reads_patient_id_day_professional_id_pk" PRIMARY KEY("patient_id","day","professional_id")
);--> statement-breakpoint
CREATE TABLE "alert_mails" (
	"professional_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"until" timestamp with time zone NOT NULL,
	CONSTRAINT "alert_mails_patient_id_professional_id_pk" PRIMARY KEY("patient_id","professional_id")
);--> statement-breakpoint
ALTER TABLE "folders" ADD COLUMN "unmailed_change_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "folders" ADD COLUMN "bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "folder_reads" ADD CONSTRAINT "folder_reads_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "folder_reads_professional_id_index" ON "folder_reads" USING btree ("professional_id");--> statement-breakpoint
UPDATE "folders" SET "bytes" = used.bytes FROM (
	SELECT patient_id, sum(bytes) AS bytes FROM (
		SELECT patient_id, bytes FROM "profiles"
		UNION ALL SELECT patient_id, bytes FROM "care_links"
		UNION ALL SELECT patient_id, bytes FROM "medicines"
		UNION ALL SELECT patient_id, bytes FROM "regimens"
		UNION ALL SELECT patient_id, bytes FROM "regimen_checks"
		UNION ALL SELECT patient_id, bytes FROM "recommendations"
		UNION ALL SELECT patient_id, bytes FROM "supplies"
		UNION ALL SELECT patient_id, bytes FROM "medicine_photos"
		UNION ALL SELECT patient_id, bytes FROM "tasks"
		UNION ALL SELECT patient_id, bytes FROM "occurrences"
		UNION ALL SELECT patient_id, bytes FROM "measurements"
		UNION ALL SELECT patient_id, bytes FROM "training_sessions"
		UNION ALL SELECT patient_id, bytes FROM "training_plans"
		UNION ALL SELECT patient_id, bytes FROM "assignments"
		UNION ALL SELECT patient_id, bytes FROM "answers"
		UNION ALL SELECT patient_id, bytes FROM "messages"
		UNION ALL SELECT patient_id, bytes FROM "medicine_reviews"
		UNION ALL SELECT patient_id, bytes FROM "allergies"
	) AS records GROUP BY patient_id
) AS used WHERE used.patient_id = "folders".patient_id;--> statement-breakpoint
ALTER TABLE "folders" ADD COLUMN "phones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "folders" ADD COLUMN "app_outdated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE "alert_checks" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone
);--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "topic" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "evidence" text[];--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "raised_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "retracted" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "reviews" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "overtaken" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tally_reviews" ADD COLUMN "reviewed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "alert_checks" ADD CONSTRAINT "alert_checks_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_by_topic" ON "alerts" USING btree ("patient_id","topic","at");--> statement-breakpoint
CREATE INDEX "unreviewed_urgent_alerts" ON "alerts" USING btree ("raised_at") WHERE severity = 'urgent' AND reviews = '[]';--> statement-breakpoint
-- Until now a review was only its professional's absence from waiting_for, so its time is not known.
UPDATE "alerts" SET "topic" = "record_id", "since" = "at",
	"evidence" = ARRAY[CASE WHEN "kind" LIKE 'training-%' OR "kind" = 'urgent-answer' THEN "kind" ELSE "id"::text END],
	"reviews" = (
		SELECT coalesce(jsonb_agg(jsonb_build_object('professionalId', "group_key", 'at', NULL)), '[]')
		FROM "care_links"
		WHERE "patient_id" = "alerts"."patient_id" AND NOT "deleted" AND "group_key"::uuid <> ALL ("alerts"."waiting_for")
	);--> statement-breakpoint
ALTER TABLE "alerts" ALTER COLUMN "topic" SET NOT NULL, ALTER COLUMN "since" SET NOT NULL, ALTER COLUMN "evidence" SET NOT NULL;--> statement-breakpoint
-- Missed doses were counted since a professional's last review. Those that anyone has reviewed become
-- an alert for each medicine and week, with their reviews. The server's first check raises the rest.
INSERT INTO "alerts" ("patient_id", "id", "topic", "record_id", "kind", "severity", "since", "at", "evidence", "finding", "reviews", "waiting_for")
SELECT "patient_id", gen_random_uuid(), 'doses/' || "task_id", "task_id", 'missed-doses', 'warning',
	min("due_at"), max("due_at"), array_agg("id"::text),
	jsonb_build_object(
		'kind', 'missed-doses', 'medicineId', "task_id", 'name', max("body"->>'title'), 'date', max("date"),
		'count', count(*), 'skipped', 0, 'reasons', '[]'::jsonb, 'inARow', false, 'unsynced', false
	),
	(SELECT jsonb_agg(jsonb_build_object('professionalId', "reviewer", 'at', NULL)) FROM unnest("reviewers") AS "reviewer"),
	ARRAY(
		SELECT "group_key"::uuid FROM "care_links"
		WHERE "patient_id" = "missed"."patient_id" AND NOT "deleted" AND "group_key"::uuid <> ALL ("reviewers")
		ORDER BY "body"->>'status' <> 'active' LIMIT 150
	)
FROM "open_occurrences" AS "missed", LATERAL (
	SELECT array_agg(DISTINCT "professional_id") AS "reviewers" FROM "tally_reviews"
	WHERE "patient_id" = "missed"."patient_id" AND "kind" = 'missed-doses' AND "until" >= "missed"."missed_at"
) AS "reviewed"
WHERE "reviewers" IS NOT NULL
GROUP BY "patient_id", "task_id", "reviewers", date_trunc('week', "date");--> statement-breakpoint
INSERT INTO "alert_checks" ("patient_id", "checked_at", "synced_at")
SELECT "patient_id", max("until"), max("until") FROM "tally_reviews" WHERE "kind" = 'missed-doses' GROUP BY "patient_id";--> statement-breakpoint
DELETE FROM "tally_reviews" WHERE "kind" = 'missed-doses';--> statement-breakpoint
CREATE TABLE "walk_tests" (
	"patient_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"at" timestamp with time zone,
	"group_key" text,
	"private_to" uuid,
	"altered_from" text,
	"bytes" integer NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "walk_tests_patient_id_id_pk" PRIMARY KEY("patient_id","id")
);--> statement-breakpoint
ALTER TABLE "walk_tests" ADD CONSTRAINT "walk_tests_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "walk_tests_patient_id_stamp_index" ON "walk_tests" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "walk_tests_patient_id_at_index" ON "walk_tests" USING btree ("patient_id","at");--> statement-breakpoint
CREATE TABLE "sent_invitations" (
	"professional_id" uuid NOT NULL,
	"email" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sent_invitations_professional_id_email_pk" PRIMARY KEY("professional_id","email")
);--> statement-breakpoint
ALTER TABLE "sent_invitations" ADD CONSTRAINT "sent_invitations_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
