import { ActionBar } from '@/components/ActionBar';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormat } from '@/hooks/use-date-format';
import { i18n } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import { showToast } from '@/lib/toast';
import { type AccessDecision, type AccessRequest, LIMITS } from '@deskfolk/contract';
import { chunk, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingRequests } from './queries';
import { useInvitationAction } from './use-invitation-action';

async function decideRequests(ids: string[], status: AccessDecision): Promise<void> {
  for (const batch of chunk(ids, LIMITS.maxPageSize)) {
    const { decidedIds } = await sendMutation('decideAccessRequests', {
      body: { ids: batch, status },
    });
    if (decidedIds.length < batch.length) {
      showToast({ message: i18n.t('admin.someAlreadyDecided') });
    }
  }
}

function RequestCard({
  request,
  isSelected,
  onToggle,
  hasButtons,
}: {
  request: AccessRequest;
  isSelected: boolean;
  onToggle(): void;
  hasButtons: boolean;
}) {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  return (
    <Card marginTop="md" paddingVertical="md">
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
        <Inline gap="md">
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size="large"
            color={isSelected ? 'ink' : 'muted'}
          />
          <Box flex={1} gap="xxs">
            <Text variant="rowTitle">{request.displayName}</Text>
            <Inline gap="xs">
              <Icon name="shield-checkmark" size="tiny" color="success" />
              <Text variant="label" flex={1}>
                {request.email}
              </Text>
            </Inline>
          </Box>
          <SupportingText>{formatRecent(request.createdAt)}</SupportingText>
        </Inline>
      </Touchable>
      {request.note !== '' && <Text color="muted">{request.note}</Text>}
      {hasButtons && (
        <Inline>
          <Button
            isFlexible
            isSmall
            variant="secondary"
            label={t('common.reject')}
            onPress={() => decideRequests([request.id], 'rejected')}
          />
          <Button
            isFlexible
            isSmall
            label={t('common.approve')}
            onPress={() => decideRequests([request.id], 'approved')}
          />
        </Inline>
      )}
    </Card>
  );
}

export function RequestsScreen() {
  const { t } = useTranslation();
  const list = usePendingRequests();
  const pendingIds = list.data?.map((request) => request.id) ?? [];
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const selectedIds = checkedIds.filter((id) => pendingIds.includes(id));
  const count = selectedIds.length;

  return (
    <Screen
      title={t('admin.requestsTitle')}
      actions={
        pendingIds.length > 1 && (
          <Button
            variant="link"
            label={count > 0 ? t('admin.selectNone') : t('admin.selectAll')}
            onPress={() => setCheckedIds(count > 0 ? [] : pendingIds)}
          />
        )
      }
      footer={
        count > 0 && (
          <ActionBar>
            <Button
              isFlexible
              variant="secondary"
              label={t('common.rejectCount', { count })}
              onPress={() => decideRequests(selectedIds, 'rejected')}
            />
            <Button
              isFlexible
              icon="checkmark"
              label={t('common.approveCount', { count })}
              onPress={() => decideRequests(selectedIds, 'approved')}
            />
          </ActionBar>
        )
      }
    >
      <PagedList
        list={list}
        hasDividers={false}
        header={
          pendingIds.length > 0 ? (
            <SupportingText paddingTop="md">{t('admin.requestsHint')}</SupportingText>
          ) : undefined
        }
        renderItem={(request) => (
          <RequestCard
            key={request.id}
            request={request}
            isSelected={selectedIds.includes(request.id)}
            onToggle={() => setCheckedIds(xor(selectedIds, [request.id]))}
            hasButtons={count === 0}
          />
        )}
        empty={{
          icon: 'person-add-outline',
          message: t('admin.noRequests'),
          action: useInvitationAction(),
        }}
      />
    </Screen>
  );
}
