import type { IntegrationErrorCode, IntegrationKind } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, foreignKey, index, integer, json, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../lib/database/columns';
import { definePortalTable, referenceInPortal } from '../../lib/database/portal-table';
import { portals } from '../portals/tables';

export interface McpTool {
  name: string;
  description: string;
  inputSchema: Record<string, unknown>;
}

export const integrations = definePortalTable(
  'integrations',
  {
    id: text().notNull(),
    kind: text().$type<IntegrationKind>().notNull(),
    name: text().notNull(),
    enabled: boolean().notNull().default(true),
    /** The address and the token. */
    encryptedEndpoint: text().notNull(),
    agentIds: text().array().notNull().default([]),
    errorCode: text().$type<IntegrationErrorCode>(),
    lastSyncAt: instant(),
    nextSyncAt: instant().notNull(),
    // Unlike jsonb, json accepts an escaped NUL and keeps the order of parameters.
    tools: json().$type<McpTool[]>().notNull().default([]),
    /** A feed's last good copy. It is encrypted because a feed can contain its own address. */
    encryptedCalendar: text(),
    /** The years for which `feed_events` holds the occurrences of recurring events. */
    expandedYears: integer().array().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    foreignKey({ columns: [table.portalId], foreignColumns: [portals.id] }),
  ],
);

export const feedEvents = definePortalTable(
  'feed_events',
  {
    id: text().notNull(),
    integrationId: text().notNull(),
    title: text().notNull(),
    foldedTitle: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(title)`),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    isAllDay: boolean().notNull(),
    /** `start` and `end` are wall-clock times written as UTC, which apply in the viewer's zone. */
    isFloating: boolean().notNull(),
    isRecurring: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    referenceInPortal(table.integrationId, integrations.id).onDelete('cascade'),
    index('feed_events_end_index').on(table.portalId, table.integrationId, table.end),
  ],
);
