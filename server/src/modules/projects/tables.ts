import type { Project } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, text } from 'drizzle-orm/pg-core';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { memberships } from '../members/tables';

export const projects = definePortalTable(
  'projects',
  {
    id: text().notNull(),
    name: text().notNull(),
    foldedName: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(name)`),
    description: text().notNull().default(''),
    contextNotes: text().notNull().default(''),
    status: text().$type<Project['status']>().notNull().default('active'),
    createdBy: text().notNull(),
    version: integer().notNull().default(1),
    textVersion: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.createdBy, memberships.userId),
  ],
);

export const projectMembers = definePortalTable(
  'project_members',
  { projectId: text().notNull(), userId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.portalId, table.projectId, table.userId] }),
    referenceInPortal(table.projectId, projects.id).onDelete('cascade'),
    referenceInPortal(table.userId, memberships.userId),
    index('project_members_user_index').on(table.portalId, table.userId, table.projectId),
  ],
);
