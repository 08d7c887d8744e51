import { z } from 'zod';
import {
  binarySchema,
  createTextSchema,
  idParamsSchema,
  noContentSchema,
  searchSchema,
  timestampSchema,
} from '../fields';
import { createNewIdSchema, idSchema } from '../ids';
import { LIMITS } from '../limits';
import { countedPageQuerySchema, createPageSchema, queryBooleanSchema } from '../query';
import type { RouteGroup } from '../route';
import { localeSchema } from './auth';

/** The multipart field that holds the bytes of an upload. */
export const UPLOAD_FIELD_NAME = 'file';

export const PDF_MIME_TYPE = 'application/pdf';

const RASTER_IMAGE_MIME_TYPES = [
  'image/avif',
  'image/bmp',
  'image/gif',
  'image/jpeg',
  'image/png',
  'image/webp',
];

/** The image formats that phones and browsers all display, and that cannot hold a script. */
export function isRasterImage(mimeType: string): boolean {
  return RASTER_IMAGE_MIME_TYPES.includes(mimeType);
}

const fileSchema = z.object({
  id: z.string(),
  portalId: z.string(),
  projectId: z.string().nullable(),
  /** Set for a chat attachment. */
  chatId: z.string().nullable(),
  name: z.string(),
  /** Detected from the content. The type that the client declared is ignored. */
  mimeType: z.string(),
  sizeBytes: z.int(),
  storageRef: z.string(),
  uploadedBy: z.string(),
  createdAt: timestampSchema,
  /** False for a sent attachment, which is deleted with its message. */
  canEdit: z.boolean(),
});
export type PortalFile = z.infer<typeof fileSchema>;

// A bidirectional override can make "report\u202Efdp.exe" read as a PDF.
const UNSAFE_NAME_CHARACTERS = /[/\\\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

export const fileNameSchema = createTextSchema(LIMITS.fileNameLength)
  .min(1)
  .overwrite((name) => name.normalize().replace(UNSAFE_NAME_CHARACTERS, '_'));

export const fileRenameSchema = z.object({ name: fileNameSchema });

const fileUploadSchema = z
  .object({
    /** A resend with the same id returns the stored file. */
    id: createNewIdSchema('file'),
    projectId: idSchema,
    chatId: idSchema,
    /** Defaults to the filename of the `file` part. */
    name: fileNameSchema,
  })
  .partial()
  .refine((fields) => !fields.projectId || !fields.chatId, {
    path: ['chatId'],
    message: 'Expected at most one of projectId and chatId',
  });
export type FileUpload = z.infer<typeof fileUploadSchema>;

const fileQuerySchema = countedPageQuerySchema.extend({
  search: searchSchema.optional(),
  projectId: idSchema.optional(),
});
export type FileQuery = z.infer<typeof fileQuerySchema>;

const contentQuerySchema = z.object({ download: queryBooleanSchema.default(false) });

const previewOptionsSchema = z.object({
  locale: localeSchema.default('en'),
  theme: z.enum(['light', 'dark']).default('light'),
});
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Paths on the server that need no header. They stop working when the session or access ends. */
const fileLinksSchema = z.object({
  viewUrl: z.string(),
  downloadUrl: z.string(),
  previewUrl: z.string(),
  expiresAt: timestampSchema,
});
export type FileLinks = z.infer<typeof fileLinksSchema>;

const linkParamsSchema = z.object({ token: z.string().max(1000) });

export const fileRoutes = {
  listFiles: {
    method: 'get',
    path: '/files',
    summary: 'Search files by name and contents, newest first. Chat attachments are excluded',
    access: 'files.read',
    query: fileQuerySchema,
    response: createPageSchema(fileSchema),
  },
  getFile: {
    method: 'get',
    path: '/files/:id',
    summary: 'Get the details of a file or chat attachment',
    access: 'files.read',
    params: idParamsSchema,
    response: fileSchema,
  },
  uploadFile: {
    method: 'post',
    path: '/files',
    summary: 'Upload a file to the portal, a project or a chat',
    access: 'files.write',
    body: fileUploadSchema,
    bodyFormat: 'multipart',
    hasSlowIo: true,
    response: fileSchema,
    status: 201,
  },
  renameFile: {
    method: 'patch',
    path: '/files/:id',
    summary: 'Rename a file',
    access: 'files.write',
    params: idParamsSchema,
    body: fileRenameSchema,
    response: fileSchema,
  },
  deleteFile: {
    method: 'delete',
    path: '/files/:id',
    summary: 'Delete a file',
    access: 'files.write',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
  getFileContent: {
    method: 'get',
    path: '/files/:id/content',
    summary: 'Download a file. Only PDFs and raster images are served inline',
    access: 'files.read',
    params: idParamsSchema,
    query: contentQuerySchema,
    response: binarySchema,
    responseFormat: 'binary',
  },
  getFilePreview: {
    method: 'get',
    path: '/files/:id/preview',
    summary: 'Get a file as an HTML page without scripts or remote resources',
    access: 'files.read',
    params: idParamsSchema,
    query: previewOptionsSchema,
    hasSlowIo: true,
    response: binarySchema,
    responseFormat: 'binary',
  },
  createFileLinks: {
    method: 'post',
    path: '/files/:id/links',
    summary: 'Create short-lived links to the content and the preview of a file',
    access: 'files.read',
    params: idParamsSchema,
    body: previewOptionsSchema,
    response: fileLinksSchema,
  },
  getLinkedContent: {
    method: 'get',
    path: '/file-links/:token/content',
    summary: 'Download a file through a short-lived link',
    access: 'public',
    params: linkParamsSchema,
    query: contentQuerySchema,
    response: binarySchema,
    responseFormat: 'binary',
  },
  getLinkedPreview: {
    method: 'get',
    path: '/file-links/:token/preview',
    summary: 'Get the preview of a file through a short-lived link',
    access: 'public',
    params: linkParamsSchema,
    query: previewOptionsSchema,
    response: binarySchema,
    responseFormat: 'binary',
  },
} satisfies RouteGroup;

/** A photo belongs to the employee card, so these routes also work while Files is off. */
export const photoRoutes = {
  setPhoto: {
    method: 'put',
    path: '/me/photo',
    summary: "Upload a raster image as the caller's photo in this portal",
    access: 'member',
    body: z.object({}),
    bodyFormat: 'multipart',
    hasSlowIo: true,
    response: z.object({ avatarFileId: z.string() }),
  },
  deletePhoto: {
    method: 'delete',
    path: '/me/photo',
    summary: "Delete the caller's photo in this portal",
    access: 'member',
    response: noContentSchema,
    status: 204,
  },
  getPhoto: {
    method: 'get',
    path: '/photos/:id',
    summary: 'Download the photo with this avatarFileId',
    access: 'member',
    params: idParamsSchema,
    response: binarySchema,
    responseFormat: 'binary',
  },
} satisfies RouteGroup;
