import { IconAvatar } from '@/components/Avatar';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { formatFileSize } from '@/lib/files/file-size';
import { useUploadProgress } from '@/lib/files/transfers';
import { describeError } from '@/lib/i18n';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { PortalFile } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { discardUpload, startUpload, type Upload } from './uploads';

export function chooseFileIcon(mimeType: string): IconName {
  if (mimeType.startsWith('image/')) return 'image-outline';
  if (/sheet|csv/.test(mimeType)) return 'grid-outline';
  return mimeType.includes('presentation') ? 'easel-outline' : 'document-text-outline';
}

export function FileRow({ file }: { file: PortalFile }) {
  const { formatRecent } = useDateFormat();
  const uploaderName = useName(file.uploadedBy);
  return (
    <Row
      leading={<IconAvatar icon={chooseFileIcon(file.mimeType)} />}
      title={file.name}
      subtitle={joinDetails(
        formatFileSize(file.sizeBytes),
        uploaderName,
        formatRecent(file.createdAt),
      )}
      onPress={() => openRecord('file', file.id)}
    />
  );
}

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

export function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const { file, error } = upload;
  return (
    <Box>
      <Row
        leading={<IconAvatar icon="cloud-upload-outline" />}
        title={file.name}
        subtitle={formatFileSize(file.sizeBytes)}
        trailing={
          <Inline gap={0}>
            {error ? (
              <Button
                variant="link"
                label={t('common.retry')}
                onPress={() => startUpload(upload)}
              />
            ) : null}
            <IconButton
              icon="close"
              variant="muted"
              label={t('files.cancelUpload')}
              onPress={() => discardUpload(upload)}
            />
          </Inline>
        }
      />
      {error ? (
        <FieldError message={describeError(t, error)} />
      ) : (
        <UploadProgressBar fileId={file.id} />
      )}
    </Box>
  );
}
