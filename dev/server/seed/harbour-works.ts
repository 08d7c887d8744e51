import type { Transaction } from '@deskfolk/server/lib/database/transaction';
import { createProject } from '@deskfolk/server/modules/projects/service';
import { createTask } from '@deskfolk/server/modules/tasks/service';
import { ACME_PEOPLE } from './people';
import { seedPortal } from './portal';
import type { Timeline } from './timeline';

const PEOPLE = {
  erik: { email: 'erik@harbour.example', displayName: 'Erik Lund', title: 'Community manager' },
  mira: { ...ACME_PEOPLE.mira, title: 'Furniture adviser' },
};

/** A second portal, in which Mira is an ordinary member. */
export async function seedHarbourWorks(tx: Transaction, timeline: Timeline): Promise<void> {
  const { runAs, userIds } = await seedPortal(
    tx,
    { name: 'Harbour Works', code: 'HARBOUR', admin: PEOPLE.erik, people: PEOPLE },
    timeline,
  );
  await runAs('erik', timeline.getInstant(-5, '11:30'), async (actor) => {
    const project = await createProject(actor, {
      name: 'Second floor fit-out',
      description: 'Forty new desks for the co-working space.',
      memberIds: [userIds.mira],
    });
    await createTask(actor, {
      projectId: project.id,
      title: 'Suggest a desk layout',
      assigneeId: userIds.mira,
      dueDate: timeline.getDate(7),
    });
  });
}
