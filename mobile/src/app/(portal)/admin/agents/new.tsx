export { NewAgentScreen as default } from '@/features/admin/AgentScreens';
