import type { Section } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { pgPolicy, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { currentPortalId, PORTAL_ROLE } from '../../lib/database/portal-table';

export const portals = pgTable(
  'portals',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    code: text().notNull().unique(),
    enabledSections: text().array().$type<Section[]>().notNull(),
    createdAt: instant().notNull(),
  },
  () => [
    pgPolicy('portal_isolation', { to: PORTAL_ROLE, using: sql`id = (select ${currentPortalId})` }),
  ],
);
