// The screens that sign-in by email does not need. On the web they are a bundle of their own.
export { AccountScreen } from './account/AccountScreen';
export { DevicesScreen } from './account/DevicesScreen';
export { LinkPhoneScreen } from './account/LinkPhoneScreen';
export { NameEditorScreen } from './account/NameEditorScreen';
export { ActivityScreen } from './admin/ActivityScreen';
export { AdminScreen } from './admin/AdminScreen';
export { AgentEditorScreen, AgentsScreen, NewAgentScreen } from './admin/AgentScreens';
export {
  DepartmentEditorScreen,
  DepartmentsScreen,
  NewDepartmentScreen,
} from './admin/DepartmentScreens';
export { MemberEditorScreen } from './admin/MemberEditorScreen';
export { MembersScreen } from './admin/MembersScreen';
export { PortalEditorScreen, SectionsScreen } from './admin/PortalScreens';
export { RequestsScreen } from './admin/RequestsScreen';
export { CalendarScreen } from './calendar/CalendarScreen';
export { EventScreen, NewEventScreen } from './calendar/EventScreens';
export { ChatDetailsScreen } from './chats/ChatDetailsScreen';
export { ChatEditorScreen, NewGroupScreen } from './chats/ChatEditorScreens';
export { ChatScreen } from './chats/ChatScreen';
export { ChatsScreen } from './chats/ChatsScreen';
export { MessageEditorScreen } from './chats/MessageEditorScreen';
export { NewChatScreen } from './chats/NewChatScreen';
export { DecisionEditorScreen, NewDecisionScreen } from './decisions/DecisionEditorScreens';
export { DecisionScreen } from './decisions/DecisionScreen';
export { DecisionsScreen } from './decisions/DecisionsScreen';
export { FileRenameScreen } from './files/FileRenameScreen';
export { FileScreen } from './files/FileScreen';
export { FilesScreen } from './files/FilesScreen';
export { HomeScreen } from './home/HomeScreen';
export { WidgetsScreen } from './home/WidgetsScreen';
export { IntegrationScreen } from './integrations/IntegrationScreen';
export { IntegrationsScreen } from './integrations/IntegrationsScreen';
export { NewIntegrationScreen } from './integrations/NewIntegrationScreen';
export { InboxScreen } from './notifications/InboxScreen';
export { OutboxScreen } from './outbox/OutboxScreen';
export { PeopleScreen } from './people/PeopleScreen';
export { PersonScreen } from './people/PersonScreen';
export { InvitationScreen } from './portals/InvitationScreen';
export { PortalSelectScreen } from './portals/PortalSelectScreen';
export { RequestAccessScreen } from './portals/RequestAccessScreen';
export {
  NewProjectScreen,
  NotesEditorScreen,
  ProjectEditorScreen,
} from './projects/ProjectEditorScreens';
export { ProjectScreen } from './projects/ProjectScreen';
export { ProjectsScreen } from './projects/ProjectsScreen';
export { ResultScreen } from './results/ResultScreen';
export { ActionEditorScreen } from './runs/ActionEditorScreen';
export { RunScreen } from './runs/RunScreen';
export { RunsScreen } from './runs/RunsScreen';
export { AiSettingsScreen } from './settings/AiSettingsScreen';
export { NotificationSettingsScreen } from './settings/NotificationSettingsScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { MoreScreen } from './shell/MoreScreen';
export { PortalLayout } from './shell/PortalLayout';
export { TabsLayout } from './shell/TabsLayout';
export { ScanScreen } from './sign-in/ScanScreen';
export { MyTasksScreen } from './tasks/MyTasksScreen';
export { NewTaskScreen, TaskScreen } from './tasks/TaskScreens';
