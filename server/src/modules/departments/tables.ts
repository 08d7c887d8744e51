import { foreignKey, primaryKey, text } from 'drizzle-orm/pg-core';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { portals } from '../portals/tables';

export const departments = definePortalTable(
  'departments',
  { id: text().notNull(), name: text().notNull(), parentId: text() },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    foreignKey({ columns: [table.portalId], foreignColumns: [portals.id] }),
    referenceInPortal(table.parentId, table.id),
  ],
);
