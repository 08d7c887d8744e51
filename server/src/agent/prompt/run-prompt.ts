import { AppError } from '../../lib/errors';
import { truncateText } from '../../lib/text';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { getProject } from '../../modules/projects/queries';
import type { RunRow } from '../../modules/runs/tables';
import { recordRead } from '../reads';
import type { RunAccess } from '../run-access';
import { listOfferedTools } from '../tools';
import { linkProject, presentProject } from '../tools/projects';
import { loadEarlierOutcomes, loadHistory } from './history';
import { buildInstructions } from './instructions';
import { computePromptByteBudget, measureBytes, takeLastWithin, trimHistory } from './tokens';

const MAX_LISTED_MEMBERS = 30;
// Shares of the budget that the tools and instructions leave. The history gets the remainder.
const NOTES_SHARE = 0.3;
const DESCRIPTION_SHARE = 0.05;
const OUTCOMES_SHARE = 0.2;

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
    measureBytes(listOfferedTools(actor));
  const freeBytes = Math.max(byteBudget - measureBytes([sections, history.at(-1)]), 0);
  let reads = { steps: run.steps, readRecords: run.readRecords };

  const project = await findVisibleProject(actor, run.projectId);
  if (project && hasPermission(actor, 'projects.read')) {
    const excerpt = {
      ...project,
      description: truncateText(project.description, Math.ceil(freeBytes * DESCRIPTION_SHARE) + 1),
      contextNotes: truncateText(project.contextNotes, Math.ceil(freeBytes * NOTES_SHARE) + 1),
    };
    sections.push(`This chat's project: ${JSON.stringify(await presentProject(actor, excerpt))}`);
    reads = recordRead(actor, reads, 'project', [linkProject(project)]);
  } else if (project) {
    sections.push(`This chat's project: ${JSON.stringify({ id: project.id })}`);
  }

  if (chatMembers.length > 1) {
    const members = chatMembers
      .slice(0, MAX_LISTED_MEMBERS)
      .map(({ id, displayName }) => ({ id, name: displayName }));
    sections.push(
      `Your tools return only what all ${chatMembers.length} members of this chat may see. Members: ${JSON.stringify(members)}`,
    );
  }

  const outcomes = takeLastWithin(
    await loadEarlierOutcomes(actor, run),
    freeBytes * OUTCOMES_SHARE,
  );
  if (outcomes.length > 0)
    sections.push(`Earlier actions in this chat, oldest first: ${JSON.stringify(outcomes)}`);

  const system = sections.join('\n\n');
  return {
    ...reads,
    prompt: { system, history: trimHistory(history, byteBudget - measureBytes(system)) },
  };
}
