import { PendingBadge } from '@/components/Badge';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { SIZES } from '@/constants/theme';
import { confirmDiscard } from '@/features/outbox/confirm-discard';
import { describeErrorCode } from '@/lib/i18n';
import { retryOutboxItem } from '@/lib/outbox/sender';
import { useTranslation } from 'react-i18next';
import { QueuedAttachment } from './Attachments';
import { Bubble } from './Bubble';
import type { QueuedMessageItem } from './queries';

export function QueuedMessageRow({ item }: { item: QueuedMessageItem }) {
  const { t } = useTranslation();
  return (
    <Box alignItems="flex-end" gap="xs" paddingVertical="xs" paddingLeft={SIZES.labelColumn}>
      {item.attachments.map((attachment) => (
        <QueuedAttachment key={attachment.id} attachment={attachment} />
      ))}
      <Box maxWidth="100%">
        {item.request.text !== '' && <Bubble text={item.request.text} isOwn />}
      </Box>
      {item.errorCode ? (
        <>
          <FieldError message={describeErrorCode(t, item.errorCode)} />
          <Inline>
            <Button
              isSmall
              variant="secondary"
              label={t('common.delete')}
              onPress={() => confirmDiscard(t, item)}
            />
            <Button isSmall label={t('common.retry')} onPress={() => retryOutboxItem(item)} />
          </Inline>
        </>
      ) : (
        <Inline>
          {item.attachments.length > 0 && (
            <Button
              variant="link"
              isSmall
              label={t('common.cancel')}
              onPress={() => confirmDiscard(t, item)}
            />
          )}
          <PendingBadge />
        </Inline>
      )}
    </Box>
  );
}
