import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { users } from '../account/tables';

export const loginCodes = pgTable(
  'login_codes',
  {
    email: text().notNull(),
    codeChallenge: text().notNull(),
    codeHash: text().notNull(),
    isLong: boolean().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.codeChallenge] })],
);

export const loginFailures = pgTable(
  'login_failures',
  { email: text().notNull(), expiresAt: instant().notNull() },
  (table) => [index('login_failures_email_index').on(table.email)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    deviceName: text().notNull(),
    isBrowser: boolean().notNull(),
    /** With `SECRET_KEY` and `tokenGeneration`, determines the current refresh token. */
    tokenSalt: text().notNull(),
    tokenGeneration: integer().notNull(),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
    /** The idle deadline, which never passes `absoluteExpiresAt`. */
    expiresAt: instant().notNull(),
    absoluteExpiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const qrCodes = pgTable('qr_codes', {
  codeHash: text().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id),
  /** The session that shows the code. Null for an operator's sign-in link. */
  sessionId: text()
    .unique('qr_codes_session_unique')
    .references(() => sessions.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});
