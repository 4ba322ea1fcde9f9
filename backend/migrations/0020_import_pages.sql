CREATE TABLE "guide_imports" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"proposal_inputs" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "guide_replies" ADD COLUMN "sentences" jsonb;--> statement-breakpoint
ALTER TABLE "guide_replies" ADD COLUMN "next_import_offset" integer;--> statement-breakpoint
ALTER TABLE "guide_imports" ADD CONSTRAINT "guide_imports_group_id_guide_replies_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."guide_replies"("id") ON DELETE cascade ON UPDATE no action;