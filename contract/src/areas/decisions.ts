import { z } from 'zod';
import {
  baseVersionSchema,
  createTextSchema,
  idParamsSchema,
  instantSchema,
  personIdsSchema,
  searchSchema,
  timestampSchema,
} from '../fields';
import { createNewIdSchema, idSchema } from '../ids';
import { LIMITS } from '../limits';
import { countedPageQuerySchema, createPageSchema, pageQuerySchema } from '../query';
import { fieldChangesSchema } from '../records';
import type { RouteGroup } from '../route';

export const decisionStatusSchema = z.enum(['proposed', 'accepted', 'superseded', 'rejected']);

const decisionSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  statement: z.string(),
  status: decisionStatusSchema,
  participantIds: z.array(z.string()),
  version: z.int(),
  updatedAt: timestampSchema,
  projectName: z.string(),
  canEdit: z.boolean(),
});
export type Decision = z.infer<typeof decisionSchema>;

const decisionHistorySchema = z.object({
  id: z.string(),
  decisionId: z.string(),
  version: z.int(),
  changedBy: z.string(),
  /** The agent that made the change for `changedBy`, if any. */
  agentId: z.string().nullable(),
  changes: fieldChangesSchema,
  changedAt: timestampSchema,
});
export type DecisionHistory = z.infer<typeof decisionHistorySchema>;

export const decisionFieldsSchema = z.object({
  statement: createTextSchema(LIMITS.statementLength).min(1),
  status: decisionStatusSchema,
  participantIds: personIdsSchema,
});

export const decisionCreateSchema = decisionFieldsSchema
  .partial({ status: true, participantIds: true })
  .extend({ id: createNewIdSchema('decision').optional(), projectId: idSchema });
export type DecisionCreate = z.infer<typeof decisionCreateSchema>;

const decisionUpdateSchema = decisionFieldsSchema
  .partial()
  .extend({ baseVersion: baseVersionSchema });
export type DecisionUpdate = z.infer<typeof decisionUpdateSchema>;

export const decisionFilterSchema = z
  .object({
    projectId: idSchema,
    participantId: idSchema,
    status: decisionStatusSchema,
    from: instantSchema,
    to: instantSchema,
  })
  .partial();

const decisionQuerySchema = countedPageQuerySchema.extend({
  ...decisionFilterSchema.shape,
  search: searchSchema.optional(),
});
export type DecisionQuery = z.infer<typeof decisionQuerySchema>;

export const decisionRoutes = {
  listDecisions: {
    method: 'get',
    path: '/decisions',
    summary: 'List decisions, most recently changed first',
    access: 'decisions.read',
    query: decisionQuerySchema,
    response: createPageSchema(decisionSchema),
  },
  getDecision: {
    method: 'get',
    path: '/decisions/:id',
    summary: 'Get a decision',
    access: 'decisions.read',
    params: idParamsSchema,
    response: decisionSchema,
  },
  listDecisionHistory: {
    method: 'get',
    path: '/decisions/:id/history',
    summary: 'List one entry per version, newest first',
    access: 'decisions.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(decisionHistorySchema),
  },
  createDecision: {
    method: 'post',
    path: '/decisions',
    summary: 'Record a decision',
    access: 'decisions.write',
    body: decisionCreateSchema,
    response: decisionSchema,
    status: 201,
  },
  updateDecision: {
    method: 'patch',
    path: '/decisions/:id',
    summary: 'Edit a decision, which raises its version by one',
    access: 'decisions.write',
    params: idParamsSchema,
    body: decisionUpdateSchema,
    response: decisionSchema,
  },
} satisfies RouteGroup;
