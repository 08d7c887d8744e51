import { SourceChips } from '@/cards/SourceChips';
import { MemberAvatar } from '@/components/Avatar';
import { Markdown } from '@/components/Markdown';
import { MenuButton } from '@/components/Menu';
import { Row } from '@/components/Row';
import { RecordLoader, Screen } from '@/components/Screen';
import { SupportingText } from '@/components/Text';
import { useProject } from '@/features/projects/queries';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIdParam } from '@/hooks/use-id-param';
import { useNames } from '@/hooks/use-names';
import { useRouteQuery } from '@/hooks/use-route-query';
import { CAN_SHARE_TEXT, copyText, shareText } from '@/lib/clipboard';
import { requestConfirmation } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { flattenMarkdown, joinDetails } from '@/lib/text';
import { LIMITS, type ProjectResult } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

function useByline(result: ProjectResult): string {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const getName = useNames([result.agentId, result.savedBy]);
  return joinDetails(
    getName(result.agentId),
    t('results.savedBy', { name: getName(result.savedBy) }),
    formatRecent(result.savedAt),
  );
}

export function ResultRow({ result }: { result: ProjectResult }) {
  return (
    <Row
      leading={<MemberAvatar id={result.agentId} />}
      title={flattenMarkdown(result.text.slice(0, LIMITS.titleLength))}
      subtitle={useByline(result)}
      hasChevron
      onPress={() => router.push(`/results/${result.id}`)}
    />
  );
}

function ResultDetails({ result }: { result: ProjectResult }) {
  const { t } = useTranslation();
  const canEdit = useProject(result.projectId).data?.canEdit ?? false;

  async function removeResult(): Promise<void> {
    if (
      !(await requestConfirmation({
        title: t('results.removeTitle'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }))
    )
      return;
    goBack();
    await sendMutation('deleteResult', { params: { id: result.id } });
  }

  return (
    <Screen
      title={t('cards.result')}
      isScrollable
      actions={
        <MenuButton
          title={t('cards.result')}
          items={[
            { icon: 'copy-outline', title: t('common.copy'), onPress: () => copyText(result.text) },
            CAN_SHARE_TEXT && {
              icon: 'share-outline',
              title: t('common.share'),
              onPress: () => shareText(result.text),
            },
            canEdit && {
              icon: 'trash-outline',
              title: t('common.remove'),
              isDestructive: true,
              onPress: removeResult,
            },
          ]}
        />
      }
    >
      <SupportingText>{useByline(result)}</SupportingText>
      <Markdown text={result.text} />
      <SourceChips sources={result.sources} />
    </Screen>
  );
}

export function ResultScreen() {
  const query = useRouteQuery('getResult', { params: { id: useIdParam() } });
  return <RecordLoader query={query}>{(result) => <ResultDetails result={result} />}</RecordLoader>;
}
