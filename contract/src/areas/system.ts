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
} satisfies RouteGroup;
