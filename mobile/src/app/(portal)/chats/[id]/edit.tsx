export { ChatEditorScreen as default } from '@/features/chats/ChatEditorScreens';
