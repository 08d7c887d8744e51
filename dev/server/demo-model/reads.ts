import { decisionStatusSchema } from '@deskfolk/contract';
import { z } from 'zod';
import { type Steps, UnresolvedRequestError } from './intent';

export const toolErrorSchema = z.object({ error: z.string() });

export interface SearchResult<Item> {
  items: Item[];
  totalCount: number;
  /** Display names by id. */
  names: Record<string, string>;
}

function defineSearch<Item>(toolName: string, itemSchema: z.ZodType<Item>) {
  const outputSchema = toolErrorSchema.or(
    z.object({
      items: z.array(itemSchema),
      totalCount: z.number(),
      names: z.record(z.string(), z.string()).default({}),
    }),
  );
  return function* (input: object): Steps<SearchResult<Item>> {
    const [rawOutput] = yield [{ toolName, input }];
    const output = outputSchema.parse(rawOutput);
    if ('error' in output)
      throw new UnresolvedRequestError(`I could not look that up. ${output.error}`);
    return output;
  };
}

const taskSchema = z.object({
  id: z.string(),
  title: z.string(),
  assigneeId: z.string().nullable(),
  dueDate: z.string().nullable(),
});
export type TaskItem = z.infer<typeof taskSchema>;

const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  start: z.string(),
  attendeeIds: z.array(z.string()),
  createdBy: z.string(),
});
export type EventItem = z.infer<typeof eventSchema>;

export const searchTasks = defineSearch('search_tasks', taskSchema);
export const searchEvents = defineSearch('search_events', eventSchema);
export const findFreeTime = defineSearch('find_free_time', z.object({ start: z.string() }));
export const searchPeople = defineSearch(
  'search_people',
  z.object({ id: z.string(), displayName: z.string() }),
);
export const searchProjects = defineSearch(
  'search_projects',
  z.object({ id: z.string(), name: z.string() }),
);
export const searchChats = defineSearch(
  'search_chats',
  z.object({ id: z.string(), title: z.string(), kind: z.string() }),
);
export const searchMessages = defineSearch(
  'search_messages',
  z.object({ authorId: z.string(), text: z.string() }),
);
export const searchDecisions = defineSearch(
  'search_decisions',
  z.object({ projectId: z.string(), statement: z.string(), status: decisionStatusSchema }),
);
