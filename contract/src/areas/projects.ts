import { z } from 'zod';
import {
  baseVersionSchema,
  createTextSchema,
  descriptionSchema,
  idParamsSchema,
  nameSchema,
  personIdsSchema,
  searchSchema,
} from '../fields';
import { createNewIdSchema, idSchema } from '../ids';
import { LIMITS } from '../limits';
import { countedPageQuerySchema, createPageSchema, queryBooleanSchema } from '../query';
import type { RouteGroup } from '../route';

export const projectStatusSchema = z.enum(['active', 'archived']);

const projectSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  name: z.string(),
  /** Empty, like `contextNotes`, for an admin who is not a member. */
  description: z.string(),
  memberIds: z.array(z.string()),
  status: projectStatusSchema,
  contextNotes: z.string(),
  createdBy: z.string(),
  version: z.int(),
  isMember: z.boolean(),
  canEdit: z.boolean(),
  /** Whether the caller may archive, restore and remove members. */
  canManage: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectFieldsSchema = z.object({
  name: nameSchema,
  description: descriptionSchema,
  memberIds: personIdsSchema,
  contextNotes: createTextSchema(LIMITS.contextNotesLength),
});

export const projectCreateSchema = projectFieldsSchema
  .partial()
  .extend({ id: createNewIdSchema('project').optional(), name: nameSchema });
export type ProjectCreate = z.infer<typeof projectCreateSchema>;

export const projectUpdateSchema = projectFieldsSchema
  .extend({ status: projectStatusSchema, baseVersion: baseVersionSchema })
  .partial();
export type ProjectUpdate = z.infer<typeof projectUpdateSchema>;

const projectQuerySchema = countedPageQuerySchema.extend({
  search: searchSchema.optional(),
  status: projectStatusSchema.optional(),
  memberId: idSchema.optional(),
  /** For admins: also list the projects that they are not in. */
  includeOthers: queryBooleanSchema.optional(),
});
export type ProjectQuery = z.infer<typeof projectQuerySchema>;

export const projectRoutes = {
  listProjects: {
    method: 'get',
    path: '/projects',
    summary: 'List projects by name',
    access: 'projects.read',
    query: projectQuerySchema,
    response: createPageSchema(projectSchema),
  },
  getProject: {
    method: 'get',
    path: '/projects/:id',
    summary: 'Get a project',
    access: 'projects.read',
    params: idParamsSchema,
    response: projectSchema,
  },
  createProject: {
    method: 'post',
    path: '/projects',
    summary: 'Create a project with the caller as a member',
    access: 'projects.write',
    body: projectCreateSchema,
    response: projectSchema,
    status: 201,
  },
  updateProject: {
    method: 'patch',
    path: '/projects/:id',
    summary: 'Edit, archive or restore a project',
    access: 'projects.write',
    params: idParamsSchema,
    body: projectUpdateSchema,
    response: projectSchema,
  },
} satisfies RouteGroup;
