import { confirmDestructiveAction } from '@/lib/confirmation';
import type { OutboxItem } from '@/lib/outbox/items';
import { discardOutboxItem } from '@/lib/outbox/sender';
import type { TFunction } from 'i18next';

export function confirmDiscard(t: TFunction, item: OutboxItem): Promise<void> {
  return confirmDestructiveAction({
    title: t('outbox.deleteTitle'),
    message: t('outbox.deleteMessage'),
    confirmLabel: t('common.delete'),
    onConfirm: () => discardOutboxItem(item),
  });
}
