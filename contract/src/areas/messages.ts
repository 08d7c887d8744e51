import { z } from 'zod';
import {
  clientKeySchema,
  createTextSchema,
  idParamsSchema,
  instantSchema,
  searchSchema,
  timestampSchema,
} from '../fields';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { scopeSchema } from '../permissions';
import {
  countedPageQuerySchema,
  createPageSchema,
  pageQuerySchema,
  queryIntegerSchema,
} from '../query';
import { recordLinkSchema } from '../records';
import type { RouteGroup } from '../route';
import { aiSettingsSchema } from './account';

/** The text of a refusal is this prefix and the missing scope. */
export const REFUSAL_PREFIX = 'Outside granted access: ';

const refusalSchema = z.object({
  scope: scopeSchema,
  /** Which of the four limits on a run lacks `scope`. */
  cause: z.enum(['section', 'requester', 'agent', 'audience']),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Server-written data for the native card of an agent's message. A model never supplies it. */
const messageCardSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('result'),
    requestedBy: z.string(),
    sources: z.array(recordLinkSchema),
    isTruncated: z.boolean(),
  }),
  refusalSchema.extend({ type: z.literal('refusal') }),
  z.object({ type: z.literal('delegated'), requestedBy: z.string() }),
]);
export type MessageCard = z.infer<typeof messageCardSchema>;

export const messageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  authorId: z.string(),
  authorKind: z.enum(['user', 'agent']),
  text: z.string(),
  attachmentIds: z.array(z.string()),
  voice: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
  /** The message's position in its chat, from 1 and without gaps. */
  seq: z.int(),
  /** The chat's change counter when the message was last sent, edited or deleted. */
  changeSeq: z.int(),
  clientId: z.string().nullable(),
  runId: z.string().nullable(),
  card: messageCardSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = createTextSchema(LIMITS.messageLength);

export const messageSendSchema = z
  .object({
    chatId: idSchema,
    clientId: clientKeySchema,
    text: messageTextSchema,
    attachmentIds: z.array(idSchema).max(LIMITS.attachmentsPerMessage).default([]),
    voice: z.boolean().default(false),
    aiSettings: aiSettingsSchema.partial().optional(),
  })
  .refine((message) => message.text !== '' || message.attachmentIds.length > 0, {
    path: ['text'],
    message: 'Expected text or attachmentIds',
  });
export type MessageSend = z.infer<typeof messageSendSchema>;

/** Newest first by default. `after` sorts by `seq` and `changedAfter` by `changeSeq`, ascending. */
const messageQuerySchema = pageQuerySchema.extend({
  before: queryIntegerSchema.optional(),
  after: queryIntegerSchema.optional(),
  changedAfter: queryIntegerSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messageFilterSchema = z
  .object({
    chatId: idSchema,
    authorId: idSchema,
    projectId: idSchema,
    from: instantSchema,
    to: instantSchema,
  })
  .partial();

const messageSearchSchema = countedPageQuerySchema.extend({
  ...messageFilterSchema.shape,
  search: searchSchema.optional(),
});
export type MessageSearch = z.infer<typeof messageSearchSchema>;

const messageMatchSchema = messageSchema.extend({
  chatTitle: z.string(),
  projectId: z.string().nullable(),
});
export type MessageMatch = z.infer<typeof messageMatchSchema>;

export const messageRoutes = {
  listMessages: {
    method: 'get',
    path: '/chats/:id/messages',
    summary: "Page through a chat's history, or fetch what changed",
    access: 'chats.read',
    params: idParamsSchema,
    query: messageQuerySchema,
    response: createPageSchema(messageSchema).extend({ lastChangeSeq: z.int() }),
  },
  searchMessages: {
    method: 'get',
    path: '/messages',
    summary: "Search the messages of the caller's chats, newest first",
    access: 'chats.read',
    query: messageSearchSchema,
    response: createPageSchema(messageMatchSchema),
  },
  editMessage: {
    method: 'patch',
    path: '/messages/:id',
    summary: 'Edit a message as its author',
    access: 'chats.write',
    params: idParamsSchema,
    body: z.object({ text: messageTextSchema.min(1) }),
    response: messageSchema,
  },
  deleteMessage: {
    method: 'delete',
    path: '/messages/:id',
    summary: 'Erase the content of a message as its author',
    access: 'chats.write',
    params: idParamsSchema,
    response: messageSchema,
  },
} satisfies RouteGroup;
