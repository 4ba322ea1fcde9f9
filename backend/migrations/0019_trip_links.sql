CREATE TYPE "public"."link_kind" AS ENUM('invite', 'view', 'calendar');--> statement-breakpoint
CREATE TABLE "trip_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"kind" "link_kind" NOT NULL,
	"role" "member_role",
	"selector" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone,
	CONSTRAINT "trip_links_selector_unique" UNIQUE("selector")
);
--> statement-breakpoint
ALTER TABLE "trip_links" ADD CONSTRAINT "trip_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_links" ADD CONSTRAINT "trip_links_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trip_links_trip_id_index" ON "trip_links" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_links_creator_id_index" ON "trip_links" USING btree ("creator_id");