CREATE TABLE "personal_packing_items" (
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
	"text" text NOT NULL,
	"category" text NOT NULL,
	"checked" boolean NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "personal_packing_items_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "place_votes" (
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
	"place_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "place_votes_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "todo_dismissals" (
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
	"todo_id" uuid NOT NULL,
	CONSTRAINT "todo_dismissals_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "todos" (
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
	"text" text NOT NULL,
	"is_done" boolean NOT NULL,
	"due_date" date,
	"assignee_member_id" uuid,
	"event_id" uuid,
	CONSTRAINT "todos_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "personal_packing_items" ADD CONSTRAINT "personal_packing_items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_votes" ADD CONSTRAINT "place_votes_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todo_dismissals" ADD CONSTRAINT "todo_dismissals_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;