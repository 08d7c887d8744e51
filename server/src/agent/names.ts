import { type IdKind, isIdOfKind } from '@deskfolk/contract';
import { and } from 'drizzle-orm';
import { isAnyOf, selectSubquery } from '../lib/database/conditions';
import { defineQuery, type Placeholders } from '../lib/database/prepared';
import { type Actor } from '../modules/access/actor';
import { users } from '../modules/account/tables';
import { agents } from '../modules/agents/tables';
import { selectChatTitle } from '../modules/chats/queries';
import { chats } from '../modules/chats/tables';
import { isChatVisible } from '../modules/chats/visibility';
import { projects } from '../modules/projects/tables';
import { isProjectVisible } from '../modules/projects/visibility';

const ID_FIELD_NAME = /(Id|Ids|By)$/;

/** Collects the ids in fields such as `assigneeId`. Free text is never scanned for ids. */
export function collectReferencedIds(records: (object | null)[]): string[] {
  return records
    .flatMap((record) => Object.entries(record ?? {}) as [string, unknown][])
    .filter(([fieldName]) => ID_FIELD_NAME.test(fieldName))
    .flatMap(([, value]) => value)
    .filter((value) => typeof value === 'string');
}

type NameLookup = Actor & { ids: string[] };
type NameQuery = (actor: Actor, lookup: NameLookup) => Promise<{ id: string; name: string }[]>;

const NAME_QUERIES: [IdKind, NameQuery][] = [
  [
    'user',
    defineQuery((db, { ids }: Placeholders<NameLookup>) =>
      db
        .select({ id: users.id, name: users.displayName })
        .from(users)
        .where(isAnyOf(users.id, ids)),
    ),
  ],
  [
    'agent',
    defineQuery((db, { ids }: Placeholders<NameLookup>) =>
      db.select({ id: agents.id, name: agents.name }).from(agents).where(isAnyOf(agents.id, ids)),
    ),
  ],
  [
    'project',
    defineQuery((db, lookup: Placeholders<NameLookup>) =>
      db
        .select({ id: projects.id, name: projects.name })
        .from(projects)
        .where(and(isAnyOf(projects.id, lookup.ids), isProjectVisible(lookup, projects.id))),
    ),
  ],
  [
    'chat',
    defineQuery((db, lookup: Placeholders<NameLookup>) =>
      db
        .select({ id: chats.id, name: selectSubquery<string>(selectChatTitle(lookup)) })
        .from(chats)
        .where(and(isAnyOf(chats.id, lookup.ids), isChatVisible(lookup, chats.id))),
    ),
  ],
];

/** Maps each id to a display name. Projects and chats that the actor cannot see are omitted. */
export async function resolveNames(actor: Actor, ids: string[]): Promise<Record<string, string>> {
  const names: Record<string, string> = {};
  for (const [kind, queryNames] of NAME_QUERIES) {
    const idsOfKind = ids.filter((id) => isIdOfKind(id, kind));
    if (idsOfKind.length === 0) continue;
    const lookup = { ...actor, ids: idsOfKind };
    for (const { id, name } of await queryNames(actor, lookup)) names[id] = name;
  }
  return names;
}
