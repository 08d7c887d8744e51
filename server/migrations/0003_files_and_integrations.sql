CREATE TABLE "file_texts" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"file_id" text NOT NULL,
	"text" text NOT NULL,
	"is_truncated" boolean NOT NULL,
	"failure" text,
	"search_vector" "tsvector" NOT NULL,
	CONSTRAINT "file_texts_portal_id_file_id_pk" PRIMARY KEY("portal_id","file_id")
);
--> statement-breakpoint
ALTER TABLE "file_texts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"project_id" text,
	"chat_id" text,
	"message_id" text,
	"is_photo" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (fold_text(name)) STORED NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"storage_ref" text NOT NULL,
	"uploaded_by" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "files_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "feed_events" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"integration_id" text NOT NULL,
	"title" text NOT NULL,
	"folded_title" text GENERATED ALWAYS AS (fold_text(title)) STORED NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"is_all_day" boolean NOT NULL,
	"is_floating" boolean NOT NULL,
	"is_recurring" boolean NOT NULL,
	CONSTRAINT "feed_events_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "feed_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "integrations" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"encrypted_endpoint" text NOT NULL,
	"agent_ids" text[] DEFAULT '{}' NOT NULL,
	"error_code" text,
	"last_sync_at" timestamp (3) with time zone,
	"next_sync_at" timestamp (3) with time zone NOT NULL,
	"tools" json DEFAULT '[]'::json NOT NULL,
	"encrypted_calendar" text,
	"expanded_years" integer[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "integrations_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "integrations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD COLUMN "sent_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "file_texts" ADD CONSTRAINT "file_texts_file_id_fk" FOREIGN KEY ("portal_id","file_id") REFERENCES "public"."files"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_chat_id_fk" FOREIGN KEY ("portal_id","chat_id") REFERENCES "public"."chats"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_message_id_fk" FOREIGN KEY ("portal_id","message_id") REFERENCES "public"."messages"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_fk" FOREIGN KEY ("portal_id","uploaded_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_events" ADD CONSTRAINT "feed_events_integration_id_fk" FOREIGN KEY ("portal_id","integration_id") REFERENCES "public"."integrations"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "file_texts_search_index" ON "file_texts" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "files_created_index" ON "files" USING btree ("portal_id","created_at","id");--> statement-breakpoint
CREATE INDEX "files_project_index" ON "files" USING btree ("portal_id","project_id");--> statement-breakpoint
CREATE INDEX "files_storage_index" ON "files" USING btree ("storage_ref");--> statement-breakpoint
CREATE INDEX "files_unsent_index" ON "files" USING btree ("created_at") WHERE chat_id is not null and message_id is null;--> statement-breakpoint
CREATE INDEX "feed_events_end_index" ON "feed_events" USING btree ("portal_id","integration_id","ends_at");--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "file_texts" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "files" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "feed_events" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "integrations" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));