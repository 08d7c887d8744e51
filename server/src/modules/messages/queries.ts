import type { Message, MessageMatch, MessageQuery, MessageSearch, Page } from '@deskfolk/contract';
import { and, desc, eq, getTableColumns, gt, inArray, isNull, lt, sql } from 'drizzle-orm';
import { filterEqual, filterRange, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import type { Actor } from '../access/actor';
import { selectChatTitle } from '../chats/queries';
import { chats } from '../chats/tables';
import { getChatRow, isChatVisible } from '../chats/visibility';
import { messages, searchableMessages } from './tables';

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

const NEWEST_FIRST: SortOrder<Message> = {
  direction: 'desc',
  keys: [
    { column: searchableMessages.createdAt, type: 'instant' },
    { column: searchableMessages.id, type: 'text' },
  ],
  getValues: (message) => [message.createdAt, message.id],
};

/** Given the ids and not a join, the planner knows how many messages these chats hold. */
async function listSearchedChatIds(actor: Actor, query: MessageSearch): Promise<string[]> {
  const rows = await actor.db
    .select({ id: chats.id })
    .from(chats)
    .where(
      and(
        isChatVisible(actor, chats.id),
        filterEqual(chats.id, query.chatId),
        filterEqual(chats.projectId, query.projectId),
      ),
    );
  return rows.map(({ id }) => id);
}

export async function searchMessages(
  actor: Actor,
  query: MessageSearch,
): Promise<Page<MessageMatch>> {
  const filter = and(
    isAnyOf(searchableMessages.chatId, await listSearchedChatIds(actor, query)),
    isNull(searchableMessages.deletedAt),
    sql`${searchableMessages.card} ->> 'type' is distinct from 'refusal'`,
    query.search
      ? sql`${searchableMessages.searchVector} @@ build_search_query(${query.search})`
      : undefined,
    filterEqual(searchableMessages.authorId, query.authorId),
    filterRange(searchableMessages.createdAt, query.from, query.to),
  );
  const paginator = createPaginator(query, NEWEST_FIRST);
  const pageIds = actor.db
    .select({ id: searchableMessages.id })
    .from(searchableMessages)
    .where(and(filter, paginator.condition))
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  const rows = await actor.db
    .select({
      ...getTableColumns(messages),
      chatTitle: selectChatTitle(actor).as('chat_title'),
      projectId: chats.projectId,
    })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(inArray(messages.id, pageIds))
    .orderBy(desc(messages.createdAt), desc(messages.id));
  return paginator.buildPage(
    rows,
    query.includeCount ? await actor.db.$count(searchableMessages, filter) : undefined,
  );
}
