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
);
--> statement-breakpoint
ALTER TABLE "walk_tests" ADD CONSTRAINT "walk_tests_patient_id_folders_patient_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."folders"("patient_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "walk_tests_patient_id_stamp_index" ON "walk_tests" USING btree ("patient_id","stamp");--> statement-breakpoint
CREATE INDEX "walk_tests_patient_id_at_index" ON "walk_tests" USING btree ("patient_id","at");