import { type QueryState, useRouteQuery } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { useOutboxItems } from '@/lib/outbox/store';
import type { UserSettings, UserSettingsUpdate } from '@deskfolk/contract';

export function useAccount() {
  return useRouteQuery('getAccount', {});
}

/** The saved settings with the queued changes applied. */
export function useSettings(): QueryState<UserSettings> {
  const query = useRouteQuery('getSettings', {});
  const queuedUpdates = useOutboxItems().flatMap((item) =>
    item.name === 'updateSettings' && !item.errorCode ? [item.request.body] : [],
  );
  return { ...query, data: query.data && Object.assign({}, query.data, ...queuedUpdates) };
}

export function updateSettings(body: UserSettingsUpdate): Promise<void> {
  return sendMutation('updateSettings', { body });
}
