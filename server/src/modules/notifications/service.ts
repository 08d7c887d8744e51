import {
  computeEffectivePermissions,
  type Notification,
  NOTIFICATION_RULES,
  type NotificationKind,
  notificationKindSchema,
  type NotificationQuery,
  type Page,
} from '@deskfolk/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import { filterEqual, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { generateId } from '../../lib/ids';
import { createEmitCommand, getMemberRoom, invalidateMembers } from '../../lib/realtime-commands';
import { type Actor, hasPermission } from '../access/actor';
import { users } from '../account/tables';
import { isActiveMember } from '../members/queries';
import { memberships } from '../members/tables';
import { portals } from '../portals/tables';
import { notifications } from './tables';

const MAILED_KINDS: NotificationKind[] = ['approval', 'access_request', 'reminder'];

const selectActiveMembers = defineQuery((db, { userIds }: Placeholders<{ userIds: string[] }>) =>
  db
    .select({
      userId: users.id,
      email: users.email,
      locale: users.locale,
      timeZone: users.timeZone,
      mutedKinds: users.mutedNotificationKinds,
      mailWhenAway: users.mailWhenAway,
      role: memberships.role,
      permissions: memberships.permissions,
      enabledSections: portals.enabledSections,
      portalName: portals.name,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(portals, eq(portals.id, memberships.portalId))
    .where(and(isAnyOf(memberships.userId, userIds), isActiveMember)),
);

/** Of `userIds`, the active members who may receive `kind` and have not muted it. */
export async function listRecipients(
  tx: PortalTransaction,
  userIds: string[],
  kind: NotificationKind,
) {
  if (userIds.length === 0) return [];
  const members = await selectActiveMembers(tx, { userIds });
  return members.filter(
    (member) =>
      !member.mutedKinds.includes(kind) &&
      computeEffectivePermissions(member).includes(NOTIFICATION_RULES[kind].permission),
  );
}

type NotificationBatch = Omit<Notification, 'id' | 'userId' | 'portalId' | 'read'> & {
  /** These arrays have one item per recipient. */
  ids: string[];
  userIds: string[];
  mailFlags: boolean[];
};

const upsertNotifications = defineQuery((db, batch: Placeholders<NotificationBatch>) =>
  db
    .insert(notifications)
    .values({
      id: sql`unnest(${batch.ids}::text[])`,
      userId: sql`unnest(${batch.userIds}::text[])`,
      isMailPending: sql`unnest(${batch.mailFlags}::boolean[])`,
      kind: batch.kind,
      refType: batch.refType,
      refId: batch.refId,
      senderId: batch.senderId,
      title: batch.title,
      createdAt: batch.createdAt,
    })
    .onConflictDoUpdate({
      target: [
        notifications.portalId,
        notifications.userId,
        notifications.refId,
        notifications.kind,
      ],
      set: {
        senderId: sql`excluded.sender_id`,
        title: sql`excluded.title`,
        read: false,
        isMailPending: sql`excluded.is_mail_pending`,
        createdAt: sql`excluded.created_at`,
      },
    })
    .returning(),
);

/** The sender is never notified of their own action. */
export async function notifyUsers(
  tx: PortalTransaction,
  userIds: string[],
  content: Pick<Notification, 'kind' | 'refId' | 'senderId' | 'title'>,
): Promise<void> {
  const recipients = await listRecipients(
    tx,
    userIds.filter((userId) => userId !== content.senderId),
    content.kind,
  );
  if (recipients.length === 0) return;

  const created = await upsertNotifications(tx, {
    ...content,
    refType: NOTIFICATION_RULES[content.kind].refType,
    createdAt: tx.now,
    ids: recipients.map(() => generateId('notification')),
    userIds: recipients.map(({ userId }) => userId),
    mailFlags: recipients.map(
      ({ mailWhenAway }) => mailWhenAway && MAILED_KINDS.includes(content.kind),
    ),
  });
  for (const notification of created) {
    tx.commands.push(
      createEmitCommand(
        [getMemberRoom(tx.portalId, notification.userId)],
        'notification:new',
        notification,
      ),
    );
  }
}

const deleteMatchingNotifications = defineQuery(
  (
    db,
    {
      refId,
      userIds,
      kind,
    }: Placeholders<{ refId: string; userIds: string[] | null; kind: string | null }>,
  ) =>
    db
      .delete(notifications)
      .where(
        and(
          eq(notifications.refId, refId),
          or(isAnyOf(notifications.userId, userIds), sql`${userIds}::text[] is null`),
          or(eq(notifications.kind, kind), sql`${kind}::text is null`),
        ),
      )
      .returning({ userId: notifications.userId }),
);

/** Removes notifications that have become obsolete: all about `refId`, or those that `filter` matches. */
export async function deleteNotifications(
  tx: PortalTransaction,
  refId: string,
  filter: { userIds?: string[]; kind?: NotificationKind } = {},
): Promise<void> {
  const deleted = await deleteMatchingNotifications(tx, {
    refId,
    userIds: filter.userIds ?? null,
    kind: filter.kind ?? null,
  });
  invalidateMembers(
    tx,
    deleted.map(({ userId }) => userId),
    ['notifications'],
  );
}

const NEWEST_FIRST: SortOrder<Notification> = {
  direction: 'desc',
  keys: [
    { column: notifications.createdAt, type: 'instant' },
    { column: notifications.id, type: 'text' },
  ],
  getValues: (notification) => [notification.createdAt, notification.id],
};

export async function listNotifications(
  actor: Actor,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const permittedKinds = notificationKindSchema.options.filter((kind) =>
    hasPermission(actor, NOTIFICATION_RULES[kind].permission),
  );
  const filter = and(
    eq(notifications.userId, actor.userId),
    isAnyOf(notifications.kind, permittedKinds),
    query.unread ? eq(notifications.read, false) : undefined,
  );
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await actor.db
    .select()
    .from(notifications)
    .where(and(filter, paginator.condition))
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows,
    query.includeCount ? await actor.db.$count(notifications, filter) : undefined,
  );
}

export async function markNotificationsRead(
  actor: Actor,
  refId: string | undefined,
): Promise<void> {
  const updated = await actor.db
    .update(notifications)
    .set({ read: true, isMailPending: false })
    .where(
      and(
        eq(notifications.userId, actor.userId),
        eq(notifications.read, false),
        filterEqual(notifications.refId, refId),
      ),
    );
  if (updated.rowCount) invalidateMembers(actor, [actor.userId], ['notifications']);
}
