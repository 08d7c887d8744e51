import { IconAvatar } from '@/components/Avatar';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { formatFileSize } from '@/lib/files/file-size';
import { describeError } from '@/lib/i18n';
import { useTranslation } from 'react-i18next';
import { UploadProgressBar } from './UploadProgressBar';
import { discardUpload, startUpload, type Upload } from './uploads';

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
