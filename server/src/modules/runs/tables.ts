import type {
  ActionPreview,
  ActionReason,
  AgentAction,
  AiSettings,
  RunErrorCode,
  RunStatus,
  RunStep,
  Scope,
} from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { agents } from '../agents/tables';
import { chats } from '../chats/tables';
import { memberships } from '../members/tables';
import { messages } from '../messages/tables';
import { projects } from '../projects/tables';
import type { ReadRecord, RunPrompt, Turn } from './transcript';

export const agentRuns = definePortalTable(
  'agent_runs',
  {
    id: text().notNull(),
    agentId: text().notNull(),
    chatId: text().notNull(),
    projectId: text(),
    requestedBy: text().notNull(),
    messageId: text().notNull(),
    retriedRunId: text(),
    request: text().notNull(),
    aiSettings: jsonb().$type<AiSettings>().notNull(),
    status: text().$type<RunStatus>().notNull().default('queued'),
    revision: integer().notNull().default(1),
    /** Null until a worker first claims the run. */
    prompt: jsonb().$type<RunPrompt>(),
    turns: jsonb().$type<Turn[]>().notNull().default([]),
    steps: jsonb().$type<RunStep[]>().notNull().default([]),
    readRecords: jsonb().$type<ReadRecord[]>().notNull().default([]),
    resultText: text(),
    error: text(),
    errorCode: text().$type<RunErrorCode>(),
    /** Raised by each claim. A worker may write only while it holds the current number. */
    leaseNumber: integer().notNull().default(0),
    /** Null while no worker holds the run. */
    leaseExpiresAt: instant(),
    /** When an active run times out, or when the proposal of a waiting run expires. */
    deadlineAt: instant().notNull(),
    startedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    finishedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.agentId, agents.id),
    referenceInPortal(table.chatId, chats.id),
    referenceInPortal(table.projectId, projects.id),
    referenceInPortal(table.requestedBy, memberships.userId),
    referenceInPortal(table.messageId, messages.id),
    uniqueIndex('agent_runs_retry_index')
      .on(table.retriedRunId)
      .where(sql`retried_run_id is not null`),
    index('agent_runs_chat_index').on(table.chatId, table.startedAt),
    index('agent_runs_requester_index').on(table.requestedBy, table.startedAt),
    index('agent_runs_open_index')
      .on(table.requestedBy, table.status)
      .where(sql`finished_at is null`),
  ],
);

export type RunRow = typeof agentRuns.$inferSelect;

export const agentActions = definePortalTable(
  'agent_actions',
  {
    id: text().notNull(),
    runId: text().notNull(),
    stepIndex: integer().notNull(),
    callIndex: integer().notNull(),
    type: text().$type<Scope>().notNull(),
    tool: text().notNull(),
    target: text().notNull(),
    payload: jsonb().$type<AgentAction['payload']>().notNull(),
    /** A hash of the request, tool and original payload, which identifies a repeated call. */
    callHash: text().notNull(),
    preview: jsonb().$type<ActionPreview>().notNull(),
    status: text().$type<AgentAction['status']>().notNull(),
    reason: text().$type<ActionReason>(),
    /** The error message or external output that the model is given with the outcome. */
    detail: text(),
    isAutomatic: boolean().notNull().default(false),
    isEdited: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    decidedAt: instant(),
    /** When a worker began to send an integration call. */
    sentAt: instant(),
    undoneAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.runId, agentRuns.id),
    uniqueIndex('agent_actions_call_index').on(table.runId, table.stepIndex, table.callIndex),
    index('agent_actions_hash_index').on(table.callHash),
  ],
);

export type ActionRow = typeof agentActions.$inferSelect;
