import { z } from 'zod';
import { agentActionSchema, runDecisionSchema } from './areas/actions';
import { sessionSchema } from './areas/auth';
import { messageSchema, messageSendSchema } from './areas/messages';
import { notificationSchema } from './areas/notifications';
import { agentRunSchema } from './areas/runs';
import type { Problem } from './errors';
import { idSchema } from './ids';
import type { Permission } from './permissions';

/** Without `portalId` a socket receives only the events of the account. */
export const socketAuthSchema = z.object({ token: z.string(), portalId: idSchema.nullish() });

export const clientEvents = {
  'message:send': { access: 'chats.write', payload: messageSendSchema, response: messageSchema },
  'action:decide': { access: 'agents.use', payload: runDecisionSchema, response: agentRunSchema },
} satisfies Record<string, { access: Permission; payload: z.ZodType; response: z.ZodType }>;

type ClientEvents = typeof clientEvents;
export type ClientEventName = keyof ClientEvents;
export type ClientEventPayload<Name extends ClientEventName> = z.input<
  ClientEvents[Name]['payload']
>;
export type ClientEventResponse<Name extends ClientEventName> = z.output<
  ClientEvents[Name]['response']
>;

export type Acknowledgement<Data> = { data: Data } | { error: Problem };

export const serverEvents = {
  'message:new': messageSchema,
  'message:update': messageSchema,
  'run:update': agentRunSchema,
  /** `text` replaces the streamed answer from `offset` on. Only the requester receives it. */
  'run:delta': z.object({
    runId: z.string(),
    chatId: z.string(),
    offset: z.int(),
    text: z.string(),
  }),
  'action:proposed': z.object({ runId: z.string(), actions: z.array(agentActionSchema) }),
  'notification:new': notificationSchema,
  /** A hint to refetch these areas. It carries no record data. */
  'records:changed': z.object({ areas: z.array(z.string()) }),
  /** Sent to the session that showed a QR code when another device redeems it. */
  'device:linked': sessionSchema,
};

export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.output<
  (typeof serverEvents)[Name]
>;
