import type { notificationRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { listNotifications, markNotificationsRead } from './service';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: (actor, { query }) => listNotifications(actor, query),
  markNotificationsRead: (actor, { body }) => markNotificationsRead(actor, body.refId),
};
