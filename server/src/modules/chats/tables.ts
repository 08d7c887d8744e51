import type { Chat } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { agents } from '../agents/tables';
import { memberships } from '../members/tables';
import { projects } from '../projects/tables';

export const chats = definePortalTable(
  'chats',
  {
    id: text().notNull(),
    kind: text().$type<Chat['kind']>().notNull(),
    /** Null when the title is derived from the agent or the other members. */
    title: text(),
    agentId: text(),
    projectId: text(),
    /** The two sorted user ids of a direct chat. */
    directKey: text(),
    isGeneral: boolean().notNull().default(false),
    createdBy: text(),
    lastSeq: integer().notNull().default(0),
    lastChangeSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.agentId, agents.id),
    referenceInPortal(table.projectId, projects.id),
    referenceInPortal(table.createdBy, memberships.userId),
    uniqueIndex('chats_direct_index')
      .on(table.portalId, table.directKey)
      .where(sql`direct_key is not null`),
    uniqueIndex('chats_general_index')
      .on(table.portalId)
      .where(sql`is_general`),
  ],
);

export const chatMembers = definePortalTable(
  'chat_members',
  { chatId: text().notNull(), userId: text().notNull(), lastReadSeq: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.portalId, table.chatId, table.userId] }),
    referenceInPortal(table.chatId, chats.id),
    referenceInPortal(table.userId, memberships.userId),
    index('chat_members_user_index').on(table.portalId, table.userId, table.chatId),
  ],
);
