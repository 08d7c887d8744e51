import { compact } from 'es-toolkit';
import { formatBold, formatTasks, joinParagraphs } from '../format';
import type { Intent, MatchGroups, Steps } from '../intent';
import { findSubjectProject } from '../parsing/projects';
import { searchTasks } from '../reads';
import type { DemoRequest } from '../request';

const TASKS_PER_SECTION = 5;

function* listOverdueTasks(request: DemoRequest, { subject = '' }: MatchGroups): Steps<string> {
  const { texts } = request;
  const project = yield* findSubjectProject(request, subject);
  const assigneeId = /\bmy\b/i.test(request.text) ? request.requester.id : undefined;
  const tasks = yield* searchTasks({ projectId: project?.id, assigneeId, overdue: true });
  if (tasks.totalCount === 0) return compact([project?.name, texts.nothingOverdue]).join(': ');
  return formatTasks(texts, compact([texts.overdue, project?.name]).join(': '), tasks);
}

function* listOwnTasks({ texts, requester }: DemoRequest): Steps<string> {
  const tasks = yield* searchTasks({ assigneeId: requester.id, status: 'open' });
  return formatTasks(texts, 'Your open tasks', tasks) || 'You have no open tasks.';
}

function* writeStatusReport(request: DemoRequest, { subject = '' }: MatchGroups): Steps<string> {
  const { texts, today } = request;
  const project = yield* findSubjectProject(request, subject);
  const filter = { projectId: project?.id, limit: TASKS_PER_SECTION };
  const all = yield* searchTasks({ ...filter, limit: 1 });
  const done = yield* searchTasks({ ...filter, status: 'done', limit: 1 });
  const overdue = yield* searchTasks({ ...filter, overdue: true });
  const started = yield* searchTasks({ ...filter, status: 'in_progress' });
  const upcoming = yield* searchTasks({ ...filter, status: 'todo', dueFrom: today });
  return joinParagraphs([
    formatBold(compact([texts.statusReport, project?.name]).join(': ')),
    texts.formatProgress(done.totalCount, all.totalCount, overdue.totalCount),
    formatTasks(texts, texts.overdue, overdue),
    formatTasks(texts, texts.inProgress, started),
    formatTasks(texts, texts.upNext, upcoming),
  ]);
}

export const reportIntents: Intent[] = [
  { patterns: [/\boverdue\b(?<subject>.*)/i, /\batrasad[oa]/i], handleRequest: listOverdueTasks },
  {
    patterns: [/^(?:what|which|list|show|summari[sz]e)\b.*\bmy (?:open )?tasks$/i],
    handleRequest: listOwnTasks,
  },
  {
    patterns: [
      /\b(?:status(?: report| update)?|progress report|summary|summari[sz]e)\b(?<subject>.*)/i,
      /^how(?: is|['’]s| are) (?<subject>.+) going$/i,
      /\binforme de estado\b/i,
    ],
    handleRequest: writeStatusReport,
  },
];
