import { LIMITS } from '@deskfolk/contract';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';
import { formatBold, formatList } from './format';
import type { Steps, ToolCall } from './intent';
import { toolErrorSchema } from './reads';
import type { DemoRequest } from './request';
import type { Texts } from './texts';

const outcomeSchema = toolErrorSchema.or(
  z.object({
    status: z.string(),
    title: z.string(),
    reason: z.string().optional(),
    editedByRequester: z.unknown().optional(),
  }),
);

export interface Write extends ToolCall {
  /** The words before and after the record's title, used only if the write is executed. */
  verb: string;
  detail?: string;
}

/** Turns "User usr_… is not a member" into "That user is not a member". */
function removeIds(message: string): string {
  return upperFirst(
    message.replace(
      /(\w+) [a-z]{3}_[0-9a-z]{12,}/g,
      (_match, noun: string) => `that ${noun.toLowerCase()}`,
    ),
  );
}

function describeOutcome(texts: Texts, { verb, detail }: Write, output: unknown): string {
  const outcome = outcomeSchema.parse(output);
  if ('error' in outcome) return `${texts.notDone}: ${removeIds(outcome.error)}`;
  const title = formatBold(outcome.title);
  if (outcome.status !== 'executed') {
    return `${texts.notDone}: ${title} (${outcome.reason?.replace('_', ' ') ?? outcome.status}).`;
  }
  // An edit can replace the values that `detail` names.
  const suffix = outcome.editedByRequester ? texts.withEdits : detail;
  return suffix ? `${verb} ${title} ${suffix}.` : `${verb} ${title}.`;
}

/** Proposes `writes` on one card, and reports each one's recorded outcome. */
export function* proposeWrites({ texts }: DemoRequest, writes: Write[]): Steps<string> {
  const batch = writes.slice(0, LIMITS.actionsPerStep);
  const outputs = yield batch;
  const lines = batch.map((write, index) => describeOutcome(texts, write, outputs[index]));
  const report = lines.length > 1 ? formatList(lines) : lines.join('');
  return batch.length < LIMITS.actionsPerStep
    ? report
    : `${report}\n\nI handle ${LIMITS.actionsPerStep} changes at a time, so more may remain.`;
}
