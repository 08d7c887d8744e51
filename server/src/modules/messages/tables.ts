import type { Message, MessageCard } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgView,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant, searchVector } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { chats } from '../chats/tables';

export const messages = definePortalTable(
  'messages',
  {
    id: text().notNull(),
    chatId: text().notNull(),
    seq: integer().notNull(),
    changeSeq: integer().notNull(),
    authorId: text().notNull(),
    authorKind: text().$type<Message['authorKind']>().notNull(),
    clientId: text(),
    text: text().notNull(),
    attachmentIds: text().array().notNull().default([]),
    voice: boolean().notNull().default(false),
    runId: text(),
    card: jsonb().$type<MessageCard>(),
    createdAt: instant().notNull(),
    editedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.chatId, chats.id),
    uniqueIndex('messages_seq_index').on(table.chatId, table.seq),
    index('messages_change_index').on(table.chatId, table.changeSeq),
    uniqueIndex('messages_client_index')
      .on(table.clientId, table.authorId, table.chatId)
      .where(sql`client_id is not null`),
    index('messages_created_index').on(table.portalId, table.createdAt),
  ],
);

/** The current portal's messages, for searching. A migration defines the view and explains it. */
export const searchableMessages = pgView('searchable_messages', {
  id: text().notNull(),
  chatId: text().notNull(),
  authorId: text().notNull(),
  card: jsonb().$type<MessageCard>(),
  createdAt: instant().notNull(),
  deletedAt: instant(),
  searchVector: searchVector().notNull(),
}).existing();
