import { ERROR_STATUSES, type fileRoutes, type photoRoutes } from '@deskfolk/contract';
import { createContentResponse, createPreviewResponse } from '../../http/file-responses';
import type { Handlers } from '../../http/handlers';
import { AppError } from '../../lib/errors';
import { getFileContent, getPhotoContent } from './content';
import { buildDownloadUrl, createFileLinks, getLinkedContent } from './links';
import { replacePhoto, setPhoto } from './photos';
import { renderPreview, renderUnavailablePage } from './preview/page';
import { getFile, listFiles } from './queries';
import { deleteFile, renameFile } from './service';
import { uploadFile } from './uploads';

export const fileHandlers: Handlers<typeof fileRoutes> = {
  listFiles: (actor, { query }) => listFiles(actor, query),
  getFile: (actor, { params }) => getFile(actor, params.id),
  uploadFile: (caller, { body, file }) => uploadFile(caller, body, file),
  renameFile: (actor, { params, body }) => renameFile(actor, params.id, body.name),
  deleteFile: (actor, { params }) => deleteFile(actor, params.id),
  createFileLinks: (actor, { params, body }) => createFileLinks(actor, params.id, body),
  getFileContent: async (actor, { params, query }) =>
    createContentResponse(await getFileContent(actor, params.id), query),
  getLinkedContent: async (app, { params, query }) =>
    createContentResponse(await getLinkedContent(app, params.token), query),

  async getFilePreview(caller, { params, query }) {
    const { content, links } = await caller.runTransaction(async (actor) => ({
      content: await getFileContent(actor, params.id),
      links: await createFileLinks(actor, params.id, query),
    }));
    return createPreviewResponse(await renderPreview(content, links.downloadUrl, query));
  },

  async getLinkedPreview(app, { params, query }) {
    try {
      const content = await getLinkedContent(app, params.token);
      return createPreviewResponse(
        await renderPreview(content, buildDownloadUrl(params.token), query),
      );
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      // A WebView shows this response as it is, so it is a page and not a problem document.
      const cause = error.code === 'link_expired' ? 'expired' : 'forbidden';
      return createPreviewResponse(renderUnavailablePage(cause, query), ERROR_STATUSES[error.code]);
    }
  },
};

export const photoHandlers: Handlers<typeof photoRoutes> = {
  setPhoto: (caller, { file }) => setPhoto(caller, file),
  deletePhoto: (actor) => replacePhoto(actor, actor.userId, null),
  async getPhoto(actor, { params }) {
    const response = await createContentResponse(await getPhotoContent(actor, params.id), {
      download: false,
    });
    // A new photo gets a new id.
    response.headers.set('Cache-Control', 'private, max-age=86400, immutable');
    return response;
  },
};
