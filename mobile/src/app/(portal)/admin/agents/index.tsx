export { AgentsScreen as default } from '@/features/admin/AgentScreens';
