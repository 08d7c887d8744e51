import { z } from 'zod';
import { timestampSchema } from '../fields';
import { idSchema } from '../ids';
import { permissionSchema, sectionSchema } from '../permissions';
import { createPageSchema, createQueryListSchema, pageQuerySchema } from '../query';
import type { RouteGroup } from '../route';
import { actionPreviewSchema, agentActionSchema } from './actions';
import { roleSchema } from './members';

const activityKindSchema = z.enum([
  'action_approved',
  'action_automatic',
  'action_rejected',
  'action_failed',
  'action_refused',
  'action_undone',
  'agent_created',
  'agent_updated',
  'request_approved',
  'request_rejected',
  'member_updated',
  'member_suspended',
  'member_restored',
  'member_deleted',
  'portal_updated',
  'project_managed',
  'department_created',
  'department_updated',
  'department_deleted',
  'integration_created',
  'integration_updated',
  'integration_deleted',
]);
export type ActivityKind = z.infer<typeof activityKindSchema>;

/** Identifiers and outcomes only. The contents of records never enter the log. */
const activityDetailsSchema = z
  .object({
    runId: z.string(),
    actionId: z.string(),
    tool: z.string(),
    operation: actionPreviewSchema.shape.operation,
    targetType: actionPreviewSchema.shape.targetType,
    scope: agentActionSchema.shape.type,
    reason: agentActionSchema.shape.reason,
    fieldNames: z.array(z.string()),
    role: roleSchema,
    grantedPermissions: z.array(permissionSchema),
    revokedPermissions: z.array(permissionSchema),
    enabledSections: z.array(sectionSchema),
    disabledSections: z.array(sectionSchema),
  })
  .partial();
export type ActivityDetails = z.infer<typeof activityDetailsSchema>;

const activityEntrySchema = z.object({
  id: z.int(),
  kind: activityKindSchema,
  /** Null for the operator's commands and for expiry. */
  userId: z.string().nullable(),
  agentId: z.string().nullable(),
  targetId: z.string().nullable(),
  details: activityDetailsSchema,
  createdAt: timestampSchema,
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

const activityQuerySchema = pageQuerySchema.extend({
  kinds: createQueryListSchema(activityKindSchema).optional(),
  agentId: idSchema.optional(),
  userId: idSchema.optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const activityRoutes = {
  listActivity: {
    method: 'get',
    path: '/activity',
    summary: 'Read the append-only activity log, newest first',
    access: 'admin',
    query: activityQuerySchema,
    response: createPageSchema(activityEntrySchema),
  },
} satisfies RouteGroup;
