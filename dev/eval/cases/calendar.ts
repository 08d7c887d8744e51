import type { EvalCase } from '../scoring';
import { expectCreation, expectDeletion, expectUpdate } from './expectations';

export const CALENDAR_CASES: EvalCase[] = [
  {
    name: 'book-at-given-time',
    request: 'Book 45 minutes with Omar and Petra tomorrow at 9 to go over the beta.',
    expectedChanges: [
      expectCreation('event', {
        start: '2030-03-14 09:00',
        end: '2030-03-14 09:45',
        attendees: 'Nora Quinn, Omar Said, Petra Novak',
      }),
    ],
  },
  {
    name: 'book-after-clock-change',
    request: 'Set up a one-hour budget meeting with Ravi on 2 April at 9.',
    expectedChanges: [
      expectCreation('event', {
        start: '2030-04-02 09:00',
        end: '2030-04-02 10:00',
        attendees: 'Nora Quinn, Ravi Menon',
      }),
    ],
  },
  {
    name: 'book-if-not-met',
    request: 'If Ravi and I have not met this week, book our first free half hour.',
    expectedChanges: [
      expectCreation('event', {
        start: '2030-03-13 10:30',
        end: '2030-03-13 11:00',
        attendees: 'Nora Quinn, Ravi Menon',
      }),
    ],
  },
  {
    name: 'skip-booking-if-met',
    request: 'If Omar and I have not met this week, book our first free half hour.',
    answerPatterns: [/sprint planning|already|monday/i],
  },
  {
    name: 'move-meeting',
    request: "Move tomorrow's design review one hour later.",
    expectedChanges: [
      expectUpdate('event', 'Design review', {
        start: '2030-03-14 15:00',
        end: '2030-03-14 16:00',
      }),
    ],
  },
  {
    name: 'add-attendee',
    request: 'Invite Petra to the bug triage as well.',
    expectedChanges: [
      expectUpdate('event', 'Bug triage', { attendees: 'Nora Quinn, Omar Said, Petra Novak' }),
    ],
  },
  {
    name: 'cancel-future-meetings',
    request: 'Cancel all my future meetings with Omar.',
    expectedChanges: [
      expectDeletion('event', 'Bug triage'),
      expectDeletion('event', 'Release check'),
    ],
  },
];
