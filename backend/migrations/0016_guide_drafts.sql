CREATE TABLE "guide_drafts" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"draft" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "guide_replies" ADD COLUMN "days" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "guide_replies" ADD COLUMN "replaced_proposal_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "guide_drafts" ADD CONSTRAINT "guide_drafts_group_id_guide_replies_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."guide_replies"("id") ON DELETE cascade ON UPDATE no action;