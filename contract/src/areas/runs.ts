import { z } from 'zod';
import { idParamsSchema, timestampSchema } from '../fields';
import { idSchema } from '../ids';
import { scopeSchema } from '../permissions';
import { createPageSchema, pageQuerySchema } from '../query';
import { recordTypeSchema } from '../records';
import type { RouteGroup } from '../route';
import { actionEditSchema, agentActionSchema } from './actions';

const runStatusSchema = z.enum([
  'queued',
  'running',
  'awaiting_approval',
  'done',
  'failed',
  'cancelled',
]);
export type RunStatus = z.infer<typeof runStatusSchema>;

export const RUN_TRANSITIONS: Record<RunStatus, RunStatus[]> = {
  queued: ['running', 'failed', 'cancelled'],
  running: ['awaiting_approval', 'done', 'failed', 'cancelled'],
  awaiting_approval: ['running', 'cancelled'],
  done: [],
  failed: [],
  cancelled: [],
};

export function isRunFinished(status: RunStatus): boolean {
  return RUN_TRANSITIONS[status].length === 0;
}

/** Whether the run's timeout is counting. */
export function isRunActive(status: RunStatus): boolean {
  return status === 'queued' || status === 'running';
}

const runErrorCodeSchema = z.enum([
  'no_model',
  'model_unauthorized',
  'model_rate_limited',
  'model_unavailable',
  'model_rejected',
  'model_empty',
  'model_truncated',
  'context_exceeded',
  'step_limit',
  'timeout',
  'access_changed',
  'internal_error',
]);
export type RunErrorCode = z.infer<typeof runErrorCodeSchema>;

const runStepSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('read'),
    recordType: recordTypeSchema,
    recordCount: z.int(),
    at: timestampSchema,
  }),
  z.object({ type: z.literal('refusal'), scope: scopeSchema, at: timestampSchema }),
]);
export type RunStep = z.infer<typeof runStepSchema>;

/** `request`, `prompt`, `steps` and `actions` are empty for everyone but the requester. */
export const agentRunSchema = z.object({
  id: z.string(),
  agentId: z.string(),
  chatId: z.string(),
  projectId: z.string().nullable(),
  requestedBy: z.string(),
  /** The message that started the run. */
  messageId: z.string(),
  /** The beginning of that message. */
  request: z.string(),
  /** What the model was given. Only `GET /runs/:id` fills it. */
  prompt: z.string(),
  status: runStatusSchema,
  resultText: z.string().nullable(),
  error: z.string().nullable(),
  errorCode: runErrorCodeSchema.nullable(),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  /** Increases with each change and heartbeat, so that a client can drop reordered updates. */
  revision: z.int(),
  steps: z.array(runStepSchema),
  actions: z.array(agentActionSchema),
});
export type AgentRun = z.infer<typeof agentRunSchema>;

const runQuerySchema = pageQuerySchema.extend({
  chatId: idSchema.optional(),
  status: runStatusSchema.optional(),
});
export type RunQuery = z.infer<typeof runQuerySchema>;

const undoReportSchema = z.object({
  run: agentRunSchema,
  skipped: z.array(z.object({ actionId: z.string(), title: z.string(), code: z.string() })),
});
export type UndoReport = z.infer<typeof undoReportSchema>;

export const runRoutes = {
  listRuns: {
    method: 'get',
    path: '/runs',
    summary: "List a chat's runs, or the caller's own, newest first",
    access: 'chats.read',
    query: runQuerySchema,
    response: createPageSchema(agentRunSchema),
  },
  getRun: {
    method: 'get',
    path: '/runs/:id',
    summary: 'Get a run with its prompt and actions',
    access: 'chats.read',
    params: idParamsSchema,
    response: agentRunSchema,
  },
  cancelRun: {
    method: 'post',
    path: '/runs/:id/cancel',
    summary: 'Stop a run and void its open proposals',
    access: 'chats.read',
    params: idParamsSchema,
    response: agentRunSchema,
  },
  retryRun: {
    method: 'post',
    path: '/runs/:id/retry',
    summary: 'Start a run that continues a failed or cancelled one',
    access: 'agents.use',
    params: idParamsSchema,
    response: agentRunSchema,
    status: 201,
  },
  undoStep: {
    method: 'post',
    path: '/runs/:id/undo',
    summary: "Undo one step's executed actions in reverse order",
    access: 'chats.read',
    params: idParamsSchema,
    body: z.object({ stepIndex: z.int32().min(0) }),
    response: undoReportSchema,
  },
  editAction: {
    method: 'patch',
    path: '/actions/:id',
    summary: 'Edit a proposed action and preview it again',
    access: 'agents.use',
    params: idParamsSchema,
    body: actionEditSchema,
    response: agentActionSchema,
  },
  undoAction: {
    method: 'post',
    path: '/actions/:id/undo',
    summary: 'Undo an executed action',
    access: 'chats.read',
    params: idParamsSchema,
    response: agentActionSchema,
  },
} satisfies RouteGroup;
