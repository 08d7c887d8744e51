import {
  idParamsSchema,
  taskCreateSchema,
  taskFieldsSchema,
  taskFilterSchema,
} from '@deskfolk/contract';
import { z } from 'zod';
import { listTasks, lockTask } from '../../modules/tasks/queries';
import { createTask, deleteTask, updateTask } from '../../modules/tasks/service';
import { defineWriteTool } from './definition';
import { defineSearchTool, searchParameters } from './search';

export const taskTools = [
  defineSearchTool({
    name: 'search_tasks',
    scope: 'tasks.read',
    description:
      'Find tasks, sorted by due date. Status "open" means not done; "todo" means not started.',
    recordType: 'task',
    inputSchema: taskFilterSchema.extend({ ...searchParameters, overdue: z.boolean().optional() }),
    listItems: listTasks,
    fieldNames: [
      'id',
      'projectId',
      'title',
      'description',
      'assigneeId',
      'dueDate',
      'status',
      'priority',
    ],
    linkItem: ({ id, title, projectId }) => ({ id, title, projectId }),
  }),
  defineWriteTool({
    name: 'create_task',
    scope: 'tasks.write',
    description: 'Create a task. The assignee must be a member of the project.',
    operation: 'create',
    targetType: 'task',
    inputSchema: taskCreateSchema.omit({ id: true }),
    write: (actor, id, input) => createTask(actor, { ...input, id }),
    lockTarget: lockTask,
    undo: deleteTask,
  }),
  defineWriteTool({
    name: 'update_task',
    scope: 'tasks.write',
    description:
      'Change a task. Pass only the fields that change; "" clears assigneeId or dueDate.',
    operation: 'update',
    targetType: 'task',
    inputSchema: idParamsSchema.extend(taskFieldsSchema.partial().shape),
    write: updateTask,
    lockTarget: lockTask,
    undo: (actor, id, before) => updateTask(actor, id, taskFieldsSchema.parse(before)),
  }),
  defineWriteTool({
    name: 'delete_task',
    scope: 'tasks.write',
    description: 'Delete a task.',
    operation: 'delete',
    targetType: 'task',
    inputSchema: idParamsSchema,
    write: deleteTask,
    lockTarget: lockTask,
    undo: (actor, id, before) => createTask(actor, taskCreateSchema.parse({ ...before, id })),
  }),
];
