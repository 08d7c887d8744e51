import { IconButton } from '@/components/IconButton';
import { MenuButton } from '@/components/Menu';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIdParam } from '@/hooks/use-id-param';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import type { PortalFile } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FileContent } from './FileContent';
import { exportFile, useFile } from './queries';

function FileViewer({ file }: { file: PortalFile }) {
  const { t } = useTranslation();
  const isBrowser = Platform.OS === 'web';

  const deleteFile = () =>
    confirmDestructiveAction({
      title: t('files.deleteTitle'),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        goBack();
        await sendMutation('deleteFile', { params: { id: file.id } });
      },
    });

  return (
    <Screen
      title={
        <Text variant="heading" role="heading" aria-level={1} numberOfLines={2}>
          {file.name}
        </Text>
      }
      actions={
        <>
          <IconButton
            icon={isBrowser ? 'download-outline' : 'share-outline'}
            label={isBrowser ? t('files.download') : t('common.share')}
            onPress={() => exportFile(file)}
          />
          <MenuButton
            title={file.name}
            items={[
              file.canEdit && {
                icon: 'create-outline',
                title: t('files.rename'),
                onPress: () => router.push(`/files/${file.id}/rename`),
              },
              file.canEdit && {
                icon: 'trash-outline',
                title: t('common.delete'),
                isDestructive: true,
                onPress: deleteFile,
              },
            ]}
          />
        </>
      }
    >
      <FileContent file={file} />
    </Screen>
  );
}

export function FileScreen() {
  return (
    <RecordLoader query={useFile(useIdParam())}>
      {(file) => <FileViewer file={file} />}
    </RecordLoader>
  );
}
