import { LIMITS, type RecordType } from '@deskfolk/contract';
import { truncateText } from '../lib/text';
import type { Actor } from '../modules/access/actor';
import { deduplicateRecords } from '../modules/runs/sources';
import type { RunRow } from '../modules/runs/tables';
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
