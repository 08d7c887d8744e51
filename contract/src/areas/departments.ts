import { z } from 'zod';
import { idParamsSchema, nameSchema, noContentSchema } from '../fields';
import { idSchema } from '../ids';
import { createPageSchema } from '../query';
import type { RouteGroup } from '../route';

const departmentSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
});
export type Department = z.infer<typeof departmentSchema>;

export const departmentFieldsSchema = z.object({ name: nameSchema, parentId: idSchema.nullable() });
export type DepartmentFields = z.infer<typeof departmentFieldsSchema>;

export const departmentRoutes = {
  listDepartments: {
    method: 'get',
    path: '/departments',
    summary: 'List all departments',
    access: 'people.read',
    response: createPageSchema(departmentSchema),
  },
  createDepartment: {
    method: 'post',
    path: '/departments',
    summary: 'Create a department',
    access: 'admin',
    body: departmentFieldsSchema.extend({ parentId: idSchema.nullable().default(null) }),
    response: departmentSchema,
    status: 201,
  },
  updateDepartment: {
    method: 'patch',
    path: '/departments/:id',
    summary: 'Rename or move a department',
    access: 'admin',
    params: idParamsSchema,
    body: departmentFieldsSchema.partial(),
    response: departmentSchema,
  },
  deleteDepartment: {
    method: 'delete',
    path: '/departments/:id',
    summary: 'Delete a department, moving its people and subdepartments to its parent',
    access: 'admin',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
