import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { memberships } from '../members/tables';
import { projects } from '../projects/tables';

export const events = definePortalTable(
  'events',
  {
    id: text().notNull(),
    title: text().notNull(),
    foldedTitle: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(title)`),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    reminderMinutes: integer(),
    /** Null when there is no reminder or it has fired. */
    remindAt: instant(),
    projectId: text(),
    createdBy: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.projectId, projects.id),
    referenceInPortal(table.createdBy, memberships.userId),
    check('events_end_after_start', sql`ends_at > starts_at`),
    index('events_project_index').on(table.portalId, table.projectId),
    index('events_reminder_index')
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
  ],
);

export const eventAttendees = definePortalTable(
  'event_attendees',
  { eventId: text().notNull(), userId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.portalId, table.eventId, table.userId] }),
    referenceInPortal(table.eventId, events.id).onDelete('cascade'),
    referenceInPortal(table.userId, memberships.userId),
    index('event_attendees_user_index').on(table.portalId, table.userId, table.eventId),
  ],
);
