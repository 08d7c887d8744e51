import { MEGABYTE } from '@deskfolk/contract';
import { i18n } from '../i18n';

const KILOBYTE = 1024;

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} kB`;
  return `${(Math.ceil((10 * sizeBytes) / MEGABYTE) / 10).toLocaleString(i18n.language)} MB`;
}
