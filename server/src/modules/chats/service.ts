import {
  type Chat,
  type ChatCreate,
  type ChatUpdate,
  LIMITS,
  pickChangedFields,
} from '@deskfolk/contract';
import { and, desc, eq, isNull, lt } from 'drizzle-orm';
import { difference, isEmptyObject, union, without } from 'es-toolkit';
import { acquireLock } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { getChatRoom, invalidateMembers, invalidateRooms } from '../../lib/realtime-commands';
import { type Actor, requirePermission } from '../access/actor';
import { requireUsableAgent } from '../agents/service';
import { requireActiveMembers } from '../members/queries';
import { markNotificationsRead } from '../notifications/service';
import { lockWritableProject } from '../projects/visibility';
import { deleteChatMembers, insertChatMembers } from './membership';
import { getChat } from './queries';
import { chatMembers, chats } from './tables';
import { getChatRow, isChatMember, lockChatRow } from './visibility';

async function requireLinkableProject(actor: Actor, projectId: string): Promise<void> {
  requirePermission(actor, 'projects.read');
  await lockWritableProject(actor, projectId);
}

type NewChat = Pick<typeof chats.$inferInsert, 'title' | 'agentId' | 'projectId' | 'directKey'>;

async function insertChat(actor: Actor, values: NewChat, otherIds: string[]): Promise<Chat> {
  const id = generateId('chat');
  await actor.db.insert(chats).values({
    ...values,
    id,
    kind: values.agentId ? 'agent' : 'team',
    createdBy: actor.userId,
    lastMessageAt: actor.now,
  });
  await insertChatMembers(actor, { id, lastSeq: 0 }, [actor.userId, ...otherIds]);
  return getChat(actor, id);
}

export async function openDirectChat(actor: Actor, otherId: string): Promise<Chat> {
  await requireActiveMembers(actor, [otherId]);
  const directKey = [actor.userId, otherId].sort().join(':');
  await acquireLock(actor, `direct-chat:${directKey}`);
  const [existing] = await actor.db
    .select({ id: chats.id })
    .from(chats)
    .where(eq(chats.directKey, directKey));
  return existing ? getChat(actor, existing.id) : insertChat(actor, { directKey }, [otherId]);
}

function requireGroupSize(memberIds: string[]): void {
  if (memberIds.length > LIMITS.peoplePerRecord) {
    throw new AppError(
      'invalid_input',
      `memberIds: Expected at most ${LIMITS.peoplePerRecord} members`,
    );
  }
}

export async function createChat(
  actor: Actor,
  { title, agentId, projectId, memberIds = [] }: ChatCreate,
): Promise<Chat> {
  const otherIds = without(memberIds, actor.userId);
  if (projectId) await requireLinkableProject(actor, projectId);
  if (agentId) {
    if (otherIds.length > 0) {
      throw new AppError(
        'invalid_input',
        'memberIds: An agent chat has only its creator as a member',
      );
    }
    await requireUsableAgent(actor, agentId);
  }

  const [firstOtherId] = otherIds;
  if (firstOtherId && otherIds.length === 1 && !title && !projectId) {
    return openDirectChat(actor, firstOtherId);
  }

  requireGroupSize([actor.userId, ...otherIds]);
  await requireActiveMembers(actor, otherIds);
  return insertChat(actor, { title, agentId, projectId }, otherIds);
}

export async function openAgentChat(
  actor: Actor,
  agentId: string,
  projectId: string | null,
): Promise<Chat> {
  requirePermission(actor, 'chats.write');
  await acquireLock(actor, `agent-chat:${actor.userId}`);
  const [existing] = await actor.db
    .select({ id: chats.id })
    .from(chats)
    .where(
      and(
        isChatMember(chats.id, actor.userId),
        eq(chats.agentId, agentId),
        projectId ? eq(chats.projectId, projectId) : isNull(chats.projectId),
      ),
    )
    .orderBy(desc(chats.lastMessageAt))
    .limit(1);
  return existing ? getChat(actor, existing.id) : createChat(actor, { agentId, projectId });
}

function requireEditable(chat: Chat): void {
  if (!chat.canEdit) {
    throw new AppError(
      'permission_denied',
      'A direct chat cannot be edited, and only admins edit General.',
    );
  }
}

function requireGroup(chat: Chat): void {
  if (chat.kind === 'agent' || chat.isDirect) {
    throw new AppError(
      'permission_denied',
      'The members of a direct chat or an agent chat are fixed.',
    );
  }
}

export async function addChatMembers(actor: Actor, id: string, userIds: string[]): Promise<void> {
  const row = await lockChatRow(actor, id);
  const chat = await getChat(actor, id);
  requireEditable(chat);
  requireGroup(chat);
  if (!chat.isGeneral) requireGroupSize(union(chat.memberIds, userIds));
  await requireActiveMembers(actor, userIds);
  await insertChatMembers(actor, row, userIds);
}

export async function removeChatMembers(
  actor: Actor,
  id: string,
  userIds: string[],
): Promise<void> {
  const chat = await getChat(actor, id);
  requireGroup(chat);
  if (!chat.canRemoveMembers && userIds.some((userId) => userId !== actor.userId)) {
    throw new AppError(
      'permission_denied',
      "Only a chat's creator removes other members, and only admins in General.",
    );
  }
  await deleteChatMembers(actor, id, userIds);
}

async function replaceChatMembers(actor: Actor, chat: Chat, memberIds: string[]): Promise<void> {
  if (chat.isGeneral && chat.memberIds.length === LIMITS.peoplePerRecord) {
    throw new AppError(
      'invalid_input',
      'memberIds: This chat is too large to replace its members; use /chats/:id/members',
    );
  }
  await addChatMembers(actor, chat.id, difference(memberIds, chat.memberIds));
  await removeChatMembers(actor, chat.id, difference(chat.memberIds, memberIds));
}

export async function updateChat(
  actor: Actor,
  id: string,
  { memberIds, ...update }: ChatUpdate,
): Promise<Chat> {
  const current = await getChat(actor, id);
  requireEditable(current);
  const changes = pickChangedFields(current, update);
  if (changes.projectId) await requireLinkableProject(actor, changes.projectId);
  if (!isEmptyObject(changes)) {
    await actor.db.update(chats).set(changes).where(eq(chats.id, id));
    invalidateRooms(actor, [getChatRoom(actor.portalId, id)], ['chats']);
  }
  if (memberIds) await replaceChatMembers(actor, current, memberIds);

  const hasLeft = memberIds && !memberIds.includes(actor.userId);
  return hasLeft ? { ...current, ...changes, memberIds } : getChat(actor, id);
}

export async function markChatRead(actor: Actor, id: string, seq: number): Promise<void> {
  const lastReadSeq = Math.min(seq, (await getChatRow(actor, id)).lastSeq);
  const updated = await actor.db
    .update(chatMembers)
    .set({ lastReadSeq })
    .where(
      and(
        eq(chatMembers.chatId, id),
        eq(chatMembers.userId, actor.userId),
        lt(chatMembers.lastReadSeq, lastReadSeq),
      ),
    );
  if (updated.rowCount) invalidateMembers(actor, [actor.userId], ['chats', 'portals']);
  await markNotificationsRead(actor, id);
}
