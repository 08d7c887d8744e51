import { ActionBar } from '@/components/ActionBar';
import { MemberAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { PickerModal } from '@/components/PickerModal';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { SupportingText } from '@/components/Text';
import { useRouteList } from '@/hooks/use-route-query';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface PeoplePickerProps {
  title: string;
  initialIds: string[];
  onSelect(userIds: string[]): unknown;
  onClose(): void;
  /** Selects on the first press. */
  isSingle?: boolean;
  /** Offers only this project's members. */
  projectId?: string;
  excludedIds?: string[];
  note?: string;
}

export function PeoplePicker({
  title,
  initialIds,
  onSelect,
  onClose,
  isSingle,
  projectId,
  excludedIds = [],
  note,
}: PeoplePickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const list = useRouteList('listNames', { query: { search, projectId: projectId || undefined } });

  function submitSelection(userIds: string[]) {
    onClose();
    return onSelect(userIds);
  }

  return (
    <PickerModal
      title={title}
      onClose={onClose}
      footer={
        <ActionBar isStacked>
          {note ? <SupportingText textAlign="center">{note}</SupportingText> : null}
          {isSingle ? (
            <Button
              variant="secondary"
              label={t('people.nobody')}
              onPress={() => submitSelection([])}
            />
          ) : (
            <Button label={t('common.done')} onPress={() => submitSelection(selectedIds)} />
          )}
        </ActionBar>
      }
    >
      <SearchField label={t('people.search')} onSearch={setSearch} />
      <PagedList
        list={{ ...list, data: list.data?.filter(({ id }) => !excludedIds.includes(id)) }}
        search={search}
        renderItem={({ id, displayName }) => (
          <Row
            leading={<MemberAvatar id={id} size="medium" />}
            title={displayName}
            isChecked={selectedIds.includes(id)}
            onPress={() =>
              isSingle ? submitSelection([id]) : setSelectedIds(xor(selectedIds, [id]))
            }
          />
        )}
        empty={{ icon: 'people-outline', message: t('people.nobodyLeft') }}
      />
    </PickerModal>
  );
}
