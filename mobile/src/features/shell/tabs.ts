import { usePermissions } from '@/hooks/use-portal';
import type { Permission } from '@deskfolk/contract';

export interface Tab {
  name: 'index' | 'chats' | 'projects' | 'calendar' | 'more';
  icon: 'home' | 'chatbubbles' | 'albums' | 'calendar-clear' | 'ellipsis-horizontal-circle';
  permission?: Permission;
}

export const TABS: Tab[] = [
  { name: 'index', icon: 'home' },
  { name: 'chats', icon: 'chatbubbles', permission: 'chats.read' },
  { name: 'projects', icon: 'albums', permission: 'projects.read' },
  { name: 'calendar', icon: 'calendar-clear', permission: 'calendar.read' },
  { name: 'more', icon: 'ellipsis-horizontal-circle' },
];

export function useVisibleTabs(): Tab[] {
  const permissions = usePermissions();
  return TABS.filter(({ permission }) => !permission || permissions.includes(permission));
}
