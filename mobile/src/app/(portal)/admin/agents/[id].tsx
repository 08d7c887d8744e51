export { AgentEditorScreen as default } from '@/features/admin/AgentScreens';
