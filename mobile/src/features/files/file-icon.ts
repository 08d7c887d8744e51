import type { IconName } from '@/constants/icons';

export function chooseFileIcon(mimeType: string): IconName {
  if (mimeType.startsWith('image/')) return 'image-outline';
  if (/sheet|csv/.test(mimeType)) return 'grid-outline';
  return mimeType.includes('presentation') ? 'easel-outline' : 'document-text-outline';
}
