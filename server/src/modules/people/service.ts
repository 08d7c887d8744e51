import type { NameQuery, Page, PeopleQuery, PersonName, User } from '@deskfolk/contract';
import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { filterEachWord, filterEqual, filterWords, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { requireFound } from '../../lib/errors';
import type { Actor } from '../access/actor';
import { users } from '../account/tables';
import { isChatMember, isChatVisible } from '../chats/visibility';
import { isActiveMember } from '../members/queries';
import { memberships } from '../members/tables';
import { isProjectMember, isProjectVisible } from '../projects/visibility';

export const BY_NAME: SortOrder<{ foldedName: string; userId: string }> = {
  direction: 'asc',
  keys: [
    { column: users.foldedName, type: 'text' },
    { column: users.id, type: 'text' },
  ],
  getValues: (person) => [person.foldedName, person.userId],
};

/** Matches names, emails and titles. The subquery lets PostgreSQL filter users before any join. */
export function filterCardText(search: string | undefined) {
  return filterEachWord(search, (word) =>
    or(
      filterWords(users.foldedName, word),
      filterWords(users.email, word),
      sql`${users.id} in (select ${memberships.userId} from ${memberships}
        where ${filterWords(memberships.foldedTitle, word)})`,
    ),
  );
}

function selectPeople(actor: Actor, condition: SQL | undefined) {
  return actor.db
    .select({
      ...getTableColumns(memberships),
      id: users.id,
      displayName: users.displayName,
      foldedName: users.foldedName,
      email: users.email,
      isDeleted: sql<boolean>`${users.deletedAt} is not null`.as('is_deleted'),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(condition);
}

async function selectPeoplePage(
  actor: Actor,
  query: NameQuery | PeopleQuery,
  condition: SQL | undefined,
) {
  const { projectId } = query;
  const filter = and(
    condition,
    projectId
      ? and(isProjectVisible(actor, projectId), isProjectMember(projectId, users.id))
      : undefined,
  );
  const paginator = createPaginator(query, BY_NAME);
  const rows = await selectPeople(actor, and(filter, paginator.condition))
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows,
    query.includeCount
      ? await actor.db.$count(selectPeople(actor, filter).as('matches'))
      : undefined,
  );
}

export function listNames(actor: Actor, query: NameQuery): Promise<Page<PersonName>> {
  const { chatId } = query;
  return selectPeoplePage(
    actor,
    query,
    and(
      query.ids ? isAnyOf(users.id, query.ids) : isActiveMember,
      filterWords(users.foldedName, query.search),
      chatId ? and(isChatVisible(actor, chatId), isChatMember(chatId, users.id)) : undefined,
    ),
  );
}

export function listPeople(actor: Actor, query: PeopleQuery): Promise<Page<User>> {
  return selectPeoplePage(
    actor,
    query,
    and(
      isActiveMember,
      filterCardText(query.search),
      filterEqual(memberships.departmentId, query.departmentId),
      filterEqual(memberships.managerId, query.managerId),
      query.withoutDepartment ? isNull(memberships.departmentId) : undefined,
    ),
  );
}

export async function getPerson(actor: Actor, userId: string): Promise<User> {
  return requireFound(
    await selectPeople(actor, and(eq(users.id, userId), isActiveMember)),
    `User ${userId}`,
  );
}
