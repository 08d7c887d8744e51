import type { messageRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { deleteMessage, editMessage } from './editing';
import { listMessages, searchMessages } from './queries';

export const messageHandlers: Handlers<typeof messageRoutes> = {
  listMessages: (actor, { params, query }) => listMessages(actor, params.id, query),
  searchMessages: (actor, { query }) => searchMessages(actor, query),
  editMessage: (actor, { params, body }) => editMessage(actor, params.id, body.text),
  deleteMessage: (actor, { params }) => deleteMessage(actor, params.id),
};
