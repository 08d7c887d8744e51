/** `cache` holds downloads and may be evicted. `outbox` holds unsent attachments and never is. */
export type FileStoreName = 'cache' | 'outbox';

export interface LocalFileEntry {
  key: string;
  sizeBytes: number;
  savedAtMs: number;
}

export interface UploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}
