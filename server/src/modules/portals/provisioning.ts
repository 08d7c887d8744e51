import { type AgentCreate, scopeSchema, sectionSchema } from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { enterPortal, type Transaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidatePortal } from '../../lib/realtime-commands';
import { settleAccessRequests } from '../access-requests/requesting';
import { findOrCreateUser } from '../account/service';
import { recordActivity } from '../activity/service';
import { agents } from '../agents/tables';
import { chats } from '../chats/tables';
import { addMember, announceAccessChange, lockOrganization } from '../members/lifecycle';
import { memberships } from '../members/tables';
import { reportTakenCode } from './service';
import { portals } from './tables';

const READ_SCOPES = scopeSchema.options.filter((scope) => scope.endsWith('.read'));

const STARTING_AGENTS: AgentCreate[] = [
  {
    name: 'Analyst',
    description: 'Reads the work and reports on it',
    instructions:
      'You analyse work information and write summaries and status reports. Lead with the conclusion, name risks and overdue work, and say so when the records do not answer the question.',
    scopes: READ_SCOPES,
  },
  {
    name: 'Planner',
    description: 'Drafts plans and keeps tasks and meetings in order',
    instructions:
      'You turn requests into plans, tasks and meetings. Give tasks short titles that start with a verb. Check for free time before booking a meeting without a given time.',
    scopes: [...READ_SCOPES, 'tasks.write', 'calendar.write'],
  },
];

export async function createPortal(
  tx: Transaction,
  portal: { name: string; code: string; adminEmail: string },
) {
  const portalId = generateId('portal');
  await tx.db
    .insert(portals)
    .values({
      id: portalId,
      name: portal.name,
      code: portal.code,
      enabledSections: sectionSchema.options,
      createdAt: tx.now,
    })
    .catch(reportTakenCode);
  const adminId = await findOrCreateUser(tx, portal.adminEmail);

  await enterPortal(tx, portalId, async (portalTx) => {
    await portalTx.db.insert(chats).values({
      id: generateId('chat'),
      kind: 'team',
      title: 'General',
      isGeneral: true,
      lastMessageAt: tx.now,
    });
    await portalTx.db
      .insert(agents)
      .values(STARTING_AGENTS.map((agent) => ({ ...agent, id: generateId('agent') })));
    await addMember(portalTx, adminId, 'admin');
  });
  return { portalId, adminId };
}

/** Creates the account and the membership where needed, and lifts a suspension. */
export async function grantAdminRole(
  tx: Transaction,
  portalCode: string,
  email: string,
): Promise<void> {
  const portal = requireFound(
    await tx.db.select().from(portals).where(eq(portals.code, portalCode)),
    `Portal code ${portalCode}`,
  );
  const userId = await findOrCreateUser(tx, email);

  await enterPortal(tx, portal.id, async (portalTx) => {
    await lockOrganization(portalTx);
    await settleAccessRequests(portalTx, userId);
    await addMember(portalTx, userId, 'admin');
    await portalTx.db
      .update(memberships)
      .set({ role: 'admin', status: 'active' })
      .where(eq(memberships.userId, userId));
    await recordActivity(portalTx, {
      kind: 'member_updated',
      targetId: userId,
      details: { fieldNames: ['role'], role: 'admin' },
    });
    announceAccessChange(portalTx, userId);
    invalidatePortal(portalTx, ['people', 'members']);
  });
}
