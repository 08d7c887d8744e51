import { Box, Inline } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Eyebrow, Text } from '@/components/Text';
import { describeOperation } from '@/features/runs/descriptions';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinDetails } from '@/lib/text';
import type { ActionPreview, AgentAction } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { FieldChangeList, ValueLine } from './FieldChangeList';

function ClashWarnings({ preview }: { preview: ActionPreview }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  return preview.clashes.map(({ userId, start, end }, index) => (
    <Inline key={index} gap="xs" paddingTop="xxs">
      <Icon name="warning" size="tiny" color="warning" />
      <Text variant="label" color="warning" flex={1}>
        {t('cards.clash', {
          name: preview.names[userId],
          start: formatTime(start),
          end: formatTime(end),
        })}
      </Text>
    </Inline>
  ));
}

/** What an action does, with names and local times. */
export function ActionSummary({ action }: { action: AgentAction }) {
  const { t } = useTranslation();
  const { preview } = action;
  const isProposed = action.status === 'proposed';
  return (
    <Box flex={1} gap="xxs">
      <Box gap="xxs" paddingRight="xxl" paddingBottom="xxs">
        <Eyebrow color={preview.operation === 'delete' ? 'danger' : 'muted'}>
          {joinDetails(describeOperation(t, preview), action.isEdited && t('common.edited'))}
        </Eyebrow>
        <Text variant="rowTitle">{preview.title}</Text>
      </Box>
      <FieldChangeList
        changes={preview}
        getName={(id) => preview.names[id] ?? ''}
        headline={preview.title}
      />
      {preview.arguments.map(({ name, value }) => (
        <ValueLine key={name} label={name} before={null} after={value} />
      ))}
      {isProposed && <ClashWarnings preview={preview} />}
      {isProposed && !preview.isUndoable && (
        <Text variant="label" color="warning">
          {t('cards.noUndo')}
        </Text>
      )}
    </Box>
  );
}
