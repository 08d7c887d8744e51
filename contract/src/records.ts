import { dequal } from 'dequal/lite';
import { z } from 'zod';

/** What an agent run can read. A `calendar` is one user's busy times, identified by user id. */
export const recordTypeSchema = z.enum([
  'person',
  'project',
  'task',
  'event',
  'calendar',
  'decision',
  'chat',
  'file',
]);
export type RecordType = z.infer<typeof recordTypeSchema>;

export const recordLinkSchema = z.object({
  type: recordTypeSchema,
  id: z.string(),
  title: z.string(),
});
export type RecordLink = z.infer<typeof recordLinkSchema>;

/** The editable fields of all record types, in display order. A record sets only its own. */
export const recordFieldsSchema = z
  .object({
    title: z.string(),
    name: z.string(),
    statement: z.string(),
    chatId: z.string(),
    projectId: z.string().nullable(),
    start: z.string(),
    end: z.string(),
    assigneeId: z.string().nullable(),
    attendeeIds: z.array(z.string()),
    participantIds: z.array(z.string()),
    memberIds: z.array(z.string()),
    dueDate: z.string().nullable(),
    status: z.enum([
      'todo',
      'in_progress',
      'done',
      'proposed',
      'accepted',
      'superseded',
      'rejected',
      'active',
      'archived',
    ]),
    priority: z.enum(['low', 'normal', 'high']),
    reminderMinutes: z.int().nullable(),
    description: z.string(),
    contextNotes: z.string(),
    text: z.string(),
  })
  .partial();
export type RecordFields = z.infer<typeof recordFieldsSchema>;

/** `before` is null for a creation and `after` is null for a deletion. */
export const fieldChangesSchema = z.object({
  before: recordFieldsSchema.nullable(),
  after: recordFieldsSchema.nullable(),
});
export type FieldChanges = z.infer<typeof fieldChangesSchema>;

export function listReferencedUserIds(fields: RecordFields | null): string[] {
  const { assigneeId, attendeeIds = [], participantIds = [], memberIds = [] } = fields ?? {};
  return [...(assigneeId ? [assigneeId] : []), ...attendeeIds, ...participantIds, ...memberIds];
}

/** Returns the entries of `update` that are defined and differ from `current`. */
export function pickChangedFields<Update extends object>(
  current: { [Key in keyof Update]?: unknown },
  update: Update,
): Partial<Update> {
  const changes: Partial<Update> = {};
  for (const key in update) {
    if (update[key] !== undefined && !dequal(update[key], current[key])) changes[key] = update[key];
  }
  return changes;
}
