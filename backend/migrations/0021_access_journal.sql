CREATE TABLE "access_journals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"epoch" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "recovered_versions" ADD COLUMN "recovered_user_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_password_expired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "credentials_changed_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "trip_members_user_id_index" ON "trip_members" USING btree ("user_id");