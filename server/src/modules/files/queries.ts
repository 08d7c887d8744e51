import type { FileQuery, Page, PortalFile } from '@deskfolk/contract';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { filterEqual, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { lockRow } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { type Actor, hasPermission, isVisibleToAll, type Viewer } from '../access/actor';
import { isChatMember } from '../chats/visibility';
import { projects } from '../projects/tables';
import { isProjectMember } from '../projects/visibility';
import { filterNameOrContents } from './search';
import { files, type FileText, fileTexts } from './tables';

export function isFileVisible(viewer: Viewer): SQL {
  const canReadChat = sql`(${isAnyOf(sql`'chats.read'`, viewer.permissions)}
    or ${files.chatId} is not distinct from ${viewer.runChatId})`;
  const areProjectsEnabled = isAnyOf(sql`'projects'`, viewer.enabledSections);
  return isVisibleToAll(
    viewer,
    (userId) => sql`case
      when ${files.isPhoto} then false
      when ${files.projectId} is not null
        then ${areProjectsEnabled} and ${isProjectMember(files.projectId, userId)}
      when ${files.chatId} is not null
        then ${canReadChat} and ${isChatMember(files.chatId, userId)}
          and (${files.messageId} is not null or ${files.uploadedBy} = ${userId})
      else true end`,
  );
}

function selectFiles(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({ ...getTableColumns(files), projectStatus: projects.status })
    .from(files)
    .leftJoin(projects, eq(projects.id, files.projectId))
    .where(and(isFileVisible(actor), ...conditions));
}

type SelectedFile = Awaited<ReturnType<typeof selectFiles>>[number];

function canEditFile(actor: Actor, file: SelectedFile): boolean {
  if (!hasPermission(actor, 'files.write') || file.messageId) return false;
  if (file.projectId) return file.projectStatus === 'active';
  return file.uploadedBy === actor.userId || hasPermission(actor, 'admin');
}

function presentFile(actor: Actor, file: SelectedFile): PortalFile {
  return { ...file, canEdit: canEditFile(actor, file) };
}

const NEWEST_FIRST: SortOrder<PortalFile> = {
  direction: 'desc',
  keys: [
    { column: files.createdAt, type: 'instant' },
    { column: files.id, type: 'text' },
  ],
  getValues: (file) => [file.createdAt, file.id],
};

export async function listFiles(actor: Actor, query: FileQuery): Promise<Page<PortalFile>> {
  const filter = and(
    isNull(files.chatId),
    filterEqual(files.projectId, query.projectId),
    filterNameOrContents(query.search),
  );
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await selectFiles(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows.map((row) => presentFile(actor, row)),
    query.includeCount
      ? await actor.db.$count(selectFiles(actor, filter).as('matches'))
      : undefined,
  );
}

/** Omits the files that do not exist or that the actor may not see. */
export async function findFiles(actor: Actor, ids: string[]): Promise<PortalFile[]> {
  if (ids.length === 0) return [];
  return (await selectFiles(actor, isAnyOf(files.id, ids))).map((row) => presentFile(actor, row));
}

export async function getFile(actor: Actor, id: string): Promise<PortalFile> {
  return requireFound(await findFiles(actor, [id]), `File ${id}`);
}

export async function lockFile(actor: Actor, id: string): Promise<PortalFile> {
  await lockRow(actor, files.id, id);
  return getFile(actor, id);
}

export async function getFileText(actor: Actor, file: PortalFile): Promise<FileText> {
  const rows = await actor.db
    .select({
      text: fileTexts.text,
      isTruncated: fileTexts.isTruncated,
      failure: fileTexts.failure,
    })
    .from(fileTexts)
    .where(eq(fileTexts.fileId, file.id));
  return requireFound(rows, `File ${file.id}`);
}
