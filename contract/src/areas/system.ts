import { z } from 'zod';
import type { RouteGroup } from '../route';

export const systemRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that a Deskfolk server is listening',
    access: 'public',
    response: z.object({ status: z.literal('ok'), product: z.literal('deskfolk') }),
  },
  getReadiness: {
    method: 'get',
    path: '/ready',
    summary: 'Check the database and the files directory. The status is 503 if either is unusable',
    access: 'public',
    response: z.object({ isReady: z.boolean() }),
  },
} satisfies RouteGroup;
