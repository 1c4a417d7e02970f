CREATE TABLE "alert_checks" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone
);
--> statement-breakpoint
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
DELETE FROM "tally_reviews" WHERE "kind" = 'missed-doses';
