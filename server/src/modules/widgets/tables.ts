import type { WidgetType } from '@deskfolk/contract';
import { integer, primaryKey, text } from 'drizzle-orm/pg-core';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { memberships } from '../members/tables';

export const widgets = definePortalTable(
  'widgets',
  {
    id: text().notNull(),
    userId: text().notNull(),
    type: text().$type<WidgetType>().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.userId, table.type] }),
    referenceInPortal(table.userId, memberships.userId),
  ],
);
