import { sendMutation } from '@/lib/mutation';
import { useConnection } from '@/lib/socket';
import type { Chat } from '@deskfolk/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the chat and its notifications as read while the user is looking at it. */
export function useReadReceipt(chat: Chat, lastSeq: number | undefined): void {
  const isFocused = useIsFocused();
  const isOnline = useConnection((connection) => connection.status === 'online');
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const isReading = isFocused && isOnline && isInForeground;

  // A proposal notifies without adding a message, so it is a trigger too.
  useEffect(() => {
    if (!isReading || lastSeq === undefined) return;
    sendMutation('markChatRead', { params: { id: chat.id }, body: { seq: lastSeq } }).catch(() => {
      // The next message or reconnection sends the receipt again.
    });
  }, [isReading, lastSeq, chat.id, chat.isAwaitingApproval]);
}
