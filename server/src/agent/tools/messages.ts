import { idSchema, messageFilterSchema, messageTextSchema } from '@deskfolk/contract';
import { z } from 'zod';
import { AppError } from '../../lib/errors';
import { listChats } from '../../modules/chats/queries';
import { openDirectChat } from '../../modules/chats/service';
import { searchMessages } from '../../modules/messages/queries';
import { sendDelegatedMessage } from '../../modules/messages/sending';
import { defineWriteTool } from './definition';
import { defineSearchTool, searchParameters } from './search';

export const messageTools = [
  defineSearchTool({
    name: 'search_chats',
    scope: 'chats.read',
    description: 'Find chats by title.',
    recordType: 'chat',
    inputSchema: z.object(searchParameters),
    listItems: listChats,
    fieldNames: ['id', 'title', 'kind', 'lastMessageAt'],
    // A chat has its own members, so it never counts as being inside its project.
    linkItem: ({ id, title }) => ({ id, title, projectId: null }),
  }),
  defineSearchTool({
    name: 'search_messages',
    scope: 'chats.read',
    description: 'Find chat messages, newest first.',
    recordType: 'chat',
    inputSchema: messageFilterSchema.extend(searchParameters),
    listItems: searchMessages,
    fieldNames: ['chatId', 'authorId', 'text', 'createdAt'],
    linkItem: ({ chatId, chatTitle }) => ({ id: chatId, title: chatTitle, projectId: null }),
  }),
  defineWriteTool({
    name: 'send_message',
    scope: 'chats.write',
    description:
      'Post to another chat (chatId) or message one colleague (recipientId). Never use it to answer in this chat.',
    operation: 'create',
    targetType: 'message',
    inputSchema: z.object({
      chatId: idSchema.optional(),
      recipientId: idSchema.optional(),
      text: messageTextSchema.min(1),
    }),
    async write(actor, id, { chatId, recipientId, text }) {
      if (chatId && !recipientId) return sendDelegatedMessage(actor, { id, chatId, text });
      if (recipientId && !chatId) {
        const directChat = await openDirectChat(actor, recipientId);
        return sendDelegatedMessage(actor, { id, chatId: directChat.id, text });
      }
      throw new AppError('invalid_input', 'Expected exactly one of chatId and recipientId.');
    },
  }),
];
