import {
  idParamsSchema,
  idSchema,
  type Project,
  projectCreateSchema,
  projectStatusSchema,
  projectUpdateSchema,
} from '@deskfolk/contract';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Actor } from '../../modules/access/actor';
import { getProject, listProjects, lockProject } from '../../modules/projects/queries';
import { createProject, deleteEmptyProject, updateProject } from '../../modules/projects/service';
import { defineReadTool, defineWriteTool } from './definition';
import { defineSearchTool, presentRecords, searchParameters } from './search';

export function linkProject(project: Project) {
  return { id: project.id, title: project.name, projectId: project.id };
}

export async function presentProject(actor: Actor, project: Project) {
  const fields = pick(project, [
    'id',
    'name',
    'status',
    'description',
    'contextNotes',
    'memberIds',
  ]);
  const { names } = await presentRecords(actor, [fields]);
  return { ...fields, names };
}

export const projectTools = [
  defineSearchTool({
    name: 'search_projects',
    scope: 'projects.read',
    description: 'Find projects by name.',
    recordType: 'project',
    inputSchema: z.object({
      ...searchParameters,
      status: projectStatusSchema.optional(),
      memberId: idSchema.optional(),
    }),
    listItems: listProjects,
    fieldNames: ['id', 'name', 'status'],
    linkItem: linkProject,
  }),
  defineReadTool({
    name: 'get_project',
    scope: 'projects.read',
    description: "Read a project's description, context notes and members.",
    recordType: 'project',
    inputSchema: idParamsSchema,
    async read(actor, { id }) {
      const project = await getProject(actor, id);
      return { output: await presentProject(actor, project), records: [linkProject(project)] };
    },
  }),
  defineWriteTool({
    name: 'create_project',
    scope: 'projects.write',
    description: 'Create a project. The requester is always a member.',
    operation: 'create',
    targetType: 'project',
    inputSchema: projectCreateSchema.omit({ id: true }),
    write: (actor, id, input) => createProject(actor, { ...input, id }),
    lockTarget: lockProject,
    undo: deleteEmptyProject,
  }),
  defineWriteTool({
    name: 'update_project',
    scope: 'projects.write',
    description:
      'Change or archive a project. memberIds and contextNotes replace the current values.',
    operation: 'update',
    targetType: 'project',
    inputSchema: projectUpdateSchema.omit({ baseVersion: true }).extend(idParamsSchema.shape),
    write: updateProject,
    lockTarget: lockProject,
    undo: (actor, id, before) => updateProject(actor, id, projectUpdateSchema.parse(before)),
  }),
];
