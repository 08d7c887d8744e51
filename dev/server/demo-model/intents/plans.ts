import { upperFirst } from 'es-toolkit';
import {
  formatBold,
  formatDate,
  formatEvents,
  formatList,
  formatTasks,
  joinFields,
  joinParagraphs,
} from '../format';
import type { Intent, MatchGroups, Steps } from '../intent';
import { extractDate, getWeekStart, shiftDate } from '../parsing/dates';
import { hasName } from '../parsing/people';
import { extractProject, findMentionedProject } from '../parsing/projects';
import { trimConnectors } from '../parsing/text';
import { searchEvents, searchPeople, searchTasks } from '../reads';
import type { DemoRequest } from '../request';
import { proposeWrites } from '../writes';
import { buildTaskWrite } from './task-creation';

const AUTHOR_PREFIX = /^([\p{L} ]+): /u;
const COMMITMENT =
  /(\p{L}+)(?:['’]ll| will| can| should| must| needs? to) (?!not |be )([^.!?]+)(?:[.!]|$)/gu;
const OUTLINE_STEPS = [
  'Agree the goal and the owner',
  'List the work and share it out',
  'Review progress and risks',
  'Finish and report back',
];

function* planDay({ texts, today, requester }: DemoRequest): Steps<string> {
  const ownOpenTasks = { assigneeId: requester.id, status: 'open' };
  const events = yield* searchEvents({ attendeeId: requester.id, from: today, to: today });
  const overdue = yield* searchTasks({ ...ownOpenTasks, overdue: true });
  const dueToday = yield* searchTasks({ ...ownOpenTasks, dueFrom: today, dueTo: today });
  const upcoming = yield* searchTasks({ ...ownOpenTasks, dueFrom: shiftDate(today, 1), limit: 3 });
  const plan = joinParagraphs([
    formatEvents(texts, events),
    formatTasks(texts, texts.overdue, overdue),
    formatTasks(texts, texts.dueToday, dueToday),
    formatTasks(texts, texts.upNext, upcoming),
  ]);
  return joinParagraphs([
    `${texts.planFor} ${formatDate(texts, today)}`,
    plan || texts.nothingPlanned,
  ]);
}

function* planWeek(request: DemoRequest, { next }: MatchGroups): Steps<string> {
  const { texts, today, requester, chatProject } = request;
  const from = next ? shiftDate(getWeekStart(today), 7) : today;
  const to = shiftDate(getWeekStart(from), 6);
  const projectId = chatProject?.id;
  const overdue = yield* searchTasks({ projectId, overdue: true, limit: 5 });
  const due = yield* searchTasks({ projectId, status: 'open', dueFrom: from, dueTo: to });
  const events = yield* searchEvents({ attendeeId: requester.id, from, to });
  const plan = joinParagraphs([
    formatTasks(texts, texts.overdue, overdue),
    formatTasks(texts, texts.tasksDue, due),
    formatEvents(texts, events),
  ]);
  return joinParagraphs([
    `${texts.planFor} ${formatDate(texts, from)} – ${formatDate(texts, to)}`,
    plan || texts.nothingPlanned,
  ]);
}

function* draftPlan(request: DemoRequest, { subject = '' }: MatchGroups): Steps<string> {
  const { texts, today } = request;
  const project = /^(?:th(?:is|e) project)?$/i.test(subject)
    ? request.chatProject
    : yield* findMentionedProject(request, subject);
  if (project) {
    const tasks = yield* searchTasks({ projectId: project.id, status: 'open' });
    if (tasks.totalCount > 0) return formatTasks(texts, `${texts.planFor} ${project.name}`, tasks);
  }
  const steps = OUTLINE_STEPS.map((step, index) =>
    joinFields([step, formatDate(texts, shiftDate(getWeekStart(today), 7 * (index + 1)))]),
  );
  return joinParagraphs([
    formatBold(subject ? `A general outline for ${subject}` : 'A general outline'),
    formatList(steps),
  ]);
}

function listCommitments({ earlierLines, requester }: DemoRequest) {
  return earlierLines.flatMap((line) => {
    const authorName = AUTHOR_PREFIX.exec(line)?.[1] ?? requester.name;
    return [...line.matchAll(COMMITMENT)].map(([, subject = '', action = '']) => ({
      ownerName: subject.toLowerCase() === 'i' ? authorName : subject,
      action,
    }));
  });
}

function* convertChatToTasks(request: DemoRequest): Steps<string> {
  const commitments = listCommitments(request);
  if (commitments.length === 0) {
    return 'I found nothing to plan here. I look for sentences like "Jonas will call the printer on Monday".';
  }

  const { project } = yield* extractProject(request, request.text);
  const members = yield* searchPeople({ projectId: project.id, limit: 50 });
  const writes = commitments.map(({ ownerName, action }) => {
    const { date, rest } = extractDate(request, action);
    return buildTaskWrite(request, {
      title: upperFirst(trimConnectors(rest)),
      project,
      assignee: members.items.find((member) => hasName(member, ownerName)),
      dueDate: date,
    });
  });
  return yield* proposeWrites(request, writes);
}

export const planIntents: Intent[] = [
  {
    patterns: [
      /^(?:turn|convert) .+ into (?:a plan|tasks)/i,
      /^(?:make|create|draft) (?:a plan|tasks) from (?:this|our|the) /i,
    ],
    handleRequest: convertChatToTasks,
  },
  {
    patterns: [
      /^plan (?:my day|today)/i,
      /^\w+ a plan for (?:my day|today)/i,
      /^what(?: is|['’]s| do i have| should i do)(?! overdue).* today$/i,
      /^planifica mi d[ií]a/i,
    ],
    handleRequest: planDay,
  },
  {
    patterns: [
      /^(?:\w+ (?:me )?a )?plan (?:for )?(?:my |the |this )?(?<next>next )?week/i,
      /^prepara un plan para la (?<next>pr[oó]xima) semana/i,
    ],
    handleRequest: planWeek,
  },
  {
    patterns: [
      /^(?:draft|make|create|write|prepare|give) (?:me )?a (?:\w+ )?plan\b(?: for| to)? ?(?<subject>.*)/i,
      /^plan (?<subject>(?:the|our|this) .+)/i,
    ],
    handleRequest: draftPlan,
  },
];
