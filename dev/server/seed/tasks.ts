import type { Task } from '@deskfolk/contract';
import { createTask } from '@deskfolk/server/modules/tasks/service';
import type { AcmePortal, PersonKey } from './people';
import type { ProjectIds } from './projects';

interface TaskSeed extends Partial<Pick<Task, 'description' | 'status' | 'priority'>> {
  title: string;
  assignee?: PersonKey;
  /** In workdays from today. */
  dueOffset?: number;
}

const LAUNCH_TASKS: TaskSeed[] = [
  {
    title: 'Sign off the price list',
    description: 'The printer cannot start on the brochures until the prices are final.',
    assignee: 'mira',
    dueOffset: -1,
  },
  { title: 'Send the press kit', assignee: 'jonas', dueOffset: -2 },
  { title: 'Order the shop banners', assignee: 'jonas', dueOffset: -1 },
  { title: 'Check the proofs', assignee: 'jonas', dueOffset: -1, status: 'in_progress' },
  { title: 'Brief the support team', assignee: 'mira', dueOffset: 0, status: 'in_progress' },
  { title: 'Mail the brochures', assignee: 'jonas', dueOffset: 2 },
  { title: 'Stock the showroom', assignee: 'priya', dueOffset: 3 },
  { title: 'Confirm delivery slots', assignee: 'tomas', dueOffset: 4, priority: 'high' },
  { title: 'Approve the launch budget', assignee: 'mira', dueOffset: 3, priority: 'high' },
  { title: 'Write the launch speech', assignee: 'mira', dueOffset: 10, priority: 'low' },
  { title: 'Collect dealer feedback' },
  { title: 'Choose a printer', assignee: 'jonas', dueOffset: -8, status: 'done' },
  { title: 'Photograph the range', assignee: 'jonas', dueOffset: -6, status: 'done' },
  { title: 'Agree dealer margins', assignee: 'priya', dueOffset: -4, status: 'done' },
];

const WEBSITE_TASKS: TaskSeed[] = [
  { title: 'Design the product page', assignee: 'lena', dueOffset: 4, status: 'in_progress' },
  { title: 'Rewrite the help articles', assignee: 'sam', dueOffset: 8 },
  { title: 'Review the home page copy', assignee: 'mira', dueOffset: 5 },
  { title: 'List the old addresses', assignee: 'sam', dueOffset: -5, status: 'done' },
];

const WAREHOUSE_TASKS: TaskSeed[] = [
  { title: 'Get quotes from movers', assignee: 'tomas', dueOffset: -3, status: 'in_progress' },
  { title: 'Sign the depot lease', assignee: 'mira', dueOffset: 6, priority: 'high' },
  { title: 'Label the shelves', assignee: 'sam', priority: 'low' },
];

export async function seedTasks(
  { runAs, userIds, timeline }: AcmePortal,
  projectIds: ProjectIds,
): Promise<void> {
  async function createTasks(
    creator: PersonKey,
    createdAt: string,
    projectId: string,
    tasks: TaskSeed[],
  ) {
    for (const { assignee, dueOffset, ...fields } of tasks) {
      await runAs(creator, createdAt, (actor) =>
        createTask(actor, {
          ...fields,
          projectId,
          assigneeId: assignee ? userIds[assignee] : null,
          dueDate: dueOffset === undefined ? null : timeline.getDate(dueOffset),
        }),
      );
    }
  }

  await createTasks('mira', timeline.getInstant(-15, '11:00'), projectIds.launch, LAUNCH_TASKS);
  await createTasks(
    'tomas',
    timeline.getInstant(-7, '14:10'),
    projectIds.warehouse,
    WAREHOUSE_TASKS,
  );
  await createTasks('jonas', timeline.getInstant(-3, '09:45'), projectIds.website, WEBSITE_TASKS);
}
