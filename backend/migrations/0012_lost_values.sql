CREATE TABLE "lost_values" (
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
	"kind" text NOT NULL,
	"record_entity" text NOT NULL,
	"record_id" uuid NOT NULL,
	"lost_values" jsonb NOT NULL,
	"kept_values" jsonb,
	"winner_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "lost_values_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "days" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "settlement_index" integer;--> statement-breakpoint
ALTER TABLE "packing_items" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "trip_members" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "field_revisions" jsonb;--> statement-breakpoint
ALTER TABLE "lost_values" ADD CONSTRAINT "lost_values_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;