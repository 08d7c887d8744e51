import type { Notification, NotificationKind } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { memberships } from '../members/tables';

export const notifications = definePortalTable(
  'notifications',
  {
    id: text().notNull(),
    userId: text().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    refType: text().$type<Notification['refType']>().notNull(),
    refId: text().notNull(),
    senderId: text(),
    title: text().notNull(),
    read: boolean().notNull().default(false),
    isMailPending: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // A newer notification of the same kind about the same record replaces the older one.
    primaryKey({ columns: [table.portalId, table.userId, table.refId, table.kind] }),
    referenceInPortal(table.userId, memberships.userId),
    index('notifications_inbox_index').on(table.userId, table.createdAt),
    index('notifications_ref_index').on(table.refId),
    index('notifications_mail_index')
      .on(table.createdAt)
      .where(sql`is_mail_pending`),
  ],
);
