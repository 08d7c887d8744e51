import {
  computeEffectivePermissions,
  type Page,
  pickChangedFields,
  type Portal,
  type PortalUpdate,
  sectionSchema,
} from '@deskfolk/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { difference, intersection, isEmptyObject } from 'es-toolkit';
import { buildSinglePage } from '../../lib/database/pagination';
import type { Transaction } from '../../lib/database/transaction';
import { mapUniqueViolation, requireFound } from '../../lib/errors';
import { invalidatePortal } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { recordActivity } from '../activity/service';
import { chatMembers, chats } from '../chats/tables';
import { memberships } from '../members/tables';
import { portals } from './tables';

// An account transaction is outside row-level security, so this subquery names the portal itself.
const unreadCount = sql<number>`(
  select coalesce(sum(${chats.lastSeq} - ${chatMembers.lastReadSeq}), 0)::int from ${chatMembers}
  join ${chats} on ${chats.portalId} = ${chatMembers.portalId} and ${chats.id} = ${chatMembers.chatId}
  where ${chatMembers.portalId} = ${portals.id} and ${chatMembers.userId} = ${memberships.userId})`;

export async function listPortals(caller: Transaction & { userId: string }): Promise<Page<Portal>> {
  const rows = await caller.db
    .select({
      ...getTableColumns(portals),
      role: memberships.role,
      permissions: memberships.permissions,
      membershipStatus: memberships.status,
      unreadCount,
    })
    .from(memberships)
    .innerJoin(portals, eq(portals.id, memberships.portalId))
    .where(eq(memberships.userId, caller.userId))
    .orderBy(portals.name);

  return buildSinglePage(
    rows.map((row) => {
      const permissions = row.membershipStatus === 'active' ? computeEffectivePermissions(row) : [];
      return {
        ...row,
        permissions,
        unreadCount: permissions.includes('chats.read') ? row.unreadCount : 0,
      };
    }),
  );
}

export const reportTakenCode = mapUniqueViolation(
  'portal_code_taken',
  'Another portal has this code.',
);

export async function updatePortal(
  actor: Actor,
  portalId: string,
  update: PortalUpdate,
): Promise<Portal> {
  const isThisPortal = eq(portals.id, portalId);
  const current = requireFound(
    await actor.db.select().from(portals).where(isThisPortal).for('no key update'),
    `Portal ${portalId}`,
  );
  const enabledSections = intersection(
    sectionSchema.options,
    update.enabledSections ?? current.enabledSections,
  );
  const changes = pickChangedFields(current, { ...update, enabledSections });

  if (!isEmptyObject(changes)) {
    await actor.db.update(portals).set(changes).where(isThisPortal).catch(reportTakenCode);
    await recordActivity(actor, {
      kind: 'portal_updated',
      details: {
        fieldNames: Object.keys(changes),
        enabledSections: difference(enabledSections, current.enabledSections),
        disabledSections: difference(current.enabledSections, enabledSections),
      },
    });
    invalidatePortal(actor, ['portals', 'agents', 'widgets', 'notifications']);
  }
  return requireFound((await listPortals(actor)).items, `Portal ${portalId}`);
}
