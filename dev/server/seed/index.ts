import type { AppContext } from '@deskfolk/server/lib/context';
import {
  acquireLock,
  runInTransaction,
  type Transaction,
} from '@deskfolk/server/lib/database/transaction';
import { markNotificationsRead } from '@deskfolk/server/modules/notifications/service';
import { portals } from '@deskfolk/server/modules/portals/tables';
import { seedAccessRequests } from './access-requests';
import { seedAgents } from './agents';
import { seedChats } from './chats';
import { seedDecisions } from './decisions';
import { seedEvents } from './events';
import { seedHarbourWorks } from './harbour-works';
import { ACME, seedOrganization } from './people';
import { seedPortal } from './portal';
import { seedProjects } from './projects';
import { seedTasks } from './tasks';
import { createTimeline, type Timeline } from './timeline';

async function seedAcme(tx: Transaction, timeline: Timeline): Promise<void> {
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
}

/** Does nothing once a portal exists. One transaction, so an interrupted seed leaves no rows. */
export function seedEmptyDatabase(app: AppContext, timeZone: string): Promise<void> {
  return runInTransaction(app, async (tx) => {
    await acquireLock(tx, 'seed');
    if ((await tx.db.$count(portals)) > 0) return;

    const timeline = createTimeline(tx.now, timeZone);
    const backdatedTx = { ...tx, now: timeline.getInstant(-20, '09:00') };
    await seedAcme(backdatedTx, timeline);
    await seedHarbourWorks(backdatedTx, timeline);
  });
}
