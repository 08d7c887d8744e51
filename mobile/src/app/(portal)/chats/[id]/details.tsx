export { ChatDetailsScreen as default } from '@/features/chats/ChatDetailsScreen';
