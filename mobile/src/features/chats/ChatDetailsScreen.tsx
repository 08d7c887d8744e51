import { ActionBar } from '@/components/ActionBar';
import { IconAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { RecordLoader } from '@/components/RecordLoader';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ListHeading } from '@/components/Text';
import { RECORD_ICONS } from '@/constants/icons';
import { MemberRow } from '@/features/people/MemberRow';
import { PeoplePicker } from '@/features/people/PeoplePicker';
import { useIdParam } from '@/hooks/use-id-param';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList } from '@/hooks/use-route-query';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { openRecord } from '@/lib/navigation';
import { useUserId } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import type { Chat } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from './queries';

function GroupActions({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isAdding, setIsAdding] = useState(false);

  const leaveChat = () =>
    confirmDestructiveAction({
      title: t('common.leaveTitle', { name: chat.title }),
      message: t('chats.leaveMessage'),
      confirmLabel: t('common.leave'),
      onConfirm: async () => {
        router.dismissAll();
        await sendMutation('removeChatMember', { params: { id: chat.id, userId } });
      },
    });

  return (
    <ActionBar>
      {/* Only an admin who is in General can add people back to it. */}
      {!(chat.isGeneral && chat.canEdit) && (
        <Button
          isFlexible
          variant="danger"
          icon="exit-outline"
          label={t('common.leave')}
          onPress={leaveChat}
        />
      )}
      {chat.canEdit && (
        <Button
          isFlexible
          icon="person-add-outline"
          label={t('people.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <PeoplePicker
          title={t('people.add')}
          note={t('chats.historyWarning')}
          excludedIds={chat.memberIds}
          initialIds={[]}
          onSelect={(userIds) =>
            sendMutation('addChatMembers', { params: { id: chat.id }, body: { userIds } })
          }
          onClose={() => setIsAdding(false)}
        />
      )}
    </ActionBar>
  );
}

function ChatDetails({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const members = useRouteList('listNames', { query: { chatId: chat.id, includeCount: true } });
  const isGroup = chat.kind === 'team' && !chat.isDirect;
  const canWrite = useHasPermission('chats.write');
  const { projectId, projectName } = chat;

  return (
    <Screen
      title={chat.title}
      actions={
        chat.canEdit && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() => router.push(`/chats/${chat.id}/edit`)}
          />
        )
      }
      footer={isGroup && canWrite && <GroupActions chat={chat} />}
    >
      <PagedList
        list={members}
        header={
          <>
            {projectId && projectName && (
              <Row
                leading={<IconAvatar icon={RECORD_ICONS.project} />}
                title={projectName}
                subtitle={t('fields.projectId')}
                hasChevron
                onPress={() => openRecord('project', projectId)}
              />
            )}
            <ListHeading>
              {joinDetails(t('fields.memberIds'), members.totalCount?.toString())}
            </ListHeading>
          </>
        }
        renderItem={({ id }) => (
          <MemberRow
            userId={id}
            onRemove={
              chat.canRemoveMembers && id !== userId
                ? () => sendMutation('removeChatMember', { params: { id: chat.id, userId: id } })
                : undefined
            }
          />
        )}
        empty={{ icon: 'people-outline', message: t('people.onlyYou') }}
      />
    </Screen>
  );
}

export function ChatDetailsScreen() {
  return (
    <RecordLoader query={useChat(useIdParam())}>
      {(chat) => <ChatDetails chat={chat} />}
    </RecordLoader>
  );
}
