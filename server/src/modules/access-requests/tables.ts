import type { AccessRequest } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, foreignKey, index, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { users } from '../account/tables';
import { memberships } from '../members/tables';
import { portals } from '../portals/tables';

export const accessRequests = definePortalTable(
  'access_requests',
  {
    id: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id),
    note: text().notNull(),
    status: text().$type<AccessRequest['status']>().notNull().default('pending'),
    decidedBy: text(),
    /** Whether the requester has dismissed the rejection or asked again since. */
    isDismissed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    foreignKey({ columns: [table.portalId], foreignColumns: [portals.id] }),
    referenceInPortal(table.decidedBy, memberships.userId),
    uniqueIndex('access_requests_pending_index')
      .on(table.portalId, table.userId)
      .where(sql`status = 'pending'`),
    index('access_requests_user_index').on(table.userId),
    index('access_requests_created_index').on(table.portalId, table.createdAt),
  ],
);
