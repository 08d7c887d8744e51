import type { activityRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { listActivity } from './service';

export const activityHandlers: Handlers<typeof activityRoutes> = {
  listActivity: (actor, { query }) => listActivity(actor, query),
};
