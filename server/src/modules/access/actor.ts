import {
  type AiSettings,
  computeEffectivePermissions,
  type Permission,
  type Section,
} from '@deskfolk/contract';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { AppContext } from '../../lib/context';
import { bindTextArray } from '../../lib/database/conditions';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import {
  type PortalTransaction,
  runInPortal,
  type Transaction,
} from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { users } from '../account/tables';
import { memberships } from '../members/tables';
import { portals } from '../portals/tables';

/** A signed-in user outside any portal. */
export interface AccountActor extends Transaction {
  userId: string;
  sessionId: string;
}

/** Who acts in a portal, and with what access. Every portal service takes one. */
export interface Actor extends PortalTransaction {
  userId: string;
  displayName: string;
  timeZone: string;
  aiSettings: AiSettings;
  enabledSections: Section[];
  permissions: Permission[];
  /** The other users who will see what is read. A record must be visible to all of them. */
  audienceIds: string[];
  /** The agent that acts for the user, if any. */
  agentId: string | null;
  /** The chat of the agent's run, whose attachments it may read without `chats.read`. */
  runChatId: string | null;
}

/** The actor of an HTTP request. */
export interface SessionActor extends Actor {
  sessionId: string;
}

/** A member whose request waits for slow I/O between transactions. Each one checks access anew. */
export interface StagedCaller<Member extends Actor = Actor> {
  app: AppContext;
  portalId: string;
  runTransaction<Result>(operation: (actor: Member) => Promise<Result>): Promise<Result>;
  /** Makes the request's write, at most once per idempotency key, and returns its response. */
  runFinalTransaction<Result>(operation: (actor: Member) => Promise<Result>): Promise<Result>;
}

export function buildMemberQuery(db: NodePgDatabase, { userId }: Placeholders<{ userId: string }>) {
  return db
    .select({
      role: memberships.role,
      permissions: memberships.permissions,
      status: memberships.status,
      enabledSections: portals.enabledSections,
      displayName: users.displayName,
      timeZone: users.timeZone,
      length: users.length,
      tone: users.tone,
      language: users.language,
      confirmActions: users.confirmActions,
    })
    .from(memberships)
    .innerJoin(portals, eq(portals.id, memberships.portalId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.userId, userId));
}

const selectMember = defineQuery(buildMemberQuery);
type MemberRow = Awaited<ReturnType<typeof selectMember>>[number];

export function createActor(
  tx: PortalTransaction,
  userId: string,
  member: MemberRow | undefined,
): Actor {
  if (!member) throw new AppError('not_a_member', 'The user is not a member of this portal.');
  if (member.status === 'suspended') {
    throw new AppError('membership_suspended', 'The membership is suspended.');
  }
  const { displayName, timeZone, enabledSections, length, tone, language, confirmActions } = member;
  return {
    ...tx,
    userId,
    displayName,
    timeZone,
    aiSettings: { length, tone, language, confirmActions },
    enabledSections,
    permissions: computeEffectivePermissions(member),
    audienceIds: [],
    agentId: null,
    runChatId: null,
  };
}

export async function loadActor(tx: PortalTransaction, userId: string): Promise<Actor> {
  const [member] = await selectMember(tx, { userId });
  return createActor(tx, userId, member);
}

export function runAsMember<Result>(
  app: AppContext,
  member: { portalId: string; userId: string },
  operation: (actor: Actor) => Promise<Result>,
) {
  return runInPortal(app, member.portalId, async (tx) =>
    operation(await loadActor(tx, member.userId)),
  );
}

export function hasPermission(actor: Actor, permission: Permission): boolean {
  return actor.permissions.includes(permission);
}

export function requirePermission(actor: Actor, permission: Permission): void {
  if (!hasPermission(actor, permission)) {
    throw new AppError('permission_denied', `Permission "${permission}" is required.`);
  }
}

/** An actor, or the placeholders for one in a prepared query. */
export type Viewer = Actor | Placeholders<Actor>;

/** Applies a one-user visibility rule to the user and to everyone in the audience. */
export function isVisibleToAll(
  { userId, audienceIds }: Viewer,
  isVisibleTo: (userId: SQLWrapper | string) => SQL,
): SQL {
  if (Array.isArray(audienceIds) && audienceIds.length === 0) return sql`(${isVisibleTo(userId)})`;
  return sql`((${isVisibleTo(userId)}) and not exists (
    select 1 from unnest(${bindTextArray(audienceIds)}) as audience(viewer_id)
    where (${isVisibleTo(sql`audience.viewer_id`)}) is not true))`;
}
