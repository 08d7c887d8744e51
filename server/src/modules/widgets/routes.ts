import type { widgetRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { listWidgets, replaceWidgets } from './service';

export const widgetHandlers: Handlers<typeof widgetRoutes> = {
  listWidgets,
  replaceWidgets: (actor, { body }) => replaceWidgets(actor, body.types),
};
