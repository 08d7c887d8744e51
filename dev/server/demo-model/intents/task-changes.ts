import { formatDate, formatTasks } from '../format';
import { type Intent, type MatchGroups, type Steps, UnresolvedRequestError } from '../intent';
import { extractDate } from '../parsing/dates';
import { requirePerson } from '../parsing/people';
import { extractQuotation } from '../parsing/text';
import { searchTasks, type TaskItem } from '../reads';
import type { DemoRequest } from '../request';
import { proposeWrites, type Write } from '../writes';
import { normalizePriority } from './task-creation';

function* requireTask({ texts }: DemoRequest, reference: string): Steps<TaskItem> {
  const search =
    extractQuotation(reference).value ??
    reference.replace(/^(?:the |my )?(?:task:? )?| task$/gi, '');
  if (/^(?:it|this|that|all|everything|task)$/i.test(search)) {
    throw new UnresolvedRequestError('Which task? Ask again with its title.');
  }

  const tasks = yield* searchTasks({ search });
  const exactMatches = tasks.items.filter(
    ({ title }) => title.toLowerCase() === search.toLowerCase(),
  );
  const [task, ...otherTasks] = exactMatches.length > 0 ? exactMatches : tasks.items;
  if (!task) throw new UnresolvedRequestError(`I found no task that matches "${search}".`);
  if (otherTasks.length > 0) {
    throw new UnresolvedRequestError(
      formatTasks(texts, 'Which task? Ask again with its full title.', tasks),
    );
  }
  return task;
}

function* updateTask(
  request: DemoRequest,
  reference: string,
  change: Omit<Write, 'toolName'>,
): Steps<string> {
  const { id } = yield* requireTask(request, reference);
  return yield* proposeWrites(request, [
    { ...change, toolName: 'update_task', input: { ...change.input, id } },
  ]);
}

function completeTask(request: DemoRequest, { task = '' }: MatchGroups): Steps<string> {
  return updateTask(request, task, { input: { status: 'done' }, verb: 'Completed' });
}

function startTask(request: DemoRequest, { task = '' }: MatchGroups): Steps<string> {
  return updateTask(request, task, { input: { status: 'in_progress' }, verb: 'Started' });
}

function setPriority(request: DemoRequest, { task = '', level }: MatchGroups): Steps<string> {
  const priority = normalizePriority(level);
  return updateTask(request, task, {
    input: { priority },
    verb: 'Set',
    detail: `to ${priority} priority`,
  });
}

function* moveDueDate(request: DemoRequest, { task = '', when = '' }: MatchGroups): Steps<string> {
  const { date } = extractDate(request, when);
  if (!date) return `I could not read "${when}" as a date. Try "Friday" or "14 March".`;
  return yield* updateTask(request, task, {
    input: { dueDate: date },
    verb: 'Moved',
    detail: `to ${formatDate(request.texts, date)}`,
  });
}

function* reassignTask(request: DemoRequest, { task = '', name = '' }: MatchGroups): Steps<string> {
  const person = yield* requirePerson(request, name);
  return yield* updateTask(request, task, {
    input: { assigneeId: person.id },
    verb: 'Assigned',
    detail: `to ${person.displayName}`,
  });
}

function* reassignTasks(
  request: DemoRequest,
  { owner = '', adjectives = '', clause = '', name = '' }: MatchGroups,
): Steps<string> {
  const filter = adjectives + clause;
  // An ignored filter word would widen the change.
  if (filter.replace(/overdue|unstarted|not started|open|and|that|have|are|[\s,]/gi, '')) {
    return request.texts.help;
  }
  const currentAssignee = yield* requirePerson(request, owner.replace(/['’]s?$/, ''));
  const newAssignee = yield* requirePerson(request, name);
  const { items } = yield* searchTasks({
    assigneeId: currentAssignee.id,
    overdue: /overdue/i.test(filter),
    status: /started/i.test(filter) ? 'todo' : 'open',
  });
  if (items.length === 0) return `I found no such tasks for ${currentAssignee.displayName}.`;
  return yield* proposeWrites(
    request,
    items.map(({ id }) => ({
      toolName: 'update_task',
      input: { id, assigneeId: newAssignee.id },
      verb: 'Assigned',
      detail: `to ${newAssignee.displayName}`,
    })),
  );
}

function* deleteTask(request: DemoRequest, { task = '' }: MatchGroups): Steps<string> {
  const { id } = yield* requireTask(request, task);
  return yield* proposeWrites(request, [
    { toolName: 'delete_task', input: { id }, verb: 'Deleted' },
  ]);
}

export const taskChangeIntents: Intent[] = [
  {
    patterns: [
      /^(?:hand|give|move|(?:re)?assign) (?:over )?(?:all (?:of )?)?(?<owner>my|.+?['’]s?) (?<adjectives>.*)tasks (?<clause>.*?)(?:over )?to (?<name>.+)/i,
    ],
    handleRequest: reassignTasks,
  },
  {
    patterns: [
      /^(?:mark|set|move) (?<task>.+?) (?:as |to )?(?:done|completed?|finished)$/i,
      /^(?!what|which|how)(?<task>.+) is (?:done|finished)$/i,
      /^(?:complete|finish|close|tick off|i(?: have)? finished) (?<task>.+)/i,
    ],
    handleRequest: completeTask,
  },
  {
    patterns: [
      /^(?:mark|set|move) (?<task>.+?) (?:as |to )?(?:started|in progress)$/i,
      /^(?:start|begin) (?:work(?:ing)? on )?(?<task>.+)/i,
    ],
    handleRequest: startTask,
  },
  {
    patterns: [
      /^(?:set|change|raise|lower) (?:the )?priority (?:of|for|on) (?<task>.+) to (?<level>high|normal|low)$/i,
      /^(?:make|mark|set|change|give) (?<task>.+?) (?:priority )?(?:as |to |an? )?(?<level>high|normal|low|urgent)(?:[- ]priority)?$/i,
    ],
    handleRequest: setPriority,
  },
  {
    patterns: [
      /^(?:move|set|change) (?:the )?(?:due date|deadline) (?:of|for|on) (?<task>.+) to (?<when>.+)/i,
      /^(?:move|postpone|push|reschedule) (?<task>.+) (?:to|until) (?<when>.+)/i,
    ],
    handleRequest: moveDueDate,
  },
  {
    patterns: [/^(?:(?:re)?assign|give(?! me )|hand) (?<task>.+) to (?<name>.+)/i],
    handleRequest: reassignTask,
  },
  { patterns: [/^(?:delete|remove) (?<task>.+)/i], handleRequest: deleteTask },
];
