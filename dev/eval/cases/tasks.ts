import type { EvalCase, ExpectedFields } from '../scoring';
import { expectCreation, expectDeletion, expectUpdate } from './expectations';

function expectNewTask(fields: ExpectedFields) {
  return expectCreation('task', {
    project: 'Mobile app',
    status: 'todo',
    assignee: /^(Nora Quinn)?$/,
    ...fields,
  });
}

export const TASK_CASES: EvalCase[] = [
  {
    name: 'create-task',
    request: 'Add a task to Mobile app: translate the store listing.',
    expectedChanges: [expectNewTask({ title: /translate/i, dueDate: '' })],
  },
  {
    name: 'create-assigned-task',
    request:
      'Omar needs to profile the start-up time of the mobile app by this Friday. Make it a high-priority task.',
    expectedChanges: [
      expectNewTask({
        title: /profile/i,
        assignee: 'Omar Said',
        dueDate: '2030-03-15',
        priority: 'high',
      }),
    ],
  },
  {
    name: 'assign-by-job-title',
    request: 'Give our designer a task in Mobile app to choose a typeface, due tomorrow.',
    expectedChanges: [
      expectNewTask({ title: /typeface/i, assignee: 'Petra Novak', dueDate: '2030-03-14' }),
    ],
  },
  {
    name: 'complete-task',
    request: 'I have finished the release notes. Tick that off.',
    expectedChanges: [expectUpdate('task', 'Write the release notes', { status: 'done' })],
  },
  {
    name: 'postpone-task',
    request: 'Push the dark mode task back by one week.',
    expectedChanges: [expectUpdate('task', 'Add dark mode', { dueDate: '2030-03-29' })],
  },
  {
    name: 'clear-task-fields',
    request: 'Take Omar off the dark mode task and remove its due date.',
    expectedChanges: [expectUpdate('task', 'Add dark mode', { assignee: '', dueDate: '' })],
  },
  {
    name: 'delete-task',
    request: 'Delete the task about the welcome screens.',
    expectedChanges: [expectDeletion('task', 'Draw the welcome screens')],
  },
  {
    name: 'reassign-overdue-tasks',
    request: 'Give Petra all the overdue tasks that Omar has not started.',
    expectedChanges: [
      expectUpdate('task', 'Renew the certificates', { assignee: 'Petra Novak' }),
      expectUpdate('task', 'Update the privacy text', { assignee: 'Petra Novak' }),
    ],
  },
  {
    name: 'prioritize-tasks',
    request: "Make all of Petra's open tasks high priority.",
    expectedChanges: [
      expectUpdate('task', 'Draw the store icons', { priority: 'high' }),
      expectUpdate('task', 'Draw the welcome screens', { priority: 'high' }),
    ],
  },
  {
    name: 'convert-chat-to-tasks',
    request:
      'Turn what people promised in the App team chat into Mobile app tasks with owners and dates.',
    expectedChanges: [
      expectNewTask({ title: /load test/i, assignee: 'Omar Said', dueDate: '2030-03-18' }),
      expectNewTask({ title: /video/i, assignee: 'Petra Novak', dueDate: '2030-03-20' }),
    ],
  },
];
