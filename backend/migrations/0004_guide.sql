CREATE TYPE "public"."report_reason" AS ENUM('offensive', 'inaccurate', 'other');--> statement-breakpoint
CREATE TABLE "guide_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"user_message_id" uuid,
	"user_text" text NOT NULL,
	"attachment_ids" uuid[] NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"text" text NOT NULL,
	"proposals" jsonb NOT NULL,
	"next_day_index" integer,
	"created_at" timestamp with time zone NOT NULL,
	"report_reason" "report_reason"
);
--> statement-breakpoint
CREATE TABLE "guide_usage" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"request_count" integer NOT NULL,
	"refund_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "guide_usage_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
ALTER TABLE "guide_replies" ADD CONSTRAINT "guide_replies_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_replies" ADD CONSTRAINT "guide_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_usage" ADD CONSTRAINT "guide_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "guide_replies_trip_id_author_id_created_at_index" ON "guide_replies" USING btree ("trip_id","author_id","created_at");--> statement-breakpoint
CREATE INDEX "guide_replies_author_id_index" ON "guide_replies" USING btree ("author_id");