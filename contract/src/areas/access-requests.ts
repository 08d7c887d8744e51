import { z } from 'zod';
import { createTextSchema, idParamsSchema, noContentSchema, timestampSchema } from '../fields';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { countedPageQuerySchema, createPageSchema } from '../query';
import type { RouteGroup } from '../route';

const accessRequestSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  userId: z.string(),
  note: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  decidedBy: z.string().nullable(),
  createdAt: timestampSchema,
  portalName: z.string(),
  /** Typed by the user. `email` is the verified identity. */
  displayName: z.string(),
  email: z.string(),
});
export type AccessRequest = z.infer<typeof accessRequestSchema>;

export const accessRequestNoteSchema = createTextSchema(LIMITS.accessRequestNoteLength);

const accessDecisionSchema = z.enum(['approved', 'rejected']);
export type AccessDecision = z.infer<typeof accessDecisionSchema>;

const accessRequestQuerySchema = countedPageQuerySchema.extend({
  status: accessRequestSchema.shape.status.optional(),
});
export type AccessRequestQuery = z.infer<typeof accessRequestQuerySchema>;

export const accessRequestRoutes = {
  createAccessRequest: {
    method: 'post',
    path: '/portals/:id/access-requests',
    summary: 'Request access to the portal with this id or code',
    access: 'account',
    params: z.object({ id: createTextSchema(64) }),
    body: z.object({ note: accessRequestNoteSchema.default('') }),
    response: accessRequestSchema,
    status: 201,
  },
  listOwnAccessRequests: {
    method: 'get',
    path: '/me/access-requests',
    summary: "List the user's latest request to each portal that they have not joined",
    access: 'account',
    response: createPageSchema(accessRequestSchema),
  },
  withdrawAccessRequest: {
    method: 'delete',
    path: '/me/access-requests/:id',
    summary: 'Withdraw a pending request or dismiss a rejected one',
    access: 'account',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
  listAccessRequests: {
    method: 'get',
    path: '/access-requests',
    summary: "List the portal's requests, newest first",
    access: 'admin',
    query: accessRequestQuerySchema,
    response: createPageSchema(accessRequestSchema),
  },
  decideAccessRequest: {
    method: 'patch',
    path: '/access-requests/:id',
    summary: 'Approve or reject a pending request',
    access: 'admin',
    params: idParamsSchema,
    body: z.object({ status: accessDecisionSchema }),
    response: accessRequestSchema,
  },
  decideAccessRequests: {
    method: 'patch',
    path: '/access-requests',
    summary: 'Decide several requests, skipping those that are no longer pending',
    access: 'admin',
    body: z.object({
      ids: z.array(idSchema).min(1).max(LIMITS.maxPageSize),
      status: accessDecisionSchema,
    }),
    response: z.object({ decidedIds: z.array(z.string()) }),
  },
} satisfies RouteGroup;
