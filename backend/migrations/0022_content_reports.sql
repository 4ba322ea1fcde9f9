CREATE TABLE "content_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"record_id" uuid NOT NULL,
	"revision_id" uuid NOT NULL,
	"reporter_id" uuid,
	"author_id" uuid,
	"reason" "report_reason" NOT NULL,
	"text" text NOT NULL,
	"thumbnail_base64" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "content_reports_revision_unique" UNIQUE("reporter_id","trip_id","record_id","revision_id")
);
--> statement-breakpoint
ALTER TABLE "content_reports" ADD CONSTRAINT "content_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "content_reports_expires_at_index" ON "content_reports" USING btree ("expires_at");