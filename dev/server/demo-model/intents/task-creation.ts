import { compact, upperFirst } from 'es-toolkit';
import { formatDate } from '../format';
import type { Intent, MatchGroups, Steps } from '../intent';
import { extractDate } from '../parsing/dates';
import { extractAssignee, type Person, requirePerson } from '../parsing/people';
import { extractProject } from '../parsing/projects';
import { extractMatch, extractQuotation, trimConnectors } from '../parsing/text';
import type { DemoRequest } from '../request';
import { proposeWrites, type Write } from '../writes';

interface NewTask {
  title: string;
  project: { id: string; name: string };
  assignee?: Person;
  dueDate?: string;
  priority?: string;
}

export function normalizePriority(word: string | undefined): string | undefined {
  return word?.toLowerCase().replace('urgent', 'high');
}

export function buildTaskWrite(
  { texts }: DemoRequest,
  { project, assignee, ...fields }: NewTask,
): Write {
  return {
    toolName: 'create_task',
    input: { ...fields, projectId: project.id, assigneeId: assignee?.id },
    verb: 'Created',
    detail: compact([
      project.name && `in ${project.name}`,
      assignee && `for ${assignee.displayName}`,
      fields.dueDate && `due ${formatDate(texts, fields.dueDate)}`,
    ]).join(', '),
  };
}

function* createTask(
  request: DemoRequest,
  { details = '', name, level }: MatchGroups,
): Steps<string> {
  const quotation = extractQuotation(details);
  const priority = extractMatch(quotation.rest, /\b(high|low|normal)[- ]priority\b/i);
  const due = extractDate(request, priority.rest);
  const { project, rest } = yield* extractProject(request, due.rest);
  const assignee = name
    ? { person: yield* requirePerson(request, name), rest }
    : yield* extractAssignee(request, rest);

  const title = quotation.value ?? upperFirst(trimConnectors(assignee.rest));
  if (!title) return 'What is the task? Try "Create a task to order samples by Friday".';
  return yield* proposeWrites(request, [
    buildTaskWrite(request, {
      title,
      project,
      assignee: assignee.person,
      dueDate: due.date,
      priority: normalizePriority(level ?? priority.value),
    }),
  ]);
}

export const taskCreationIntents: Intent[] = [
  {
    patterns: [
      /^(?:(?:create|add|make|open|set up|i need) )?(?:an? |one |another )?(?:new )?(?:(?<level>high|low|urgent)(?:[- ]priority)? )?(?:task|to-?do)\b(?<details>.*)/i,
      /^remind (?<name>\S+) (?<details>.+)/i,
      /^add (?<details>.+) (?:as a task|to my (?:tasks|(?:task|to-?do) list))$/i,
    ],
    handleRequest: createTask,
  },
];
