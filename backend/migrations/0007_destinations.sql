CREATE TABLE "destination_connections" (
	"row_index" smallint PRIMARY KEY NOT NULL,
	"from_destination_id" text NOT NULL,
	"to_destination_id" text NOT NULL,
	"mode" text NOT NULL,
	"minutes" smallint NOT NULL,
	"from_place_id" text,
	"to_place_id" text
);
--> statement-breakpoint
CREATE TABLE "destination_routes" (
	"row_index" smallint PRIMARY KEY NOT NULL,
	"area" text NOT NULL,
	"area_place_id" text NOT NULL,
	"country_place_ids" text[] NOT NULL,
	"name" text NOT NULL,
	"travel_mode" text NOT NULL,
	"stops" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "destinations" (
	"id" text PRIMARY KEY NOT NULL,
	"place_id" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"kind" text NOT NULL,
	"landscape" text NOT NULL,
	"country_code" text NOT NULL,
	"summary" text NOT NULL,
	"min_night_count" smallint NOT NULL,
	"typical_night_count" smallint NOT NULL,
	"is_car_usual" boolean NOT NULL,
	"lunch_time" text NOT NULL,
	"dinner_time" text NOT NULL,
	"airport_place_ids" text[] NOT NULL,
	"day_trip_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gazetteer_import_places" (
	"import_id" integer NOT NULL,
	"place_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gazetteer_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "gazetteer_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"format" text NOT NULL,
	"name" text NOT NULL,
	"credit" text
);
--> statement-breakpoint
ALTER TABLE "climate_normals" ADD COLUMN "import_id" integer;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "description_url" text;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "tags" text[];--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "price_level" smallint;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "place_group_id" text;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "place_group_index" smallint;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "district" text;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "destination_id" text;--> statement-breakpoint
ALTER TABLE "gazetteer_places" ADD COLUMN "has_visitor_evidence" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "gazetteer_import_places_import_id_index" ON "gazetteer_import_places" USING btree ("import_id");--> statement-breakpoint
ALTER TABLE "climate_normals" ADD CONSTRAINT "climate_normals_import_id_gazetteer_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."gazetteer_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "gazetteer_places_destination_id_index" ON "gazetteer_places" USING btree ("destination_id") WHERE "gazetteer_places"."destination_id" is not null;--> statement-breakpoint
-- Keeps the credit of OpenStreetMap places that were imported before imports were recorded.
INSERT INTO "gazetteer_imports" ("format", "name")
SELECT 'osm', '' WHERE EXISTS (SELECT FROM "gazetteer_places" WHERE "id" LIKE 'osm:%');
