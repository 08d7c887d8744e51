import type { chatRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getChat, listChats } from './queries';
import {
  addChatMembers,
  createChat,
  markChatRead,
  openAgentChat,
  removeChatMembers,
  updateChat,
} from './service';

export const chatHandlers: Handlers<typeof chatRoutes> = {
  listChats: (actor, { query }) => listChats(actor, query),
  getChat: (actor, { params }) => getChat(actor, params.id),
  createChat: (actor, { body }) => createChat(actor, body),
  openAgentChat: (actor, { params, body }) => openAgentChat(actor, params.id, body.projectId),
  updateChat: (actor, { params, body }) => updateChat(actor, params.id, body),
  async addChatMembers(actor, { params, body }) {
    await addChatMembers(actor, params.id, body.userIds);
    return getChat(actor, params.id);
  },
  removeChatMember: (actor, { params }) => removeChatMembers(actor, params.id, [params.userId]),
  markChatRead: (actor, { params, body }) => markChatRead(actor, params.id, body.seq),
};
