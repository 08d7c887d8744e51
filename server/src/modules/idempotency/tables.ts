import { sql } from 'drizzle-orm';
import { index, json, pgPolicy, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { currentPortalId, PORTAL_ROLE } from '../../lib/database/portal-table';
import { users } from '../account/tables';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    /** Null for a write to the account. */
    portalId: text().default(currentPortalId),
    requestHash: text().notNull(),
    response: json(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('idempotency_keys_expiry_index').on(table.expiresAt),
    pgPolicy('portal_isolation', {
      to: PORTAL_ROLE,
      using: sql`portal_id = (select ${currentPortalId})`,
    }),
  ],
);
