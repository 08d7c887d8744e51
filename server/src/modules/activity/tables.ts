import type { ActivityDetails, ActivityKind } from '@deskfolk/contract';
import { integer, jsonb, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { agents } from '../agents/tables';
import { memberships } from '../members/tables';

/** Append-only: the portal role is granted neither UPDATE nor DELETE on it. */
export const activityEntries = definePortalTable(
  'activity_entries',
  {
    id: integer().generatedAlwaysAsIdentity(),
    kind: text().$type<ActivityKind>().notNull(),
    userId: text(),
    agentId: text(),
    targetId: text(),
    details: jsonb().$type<ActivityDetails>().notNull().default({}),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.userId, memberships.userId),
    referenceInPortal(table.agentId, agents.id),
  ],
);
