import { z } from 'zod';
import { idParamsSchema, nameSchema, noContentSchema, timestampSchema } from '../fields';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { createPageSchema } from '../query';
import type { RouteGroup } from '../route';

export const integrationKindSchema = z.enum(['calendar_feed', 'mcp']);
export type IntegrationKind = z.infer<typeof integrationKindSchema>;

const integrationErrorCodeSchema = z.enum([
  /** The host has a private address and is not in `INTEGRATION_PRIVATE_HOSTS`. */
  'private_address',
  'unreachable',
  'tls_failed',
  'timeout',
  'unauthorized',
  'not_found',
  'http_error',
  'too_large',
  /** The response is not iCalendar data, or not MCP. */
  'invalid_content',
  /** `SECRET_KEY` changed after the address and token were stored. */
  'credentials_unreadable',
]);
export type IntegrationErrorCode = z.infer<typeof integrationErrorCodeSchema>;

/** The address and the token are never sent back. */
const integrationSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  kind: integrationKindSchema,
  name: z.string(),
  status: z.enum(['connected', 'error', 'disabled']),
  /** The time of the last successful sync. */
  lastSyncAt: timestampSchema.nullable(),
  /** Why the latest sync failed. Null if it succeeded. */
  errorCode: integrationErrorCodeSchema.nullable(),
  /** The agents that may call an MCP server's tools. */
  agentIds: z.array(z.string()),
  toolNames: z.array(z.string()),
});
export type Integration = z.infer<typeof integrationSchema>;

const URL_WITH_USERINFO = /^\w+:\/\/[^/?#]*@/;

const integrationUrlSchema = z
  .string()
  .trim()
  .max(LIMITS.urlLength)
  .overwrite((url) => url.replace(/^webcals?:/i, 'https:'))
  .refine((url) => !URL_WITH_USERINFO.test(url), 'Expected a URL without a user name or password')
  .pipe(z.url({ protocol: /^https?$/ }));

const agentIdsSchema = z
  .array(idSchema)
  .max(LIMITS.maxPageSize)
  .overwrite((ids) => [...new Set(ids)].sort());

export const integrationCreateSchema = z.object({
  kind: integrationKindSchema,
  name: nameSchema,
  url: integrationUrlSchema,
  /** Sent as a bearer token. An empty string means none. */
  token: z
    .string()
    .trim()
    .max(LIMITS.tokenLength)
    .regex(/^[\x21-\x7e]*$/, 'Expected printable ASCII without spaces')
    .optional(),
  agentIds: agentIdsSchema.optional(),
});
export type IntegrationCreate = z.infer<typeof integrationCreateSchema>;

const integrationUpdateSchema = z
  .object({ name: nameSchema, enabled: z.boolean(), agentIds: agentIdsSchema })
  .partial();
export type IntegrationUpdate = z.infer<typeof integrationUpdateSchema>;

export const integrationRoutes = {
  listIntegrations: {
    method: 'get',
    path: '/integrations',
    summary: 'List all integrations, as an admin or with integrations.read',
    access: 'member',
    response: createPageSchema(integrationSchema),
  },
  getIntegration: {
    method: 'get',
    path: '/integrations/:id',
    summary: 'Get an integration, as an admin or with integrations.read',
    access: 'member',
    params: idParamsSchema,
    response: integrationSchema,
  },
  createIntegration: {
    method: 'post',
    path: '/integrations',
    summary: 'Connect and sync an integration. If the sync fails, it is stored with status "error"',
    access: 'admin',
    body: integrationCreateSchema,
    hasSlowIo: true,
    response: integrationSchema,
    status: 201,
  },
  updateIntegration: {
    method: 'patch',
    path: '/integrations/:id',
    summary: 'Rename an integration, turn it on or off, or grant it to agents',
    access: 'admin',
    params: idParamsSchema,
    body: integrationUpdateSchema,
    response: integrationSchema,
  },
  testIntegration: {
    method: 'post',
    path: '/integrations/:id/test',
    summary: 'Sync an integration now and return its new status',
    access: 'admin',
    params: idParamsSchema,
    hasSlowIo: true,
    response: integrationSchema,
  },
  deleteIntegration: {
    method: 'delete',
    path: '/integrations/:id',
    summary: 'Remove an integration with its address, token and events',
    access: 'admin',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
