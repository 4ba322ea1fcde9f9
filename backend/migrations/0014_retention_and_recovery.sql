CREATE TABLE "recovered_versions" (
	"trip_id" uuid NOT NULL,
	"epoch" text NOT NULL,
	"version" integer NOT NULL,
	"offered_by" uuid,
	CONSTRAINT "recovered_versions_trip_id_epoch_pk" PRIMARY KEY("trip_id","epoch")
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"epoch" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" DROP CONSTRAINT "comments_text_length";--> statement-breakpoint
ALTER TABLE "events" DROP CONSTRAINT "events_title_length";--> statement-breakpoint
ALTER TABLE "change_sets" ALTER COLUMN "previous_records" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "change_sets" ADD COLUMN "received_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "days" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "days" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "issue_dismissals" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "issue_dismissals" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "lost_values" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "lost_values" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "packing_items" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "packing_items" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "trip_members" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trip_members" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_members" ADD COLUMN "joined_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trip_members" ADD COLUMN "awaited_user_id" uuid;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "hidden_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "is_erased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "change_sets_received_at_index" ON "change_sets" USING btree ("received_at") WHERE "change_sets"."previous_records" is not null;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_text_length" CHECK ("comments"."is_deleted" OR char_length("comments"."text") BETWEEN 1 AND 1000);--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_title_length" CHECK ("events"."is_deleted" OR char_length("events"."title") BETWEEN 1 AND 120);--> statement-breakpoint
-- Existing tombstones, and the records that they hide, count from this upgrade.
UPDATE days SET hidden_at = now() WHERE is_deleted;--> statement-breakpoint
UPDATE trip_places SET hidden_at = now() WHERE is_deleted;--> statement-breakpoint
UPDATE events SET hidden_at = now() WHERE is_deleted;--> statement-breakpoint
UPDATE packing_items SET hidden_at = now() WHERE is_deleted;--> statement-breakpoint
UPDATE expenses SET hidden_at = now() WHERE is_deleted;--> statement-breakpoint
UPDATE photos SET hidden_at = now() WHERE is_deleted;--> statement-breakpoint
UPDATE bookings SET hidden_at = now()
WHERE is_deleted OR (trip_id, event_id) IN (SELECT trip_id, id FROM events WHERE is_deleted);--> statement-breakpoint
UPDATE comments SET hidden_at = now()
WHERE is_deleted OR (trip_id, event_id) IN (SELECT trip_id, id FROM events WHERE is_deleted);--> statement-breakpoint
UPDATE attachments SET hidden_at = now()
WHERE is_deleted OR (trip_id, event_id) IN (SELECT trip_id, id FROM events WHERE is_deleted);--> statement-breakpoint
UPDATE attachments SET hidden_at = NULL
WHERE NOT is_deleted
  AND (trip_id, id) IN (SELECT trip_id, source_file_id FROM bookings WHERE hidden_at IS NULL);--> statement-breakpoint
UPDATE trip_places SET hidden_at = now()
WHERE NOT saved_by_user AND (trip_id, id) IN (
  SELECT trip_id, used_id FROM events, unnest(ARRAY[place_id, end_place_id]) used_id
  GROUP BY trip_id, used_id HAVING bool_and(is_deleted)
);--> statement-breakpoint
-- A photo's author wrote the first change set that names it.
UPDATE photos SET author_id = coalesce((
  SELECT author_id FROM change_sets
  WHERE trip_id = photos.trip_id AND status = 'applied' AND strpos(ops::text, photos.id::text) > 0
  ORDER BY applied_at LIMIT 1
), updated_by);--> statement-breakpoint
UPDATE trip_members SET invite_email = '' WHERE status = 'removed';
