import { AppError } from '../../lib/errors';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { getProject } from '../../modules/projects/queries';
import type { RunRow } from '../../modules/runs/tables';
import { recordRead } from '../reads';
import { hashAudience, type RunAccess } from '../run-access';
import { listOfferedTools } from '../tools';
import { linkProject, presentProject } from '../tools/projects';
import { loadEarlierOutcomes, loadHistory } from './history';
import { buildInstructions } from './instructions';
import {
  computePromptByteBudget,
  measureBytes,
  takeLastWithin,
  trimHistory,
  truncateWithin,
} from './tokens';

// Shares of the budget that the tools and instructions leave. The history gets the remainder.
const NOTES_SHARE = 0.3;
const DESCRIPTION_SHARE = 0.05;
const OUTCOMES_SHARE = 0.2;
const MEMBER_LIST_SHARE = 0.1;
const ESTIMATED_BYTES_PER_MEMBER = 50;

async function findVisibleProject(actor: Actor, projectId: string | null) {
  if (!projectId) return null;
  return getProject(actor, projectId).catch((error: unknown) => {
    if (error instanceof AppError && error.code === 'not_found') return null;
    throw error;
  });
}

/** Builds the prompt that a run starts from, with the reads that it took. */
export async function buildRunPrompt(
  access: RunAccess,
  run: RunRow,
): Promise<Pick<RunRow, 'prompt' | 'steps' | 'readRecords'>> {
  const { actor, chatMembers } = access;
  const history = await loadHistory(actor, run);
  const sections = [buildInstructions(access, run.aiSettings)];
  const byteBudget =
    computePromptByteBudget(actor.app.settings.AI_CONTEXT_TOKENS) -
    measureBytes(await listOfferedTools(actor));
  const freeBytes = Math.max(byteBudget - measureBytes([sections, history.at(-1)]), 0);
  const maxMemberCount = Math.ceil((freeBytes * MEMBER_LIST_SHARE) / ESTIMATED_BYTES_PER_MEMBER);
  let reads = { steps: run.steps, readRecords: run.readRecords };

  const project = await findVisibleProject(actor, run.projectId);
  if (project && hasPermission(actor, 'projects.read')) {
    const excerpt = {
      ...project,
      description: truncateWithin(project.description, freeBytes * DESCRIPTION_SHARE),
      contextNotes: truncateWithin(project.contextNotes, freeBytes * NOTES_SHARE),
      memberIds: project.memberIds.slice(0, maxMemberCount),
    };
    const presented = {
      ...(await presentProject(actor, excerpt)),
      memberCount: project.memberIds.length,
    };
    sections.push(`This chat's project: ${JSON.stringify(presented)}`);
    reads = recordRead(actor, reads, 'project', [linkProject(project)]);
  } else if (project) {
    sections.push(`This chat's project: ${JSON.stringify({ id: project.id })}`);
  }

  if (chatMembers.length > 1) {
    const members = chatMembers
      .slice(0, maxMemberCount)
      .map(({ id, displayName }) => ({ id, name: displayName }));
    sections.push(
      `Your tools return only what all ${chatMembers.length} members of this chat may see. Members: ${JSON.stringify(members)}`,
    );
  }

  const earlierActions = await loadEarlierOutcomes(actor, run);
  const outcomes = takeLastWithin(
    earlierActions.map(({ outcome }) => outcome),
    freeBytes * OUTCOMES_SHARE,
  );
  if (outcomes.length > 0) {
    sections.push(`Earlier actions in this chat, oldest first: ${JSON.stringify(outcomes)}`);
  }

  const outcomeTargets = earlierActions
    .slice(earlierActions.length - outcomes.length)
    .flatMap(({ targets }) => targets)
    .map((target) => ({ ...target, audienceHash: hashAudience(actor) }));

  const system = sections.join('\n\n');
  return {
    ...reads,
    prompt: {
      system,
      outcomeTargets,
      history: trimHistory(history, byteBudget - measureBytes(system)),
    },
  };
}
