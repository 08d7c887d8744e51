import { Row } from '@/components/Row';
import { Separated } from '@/components/Separated';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { pickDocuments, type PickedFile, pickImages } from '@/lib/files/picking';
import { useTranslation } from 'react-i18next';

interface FileSourceSheetProps {
  title: string;
  /** Says who will see the files. */
  note: string;
  onPick(files: PickedFile[]): void;
  onClose(): void;
}

export function FileSourceSheet({ title, note, onPick, onClose }: FileSourceSheetProps) {
  const { t } = useTranslation();
  // The sheet closes afterwards: iOS cannot present a picker from a dialog that is being dismissed.
  const openPicker = (pickFiles: () => Promise<PickedFile[]>) =>
    pickFiles().then(onPick).finally(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <SupportingText>{note}</SupportingText>
      <Separated>
        <Row
          icon="document-outline"
          title={t('files.pickDocument')}
          onPress={() => openPicker(pickDocuments)}
        />
        <Row
          icon="image-outline"
          title={t('files.pickPhoto')}
          onPress={() => openPicker(pickImages)}
        />
      </Separated>
    </Sheet>
  );
}
