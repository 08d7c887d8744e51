import type { RecordType, ScopeResource } from '@deskfolk/contract';
import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export const RESOURCE_ICONS: Record<ScopeResource, IconName> = {
  projects: 'albums-outline',
  tasks: 'checkbox-outline',
  calendar: 'calendar-clear-outline',
  decisions: 'git-branch-outline',
  files: 'document-outline',
  chats: 'chatbubbles-outline',
  people: 'people-outline',
  integrations: 'extension-puzzle-outline',
};

export const RECORD_ICONS: Record<RecordType, IconName> = {
  person: 'person-outline',
  project: RESOURCE_ICONS.projects,
  task: RESOURCE_ICONS.tasks,
  event: RESOURCE_ICONS.calendar,
  calendar: RESOURCE_ICONS.calendar,
  decision: RESOURCE_ICONS.decisions,
  chat: RESOURCE_ICONS.chats,
  file: RESOURCE_ICONS.files,
};
