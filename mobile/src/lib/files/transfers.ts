import {
  ApiError,
  buildHeaders,
  buildRouteUrl,
  parseResponse,
  type PreviewOptions,
  routes,
} from '@deskfolk/contract';
import { attempt, omit } from 'es-toolkit';
import { create } from 'zustand';
import { sendAuthorized } from '../api';
import { invalidateAreas } from '../query/client';
import { getSessionScope, isSameUser, type SessionScope } from '../session';
import { buildFileCacheKey, evictCachedFiles } from './file-cache';
import type { UploadRequest } from './local-file-types';
import { deleteLocalFile, downloadToCache, findLocalFileUri, sendMultipart } from './local-files';

/** The progress of each running upload, from 0 to 1, by file id. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

const uploadControllers = new Map<string, AbortController>();

function throwAsApiError(error: unknown): never {
  throw error instanceof ApiError ? error : new ApiError('unreachable', String(error));
}

function sendUpload(
  scope: SessionScope,
  name: 'uploadFile' | 'setPhoto',
  uri: string,
  request: Pick<UploadRequest, 'fields' | 'signal' | 'onProgress'>,
) {
  const route = routes[name];
  return sendAuthorized(scope, async (options) => {
    const text = await sendMultipart(uri, {
      ...request,
      url: buildRouteUrl(scope.serverUrl, route, {}),
      method: route.method === 'put' ? 'PUT' : 'POST',
      headers: buildHeaders(options),
    }).catch(throwAsApiError);
    const [, body] = attempt((): unknown => JSON.parse(text));
    return parseResponse(route.response, body);
  });
}

/** Sending the same `fields.id` again stores nothing new. */
export async function uploadFile(
  scope: SessionScope,
  uri: string,
  fields: { id: string; name: string } & Record<string, string>,
): Promise<void> {
  const controller = new AbortController();
  uploadControllers.set(fields.id, controller);
  try {
    await sendUpload(scope, 'uploadFile', uri, {
      fields,
      signal: controller.signal,
      onProgress: (fraction) => useUploadProgress.setState({ [fields.id]: fraction }),
    });
  } finally {
    uploadControllers.delete(fields.id);
    useUploadProgress.setState((progress) => omit(progress, [fields.id]), true);
  }
}

export function abortUpload(fileId: string): void {
  uploadControllers.get(fileId)?.abort();
}

export async function uploadPhoto(scope: SessionScope, uri: string): Promise<void> {
  await sendUpload(scope, 'setPhoto', uri, { fields: {} });
  await invalidateAreas(['people']);
}

export interface Download {
  routeName: 'getFileContent' | 'getFilePreview' | 'getPhoto';
  id: string;
  query?: PreviewOptions;
}

/** Returns the URI of a local copy. The bytes behind an id never change, so one download is enough. */
export async function downloadOnce(
  scope: SessionScope,
  { routeName, id, query }: Download,
): Promise<string> {
  const key = buildFileCacheKey(scope, [id, ...Object.values(query ?? {})].join('-'));
  if (!(await findLocalFileUri('cache', key))) {
    const url = buildRouteUrl(scope.serverUrl, routes[routeName], { params: { id }, query });
    await sendAuthorized(scope, (options) =>
      downloadToCache(key, url, buildHeaders(options)).catch(throwAsApiError),
    );
    // A sign-out during the download wiped the cache before this file was in it.
    if (!isSameUser(scope, getSessionScope())) await deleteLocalFile('cache', key);
    await evictCachedFiles();
  }
  const uri = await findLocalFileUri('cache', key);
  if (!uri) throw new Error(`File ${id} was evicted right after its download.`);
  return uri;
}
