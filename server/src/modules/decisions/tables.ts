import type { Decision, FieldChanges } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { agents } from '../agents/tables';
import { memberships } from '../members/tables';
import { projects } from '../projects/tables';

export const decisions = definePortalTable(
  'decisions',
  {
    id: text().notNull(),
    projectId: text().notNull(),
    statement: text().notNull(),
    foldedStatement: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(statement)`),
    status: text().$type<Decision['status']>().notNull(),
    participantIds: text().array().notNull(),
    version: integer().notNull().default(1),
    textVersion: integer().notNull().default(1),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.projectId, projects.id),
    index('decisions_project_index').on(table.portalId, table.projectId, table.updatedAt),
  ],
);

export const decisionHistory = definePortalTable(
  'decision_history',
  {
    id: text().notNull(),
    decisionId: text().notNull(),
    version: integer().notNull(),
    changedBy: text().notNull(),
    agentId: text(),
    changes: jsonb().$type<FieldChanges>().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.decisionId, table.version] }),
    referenceInPortal(table.decisionId, decisions.id).onDelete('cascade'),
    referenceInPortal(table.changedBy, memberships.userId),
    referenceInPortal(table.agentId, agents.id),
  ],
);
