CREATE TABLE "named_travellers" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"hidden_at" timestamp with time zone,
	"is_erased" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"field_revisions" jsonb,
	"name" text NOT NULL,
	"claimed_by_member_id" uuid,
	"is_removed" boolean NOT NULL,
	CONSTRAINT "named_travellers_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "split_method" text DEFAULT 'equal' NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "split_weights" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "settlement_kind" text;--> statement-breakpoint
ALTER TABLE "named_travellers" ADD CONSTRAINT "named_travellers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;