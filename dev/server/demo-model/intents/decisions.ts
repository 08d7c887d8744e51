import { upperFirst } from 'es-toolkit';
import { formatSection, joinFields } from '../format';
import type { Intent, MatchGroups, Steps } from '../intent';
import { extractProject, findSubjectProject } from '../parsing/projects';
import { extractQuotation, trimConnectors } from '../parsing/text';
import { searchDecisions } from '../reads';
import type { DemoRequest } from '../request';
import { proposeWrites } from '../writes';

/** Without `details`, as in "Record that as a decision", the previous message is the statement. */
function* recordDecision(request: DemoRequest, { details }: MatchGroups): Steps<string> {
  const quotation = extractQuotation(details ?? request.earlierLines.at(-1) ?? '');
  const { project, rest } = yield* extractProject(request, quotation.rest);
  const statement = quotation.value ?? upperFirst(trimConnectors(rest));
  // An agent without the scope reports that instead of asking for a statement.
  if (!statement && request.toolNames.includes('create_decision')) {
    return 'What was decided? Try "Record a decision: we ship in March".';
  }
  return yield* proposeWrites(request, [
    {
      toolName: 'create_decision',
      input: {
        projectId: project.id,
        statement,
        status: /^propose/i.test(request.text) ? 'proposed' : 'accepted',
      },
      verb: 'Recorded',
      detail: project.name && `in ${project.name}`,
    },
  ]);
}

function* listRecentDecisions(request: DemoRequest, { subject = '' }: MatchGroups): Steps<string> {
  const { texts } = request;
  const project = yield* findSubjectProject(request, subject);
  const decisions = yield* searchDecisions({ projectId: project?.id, limit: 5 });
  if (decisions.totalCount === 0) return texts.noDecisions;
  return formatSection(
    texts,
    texts.recentDecisions,
    decisions,
    ({ statement, status, projectId }) =>
      joinFields([statement, texts.decisionStatuses[status], decisions.names[projectId]]),
  );
}

export const decisionIntents: Intent[] = [
  {
    patterns: [
      /^(?:record|log|save) (?:that|this|it) as a decision/i,
      /^(?:record|log|save) (?<details>.+) as a decision/i,
      /^(?:(?:record|log|add|create|note|propose) )?(?:an? |the )?(?:new )?decision\b(?<details>.*)/i,
      /^(?:(?:record|note) that )?we(?: have|['’]ve)? (?:decided|agreed) (?<details>.+)/i,
    ],
    handleRequest: recordDecision,
  },
  {
    patterns: [
      /^what (?:did|have) we decided?(?: recently)?(?<subject>.*)/i,
      /^(?:what|which|list|show|recent|latest)\b.*\bdecisions\b(?<subject>.*)/i,
      /^¿?qu[eé] decidimos/i,
    ],
    handleRequest: listRecentDecisions,
  },
];
