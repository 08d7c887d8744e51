DROP INDEX "messages_search_index";--> statement-breakpoint
CREATE INDEX "access_requests_created_index" ON "access_requests" USING btree ("portal_id","created_at");--> statement-breakpoint
CREATE INDEX "messages_created_index" ON "messages" USING btree ("portal_id","created_at");
--> statement-breakpoint
-- Stored, so that a search for a common word can test the newest messages and stop at a full page.
-- The Drizzle table omits the column, because only the view below reads it.
ALTER TABLE messages ADD COLUMN search_vector tsvector NOT NULL
GENERATED ALWAYS AS (strip(build_search_vector(text))) STORED;
--> statement-breakpoint
CREATE INDEX messages_search_index ON messages USING gin (search_vector);
--> statement-breakpoint
-- Under row-level security the planner ignores the full-text index, because `@@` is not leakproof.
-- This view applies the portal setting itself; callers join the ids back under the policy. Unlike
-- a function, it lets the planner see the caller's filters, order and limit.
CREATE VIEW searchable_messages AS
SELECT id, chat_id, author_id, card, created_at, deleted_at, search_vector FROM messages
WHERE portal_id = (SELECT current_setting('deskfolk.portal_id'));
--> statement-breakpoint
GRANT SELECT ON searchable_messages TO deskfolk_portal;
--> statement-breakpoint
DROP FUNCTION search_message_ids;
