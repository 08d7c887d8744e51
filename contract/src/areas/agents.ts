import { z } from 'zod';
import { createTextSchema, descriptionSchema, idParamsSchema, nameSchema } from '../fields';
import { LIMITS } from '../limits';
import { scopeSchema } from '../permissions';
import { createPageSchema } from '../query';
import type { RouteGroup } from '../route';

const agentSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  name: z.string(),
  description: z.string(),
  instructions: z.string(),
  scopes: z.array(scopeSchema),
  enabled: z.boolean(),
  /** The scopes that the agent can use for the caller. */
  effectiveScopes: z.array(scopeSchema),
});
export type Agent = z.infer<typeof agentSchema>;

export const agentFieldsSchema = z.object({
  name: nameSchema,
  description: createTextSchema(LIMITS.titleLength),
  instructions: descriptionSchema,
  scopes: z.array(scopeSchema).max(scopeSchema.options.length),
  enabled: z.boolean(),
});
export type AgentFields = z.infer<typeof agentFieldsSchema>;

const agentCreateSchema = agentFieldsSchema.partial().extend({ name: nameSchema });
export type AgentCreate = z.infer<typeof agentCreateSchema>;

export const agentRoutes = {
  listAgents: {
    method: 'get',
    path: '/agents',
    summary: 'List all agents',
    access: 'member',
    response: createPageSchema(agentSchema),
  },
  getAgent: {
    method: 'get',
    path: '/agents/:id',
    summary: 'Get an agent',
    access: 'member',
    params: idParamsSchema,
    response: agentSchema,
  },
  createAgent: {
    method: 'post',
    path: '/agents',
    summary: 'Create an agent',
    access: 'admin',
    body: agentCreateSchema,
    response: agentSchema,
    status: 201,
  },
  updateAgent: {
    method: 'patch',
    path: '/agents/:id',
    summary: 'Edit, disable or rescope an agent',
    access: 'admin',
    params: idParamsSchema,
    body: agentFieldsSchema.partial(),
    response: agentSchema,
  },
} satisfies RouteGroup;
