export { ChatScreen as default } from '@/features/chats/ChatScreen';
