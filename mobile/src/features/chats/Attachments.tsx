import { Box, Inline } from '@/components/Box';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES } from '@/constants/theme';
import { chooseFileIcon } from '@/features/files/file-icon';
import { useFile } from '@/features/files/queries';
import { UploadProgressBar } from '@/features/files/UploadProgressBar';
import { useDownload } from '@/hooks/use-download';
import { formatFileSize } from '@/lib/files/file-size';
import { openRecord } from '@/lib/navigation';
import type { Attachment } from '@/lib/outbox/items';
import { isRasterImage, type PortalFile } from '@deskfolk/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function AttachmentCard({
  icon,
  name,
  detail,
  children,
}: {
  icon: IconName;
  name: string;
  detail?: string;
  children?: ReactNode;
}) {
  return (
    <Card width={SIZES.attachment} maxWidth="100%" padding="md" backgroundColor="wash">
      <Inline>
        <Icon name={icon} size="large" color="muted" />
        <Box flex={1}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <SupportingText>{detail ?? ' '}</SupportingText>
        </Box>
      </Inline>
      {children}
    </Card>
  );
}

function Thumbnail({ file }: { file: PortalFile }) {
  const uri = useDownload({ routeName: 'getFileContent', id: file.id }).data;
  return (
    <Image
      source={uri}
      recyclingKey={file.id}
      accessibilityLabel={file.name}
      cachePolicy="memory"
      style={{ height: SIZES.thumbnail, borderRadius: RADII.badge }}
    />
  );
}

export function SentAttachment({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const { data: file, error } = useFile(fileId);
  if (!file) {
    return (
      <AttachmentCard
        icon="attach"
        name={t('chats.attachment')}
        detail={error ? t('chats.attachmentUnavailable') : undefined}
      />
    );
  }
  return (
    <Touchable
      aria-label={file.name}
      onPress={() => openRecord('file', file.id)}
      style={{ maxWidth: '100%' }}
    >
      <AttachmentCard
        icon={chooseFileIcon(file.mimeType)}
        name={file.name}
        detail={formatFileSize(file.sizeBytes)}
      >
        {isRasterImage(file.mimeType) && <Thumbnail file={file} />}
      </AttachmentCard>
    </Touchable>
  );
}

export function QueuedAttachment({ attachment }: { attachment: Attachment }) {
  return (
    <AttachmentCard
      icon="cloud-upload-outline"
      name={attachment.name}
      detail={formatFileSize(attachment.sizeBytes)}
    >
      <UploadProgressBar fileId={attachment.id} />
    </AttachmentCard>
  );
}
