export { MessageEditorScreen as default } from '@/features/chats/MessageEditorScreen';
