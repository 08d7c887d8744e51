import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { findFiles } from '../../modules/files/queries';
import { messages } from '../../modules/messages/tables';
import { classifyRecords, linkActionTarget } from '../../modules/runs/sources';
import { agentActions, agentRuns, type RunRow } from '../../modules/runs/tables';
import type { HistoryMessage } from '../../modules/runs/transcript';
import { describeOutcome, summarizeOutcome } from '../actions/outcome';
import { resolveNames } from '../names';
import { RunFailure } from '../run-failure';

const MAX_MESSAGE_COUNT = 200;
const MAX_OUTCOME_COUNT = 50;

/** Without `files.read` only the ids appear, so that the model can name the scope that it lacks. */
function appendAttachments(
  text: string,
  attachmentIds: string[],
  namesById: Map<string, string>,
): string {
  if (attachmentIds.length === 0) return text;
  const attachments = attachmentIds.map((id) => ({ id, name: namesById.get(id) }));
  return `${text}\nAttached files: ${JSON.stringify(attachments)}`;
}

const selectHistory = defineQuery((db, run: Placeholders<RunRow>) => {
  const request = alias(messages, 'request');
  const requestSeq = db
    .select({ seq: request.seq })
    .from(request)
    .where(eq(request.id, run.messageId));
  return db
    .select({
      authorId: messages.authorId,
      text: messages.text,
      attachmentIds: messages.attachmentIds,
      id: messages.id,
    })
    .from(messages)
    .where(
      and(
        eq(messages.chatId, run.chatId),
        lte(messages.seq, requestSeq),
        isNull(messages.deletedAt),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(MAX_MESSAGE_COUNT);
});

/** The chat's visible messages, oldest first, ending with the one that started `run`. */
export async function loadHistory(actor: Actor, run: RunRow): Promise<HistoryMessage[]> {
  const rows = await selectHistory(actor, run);
  if (rows[0]?.id !== run.messageId) {
    throw new RunFailure(
      'access_changed',
      `Message ${run.messageId} was deleted before the run started.`,
    );
  }

  const authorIds = rows.map((row) => row.authorId);
  const hasOtherAuthors = authorIds.some((id) => id !== run.requestedBy && id !== run.agentId);
  const names = hasOtherAuthors ? await resolveNames(actor, authorIds) : {};

  const attachmentIds = rows.flatMap((row) => row.attachmentIds);
  const attachments = hasPermission(actor, 'files.read')
    ? await findFiles(actor, attachmentIds)
    : [];
  const fileNamesById = new Map(attachments.map(({ id, name }) => [id, name]));

  return rows.reverse().map(({ authorId, ...message }) => {
    const text = appendAttachments(message.text, message.attachmentIds, fileNamesById);
    if (authorId === run.agentId) return { role: 'assistant', text };
    return { role: 'user', text: hasOtherAuthors ? `${names[authorId]}: ${text}` : text };
  });
}

const selectChatActions = defineQuery((db, { chatId }: Placeholders<{ chatId: string }>) =>
  db
    .select({ action: agentActions, requestedBy: agentRuns.requestedBy })
    .from(agentRuns)
    .innerJoin(agentActions, eq(agentActions.runId, agentRuns.id))
    .where(eq(agentRuns.chatId, chatId))
    .orderBy(desc(agentRuns.startedAt), desc(agentActions.stepIndex), desc(agentActions.callIndex))
    .limit(MAX_OUTCOME_COUNT),
);

/**
 * The outcomes of the chat's earlier actions, oldest first. Proposal details belong to their
 * requester, so in a shared chat they appear only for records that everyone in it can see.
 */
export async function loadEarlierOutcomes(actor: Actor, run: RunRow) {
  const rows = await selectChatActions(actor, run);

  const ownActions = rows
    .filter((row) => row.requestedBy === run.requestedBy)
    .map((row) => row.action);
  const isShared = actor.audienceIds.length > 0;
  const { visible } = await classifyRecords(
    actor,
    isShared ? ownActions.flatMap(linkActionTarget) : [],
  );

  return rows.reverse().map(({ action }) => {
    const isDisclosed =
      ownActions.includes(action) && (!isShared || visible.some(({ id }) => id === action.target));
    return isDisclosed
      ? { outcome: describeOutcome(action, actor.timeZone), targets: linkActionTarget(action) }
      : { outcome: summarizeOutcome(action), targets: [] };
  });
}
