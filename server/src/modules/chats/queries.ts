import { type Chat, type ChatQuery, LIMITS, type Page } from '@deskfolk/contract';
import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { filterEqual, filterWords } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { requireFound } from '../../lib/errors';
import { type Actor, hasPermission, type Viewer } from '../access/actor';
import { users } from '../account/tables';
import { agents } from '../agents/tables';
import { messages } from '../messages/tables';
import { projects } from '../projects/tables';
import { isProjectMember } from '../projects/visibility';
import { agentRuns } from '../runs/tables';
import { chatMembers, chats } from './tables';
import { isChatVisible } from './visibility';

const NAMES_PER_TITLE = 4;

/** The stored title, or else the agent's name, or else the names of the other members. */
export function selectChatTitle(actor: Viewer) {
  return sql<string>`coalesce(
    ${chats.title},
    (select ${agents.name} from ${agents} where ${agents.id} = ${chats.agentId}),
    nullif(array_to_string(array(
      select ${users.displayName} from ${chatMembers} join ${users} on ${users.id} = ${chatMembers.userId}
      where ${chatMembers.chatId} = ${chats.id} and ${users.id} <> ${actor.userId}
      order by ${users.displayName} limit ${NAMES_PER_TITLE}), ', '), ''),
    ${actor.displayName})`;
}

const memberIds = sql<string[]>`array(
  select ${chatMembers.userId} from ${chatMembers} where ${chatMembers.chatId} = ${chats.id}
  order by ${chatMembers.userId} limit ${LIMITS.peoplePerRecord})`;

const lastMessage = sql<Chat['lastMessage']>`(
  select json_build_object(
    'authorId', ${messages.authorId},
    'authorKind', ${messages.authorKind},
    'text', left(${messages.text}, ${LIMITS.titleLength}),
    'isRefusal', coalesce(${messages.card} ->> 'type' = 'refusal', false))
  from ${messages} where ${messages.chatId} = ${chats.id} and ${messages.deletedAt} is null
  order by ${messages.seq} desc limit 1)`;

const ownMembership = alias(chatMembers, 'own_membership');

function selectChats(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({
      ...getTableColumns(chats),
      title: selectChatTitle(actor).as('display_title'),
      memberIds: memberIds.as('member_ids'),
      lastMessage: lastMessage.as('last_message'),
      lastReadSeq: ownMembership.lastReadSeq,
      projectName: sql<string | null>`(select ${projects.name} from ${projects}
        where ${projects.id} = ${chats.projectId} and ${isProjectMember(projects.id, actor.userId)})`.as(
        'project_name',
      ),
      isAwaitingApproval: sql<boolean>`exists (select 1 from ${agentRuns}
        where ${agentRuns.chatId} = ${chats.id} and ${agentRuns.requestedBy} = ${actor.userId}
        and ${agentRuns.status} = 'awaiting_approval' and ${agentRuns.finishedAt} is null)`.as(
        'is_awaiting_approval',
      ),
    })
    .from(chats)
    .innerJoin(ownMembership, eq(ownMembership.chatId, chats.id))
    .where(
      and(
        eq(ownMembership.userId, actor.userId),
        actor.audienceIds.length > 0 ? isChatVisible(actor, chats.id) : undefined,
        ...conditions,
      ),
    );
}

function presentChat(actor: Actor, row: Awaited<ReturnType<typeof selectChats>>[number]): Chat {
  const isDirect = row.directKey !== null;
  const isAdmin = hasPermission(actor, 'admin');
  const canEdit = hasPermission(actor, 'chats.write') && !isDirect && (!row.isGeneral || isAdmin);
  return {
    ...row,
    isDirect,
    canEdit,
    canRemoveMembers: canEdit && (row.isGeneral || row.createdBy === actor.userId),
    unreadCount: row.lastSeq - row.lastReadSeq,
    projectName: hasPermission(actor, 'projects.read') ? row.projectName : null,
  };
}

const RECENTLY_ACTIVE_FIRST: SortOrder<Chat> = {
  direction: 'desc',
  keys: [
    { column: chats.lastMessageAt, type: 'instant' },
    { column: chats.id, type: 'text' },
  ],
  getValues: (chat) => [chat.lastMessageAt, chat.id],
};

export async function listChats(actor: Actor, query: ChatQuery): Promise<Page<Chat>> {
  const filter = and(
    filterEqual(chats.kind, query.kind),
    query.unread ? gt(chats.lastSeq, ownMembership.lastReadSeq) : undefined,
    filterWords(sql`fold_text(${selectChatTitle(actor)})`, query.search),
  );
  const paginator = createPaginator(query, RECENTLY_ACTIVE_FIRST);
  const rows = await selectChats(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows.map((row) => presentChat(actor, row)),
    query.includeCount
      ? await actor.db.$count(selectChats(actor, filter).as('matches'))
      : undefined,
  );
}

export async function getChat(actor: Actor, id: string): Promise<Chat> {
  return presentChat(actor, requireFound(await selectChats(actor, eq(chats.id, id)), `Chat ${id}`));
}
