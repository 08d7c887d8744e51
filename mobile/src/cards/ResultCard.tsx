import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Markdown } from '@/components/Markdown';
import { Eyebrow } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { SaveResultSheet } from '@/features/results/SaveResultSheet';
import { useName } from '@/hooks/use-names';
import { useHasPermission } from '@/hooks/use-portal';
import { callApi } from '@/lib/api';
import { CAN_SHARE_TEXT, copyText, shareText } from '@/lib/clipboard';
import { getSessionScope, useUserId } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';
import { SourceChips } from './SourceChips';

export function ResultCard({ message, result, projectId }: ChatCardProps['result']) {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  const agentName = useName(message.authorId);
  const isRequester = useUserId() === result.requestedBy;
  const canSave = useHasPermission('projects.write') && isRequester;
  const runId = message.runId ?? '';
  const openRun = () => router.push(`/runs/${runId}`);

  async function loadFullText(): Promise<string> {
    if (!result.isTruncated) return message.text;
    return (
      (await callApi(getSessionScope(), 'getRun', { params: { id: runId } })).resultText ??
      message.text
    );
  }

  return (
    <Card gap="xs" paddingBottom="md">
      <Eyebrow>{joinDetails(t('results.result'), agentName)}</Eyebrow>
      <Markdown text={message.text} />
      {result.isTruncated && <Button variant="link" label={t('cards.readAll')} onPress={openRun} />}
      <SourceChips sources={result.sources} />
      <Inline gap={0} marginRight={-SPACE.sm}>
        <Box flex={1} alignItems="flex-start">
          {canSave && (
            <Button
              variant="secondary"
              isSmall
              icon="bookmark-outline"
              label={t('results.save')}
              onPress={() => setIsSaving(true)}
            />
          )}
        </Box>
        <IconButton
          icon="information-circle-outline"
          variant="muted"
          label={t('runs.details')}
          onPress={openRun}
        />
        <IconButton
          icon="copy-outline"
          variant="muted"
          label={t('common.copy')}
          onPress={() => loadFullText().then(copyText)}
        />
        {CAN_SHARE_TEXT && (
          <IconButton
            icon="share-outline"
            variant="muted"
            label={t('common.share')}
            onPress={() => loadFullText().then(shareText)}
          />
        )}
      </Inline>
      {isSaving && (
        <SaveResultSheet
          runId={runId}
          chatProjectId={projectId}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Card>
  );
}
