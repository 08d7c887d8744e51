-- The restricted role that portal transactions switch to. Roles belong to the cluster, so another
-- database may have created it already, or be creating it right now.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'deskfolk_portal') THEN
    CREATE ROLE deskfolk_portal NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  SET LOCAL ROLE deskfolk_portal;
  SET LOCAL ROLE NONE;
EXCEPTION WHEN insufficient_privilege THEN
  BEGIN
    GRANT deskfolk_portal TO CURRENT_USER;
  EXCEPTION WHEN unique_violation THEN NULL;
  END;
END $$;
--> statement-breakpoint
-- Removes case and accents for searching and sorting, whatever the database's locale is.
-- Letters such as ł and ø have no Unicode decomposition, so they are mapped explicitly.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(replace(replace(translate(
  lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu"),
  'łøđðħıς', 'loddhiσ'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe');
--> statement-breakpoint
-- Chinese and Japanese have no spaces, so each of their characters is indexed as a word.
CREATE FUNCTION build_search_vector(value text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(fold_text(value), '([\u3040-\u30ff\u3400-\u9fff])', ' \1 ', 'g'));
--> statement-breakpoint
-- Requires every word of the search text, each as a prefix.
CREATE FUNCTION build_search_query(value text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT string_agg(array_to_tsvector(ARRAY[word])::text || ':*', ' & ')::tsquery
  FROM unnest(tsvector_to_array(build_search_vector(value))) AS word
);
--> statement-breakpoint
-- The layout that rate-limiter-flexible expects. Counters need not survive a database crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
--> statement-breakpoint
-- The layout that @socket.io/postgres-adapter expects, for payloads too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
