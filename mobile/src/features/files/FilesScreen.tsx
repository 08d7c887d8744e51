import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileList } from './FileList';
import { useUploadAction } from './use-upload-action';

export function FilesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const { uploadAction, uploadSheet } = useUploadAction();
  return (
    <Screen
      title={t('resources.files')}
      actions={uploadAction && <IconButton icon="add" {...uploadAction} />}
    >
      <SearchField label={t('files.search')} onSearch={setSearch} />
      <FileList search={search} emptyAction={uploadAction} />
      {uploadSheet}
    </Screen>
  );
}
