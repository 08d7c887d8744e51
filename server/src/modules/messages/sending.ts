import { hasMention, type Message, type MessageSend } from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { generateId } from '../../lib/ids';
import { type Actor, hasPermission } from '../access/actor';
import { listAgents } from '../agents/service';
import { listActiveChatMembers } from '../chats/membership';
import { type ChatRow, lockChatRow } from '../chats/visibility';
import { attachFiles } from '../files/attachments';
import { notifyUsers } from '../notifications/service';
import { startRun } from '../runs/service';
import { appendMessage } from './append';
import { messages } from './tables';

async function findAddressedAgentId(
  actor: Actor,
  chat: ChatRow,
  text: string,
): Promise<string | null> {
  if (chat.agentId) return chat.agentId;
  if (!text.includes('@') || !hasPermission(actor, 'agents.use')) return null;
  const mentioned = (await listAgents(actor)).items.filter(
    (agent) => agent.enabled && hasMention(text, agent.name),
  );
  // "@Planner Pro" also matches an agent named "Planner".
  return maxBy(mentioned, (agent) => agent.name.length)?.id ?? null;
}

async function notifyRecipients(actor: Actor, chat: ChatRow, text: string): Promise<void> {
  const content = { refId: chat.id, senderId: actor.userId, title: chat.title ?? '' };
  if (chat.directKey) {
    await notifyUsers(actor, chat.directKey.split(':'), { ...content, kind: 'direct_message' });
  } else if (text.includes('@')) {
    const mentioned = (await listActiveChatMembers(actor, chat.id)).filter((member) =>
      hasMention(text, member.displayName),
    );
    await notifyUsers(
      actor,
      mentioned.map((member) => member.id),
      { ...content, kind: 'mention' },
    );
  }
}

const selectSentMessage = defineQuery(
  (
    db,
    { chatId, authorId, clientId }: Placeholders<Pick<Message, 'chatId' | 'authorId' | 'clientId'>>,
  ) =>
    db
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.clientId, clientId),
          eq(messages.authorId, authorId),
          eq(messages.chatId, chatId),
        ),
      ),
);

/** A resend with the same `clientId` returns the stored message and has no other effect. */
export async function sendMessage(
  actor: Actor,
  { aiSettings, ...input }: MessageSend,
): Promise<Message> {
  const chat = await lockChatRow(actor, input.chatId);
  const [alreadySent] = await selectSentMessage(actor, { ...input, authorId: actor.userId });
  if (alreadySent) return alreadySent;
  await actor.app.rateLimits.messages.consumePoint(actor.userId);

  const agentId = await findAddressedAgentId(actor, chat, input.text);
  const runId = generateId('run');
  const message = await appendMessage(actor, {
    ...input,
    authorId: actor.userId,
    authorKind: 'user',
    runId: agentId ? runId : null,
  });
  await attachFiles(actor, message);
  await notifyRecipients(actor, chat, message.text);

  if (agentId) {
    await startRun(actor, { id: runId, agentId, message, projectId: chat.projectId, aiSettings });
  }
  return message;
}

/** Posts as the agent on the user's behalf. Such a message never starts a run. */
export async function sendDelegatedMessage(
  actor: Actor & { agentId: string },
  values: Pick<Message, 'id' | 'chatId' | 'text'>,
): Promise<Message> {
  const chat = await lockChatRow(actor, values.chatId);
  const message = await appendMessage(actor, {
    ...values,
    authorId: actor.agentId,
    authorKind: 'agent',
    card: { type: 'delegated', requestedBy: actor.userId },
  });
  await notifyRecipients(actor, chat, message.text);
  return message;
}
