import { createProject, updateProject } from '@deskfolk/server/modules/projects/service';
import type { AcmePortal } from './people';

export type ProjectIds = Awaited<ReturnType<typeof seedProjects>>;

export async function seedProjects({ runAs, userIds, timeline }: AcmePortal) {
  const { mira, jonas, priya, tomas, lena, sam } = userIds;
  const createdAt = timeline.getInstant(-18, '09:30');

  const launch = await runAs('mira', createdAt, (actor) =>
    createProject(actor, {
      name: 'Spring launch',
      description: 'Bring the Alder desk range to dealers and the showroom.',
      contextNotes: [
        `Launch day is ${timeline.getDate(15)}. We ship to Europe first.`,
        'The printer needs five working days, and cannot start before the price list is signed off.',
        'Jonas owns print and press, Priya the dealers and the showroom, Tomás stock and delivery.',
        'Spending above €2,000 goes through Mira.',
      ].join('\n\n'),
      memberIds: [jonas, priya, tomas, lena],
    }),
  );
  const website = await runAs('jonas', createdAt, (actor) =>
    createProject(actor, {
      name: 'Website refresh',
      description: 'New product pages and a help centre that people can find.',
      contextNotes: 'Design for phones first. Every existing product address must keep working.',
      memberIds: [mira, lena, sam],
    }),
  );
  const warehouse = await runAs('tomas', createdAt, (actor) =>
    createProject(actor, {
      name: 'Warehouse move',
      description: 'Move stock to the Canal Street depot without pausing deliveries.',
      contextNotes: 'The old lease ends next quarter. Movers can only come at weekends.',
      memberIds: [mira, sam],
    }),
  );
  await runAs('mira', createdAt, async (actor) => {
    const fair = await createProject(actor, {
      name: 'Trade fair',
      description: 'Our stand at the last furniture fair.',
      memberIds: [jonas, priya],
    });
    await updateProject(actor, fair.id, { status: 'archived' });
  });

  return { launch: launch.id, website: website.id, warehouse: warehouse.id };
}
