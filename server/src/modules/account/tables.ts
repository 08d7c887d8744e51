import {
  type AiSettings,
  AUTO_LANGUAGE,
  type Locale,
  type NotificationKind,
} from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgPolicy, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { PORTAL_ROLE } from '../../lib/database/portal-table';

export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    /** Empty after the account is deleted. */
    email: text().notNull(),
    displayName: text().notNull(),
    foldedName: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(display_name)`),
    hasName: boolean().notNull().default(false),
    length: text().$type<AiSettings['length']>().notNull().default('normal'),
    tone: text().$type<AiSettings['tone']>().notNull().default('neutral'),
    language: text().notNull().default(AUTO_LANGUAGE),
    confirmActions: boolean().notNull().default(true),
    locale: text().$type<Locale>().notNull().default('en'),
    timeZone: text().notNull().default('UTC'),
    mutedNotificationKinds: text().array().$type<NotificationKind[]>().notNull().default([]),
    mailWhenAway: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_email_index')
      .on(table.email)
      .where(sql`deleted_at is null`),
    index('users_name_index').on(table.foldedName, table.id),
    // Both subqueries are themselves limited to the current portal by their tables' policies.
    pgPolicy('portal_isolation', {
      to: PORTAL_ROLE,
      for: 'select',
      using: sql`exists (select 1 from memberships where user_id = users.id) or exists (select 1 from access_requests where user_id = users.id)`,
    }),
  ],
);
