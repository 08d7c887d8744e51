import type { projectRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getProject, listProjects } from './queries';
import { createProject, updateProject } from './service';

export const projectHandlers: Handlers<typeof projectRoutes> = {
  listProjects: (actor, { query }) => listProjects(actor, query),
  getProject: (actor, { params }) => getProject(actor, params.id),
  createProject: (actor, { body }) => createProject(actor, body),
  updateProject: (actor, { params, body }) => updateProject(actor, params.id, body),
};
