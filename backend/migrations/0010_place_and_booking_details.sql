ALTER TABLE "bookings" ADD COLUMN "service_number" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "terminal" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "coach" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "price_minor" bigint;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "price_currency" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "free_cancellation_date" date;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "extra_day_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "hours_rules" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "has_exact_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "description_credit" jsonb;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "tags" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "price_level" integer;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "visit_minutes" integer;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "is_approximate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_places" ADD COLUMN "map_url" text;