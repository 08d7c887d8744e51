import { z } from 'zod';
import { idParamsSchema, noContentSchema, timestampSchema } from '../fields';
import { idSchema } from '../ids';
import { createPageSchema, pageQuerySchema } from '../query';
import { recordLinkSchema } from '../records';
import type { RouteGroup } from '../route';

const projectResultSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  runId: z.string(),
  agentId: z.string(),
  text: z.string(),
  /** The run's sources that every project member could see when it was saved. */
  sources: z.array(recordLinkSchema),
  savedBy: z.string(),
  savedAt: timestampSchema,
});
export type ProjectResult = z.infer<typeof projectResultSchema>;

const runReferenceSchema = z.object({ runId: idSchema });

export const resultRoutes = {
  listResults: {
    method: 'get',
    path: '/projects/:id/results',
    summary: "List a project's saved agent results, newest first",
    access: 'projects.read',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(projectResultSchema),
  },
  previewResult: {
    method: 'get',
    path: '/projects/:id/results/preview',
    summary: 'Report who would see a saved result, and the sources that some of them cannot see',
    access: 'projects.write',
    params: idParamsSchema,
    query: runReferenceSchema,
    response: z.object({
      viewerIds: z.array(z.string()),
      hiddenSources: z.array(recordLinkSchema),
      isSaved: z.boolean(),
    }),
  },
  saveResult: {
    method: 'post',
    path: '/projects/:id/results',
    summary: "Save a run's answer to the project, once",
    access: 'projects.write',
    params: idParamsSchema,
    body: runReferenceSchema,
    response: projectResultSchema,
    status: 201,
  },
  getResult: {
    method: 'get',
    path: '/results/:id',
    summary: 'Get a saved result',
    access: 'projects.read',
    params: idParamsSchema,
    response: projectResultSchema,
  },
  deleteResult: {
    method: 'delete',
    path: '/results/:id',
    summary: 'Remove a saved result from its project',
    access: 'projects.write',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
