CREATE TYPE "public"."travel_mode" AS ENUM('transit', 'car');--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "travel_mode" "travel_mode" DEFAULT 'transit' NOT NULL;