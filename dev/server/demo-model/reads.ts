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

function defineRead<Output extends object>(toolName: string, outputSchema: z.ZodType<Output>) {
  return function* (input: object): Steps<Output> {
    const [output] = yield [{ toolName, input }];
    const { data: failure } = toolErrorSchema.safeParse(output);
    if (failure) throw new UnresolvedRequestError(`I could not look that up. ${failure.error}`);
    return outputSchema.parse(output);
  };
}

function defineSearch<Item>(toolName: string, itemSchema: z.ZodType<Item>) {
  return defineRead<SearchResult<Item>>(
    toolName,
    z.object({
      items: z.array(itemSchema),
      totalCount: z.number(),
      names: z.record(z.string(), z.string()).default({}),
    }),
  );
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
  createdBy: z.string().nullable(),
});
export type EventItem = z.infer<typeof eventSchema>;

export const readFile = defineRead('read_file', z.object({ name: z.string(), text: z.string() }));
export const searchFiles = defineSearch(
  'search_files',
  z.object({ id: z.string(), name: z.string() }),
);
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
