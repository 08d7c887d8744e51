import type { eventRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { buildSinglePage } from '../../lib/database/pagination';
import { findFreeTime } from './availability';
import { getEvent, listEvents } from './queries';
import { createEvent, deleteEvent, leaveEvent, updateEvent } from './service';

export const eventHandlers: Handlers<typeof eventRoutes> = {
  listEvents: (actor, { query }) => listEvents(actor, query),
  getEvent: (actor, { params }) => getEvent(actor, params.id),
  findFreeTime: async (actor, { query }) => buildSinglePage(await findFreeTime(actor, query)),
  createEvent: (actor, { body }) => createEvent(actor, body),
  updateEvent: (actor, { params, body }) => updateEvent(actor, params.id, body),
  deleteEvent: (actor, { params }) => deleteEvent(actor, params.id),
  leaveEvent: (actor, { params }) => leaveEvent(actor, params.id),
};
