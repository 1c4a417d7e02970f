CREATE TABLE "folder_reads" (
	"patient_id" uuid NOT NULL,
	"day" date NOT NULL,
	"professional_id" uuid NOT NULL,
	"professional_name" text NOT NULL,
	CONSTRAINT "folder_reads_patient_id_day_professional_id_pk" PRIMARY KEY("patient_id","day","professional_id")
);
--> statement-breakpoint
CREATE TABLE "alert_mails" (
	"professional_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"until" timestamp with time zone NOT NULL,
	CONSTRAINT "alert_mails_patient_id_professional_id_pk" PRIMARY KEY("patient_id","professional_id")
);
--> statement-breakpoint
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
) AS used WHERE used.patient_id = "folders".patient_id;
