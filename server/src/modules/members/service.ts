import {
  isGranted,
  type Membership,
  type MemberUpdate,
  type Page,
  type PageQuery,
  permissionSchema,
  pickChangedFields,
} from '@deskfolk/contract';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { intersection, isEmptyObject, without } from 'es-toolkit';
import { requireAcyclic } from '../../lib/database/hierarchy';
import { createPaginator } from '../../lib/database/pagination';
import { requireFound } from '../../lib/errors';
import { getMemberRoom, invalidatePortal } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { users } from '../account/tables';
import { describePermissionChange, recordActivity } from '../activity/service';
import { listChatRooms } from '../chats/membership';
import { getDepartment } from '../departments/service';
import { BY_NAME, filterCardText } from '../people/service';
import {
  announceAccessChange,
  lockOrganization,
  requireAnotherAdmin,
  revokePortalAccess,
} from './lifecycle';
import { requireActiveMembers } from './queries';
import { memberships } from './tables';

function selectMembers(actor: Actor, condition: SQL | undefined) {
  return actor.db
    .select({
      ...getTableColumns(memberships),
      displayName: users.displayName,
      foldedName: users.foldedName,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isNull(users.deletedAt), condition));
}

export async function listMembers(
  actor: Actor,
  query: PageQuery & { search?: string },
): Promise<Page<Membership>> {
  const paginator = createPaginator(query, BY_NAME);
  const rows = await selectMembers(actor, and(filterCardText(query.search), paginator.condition))
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(rows);
}

export async function getMember(actor: Actor, userId: string): Promise<Membership> {
  return requireFound(
    await selectMembers(actor, eq(memberships.userId, userId)),
    `Member ${userId}`,
  );
}

async function validateChanges(actor: Actor, userId: string, changes: MemberUpdate): Promise<void> {
  if (changes.role === 'member' || changes.status === 'suspended') {
    await requireAnotherAdmin(actor, userId);
  }
  if (changes.departmentId) await getDepartment(actor, changes.departmentId);
  if (changes.managerId) {
    await requireActiveMembers(actor, [changes.managerId]);
    await requireAcyclic(actor, {
      idColumn: memberships.userId,
      parentColumn: memberships.managerId,
      id: userId,
      parentId: changes.managerId,
    });
  }
}

const STATUS_ACTIVITY_KINDS = { active: 'member_restored', suspended: 'member_suspended' } as const;

// `admin` comes with the role and is never stored as a permission.
const STORABLE_PERMISSIONS = without(permissionSchema.options, 'admin');

export async function updateMember(
  actor: Actor,
  userId: string,
  update: MemberUpdate,
): Promise<Membership> {
  await lockOrganization(actor);
  const current = await getMember(actor, userId);
  const permissions = intersection(STORABLE_PERMISSIONS, update.permissions ?? current.permissions);
  const changes = pickChangedFields(current, { ...update, permissions });
  if (isEmptyObject(changes)) return current;

  await validateChanges(actor, userId, changes);
  await actor.db.update(memberships).set(changes).where(eq(memberships.userId, userId));
  await recordActivity(actor, {
    kind: changes.status ? STATUS_ACTIVITY_KINDS[changes.status] : 'member_updated',
    targetId: userId,
    details: {
      fieldNames: Object.keys(changes),
      role: changes.role,
      ...describePermissionChange(current.permissions, permissions),
    },
  });

  if (changes.permissions) {
    actor.commands.push({
      type: isGranted(permissions, 'chats.read') ? 'join' : 'leave',
      rooms: [getMemberRoom(actor.portalId, userId)],
      targetRooms: await listChatRooms(actor, userId),
    });
  }
  if (changes.status === 'suspended') await revokePortalAccess(actor, userId);
  else announceAccessChange(actor, userId);
  invalidatePortal(actor, ['people', 'members']);
  return { ...current, ...changes };
}
