import { z } from 'zod';
import { noContentSchema, timestampSchema } from '../fields';
import { idSchema } from '../ids';
import type { Permission } from '../permissions';
import { countedPageQuerySchema, createPageSchema, queryBooleanSchema } from '../query';
import type { RouteGroup } from '../route';

export const notificationKindSchema = z.enum([
  'mention',
  'direct_message',
  'approval',
  'run_finished',
  'assignment',
  'invitation',
  'reminder',
  'decision',
  'access_request',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: notificationKindSchema,
  refType: z.enum(['chat', 'task', 'event', 'decision', 'access_request']),
  refId: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
  /** The user or agent that caused the notification. */
  senderId: z.string().nullable(),
  /** The record's title when the notification was created. */
  title: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** What each kind refers to, and the permission that its reader needs. */
export const NOTIFICATION_RULES: Record<
  NotificationKind,
  { refType: Notification['refType']; permission: Permission }
> = {
  mention: { refType: 'chat', permission: 'chats.read' },
  direct_message: { refType: 'chat', permission: 'chats.read' },
  approval: { refType: 'chat', permission: 'agents.use' },
  run_finished: { refType: 'chat', permission: 'agents.use' },
  assignment: { refType: 'task', permission: 'tasks.read' },
  invitation: { refType: 'event', permission: 'calendar.read' },
  reminder: { refType: 'event', permission: 'calendar.read' },
  decision: { refType: 'decision', permission: 'decisions.read' },
  access_request: { refType: 'access_request', permission: 'admin' },
};

const notificationQuerySchema = countedPageQuerySchema.extend({
  unread: queryBooleanSchema.optional(),
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'get',
    path: '/notifications',
    summary: 'List the inbox, newest first',
    access: 'member',
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  markNotificationsRead: {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the notifications about one record as read, or all without `refId`',
    access: 'member',
    body: z.object({ refId: idSchema.optional() }),
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
