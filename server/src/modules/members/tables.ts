import type { Membership, Permission, Role } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { foreignKey, index, json, primaryKey, text } from 'drizzle-orm/pg-core';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { users } from '../account/tables';
import { departments } from '../departments/tables';
import { portals } from '../portals/tables';

export const memberships = definePortalTable(
  'memberships',
  {
    id: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id),
    role: text().$type<Role>().notNull(),
    permissions: text().array().$type<Permission[]>().notNull(),
    status: text().$type<Membership['status']>().notNull().default('active'),
    title: text().notNull().default(''),
    foldedTitle: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(title)`),
    departmentId: text(),
    managerId: text(),
    avatarFileId: text(),
    // Unlike jsonb, json keeps the order in which the admin entered the fields.
    contactFields: json().$type<Record<string, string>>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.userId] }),
    foreignKey({ columns: [table.portalId], foreignColumns: [portals.id] }),
    referenceInPortal(table.departmentId, departments.id),
    referenceInPortal(table.managerId, table.userId),
    index('memberships_user_index').on(table.userId),
    index('memberships_department_index').on(table.portalId, table.departmentId),
  ],
);
