CREATE TYPE "public"."change_set_source" AS ENUM('user', 'guide');--> statement-breakpoint
CREATE TYPE "public"."change_set_status" AS ENUM('applied', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('activity', 'meal', 'transport', 'flight', 'lodging', 'other');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('pending', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'editor', 'viewer');--> statement-breakpoint
CREATE TYPE "public"."pace" AS ENUM('relaxed', 'normal', 'packed');--> statement-breakpoint
CREATE TYPE "public"."removal_reason" AS ENUM('trip_deleted', 'member_removed', 'member_left');--> statement-breakpoint
CREATE TYPE "public"."auth_provider" AS ENUM('apple', 'google', 'email');--> statement-breakpoint
CREATE TABLE "change_sets" (
	"trip_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"source" "change_set_source",
	"ops" json,
	"applied_at" timestamp with time zone,
	"undone_change_set_id" uuid,
	"status" "change_set_status" NOT NULL,
	"error_code" text,
	"conflicts" json NOT NULL,
	"previous_records" json NOT NULL,
	CONSTRAINT "change_sets_trip_id_author_id_id_pk" PRIMARY KEY("trip_id","author_id","id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"mime" text NOT NULL,
	"file_name" text NOT NULL,
	"event_id" uuid,
	"author_id" uuid NOT NULL,
	"storage_key" text,
	"was_shared" boolean NOT NULL,
	CONSTRAINT "attachments_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"event_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"confirmation_code" text NOT NULL,
	"seat" text,
	"check_in_time" timestamp with time zone,
	"check_out_time" timestamp with time zone,
	"source_file_id" uuid,
	"booked_date" date,
	CONSTRAINT "bookings_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"event_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "comments_trip_id_id_pk" PRIMARY KEY("trip_id","id"),
	CONSTRAINT "comments_text_length" CHECK (char_length("comments"."text") BETWEEN 1 AND 1000)
);
--> statement-breakpoint
CREATE TABLE "days" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"date" date NOT NULL,
	"index" integer NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "days_trip_id_id_pk" PRIMARY KEY("trip_id","id"),
	CONSTRAINT "days_index_range" CHECK ("days"."index" BETWEEN 0 AND 59)
);
--> statement-breakpoint
CREATE TABLE "events" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"day_id" uuid NOT NULL,
	"type" "event_type" NOT NULL,
	"title" text NOT NULL,
	"start_time" time,
	"duration_min" integer NOT NULL,
	"place_id" uuid,
	"end_place_id" uuid,
	"start_timezone" text,
	"end_timezone" text,
	"night_count" integer,
	"note" text NOT NULL,
	"reminder_offset_min" integer,
	"sort_order" integer NOT NULL,
	CONSTRAINT "events_trip_id_id_pk" PRIMARY KEY("trip_id","id"),
	CONSTRAINT "events_title_length" CHECK (char_length("events"."title") BETWEEN 1 AND 120),
	CONSTRAINT "events_duration_range" CHECK ("events"."duration_min" BETWEEN 0 AND 1440)
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"amount_minor" bigint NOT NULL,
	"category" text NOT NULL,
	"day_id" uuid,
	"note" text NOT NULL,
	"original_amount_minor" bigint,
	"original_currency" text,
	"exchange_rate" double precision,
	"paid_by_member_id" uuid,
	"split_member_ids" uuid[] NOT NULL,
	CONSTRAINT "expenses_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "packing_items" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"text" text NOT NULL,
	"category" text NOT NULL,
	"checked" boolean NOT NULL,
	CONSTRAINT "packing_items_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"caption" text NOT NULL,
	"storage_key" text,
	CONSTRAINT "photos_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_members" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"user_id" uuid,
	"invite_email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "member_role" NOT NULL,
	"status" "member_status" NOT NULL,
	CONSTRAINT "trip_members_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_places" (
	"trip_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"provider_place_id" text,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"opening_hours" jsonb,
	"saved_by_user" boolean NOT NULL,
	"category" text,
	"timezone" text,
	CONSTRAINT "trip_places_trip_id_id_pk" PRIMARY KEY("trip_id","id"),
	CONSTRAINT "trip_places_coordinate_range" CHECK (abs("trip_places"."lat") <= 90 AND abs("trip_places"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "trip_removals" (
	"user_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"reason" "removal_reason" NOT NULL,
	CONSTRAINT "trip_removals_user_id_trip_id_pk" PRIMARY KEY("user_id","trip_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"revision_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"destination" text NOT NULL,
	"description" text NOT NULL,
	"destination_lat" double precision,
	"destination_lng" double precision,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"timezone" text NOT NULL,
	"travellers" integer NOT NULL,
	"pace" "pace" NOT NULL,
	"interests" text[] NOT NULL,
	"currency" text NOT NULL,
	"budget_limit_minor" bigint,
	"cover_photo_id" uuid,
	CONSTRAINT "trips_title_length" CHECK (char_length("trips"."title") BETWEEN 1 AND 80),
	CONSTRAINT "trips_day_count" CHECK ("trips"."end_date" - "trips"."start_date" BETWEEN 0 AND 59),
	CONSTRAINT "trips_travellers_range" CHECK ("trips"."travellers" BETWEEN 1 AND 20)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" "auth_provider" NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_trip_id_event_id_events_trip_id_id_fk" FOREIGN KEY ("trip_id","event_id") REFERENCES "public"."events"("trip_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trip_id_event_id_events_trip_id_id_fk" FOREIGN KEY ("trip_id","event_id") REFERENCES "public"."events"("trip_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_trip_id_event_id_events_trip_id_id_fk" FOREIGN KEY ("trip_id","event_id") REFERENCES "public"."events"("trip_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days" ADD CONSTRAINT "days_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_trip_id_day_id_days_trip_id_id_fk" FOREIGN KEY ("trip_id","day_id") REFERENCES "public"."days"("trip_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_trip_id_place_id_trip_places_trip_id_id_fk" FOREIGN KEY ("trip_id","place_id") REFERENCES "public"."trip_places"("trip_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_trip_id_end_place_id_trip_places_trip_id_id_fk" FOREIGN KEY ("trip_id","end_place_id") REFERENCES "public"."trip_places"("trip_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packing_items" ADD CONSTRAINT "packing_items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_members" ADD CONSTRAINT "trip_members_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_places" ADD CONSTRAINT "trip_places_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_removals" ADD CONSTRAINT "trip_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "trip_members_user_id_trip_id_index" ON "trip_members" USING btree ("user_id","trip_id") WHERE "trip_members"."status" = 'active';--> statement-breakpoint
CREATE INDEX "trip_removals_trip_id_index" ON "trip_removals" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trips_owner_id_index" ON "trips" USING btree ("owner_id");