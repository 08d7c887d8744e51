import type { Task } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { date, index, integer, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { memberships } from '../members/tables';
import { projects } from '../projects/tables';

export const tasks = definePortalTable(
  'tasks',
  {
    id: text().notNull(),
    projectId: text().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    foldedText: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(title || ' ' || description)`),
    assigneeId: text(),
    dueDate: date(),
    status: text().$type<Task['status']>().notNull().default('todo'),
    priority: text().$type<Task['priority']>().notNull().default('normal'),
    version: integer().notNull().default(1),
    textVersion: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.projectId, projects.id),
    referenceInPortal(table.assigneeId, memberships.userId),
    index('tasks_project_index').on(table.portalId, table.projectId, table.status),
    index('tasks_assignee_index').on(table.portalId, table.assigneeId),
  ],
);
