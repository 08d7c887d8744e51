import { PendingBadge } from '@/components/Badge';
import { Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { Eyebrow, Text } from '@/components/Text';
import { copyText } from '@/lib/clipboard';
import { describeErrorCode } from '@/lib/i18n';
import { type OutboxItem, readRecordRequest } from '@/lib/outbox/items';
import { retryOutboxItem } from '@/lib/outbox/sender';
import { useOutboxItems } from '@/lib/outbox/store';
import { recordFieldsSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from './confirm-discard';

/** The text that the user typed, which they may want to copy before deleting the item. */
function extractTypedText(item: OutboxItem): string {
  if (item.name === 'message:send') return item.request.text;
  const { title, name, statement, description, contextNotes } = recordFieldsSchema
    .catch({})
    .parse(readRecordRequest(item).body);
  return [title, name, statement, description, contextNotes].filter(Boolean).join('\n\n');
}

function OutboxCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const text = extractTypedText(item);
  return (
    <Card paddingBottom="sm">
      <Inline>
        <Eyebrow flex={1}>
          {t(`outboxOperations.${item.name === 'message:send' ? 'sendMessage' : item.name}`)}
        </Eyebrow>
        {!item.errorCode && <PendingBadge />}
      </Inline>
      {text !== '' && <Text numberOfLines={8}>{text}</Text>}
      <FieldError message={item.errorCode && describeErrorCode(t, item.errorCode)} />
      <Inline flexWrap="wrap">
        {item.errorCode && (
          <Button
            isSmall
            label={item.errorCode === 'version_conflict' ? t('forms.keepMine') : t('common.retry')}
            onPress={() => retryOutboxItem(item)}
          />
        )}
        {text !== '' && (
          <Button
            isSmall
            variant="secondary"
            label={t('common.copy')}
            onPress={() => copyText(text)}
          />
        )}
        <Button
          isSmall
          variant="danger"
          label={t('common.delete')}
          onPress={() => confirmDiscard(t, item)}
        />
      </Inline>
    </Card>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useOutboxItems();
  return (
    <Screen title={t('outbox.title')} isScrollable>
      {items.length === 0 && <Empty icon="checkmark-done" message={t('outbox.empty')} />}
      {items.map((item) => (
        <OutboxCard key={item.key} item={item} />
      ))}
    </Screen>
  );
}
