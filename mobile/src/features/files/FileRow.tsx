import { IconAvatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { formatFileSize } from '@/lib/files/file-size';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { PortalFile } from '@deskfolk/contract';
import { chooseFileIcon } from './file-icon';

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
