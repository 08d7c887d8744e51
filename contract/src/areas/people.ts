import { z } from 'zod';
import { idParamsSchema, searchSchema } from '../fields';
import { idSchema } from '../ids';
import {
  countedPageQuerySchema,
  createPageSchema,
  createQueryListSchema,
  queryBooleanSchema,
} from '../query';
import type { RouteGroup } from '../route';

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  title: z.string(),
  departmentId: z.string().nullable(),
  managerId: z.string().nullable(),
  avatarFileId: z.string().nullable(),
  contactFields: z.record(z.string(), z.string()),
});
export type User = z.infer<typeof userSchema>;

/** What every member may know about a colleague, also when the People section is off. */
const personNameSchema = userSchema
  .pick({ id: true, displayName: true, avatarFileId: true })
  .extend({ isDeleted: z.boolean() });
export type PersonName = z.infer<typeof personNameSchema>;

const nameQuerySchema = countedPageQuerySchema.extend({
  search: searchSchema.optional(),
  /** Unlike the other filters, `ids` also matches suspended and deleted users. */
  ids: createQueryListSchema(idSchema).optional(),
  projectId: idSchema.optional(),
  chatId: idSchema.optional(),
});
export type NameQuery = z.infer<typeof nameQuerySchema>;

const peopleQuerySchema = countedPageQuerySchema.extend({
  search: searchSchema.optional(),
  departmentId: idSchema.optional(),
  withoutDepartment: queryBooleanSchema.optional(),
  managerId: idSchema.optional(),
  projectId: idSchema.optional(),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

export const peopleRoutes = {
  listNames: {
    method: 'get',
    path: '/names',
    summary: 'List names for pickers and labels',
    access: 'member',
    query: nameQuerySchema,
    response: createPageSchema(personNameSchema),
  },
  listPeople: {
    method: 'get',
    path: '/people',
    summary: 'Search employee cards',
    access: 'people.read',
    query: peopleQuerySchema,
    response: createPageSchema(userSchema),
  },
  getPerson: {
    method: 'get',
    path: '/people/:id',
    summary: 'Get an employee card',
    access: 'people.read',
    params: idParamsSchema,
    response: userSchema,
  },
} satisfies RouteGroup;
