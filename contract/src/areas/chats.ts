import { z } from 'zod';
import {
  idParamsSchema,
  nameSchema,
  noContentSchema,
  personIdsSchema,
  searchSchema,
  timestampSchema,
} from '../fields';
import { idSchema } from '../ids';
import { countedPageQuerySchema, createPageSchema, queryBooleanSchema } from '../query';
import type { RouteGroup } from '../route';
import { messageSchema } from './messages';

const chatKindSchema = z.enum(['team', 'agent']);

const chatSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  kind: chatKindSchema,
  /** For a direct chat, the other person's name. For an agent chat, the agent's by default. */
  title: z.string(),
  /** At most 200. Only General can have more members; `GET /names?chatId=` pages through them. */
  memberIds: z.array(z.string()),
  agentId: z.string().nullable(),
  projectId: z.string().nullable(),
  lastMessageAt: timestampSchema,
  /** Null when there is no project or the caller is not in it. */
  projectName: z.string().nullable(),
  isDirect: z.boolean(),
  isGeneral: z.boolean(),
  lastMessage: messageSchema
    .pick({ authorId: true, authorKind: true, text: true })
    .extend({ isRefusal: z.boolean() })
    .nullable(),
  lastReadSeq: z.int(),
  unreadCount: z.int(),
  isAwaitingApproval: z.boolean(),
  canEdit: z.boolean(),
  canRemoveMembers: z.boolean(),
});
export type Chat = z.infer<typeof chatSchema>;

export const chatFieldsSchema = z.object({ title: nameSchema, projectId: idSchema.nullable() });

const chatUpdateSchema = chatFieldsSchema.extend({ memberIds: personIdsSchema }).partial();
export type ChatUpdate = z.infer<typeof chatUpdateSchema>;

const chatCreateSchema = chatUpdateSchema
  .extend({ kind: chatKindSchema.optional(), agentId: idSchema.nullish() })
  .refine((chat) => !chat.kind || (chat.kind === 'agent') === Boolean(chat.agentId), {
    path: ['agentId'],
    message: 'agentId is required when kind is "agent" and not allowed otherwise',
  });
export type ChatCreate = z.infer<typeof chatCreateSchema>;

const chatQuerySchema = countedPageQuerySchema.extend({
  search: searchSchema.optional(),
  kind: chatKindSchema.optional(),
  unread: queryBooleanSchema.optional(),
});
export type ChatQuery = z.infer<typeof chatQuerySchema>;

export const chatRoutes = {
  listChats: {
    method: 'get',
    path: '/chats',
    summary: "List the caller's chats by their last message",
    access: 'chats.read',
    query: chatQuerySchema,
    response: createPageSchema(chatSchema),
  },
  getChat: {
    method: 'get',
    path: '/chats/:id',
    summary: 'Get a chat',
    access: 'chats.read',
    params: idParamsSchema,
    response: chatSchema,
  },
  createChat: {
    method: 'post',
    path: '/chats',
    summary: 'Create a chat. One other member and no title opens the direct chat with them',
    access: 'chats.write',
    body: chatCreateSchema,
    response: chatSchema,
    status: 201,
  },
  openAgentChat: {
    method: 'post',
    path: '/agents/:id/chat',
    summary: "Get or create the caller's private chat with an agent about a project",
    access: 'agents.use',
    params: idParamsSchema,
    body: z.object({ projectId: idSchema.nullable().default(null) }),
    response: chatSchema,
  },
  updateChat: {
    method: 'patch',
    path: '/chats/:id',
    summary: 'Change the title, project or members',
    access: 'chats.write',
    params: idParamsSchema,
    body: chatUpdateSchema,
    response: chatSchema,
  },
  addChatMembers: {
    method: 'post',
    path: '/chats/:id/members',
    summary: 'Add members, who then see the whole history',
    access: 'chats.write',
    params: idParamsSchema,
    body: z.object({ userIds: personIdsSchema }),
    response: chatSchema,
  },
  removeChatMember: {
    method: 'delete',
    path: '/chats/:id/members/:userId',
    summary: 'Leave a chat or remove a member',
    access: 'chats.write',
    params: idParamsSchema.extend({ userId: idSchema }),
    response: noContentSchema,
    status: 204,
  },
  markChatRead: {
    method: 'post',
    path: '/chats/:id/read',
    summary: 'Mark the messages up to `seq` as read on all devices',
    access: 'chats.read',
    params: idParamsSchema,
    body: z.object({ seq: z.int32().min(0) }),
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
