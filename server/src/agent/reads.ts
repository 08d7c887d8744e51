import { LIMITS, type RecordType } from '@deskfolk/contract';
import { truncateText } from '../lib/text';
import type { Actor } from '../modules/access/actor';
import { deduplicateRecords, linkActionTarget } from '../modules/runs/sources';
import type { ActionRow, RunRow } from '../modules/runs/tables';
import { hashAudience } from './run-access';
import type { ReadResult } from './tools/definition';

export type RunReads = Pick<RunRow, 'steps' | 'readRecords'>;

/** Adds a read to the run's timeline, and its records to those that the audience must keep seeing. */
export function recordRead(
  actor: Actor,
  reads: RunReads,
  type: RecordType,
  records: ReadResult['records'],
): RunReads {
  const audienceHash = hashAudience(actor);
  const readRecords = deduplicateRecords(
    records.map((record) => ({
      ...record,
      type,
      title: truncateText(record.title, LIMITS.titleLength),
      audienceHash,
    })),
  );
  return {
    steps: [
      ...reads.steps,
      { type: 'read', recordType: type, recordCount: readRecords.length, at: actor.now },
    ],
    readRecords: deduplicateRecords([...reads.readRecords, ...readRecords]),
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
