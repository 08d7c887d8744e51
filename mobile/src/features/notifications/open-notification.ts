import { sendMutation } from '@/lib/mutation';
import { openRecord } from '@/lib/navigation';
import { isOffline } from '@/lib/socket';
import type { Notification } from '@deskfolk/contract';
import { router } from 'expo-router';

export async function openNotification({ refType, refId }: Notification): Promise<void> {
  if (refType === 'access_request') router.push('/admin/requests');
  else openRecord(refType, refId);
  if (!isOffline()) await sendMutation('markNotificationsRead', { body: { refId } });
}
