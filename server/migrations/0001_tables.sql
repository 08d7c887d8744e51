CREATE TABLE "access_requests" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"note" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"decided_by" text,
	"is_dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "access_requests_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "access_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (fold_text(display_name)) STORED NOT NULL,
	"has_name" boolean DEFAULT false NOT NULL,
	"length" text DEFAULT 'normal' NOT NULL,
	"tone" text DEFAULT 'neutral' NOT NULL,
	"language" text DEFAULT 'auto' NOT NULL,
	"confirm_actions" boolean DEFAULT true NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"muted_notification_kinds" text[] DEFAULT '{}' NOT NULL,
	"mail_when_away" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activity_entries" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" integer GENERATED ALWAYS AS IDENTITY (sequence name "activity_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"user_id" text,
	"agent_id" text,
	"target_id" text,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "activity_entries_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "activity_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "agents" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"scopes" text[] DEFAULT '{}' NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	CONSTRAINT "agents_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "agents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "login_codes" (
	"email" text NOT NULL,
	"code_challenge" text NOT NULL,
	"code_hash" text NOT NULL,
	"is_long" boolean NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "login_codes_email_code_challenge_pk" PRIMARY KEY("email","code_challenge")
);
--> statement-breakpoint
CREATE TABLE "login_failures" (
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qr_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"session_id" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "qr_codes_session_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"device_name" text NOT NULL,
	"is_browser" boolean NOT NULL,
	"token_salt" text NOT NULL,
	"token_generation" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"absolute_expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_members" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"chat_id" text NOT NULL,
	"user_id" text NOT NULL,
	"last_read_seq" integer NOT NULL,
	CONSTRAINT "chat_members_portal_id_chat_id_user_id_pk" PRIMARY KEY("portal_id","chat_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "chat_members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "chats" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"title" text,
	"agent_id" text,
	"project_id" text,
	"direct_key" text,
	"is_general" boolean DEFAULT false NOT NULL,
	"created_by" text,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_change_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chats_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "chats" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "decision_history" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"decision_id" text NOT NULL,
	"version" integer NOT NULL,
	"changed_by" text NOT NULL,
	"agent_id" text,
	"changes" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "decision_history_portal_id_decision_id_version_pk" PRIMARY KEY("portal_id","decision_id","version")
);
--> statement-breakpoint
ALTER TABLE "decision_history" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "decisions" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"project_id" text NOT NULL,
	"statement" text NOT NULL,
	"folded_statement" text GENERATED ALWAYS AS (fold_text(statement)) STORED NOT NULL,
	"status" text NOT NULL,
	"participant_ids" text[] NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"text_version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "decisions_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "decisions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "departments" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"parent_id" text,
	CONSTRAINT "departments_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "departments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "event_attendees" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"event_id" text NOT NULL,
	"user_id" text NOT NULL,
	CONSTRAINT "event_attendees_portal_id_event_id_user_id_pk" PRIMARY KEY("portal_id","event_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "event_attendees" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "events" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"folded_title" text GENERATED ALWAYS AS (fold_text(title)) STORED NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"reminder_minutes" integer,
	"remind_at" timestamp (3) with time zone,
	"project_id" text,
	"created_by" text NOT NULL,
	CONSTRAINT "events_portal_id_id_pk" PRIMARY KEY("portal_id","id"),
	CONSTRAINT "events_end_after_start" CHECK (ends_at > starts_at)
);
--> statement-breakpoint
ALTER TABLE "events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), ''),
	"request_hash" text NOT NULL,
	"response" json,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"role" text NOT NULL,
	"permissions" text[] NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"folded_title" text GENERATED ALWAYS AS (fold_text(title)) STORED NOT NULL,
	"department_id" text,
	"manager_id" text,
	"avatar_file_id" text,
	"contact_fields" json DEFAULT '{}'::json NOT NULL,
	CONSTRAINT "memberships_portal_id_user_id_pk" PRIMARY KEY("portal_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"chat_id" text NOT NULL,
	"seq" integer NOT NULL,
	"change_seq" integer NOT NULL,
	"author_id" text NOT NULL,
	"author_kind" text NOT NULL,
	"client_id" text,
	"text" text NOT NULL,
	"attachment_ids" text[] DEFAULT '{}' NOT NULL,
	"voice" boolean DEFAULT false NOT NULL,
	"run_id" text,
	"card" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "messages_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"kind" text NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text NOT NULL,
	"sender_id" text,
	"title" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"is_mail_pending" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_portal_id_user_id_ref_id_kind_pk" PRIMARY KEY("portal_id","user_id","ref_id","kind")
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "portals" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"enabled_sections" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "portals_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "portals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "project_members" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"project_id" text NOT NULL,
	"user_id" text NOT NULL,
	CONSTRAINT "project_members_portal_id_project_id_user_id_pk" PRIMARY KEY("portal_id","project_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "project_members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "projects" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (fold_text(name)) STORED NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"context_notes" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_by" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"text_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "projects_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "projects" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "project_results" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"project_id" text NOT NULL,
	"run_id" text NOT NULL,
	"agent_id" text NOT NULL,
	"text" text NOT NULL,
	"sources" jsonb NOT NULL,
	"saved_by" text NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "project_results_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "project_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "agent_actions" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"run_id" text NOT NULL,
	"step_index" integer NOT NULL,
	"call_index" integer NOT NULL,
	"type" text NOT NULL,
	"tool" text NOT NULL,
	"target" text NOT NULL,
	"payload" jsonb NOT NULL,
	"call_hash" text NOT NULL,
	"preview" jsonb NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"detail" text,
	"is_automatic" boolean DEFAULT false NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone,
	CONSTRAINT "agent_actions_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "agent_actions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "agent_runs" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"agent_id" text NOT NULL,
	"chat_id" text NOT NULL,
	"project_id" text,
	"requested_by" text NOT NULL,
	"message_id" text NOT NULL,
	"retried_run_id" text,
	"request" text NOT NULL,
	"ai_settings" jsonb NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"prompt" jsonb,
	"turns" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"steps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"read_records" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"result_text" text,
	"error" text,
	"error_code" text,
	"lease_number" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "agent_runs_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "agent_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tasks" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"project_id" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"folded_text" text GENERATED ALWAYS AS (fold_text(title || ' ' || description)) STORED NOT NULL,
	"assignee_id" text,
	"due_date" date,
	"status" text DEFAULT 'todo' NOT NULL,
	"priority" text DEFAULT 'normal' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"text_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tasks_portal_id_id_pk" PRIMARY KEY("portal_id","id")
);
--> statement-breakpoint
ALTER TABLE "tasks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "widgets" (
	"portal_id" text DEFAULT nullif(current_setting('deskfolk.portal_id', true), '') NOT NULL,
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"type" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "widgets_portal_id_user_id_type_pk" PRIMARY KEY("portal_id","user_id","type")
);
--> statement-breakpoint
ALTER TABLE "widgets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_decided_by_fk" FOREIGN KEY ("portal_id","decided_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_user_id_fk" FOREIGN KEY ("portal_id","user_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_agent_id_fk" FOREIGN KEY ("portal_id","agent_id") REFERENCES "public"."agents"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agents" ADD CONSTRAINT "agents_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_members" ADD CONSTRAINT "chat_members_chat_id_fk" FOREIGN KEY ("portal_id","chat_id") REFERENCES "public"."chats"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_members" ADD CONSTRAINT "chat_members_user_id_fk" FOREIGN KEY ("portal_id","user_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_agent_id_fk" FOREIGN KEY ("portal_id","agent_id") REFERENCES "public"."agents"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_created_by_fk" FOREIGN KEY ("portal_id","created_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_history" ADD CONSTRAINT "decision_history_decision_id_fk" FOREIGN KEY ("portal_id","decision_id") REFERENCES "public"."decisions"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_history" ADD CONSTRAINT "decision_history_changed_by_fk" FOREIGN KEY ("portal_id","changed_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_history" ADD CONSTRAINT "decision_history_agent_id_fk" FOREIGN KEY ("portal_id","agent_id") REFERENCES "public"."agents"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_parent_id_fk" FOREIGN KEY ("portal_id","parent_id") REFERENCES "public"."departments"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_event_id_fk" FOREIGN KEY ("portal_id","event_id") REFERENCES "public"."events"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_user_id_fk" FOREIGN KEY ("portal_id","user_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_created_by_fk" FOREIGN KEY ("portal_id","created_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_portal_id_portals_id_fk" FOREIGN KEY ("portal_id") REFERENCES "public"."portals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_department_id_fk" FOREIGN KEY ("portal_id","department_id") REFERENCES "public"."departments"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_manager_id_fk" FOREIGN KEY ("portal_id","manager_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_chat_id_fk" FOREIGN KEY ("portal_id","chat_id") REFERENCES "public"."chats"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_fk" FOREIGN KEY ("portal_id","user_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_members" ADD CONSTRAINT "project_members_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_members" ADD CONSTRAINT "project_members_user_id_fk" FOREIGN KEY ("portal_id","user_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_created_by_fk" FOREIGN KEY ("portal_id","created_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_results" ADD CONSTRAINT "project_results_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_results" ADD CONSTRAINT "project_results_run_id_fk" FOREIGN KEY ("portal_id","run_id") REFERENCES "public"."agent_runs"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_results" ADD CONSTRAINT "project_results_agent_id_fk" FOREIGN KEY ("portal_id","agent_id") REFERENCES "public"."agents"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_results" ADD CONSTRAINT "project_results_saved_by_fk" FOREIGN KEY ("portal_id","saved_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD CONSTRAINT "agent_actions_run_id_fk" FOREIGN KEY ("portal_id","run_id") REFERENCES "public"."agent_runs"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_agent_id_fk" FOREIGN KEY ("portal_id","agent_id") REFERENCES "public"."agents"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_chat_id_fk" FOREIGN KEY ("portal_id","chat_id") REFERENCES "public"."chats"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_requested_by_fk" FOREIGN KEY ("portal_id","requested_by") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_message_id_fk" FOREIGN KEY ("portal_id","message_id") REFERENCES "public"."messages"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_project_id_fk" FOREIGN KEY ("portal_id","project_id") REFERENCES "public"."projects"("portal_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_fk" FOREIGN KEY ("portal_id","assignee_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "widgets" ADD CONSTRAINT "widgets_user_id_fk" FOREIGN KEY ("portal_id","user_id") REFERENCES "public"."memberships"("portal_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "access_requests_pending_index" ON "access_requests" USING btree ("portal_id","user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "access_requests_user_index" ON "access_requests" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING btree ("folded_name","id");--> statement-breakpoint
CREATE UNIQUE INDEX "agents_name_index" ON "agents" USING btree ("portal_id",lower(name));--> statement-breakpoint
CREATE INDEX "login_failures_email_index" ON "login_failures" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_members_user_index" ON "chat_members" USING btree ("portal_id","user_id","chat_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chats_direct_index" ON "chats" USING btree ("portal_id","direct_key") WHERE direct_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "chats_general_index" ON "chats" USING btree ("portal_id") WHERE is_general;--> statement-breakpoint
CREATE INDEX "decisions_project_index" ON "decisions" USING btree ("portal_id","project_id","updated_at");--> statement-breakpoint
CREATE INDEX "event_attendees_user_index" ON "event_attendees" USING btree ("portal_id","user_id","event_id");--> statement-breakpoint
CREATE INDEX "events_project_index" ON "events" USING btree ("portal_id","project_id");--> statement-breakpoint
CREATE INDEX "events_reminder_index" ON "events" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_expiry_index" ON "idempotency_keys" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_department_index" ON "memberships" USING btree ("portal_id","department_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_seq_index" ON "messages" USING btree ("chat_id","seq");--> statement-breakpoint
CREATE INDEX "messages_change_index" ON "messages" USING btree ("chat_id","change_seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_index" ON "messages" USING btree ("client_id","author_id","chat_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "messages_search_index" ON "messages" USING gin (build_search_vector(text));--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_ref_index" ON "notifications" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "notifications_mail_index" ON "notifications" USING btree ("created_at") WHERE is_mail_pending;--> statement-breakpoint
CREATE INDEX "project_members_user_index" ON "project_members" USING btree ("portal_id","user_id","project_id");--> statement-breakpoint
CREATE UNIQUE INDEX "project_results_run_index" ON "project_results" USING btree ("portal_id","project_id","run_id");--> statement-breakpoint
CREATE UNIQUE INDEX "agent_actions_call_index" ON "agent_actions" USING btree ("run_id","step_index","call_index");--> statement-breakpoint
CREATE INDEX "agent_actions_hash_index" ON "agent_actions" USING btree ("call_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "agent_runs_retry_index" ON "agent_runs" USING btree ("retried_run_id") WHERE retried_run_id is not null;--> statement-breakpoint
CREATE INDEX "agent_runs_chat_index" ON "agent_runs" USING btree ("chat_id","started_at");--> statement-breakpoint
CREATE INDEX "agent_runs_requester_index" ON "agent_runs" USING btree ("requested_by","started_at");--> statement-breakpoint
CREATE INDEX "agent_runs_open_index" ON "agent_runs" USING btree ("requested_by","status") WHERE finished_at is null;--> statement-breakpoint
CREATE INDEX "tasks_project_index" ON "tasks" USING btree ("portal_id","project_id","status");--> statement-breakpoint
CREATE INDEX "tasks_assignee_index" ON "tasks" USING btree ("portal_id","assignee_id");--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "access_requests" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "users" AS PERMISSIVE FOR SELECT TO "deskfolk_portal" USING (exists (select 1 from memberships where user_id = users.id) or exists (select 1 from access_requests where user_id = users.id));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "activity_entries" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "agents" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "chat_members" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "chats" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "decision_history" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "decisions" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "departments" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "event_attendees" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "events" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "idempotency_keys" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "memberships" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "messages" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "notifications" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "portals" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "project_members" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "projects" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "project_results" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "agent_actions" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "agent_runs" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "tasks" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));--> statement-breakpoint
CREATE POLICY "portal_isolation" ON "widgets" AS PERMISSIVE FOR ALL TO "deskfolk_portal" USING (portal_id = (select nullif(current_setting('deskfolk.portal_id', true), '')));