import { z } from 'zod';
import {
  baseVersionSchema,
  dateSchema,
  descriptionSchema,
  idParamsSchema,
  noContentSchema,
  searchSchema,
  timestampSchema,
  titleSchema,
} from '../fields';
import { createNewIdSchema, idSchema } from '../ids';
import { countedPageQuerySchema, createPageSchema, queryBooleanSchema } from '../query';
import type { RouteGroup } from '../route';

export const taskStatusSchema = z.enum(['todo', 'in_progress', 'done']);
export const taskPrioritySchema = z.enum(['low', 'normal', 'high']);

const taskSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  description: z.string(),
  assigneeId: z.string().nullable(),
  dueDate: z.iso.date().nullable(),
  status: taskStatusSchema,
  priority: taskPrioritySchema,
  updatedAt: timestampSchema,
  version: z.int(),
  projectName: z.string(),
  canEdit: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;

/** `today` is the viewer's local calendar date. */
export function isTaskOverdue(task: Pick<Task, 'dueDate' | 'status'>, today: string): boolean {
  return task.status !== 'done' && task.dueDate !== null && task.dueDate < today;
}

export const taskFieldsSchema = z.object({
  title: titleSchema,
  description: descriptionSchema,
  assigneeId: idSchema.nullable(),
  dueDate: dateSchema.nullable(),
  status: taskStatusSchema,
  priority: taskPrioritySchema,
});

export const taskCreateSchema = taskFieldsSchema
  .partial()
  .extend({ id: createNewIdSchema('task').optional(), projectId: idSchema, title: titleSchema });
export type TaskCreate = z.infer<typeof taskCreateSchema>;

const taskUpdateSchema = taskFieldsSchema.partial().extend({ baseVersion: baseVersionSchema });
export type TaskUpdate = z.infer<typeof taskUpdateSchema>;

export const taskFilterSchema = z
  .object({
    /** Without it, the tasks of archived projects are excluded. */
    projectId: idSchema,
    assigneeId: idSchema,
    /** `open` matches `todo` and `in_progress`. */
    status: z.enum([...taskStatusSchema.options, 'open']),
    dueFrom: dateSchema,
    dueTo: dateSchema,
  })
  .partial();

const taskQuerySchema = countedPageQuerySchema.extend({
  ...taskFilterSchema.shape,
  search: searchSchema.optional(),
  overdue: queryBooleanSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const taskRoutes = {
  listTasks: {
    method: 'get',
    path: '/tasks',
    summary: 'List tasks by due date',
    access: 'tasks.read',
    query: taskQuerySchema,
    response: createPageSchema(taskSchema),
  },
  getTask: {
    method: 'get',
    path: '/tasks/:id',
    summary: 'Get a task',
    access: 'tasks.read',
    params: idParamsSchema,
    response: taskSchema,
  },
  createTask: {
    method: 'post',
    path: '/tasks',
    summary: 'Create a task',
    access: 'tasks.write',
    body: taskCreateSchema,
    response: taskSchema,
    status: 201,
  },
  updateTask: {
    method: 'patch',
    path: '/tasks/:id',
    summary: 'Edit a task',
    access: 'tasks.write',
    params: idParamsSchema,
    body: taskUpdateSchema,
    response: taskSchema,
  },
  deleteTask: {
    method: 'delete',
    path: '/tasks/:id',
    summary: 'Delete a task',
    access: 'tasks.write',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
