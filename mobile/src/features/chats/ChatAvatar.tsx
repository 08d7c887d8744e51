import { Avatar, MemberAvatar } from '@/components/Avatar';
import { useUserId } from '@/lib/session';
import type { Chat } from '@deskfolk/contract';

export function ChatAvatar({ chat, size }: { chat: Chat; size?: 'medium' | 'huge' }) {
  const userId = useUserId();
  const memberId = chat.isDirect ? chat.memberIds.find((id) => id !== userId) : chat.agentId;
  return memberId ? (
    <MemberAvatar id={memberId} size={size} />
  ) : (
    <Avatar name={chat.title} size={size} />
  );
}
