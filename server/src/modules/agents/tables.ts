import type { Scope } from '@deskfolk/contract';
import { sql } from 'drizzle-orm';
import { boolean, foreignKey, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { definePortalTable } from '../../lib/database/portal-table';
import { portals } from '../portals/tables';

export const agents = definePortalTable(
  'agents',
  {
    id: text().notNull(),
    name: text().notNull(),
    description: text().notNull().default(''),
    instructions: text().notNull().default(''),
    scopes: text().array().$type<Scope[]>().notNull().default([]),
    enabled: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.portalId, table.id] }),
    foreignKey({ columns: [table.portalId], foreignColumns: [portals.id] }),
    // A mention must identify one agent.
    uniqueIndex('agents_name_index').on(table.portalId, sql`lower(name)`),
  ],
);
