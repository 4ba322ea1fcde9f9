CREATE TABLE "stored_files" (
	"trip_id" uuid NOT NULL,
	"storage_key" text NOT NULL,
	"record_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"byte_count" integer NOT NULL,
	CONSTRAINT "stored_files_trip_id_storage_key_pk" PRIMARY KEY("trip_id","storage_key")
);
--> statement-breakpoint
ALTER TABLE "stored_files" ADD CONSTRAINT "stored_files_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stored_files_uploader_id_index" ON "stored_files" USING btree ("uploader_id");