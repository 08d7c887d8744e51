import {
  buildRouteUrl,
  type FileLinks,
  LIMITS,
  type PreviewOptions,
  routes,
} from '@deskfolk/contract';
import { z } from 'zod';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { AppError } from '../../lib/errors';
import { requirePermission, runAsMember, type SessionActor } from '../access/actor';
import { requireLiveSession } from '../auth/sessions';
import { type FileContent, getFileContent } from './content';
import { getFile } from './queries';

const linkClaimsSchema = z.object({
  fileId: z.string(),
  portalId: z.string(),
  userId: z.string(),
  sessionId: z.string(),
  expiresAt: z.string(),
});

export function buildDownloadUrl(token: string): string {
  return buildRouteUrl('', routes.getLinkedContent, {
    params: { token },
    query: { download: true },
  });
}

export async function createFileLinks(
  actor: SessionActor,
  fileId: string,
  options: PreviewOptions,
): Promise<FileLinks> {
  await getFile(actor, fileId);
  const { portalId, userId, sessionId } = actor;
  const expiresAt = shiftInstant(actor.now, LIMITS.fileLinkTtlMs);
  const token = await actor.app.secrets.encryptJson({
    fileId,
    portalId,
    userId,
    sessionId,
    expiresAt,
  });
  return {
    viewUrl: buildRouteUrl('', routes.getLinkedContent, { params: { token } }),
    downloadUrl: buildDownloadUrl(token),
    previewUrl: buildRouteUrl('', routes.getLinkedPreview, { params: { token }, query: options }),
    expiresAt,
  };
}

/** Checks the session, the membership and the access to the file again. */
export async function getLinkedContent(app: AppContext, token: string): Promise<FileContent> {
  const { data: claims } = linkClaimsSchema.safeParse(
    await app.secrets.decryptJson(token).catch(() => null),
  );
  if (!claims || claims.expiresAt <= app.clock.getNow()) {
    throw new AppError('link_expired', 'The link is invalid or has expired.');
  }
  await requireLiveSession(app, claims.sessionId);
  return runAsMember(app, claims, (actor) => {
    requirePermission(actor, 'files.read');
    return getFileContent(actor, claims.fileId);
  });
}
