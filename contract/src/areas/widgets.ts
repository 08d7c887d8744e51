import { z } from 'zod';
import type { Permission } from '../permissions';
import { createPageSchema } from '../query';
import type { RouteGroup } from '../route';

export const widgetTypeSchema = z.enum(['tasks', 'events', 'unread', 'decisions', 'agent_runs']);
export type WidgetType = z.infer<typeof widgetTypeSchema>;

export const WIDGET_PERMISSIONS: Record<WidgetType, Permission> = {
  tasks: 'tasks.read',
  events: 'calendar.read',
  unread: 'chats.read',
  decisions: 'decisions.read',
  agent_runs: 'agents.use',
};

const widgetSchema = z.object({
  id: z.string(),
  userId: z.string(),
  portalId: z.string(),
  type: widgetTypeSchema,
  position: z.int(),
});
export type Widget = z.infer<typeof widgetSchema>;

export const widgetRoutes = {
  listWidgets: {
    method: 'get',
    path: '/widgets',
    summary: "List the caller's dashboard widgets in order",
    access: 'member',
    response: createPageSchema(widgetSchema),
  },
  replaceWidgets: {
    method: 'put',
    path: '/widgets',
    summary: 'Set the widgets and their order',
    access: 'member',
    body: z.object({ types: z.array(widgetTypeSchema).max(widgetTypeSchema.options.length) }),
    response: createPageSchema(widgetSchema),
  },
} satisfies RouteGroup;
