import { LIMITS, type RecordType } from '@deskfolk/contract';
import { truncateText } from '../lib/text';
import type { Actor } from '../modules/access/actor';
import { deduplicateRecords, linkActionTarget } from '../modules/runs/sources';
import type { ActionRow, RunRow } from '../modules/runs/tables';
import { hashAudience } from './run-access';
import type { ReadResult } from './tools/definition';

export type RunReads = Pick<RunRow, 'steps' | 'readRecords'>;

/**
 * Adds `records` to those that the audience must keep seeing, and a step that counts the new ones
 * to the run's timeline. A read of only known records adds no step; one that found nothing does.
 */
export function recordRead(
  actor: Actor,
  reads: RunReads,
  type: RecordType,
  records: ReadResult['records'],
): RunReads {
  const audienceHash = hashAudience(actor);
  const readRecords = deduplicateRecords([
    ...reads.readRecords,
    ...records.map((record) => ({
      ...record,
      type,
      title: truncateText(record.title, LIMITS.titleLength),
      audienceHash,
    })),
  ]);
  const recordCount = readRecords.length - reads.readRecords.length;
  if (records.length > 0 && recordCount === 0) return reads;
  return {
    steps: [...reads.steps, { type: 'read', recordType: type, recordCount, at: actor.now }],
    readRecords,
  };
}

/** An action's outcome tells the model its target's title, so an existing target counts as read. */
export function recordTargetRead(actor: Actor, reads: RunReads, action: ActionRow): RunReads {
  const { before } = action.preview;
  if (!before) return reads;
  const targets = linkActionTarget(action).map((link) => ({
    ...link,
    projectId: link.type === 'project' ? link.id : (before.projectId ?? null),
    audienceHash: hashAudience(actor),
  }));
  return { ...reads, readRecords: deduplicateRecords([...reads.readRecords, ...targets]) };
}
