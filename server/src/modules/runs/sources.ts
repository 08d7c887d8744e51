import { type RecordLink, type RecordType, recordTypeSchema, type Scope } from '@deskfolk/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { uniq, uniqBy } from 'es-toolkit';
import { isAnyOf, selectSubquery } from '../../lib/database/conditions';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { type Actor, hasPermission, type Viewer } from '../access/actor';
import { chats } from '../chats/tables';
import { isChatVisible } from '../chats/visibility';
import { decisions } from '../decisions/tables';
import { isEventVisible } from '../events/queries';
import { events } from '../events/tables';
import { isFileVisible } from '../files/queries';
import { files } from '../files/tables';
import { parseFeedEventYear } from '../integrations/calendar-feed';
import { projects } from '../projects/tables';
import { isProjectVisible } from '../projects/visibility';
import { tasks } from '../tasks/tables';
import type { ActionRow, RunRow } from './tables';

export type Visibility = 'visible' | 'hidden' | 'deleted';

function defineVisibilityQuery(idColumn: PgColumn, isVisible: (viewer: Viewer) => SQL) {
  return defineQuery((db, values: Placeholders<Actor & { ids: string[] }>) =>
    db
      .select({
        id: idColumn,
        visibility: selectSubquery<Visibility>(
          sql`case when ${isVisible(values)} then 'visible' else 'hidden' end`,
        ),
      })
      .from(idColumn.table)
      .where(isAnyOf(idColumn, values.ids)),
  );
}

interface VisibilityRule {
  scope: Scope;
  /** Absent when the scope alone grants sight of every record of the type. */
  selectVisibility?: ReturnType<typeof defineVisibilityQuery>;
}

const VISIBILITY_RULES: Record<RecordType, VisibilityRule> = {
  person: { scope: 'people.read' },
  calendar: { scope: 'calendar.read' },
  project: {
    scope: 'projects.read',
    selectVisibility: defineVisibilityQuery(projects.id, (viewer) =>
      isProjectVisible(viewer, projects.id),
    ),
  },
  task: {
    scope: 'tasks.read',
    selectVisibility: defineVisibilityQuery(tasks.id, (viewer) =>
      isProjectVisible(viewer, tasks.projectId),
    ),
  },
  decision: {
    scope: 'decisions.read',
    selectVisibility: defineVisibilityQuery(decisions.id, (viewer) =>
      isProjectVisible(viewer, decisions.projectId),
    ),
  },
  event: {
    scope: 'calendar.read',
    selectVisibility: defineVisibilityQuery(events.id, isEventVisible),
  },
  file: { scope: 'files.read', selectVisibility: defineVisibilityQuery(files.id, isFileVisible) },
  chat: {
    scope: 'chats.read',
    selectVisibility: defineVisibilityQuery(chats.id, (viewer) => isChatVisible(viewer, chats.id)),
  },
};

async function loadVisibility(
  actor: Actor,
  type: RecordType,
  ids: string[],
): Promise<Visibility[]> {
  const { scope, selectVisibility } = VISIBILITY_RULES[type];
  if (!hasPermission(actor, scope)) return ids.map(() => 'hidden');
  if (!selectVisibility) return ids.map(() => 'visible');

  const rows = await selectVisibility(actor, { ...actor, ids });
  const visibilityById = new Map(rows.map((row) => [row.id, row.visibility]));
  // The events of a calendar feed are the same for every member.
  const feedVisibility = actor.enabledSections.includes('integrations') ? 'visible' : 'hidden';
  return ids.map(
    (id) => visibilityById.get(id) ?? (parseFeedEventYear(id) ? feedVisibility : 'deleted'),
  );
}

/** Groups `records` by whether the actor and its whole audience may see them now. Keeps the order. */
export async function classifyRecords<Link extends Pick<RecordLink, 'type' | 'id'>>(
  actor: Actor,
  records: Link[],
): Promise<Record<Visibility, Link[]>> {
  const visibilityByRecord = new Map<Link, Visibility | undefined>();
  for (const type of uniq(records.map((record) => record.type))) {
    const recordsOfType = records.filter((record) => record.type === type);
    const visibilities = await loadVisibility(
      actor,
      type,
      recordsOfType.map((record) => record.id),
    );
    recordsOfType.forEach((record, index) => visibilityByRecord.set(record, visibilities[index]));
  }
  const filterRecords = (visibility: Visibility) =>
    records.filter((record) => visibilityByRecord.get(record) === visibility);
  return {
    visible: filterRecords('visible'),
    hidden: filterRecords('hidden'),
    deleted: filterRecords('deleted'),
  };
}

export function deduplicateRecords<Link extends RecordLink>(records: Link[]): Link[] {
  return uniqBy(records, ({ type, id }) => `${type}:${id}`);
}

/** Empty for an action whose target is not a record that can be opened, such as a message. */
export function linkActionTarget({ preview, target }: ActionRow): RecordLink[] {
  const { data: type } = recordTypeSchema.safeParse(preview.targetType);
  return type ? [{ type, id: target, title: preview.title }] : [];
}

/** The records that the run changed, followed by those that it read. */
export function listRunSources(run: RunRow, actions: ActionRow[]): RecordLink[] {
  const changed = actions
    .filter((action) => action.status === 'executed')
    .flatMap(linkActionTarget);
  const read = run.readRecords
    .filter((record) => record.type !== 'calendar')
    .map(({ type, id, title }) => ({ type, id, title }));
  return deduplicateRecords([...changed, ...read]);
}
