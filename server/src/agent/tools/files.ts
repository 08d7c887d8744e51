import {
  createTextSchema,
  fileNameSchema,
  idParamsSchema,
  idSchema,
  LIMITS,
  type PortalFile,
} from '@deskfolk/contract';
import { z } from 'zod';
import { AppError } from '../../lib/errors';
import type { Actor } from '../../modules/access/actor';
import { getFile, getFileText, listFiles, lockFile } from '../../modules/files/queries';
import { createDocument, deleteFile } from '../../modules/files/service';
import type { ReadFailure } from '../../modules/files/tables';
import { computeResultByteBudget, splitIntoPages } from '../prompt/tokens';
import { defineReadTool, defineWriteTool } from './definition';
import { defineSearchTool, searchParameters } from './search';

const FAILURE_DESCRIPTIONS: Record<ReadFailure, string> = {
  damaged: 'it is damaged',
  locked: 'it is protected by a password',
  too_large: 'it is too large to parse',
  unsupported: 'its format has no readable text',
};

function linkFile({ id, name, projectId }: PortalFile) {
  return { id, title: name, projectId };
}

async function readFilePage(actor: Actor, file: PortalFile, page: number) {
  const { name } = file;
  const { text, failure, isTruncated } = await getFileText(actor, file);
  if (failure) return { name, error: `The file cannot be read: ${FAILURE_DESCRIPTIONS[failure]}.` };
  if (!text) return { name, error: 'The file contains no text. Scanned pages cannot be read.' };

  const pages = splitIntoPages(text, computeResultByteBudget(actor.app.settings.AI_CONTEXT_TOKENS));
  if (page > pages.length) {
    throw new AppError('invalid_input', `page: Expected at most ${pages.length}`);
  }
  return {
    name,
    page,
    pageCount: pages.length,
    note: isTruncated ? 'The file continues beyond the last readable page.' : undefined,
    text: pages[page - 1],
  };
}

async function presentDocument(actor: Actor, file: PortalFile) {
  return {
    name: file.name,
    projectId: file.projectId,
    text: (await getFileText(actor, file)).text,
  };
}

export const fileTools = [
  defineSearchTool({
    name: 'search_files',
    scope: 'files.read',
    description: 'Find files by name or contents, newest first.',
    recordType: 'file',
    inputSchema: z.object({ ...searchParameters, projectId: idSchema.optional() }),
    listItems: listFiles,
    fieldNames: ['id', 'name', 'projectId', 'uploadedBy', 'createdAt'],
    linkItem: linkFile,
  }),
  defineReadTool({
    name: 'read_file',
    scope: 'files.read',
    description: 'Read one page of the text of a file or attachment. Pages start at 1.',
    recordType: 'file',
    inputSchema: idParamsSchema.extend({ page: z.int().min(1).default(1) }),
    async read(actor, { id, page }) {
      const file = await getFile(actor, id);
      return { output: await readFilePage(actor, file, page), records: [linkFile(file)] };
    },
  }),
  defineWriteTool({
    name: 'create_document',
    scope: 'files.write',
    description: 'Save Markdown text as a new file in a project.',
    operation: 'create',
    targetType: 'file',
    inputSchema: z.object({
      projectId: idSchema,
      name: fileNameSchema.max(LIMITS.titleLength),
      text: createTextSchema(LIMITS.documentLength).min(1),
    }),
    write: async (actor, id, input) =>
      presentDocument(actor, await createDocument(actor, { ...input, id })),
    lockTarget: async (actor, id) => presentDocument(actor, await lockFile(actor, id)),
    undo: deleteFile,
  }),
];
