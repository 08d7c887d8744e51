import { SourceChips } from '@/cards/SourceChips';
import { Markdown } from '@/components/Markdown';
import { MenuButton } from '@/components/Menu';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { SupportingText } from '@/components/Text';
import { useProject } from '@/features/projects/queries';
import { useIdParam } from '@/hooks/use-id-param';
import { useRouteQuery } from '@/hooks/use-route-query';
import { CAN_SHARE_TEXT, copyText, shareText } from '@/lib/clipboard';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { type ProjectResult } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { useByline } from './use-byline';

function ResultDetails({ result }: { result: ProjectResult }) {
  const { t } = useTranslation();
  const canEdit = useProject(result.projectId).data?.canEdit ?? false;

  const removeResult = () =>
    confirmDestructiveAction({
      title: t('results.removeTitle'),
      confirmLabel: t('common.remove'),
      onConfirm: async () => {
        goBack();
        await sendMutation('deleteResult', { params: { id: result.id } });
      },
    });

  return (
    <Screen
      title={t('results.result')}
      isScrollable
      actions={
        <MenuButton
          title={t('results.result')}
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
