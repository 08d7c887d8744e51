import type { AppContext } from '@deskfolk/server/lib/context';
import {
  acquireLock,
  runInTransaction,
  type Transaction,
} from '@deskfolk/server/lib/database/transaction';
import { runAsMember, type StagedCaller } from '@deskfolk/server/modules/access/actor';
import { markNotificationsRead } from '@deskfolk/server/modules/notifications/service';
import { portals } from '@deskfolk/server/modules/portals/tables';
import { seedAccessRequests } from './access-requests';
import { seedAgents } from './agents';
import { seedChats } from './chats';
import { seedDecisions } from './decisions';
import { seedEvents } from './events';
import { seedFiles } from './files';
import { seedHarbourWorks } from './harbour-works';
import { ACME, seedOrganization } from './people';
import { seedPortal } from './portal';
import { seedProjects } from './projects';
import { seedTasks } from './tasks';
import { createTimeline, type Timeline } from './timeline';

async function seedAcme(tx: Transaction, timeline: Timeline) {
  const portal = await seedPortal(tx, ACME, timeline);
  await seedOrganization(portal);
  await seedAgents(portal);
  const projectIds = await seedProjects(portal);
  await seedTasks(portal, projectIds);
  await seedDecisions(portal, projectIds);
  await seedEvents(portal, projectIds);
  await portal.runAs('mira', timeline.getInstant(-1, '17:00'), (actor) =>
    markNotificationsRead(actor, undefined),
  );
  await seedChats(portal, projectIds);
  await seedAccessRequests(tx, portal);
  return { portalId: portal.portalId, adminId: portal.userIds.mira, projectIds };
}

/** Null once a portal exists. One transaction, so that an interruption leaves no rows. */
function seedPortals(app: AppContext, timeZone: string) {
  return runInTransaction(app, async (tx) => {
    await acquireLock(tx, 'seed');
    if ((await tx.db.$count(portals)) > 0) return null;

    const timeline = createTimeline(tx.now, timeZone);
    const backdatedTx = { ...tx, now: timeline.getInstant(-20, '09:00') };
    const acme = await seedAcme(backdatedTx, timeline);
    await seedHarbourWorks(backdatedTx, timeline);
    return acme;
  });
}

/** Returns Acme's admin, or null without seeding if a portal exists. */
export async function seedEmptyDatabase(
  app: AppContext,
  timeZone: string,
): Promise<StagedCaller | null> {
  const acme = await seedPortals(app, timeZone);
  if (!acme) return null;

  const { portalId, adminId, projectIds } = acme;
  const runTransaction: StagedCaller['runTransaction'] = (operation) =>
    runAsMember(app, { portalId, userId: adminId }, operation);
  const admin = { app, portalId, runTransaction, runFinalTransaction: runTransaction };
  await seedFiles(admin, projectIds);
  return admin;
}
