import { loadRefreshToken } from '@/lib/auth/device';
import { revokeRefreshToken } from '@/lib/auth/oauth';
import { endSession } from '@/lib/auth/session-lifecycle';
import { confirmDestructiveAction, requestConfirmation } from '@/lib/confirmation';
import { deleteDrafts } from '@/lib/drafts';
import { i18n } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import type { OutboxItem } from '@/lib/outbox/items';
import { deleteOutboxItem, loadOutbox, useOutbox } from '@/lib/outbox/store';
import { getSessionScope, isSameUser, type SessionScope } from '@/lib/session';
import { showToast } from '@/lib/toast';

function listOwnOutboxItems(scope: SessionScope): OutboxItem[] {
  return useOutbox.getState().items.filter((item) => isSameUser(item.scope, scope));
}

async function wipeDevice(scope: SessionScope): Promise<void> {
  await Promise.all(listOwnOutboxItems(scope).map(deleteOutboxItem));
  deleteDrafts({ ...scope, portalId: null });
  await endSession();
}

/** Returns whether the user confirmed. */
export async function confirmAndSignOut(): Promise<boolean> {
  const scope = getSessionScope();
  await loadOutbox();
  const unsentCount = listOwnOutboxItems(scope).length;
  const isConfirmed = await requestConfirmation({
    title: i18n.t('account.signOutTitle'),
    message:
      unsentCount > 0
        ? i18n.t('account.signOutUnsent', { count: unsentCount })
        : i18n.t('account.signOutMessage'),
    confirmLabel: i18n.t('account.signOut'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  const refreshToken = await loadRefreshToken();
  await wipeDevice(scope);
  revokeRefreshToken(scope.serverUrl, refreshToken).catch(() =>
    showToast({ message: i18n.t('account.revokeFailed'), isError: true }),
  );
  return true;
}

export async function confirmAndDeleteAccount(): Promise<void> {
  const scope = getSessionScope();
  await confirmDestructiveAction({
    title: i18n.t('account.deleteTitle'),
    message: i18n.t('account.deleteMessage'),
    confirmLabel: i18n.t('account.delete'),
    onConfirm: async () => {
      await sendMutation('deleteAccount', {});
      await wipeDevice(scope);
      showToast({ message: i18n.t('account.deleted') });
    },
  });
}
