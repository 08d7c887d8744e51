import { Box } from '@/components/Box';
import { SPACE } from '@/constants/theme';
import { useUploadProgress } from '@/lib/files/transfers';
import { useTranslation } from 'react-i18next';

export function UploadProgressBar({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const percent = useUploadProgress((progress) => Math.round(100 * (progress[fileId] ?? 0)));
  return (
    <Box
      role="progressbar"
      aria-label={t('files.uploading')}
      aria-valuenow={percent}
      height={SPACE.xs}
      borderRadius="pill"
      overflow="hidden"
      backgroundColor="track"
    >
      <Box width={`${percent}%`} height="100%" backgroundColor="review" />
    </Box>
  );
}
