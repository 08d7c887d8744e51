import { z } from 'zod';
import { timestampSchema } from '../fields';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { scopeSchema } from '../permissions';
import { fieldChangesSchema } from '../records';

export const actionPreviewSchema = fieldChangesSchema.extend({
  operation: z.enum(['create', 'update', 'delete']),
  targetType: z.enum(['project', 'task', 'event', 'decision', 'message', 'file', 'integration']),
  title: z.string(),
  /** Display names of the ids in `before`, `after` and `clashes`. */
  names: z.record(z.string(), z.string()),
  /** The attendees' busy ranges that overlap a proposed event. */
  clashes: z.array(z.object({ userId: z.string(), start: timestampSchema, end: timestampSchema })),
  /** Everything that an integration call sends, as display strings. Empty for other actions. */
  arguments: z.array(z.object({ name: z.string(), value: z.string() })).default([]),
  isUndoable: z.boolean(),
});
export type ActionPreview = z.infer<typeof actionPreviewSchema>;

const payloadSchema = z.record(z.string(), z.unknown());

export const agentActionSchema = z.object({
  id: z.string(),
  runId: z.string(),
  /** Actions with the same index come from one model response and share a card. */
  stepIndex: z.int(),
  type: scopeSchema,
  tool: z.string(),
  target: z.string(),
  payload: payloadSchema,
  preview: actionPreviewSchema,
  status: z.enum(['proposed', 'approved', 'rejected', 'executed', 'failed']),
  reason: z
    .enum([
      'outside_access',
      'stale',
      'expired',
      'cancelled',
      'invalid',
      'integration_failed',
      'unknown_outcome',
    ])
    .nullable(),
  isAutomatic: z.boolean(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  undoneAt: timestampSchema.nullable(),
});
export type AgentAction = z.infer<typeof agentActionSchema>;
export type ActionReason = NonNullable<AgentAction['reason']>;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

// `JSON.parse` accepts nesting on which `JSON.stringify` overflows the stack.
const editedPayloadSchema = payloadSchema.refine(
  (payload) => isWithinDepth(payload, LIMITS.actionPayloadDepth),
  `Expected at most ${LIMITS.actionPayloadDepth} levels of nesting`,
);

/** A payload in an edit is merged over the proposed one. */
export const actionEditSchema = z.object({ payload: editedPayloadSchema });

const actionDecisionSchema = z.object({
  actionId: idSchema,
  decision: z.enum(['approve', 'reject']),
  payload: editedPayloadSchema.optional(),
});
export type ActionDecision = z.infer<typeof actionDecisionSchema>;

export const runDecisionSchema = z.object({
  runId: idSchema,
  decisions: z.array(actionDecisionSchema).min(1).max(LIMITS.actionsPerStep),
});
export type RunDecision = z.infer<typeof runDecisionSchema>;
