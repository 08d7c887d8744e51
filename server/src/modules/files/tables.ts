import { sql } from 'drizzle-orm';
import { boolean, index, integer, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, searchVector } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import type { ParseFailure } from '../../parsing/protocol';
import { chats } from '../chats/tables';
import { memberships } from '../members/tables';
import { messages } from '../messages/tables';
import { projects } from '../projects/tables';

export const files = definePortalTable(
  'files',
  {
    id: text().notNull(),
    projectId: text(),
    chatId: text(),
    /** Null until an attachment is sent. */
    messageId: text(),
    isPhoto: boolean().notNull().default(false),
    name: text().notNull(),
    foldedName: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(name)`),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** A path relative to `FILES_DIR`, or `DATABASE_STORAGE_REF`. */
    storageRef: text().notNull(),
    uploadedBy: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.projectId, projects.id),
    referenceInPortal(table.chatId, chats.id),
    referenceInPortal(table.messageId, messages.id),
    referenceInPortal(table.uploadedBy, memberships.userId),
    index('files_created_index').on(table.portalId, table.createdAt, table.id),
    index('files_project_index').on(table.portalId, table.projectId),
    index('files_storage_index').on(table.storageRef),
    index('files_unsent_index')
      .on(table.createdAt)
      .where(sql`chat_id is not null and message_id is null`),
  ],
);

export type FileRow = typeof files.$inferSelect;
export type ReadFailure = ParseFailure | 'unsupported';

/** The text that agents read and search matches. Every file but a photo has one row. */
export const fileTexts = definePortalTable(
  'file_texts',
  {
    fileId: text().notNull(),
    text: text().notNull(),
    isTruncated: boolean().notNull(),
    failure: text().$type<ReadFailure>(),
    searchVector: searchVector().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.fileId] }),
    referenceInPortal(table.fileId, files.id).onDelete('cascade'),
    index('file_texts_search_index').using('gin', table.searchVector),
  ],
);

export type FileText = Pick<typeof fileTexts.$inferSelect, 'text' | 'isTruncated' | 'failure'>;
