CREATE TABLE "issue_dismissals" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"field_revisions" jsonb,
	"issue_key" text NOT NULL,
	"excess_minutes" double precision NOT NULL,
	CONSTRAINT "issue_dismissals_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "leg_overrides" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "issue_dismissals" ADD CONSTRAINT "issue_dismissals_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;