import type { portalRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { listPortals, updatePortal } from './service';

export const portalHandlers: Handlers<typeof portalRoutes> = {
  listPortals,
  updatePortal: (actor, { params, body }) => updatePortal(actor, params.id, body),
};
