import { MINUTE_MS } from '@deskfolk/contract';
import { shiftInstant } from '@deskfolk/server/lib/clock';
import { createEvent } from '@deskfolk/server/modules/events/service';
import type { AcmePortal, PersonKey } from './people';
import type { ProjectIds } from './projects';

interface EventSeed {
  title: string;
  workdayOffset: number;
  localTime: string;
  durationMinutes: number;
  creator: PersonKey;
  attendees: PersonKey[];
  project?: keyof ProjectIds;
}

const REMINDER_MINUTES = 10;

const STAND_UP: Omit<EventSeed, 'workdayOffset'> = {
  title: 'Launch stand-up',
  localTime: '11:00',
  durationMinutes: 15,
  creator: 'mira',
  attendees: ['jonas', 'priya', 'tomas', 'lena'],
  project: 'launch',
};

const EVENTS: EventSeed[] = [
  ...[-2, 0, 2, 5].map((workdayOffset) => ({ ...STAND_UP, workdayOffset })),
  {
    title: 'Supplier call',
    workdayOffset: 0,
    localTime: '14:30',
    durationMinutes: 45,
    creator: 'tomas',
    attendees: ['mira', 'priya'],
    project: 'launch',
  },
  {
    title: 'Product page review',
    workdayOffset: 1,
    localTime: '13:00',
    durationMinutes: 60,
    creator: 'jonas',
    attendees: ['mira', 'lena'],
    project: 'website',
  },
  {
    title: 'Mira and Jonas one-to-one',
    workdayOffset: 3,
    localTime: '09:30',
    durationMinutes: 30,
    creator: 'mira',
    attendees: ['jonas'],
  },
  {
    title: 'Showroom walk-through',
    workdayOffset: 4,
    localTime: '15:00',
    durationMinutes: 60,
    creator: 'priya',
    attendees: ['mira'],
    project: 'launch',
  },
  {
    title: 'Depot visit',
    workdayOffset: 6,
    localTime: '10:00',
    durationMinutes: 120,
    creator: 'mira',
    attendees: ['tomas', 'sam'],
    project: 'warehouse',
  },
];

export async function seedEvents(
  { runAs, userIds, timeline }: AcmePortal,
  projectIds: ProjectIds,
): Promise<void> {
  for (const event of EVENTS) {
    const start = timeline.getInstant(event.workdayOffset, event.localTime);
    await runAs(event.creator, timeline.getInstant(-3, '16:00'), (actor) =>
      createEvent(actor, {
        title: event.title,
        start,
        end: shiftInstant(start, event.durationMinutes * MINUTE_MS),
        attendeeIds: event.attendees.map((person) => userIds[person]),
        projectId: event.project ? projectIds[event.project] : null,
        // A reminder for today could be mailed during start-up.
        reminderMinutes: event.workdayOffset > 0 ? REMINDER_MINUTES : null,
      }),
    );
  }
}
