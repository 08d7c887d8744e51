import type { taskRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getTask, listTasks } from './queries';
import { createTask, deleteTask, updateTask } from './service';

export const taskHandlers: Handlers<typeof taskRoutes> = {
  listTasks: (actor, { query }) => listTasks(actor, query),
  getTask: (actor, { params }) => getTask(actor, params.id),
  createTask: (actor, { body }) => createTask(actor, body),
  updateTask: (actor, { params, body }) => updateTask(actor, params.id, body),
  deleteTask: (actor, { params }) => deleteTask(actor, params.id),
};
