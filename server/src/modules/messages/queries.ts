import type { Message, MessageMatch, MessageQuery, MessageSearch, Page } from '@deskfolk/contract';
import { and, eq, getTableColumns, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { filterEqual, filterRange } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import type { Actor } from '../access/actor';
import { selectChatTitle } from '../chats/queries';
import { chats } from '../chats/tables';
import { getChatRow, isChatVisible } from '../chats/visibility';
import { messages } from './tables';

function chooseHistoryOrder(query: MessageQuery): SortOrder<Message> {
  const key = query.changedAfter === undefined ? 'seq' : 'changeSeq';
  const isCatchingUp = query.changedAfter !== undefined || query.after !== undefined;
  return {
    direction: isCatchingUp ? 'asc' : 'desc',
    keys: [{ column: messages[key], type: 'integer' }],
    getValues: (message) => [message[key]],
  };
}

export async function listMessages(
  actor: Actor,
  chatId: string,
  query: MessageQuery,
): Promise<Page<Message> & { lastChangeSeq: number }> {
  // The counter is read first, so that catching up from it cannot miss a change.
  const { lastChangeSeq } = await getChatRow(actor, chatId);
  const paginator = createPaginator(query, chooseHistoryOrder(query));
  const rows = await actor.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        query.before === undefined ? undefined : lt(messages.seq, query.before),
        query.after ? gt(messages.seq, query.after) : undefined,
        query.changedAfter ? gt(messages.changeSeq, query.changedAfter) : undefined,
        paginator.condition,
      ),
    )
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return { ...paginator.buildPage(rows), lastChangeSeq };
}

function selectMatches(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({
      ...getTableColumns(messages),
      chatTitle: selectChatTitle(actor).as('chat_title'),
      projectId: chats.projectId,
    })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(and(isChatVisible(actor, messages.chatId), ...conditions));
}

const NEWEST_FIRST: SortOrder<Message> = {
  direction: 'desc',
  keys: [
    { column: messages.createdAt, type: 'instant' },
    { column: messages.id, type: 'text' },
  ],
  getValues: (message) => [message.createdAt, message.id],
};

export async function searchMessages(
  actor: Actor,
  query: MessageSearch,
): Promise<Page<MessageMatch>> {
  const filter = and(
    isNull(messages.deletedAt),
    sql`${messages.card} ->> 'type' is distinct from 'refusal'`,
    query.search
      ? sql`${messages.id} in (select search_message_ids(${query.search}, ${actor.userId}))`
      : undefined,
    filterEqual(messages.chatId, query.chatId),
    filterEqual(messages.authorId, query.authorId),
    filterEqual(chats.projectId, query.projectId),
    filterRange(messages.createdAt, query.from, query.to),
  );
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await selectMatches(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows,
    query.includeCount
      ? await actor.db.$count(selectMatches(actor, filter).as('matches'))
      : undefined,
  );
}
