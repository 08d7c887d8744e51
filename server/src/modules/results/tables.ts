import type { RecordLink } from '@deskfolk/contract';
import { jsonb, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { agents } from '../agents/tables';
import { memberships } from '../members/tables';
import { projects } from '../projects/tables';
import { agentRuns } from '../runs/tables';

export const projectResults = definePortalTable(
  'project_results',
  {
    id: text().notNull(),
    projectId: text().notNull(),
    runId: text().notNull(),
    agentId: text().notNull(),
    text: text().notNull(),
    sources: jsonb().$type<RecordLink[]>().notNull(),
    savedBy: text().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.projectId, projects.id),
    referenceInPortal(table.runId, agentRuns.id),
    referenceInPortal(table.agentId, agents.id),
    referenceInPortal(table.savedBy, memberships.userId),
    uniqueIndex('project_results_run_index').on(table.portalId, table.projectId, table.runId),
  ],
);
