import type { Routes } from '@deskfolk/contract';
import { runHandlers } from '../agent/routes';
import { accessRequestHandlers } from '../modules/access-requests/routes';
import { accountHandlers } from '../modules/account/routes';
import { activityHandlers } from '../modules/activity/routes';
import { agentHandlers } from '../modules/agents/routes';
import { authHandlers, sessionHandlers } from '../modules/auth/routes';
import { chatHandlers } from '../modules/chats/routes';
import { decisionHandlers } from '../modules/decisions/routes';
import { departmentHandlers } from '../modules/departments/routes';
import { eventHandlers } from '../modules/events/routes';
import { fileHandlers, photoHandlers } from '../modules/files/routes';
import { integrationHandlers } from '../modules/integrations/routes';
import { memberHandlers } from '../modules/members/routes';
import { messageHandlers } from '../modules/messages/routes';
import { notificationHandlers } from '../modules/notifications/routes';
import { peopleHandlers } from '../modules/people/routes';
import { portalHandlers } from '../modules/portals/routes';
import { projectHandlers } from '../modules/projects/routes';
import { resultHandlers } from '../modules/results/routes';
import { systemHandlers } from '../modules/system/routes';
import { taskHandlers } from '../modules/tasks/routes';
import { widgetHandlers } from '../modules/widgets/routes';
import type { Handlers } from './handlers';

/** A route in the contract without a handler here is a compile error. */
export const allHandlers: Handlers<Routes> = {
  ...accessRequestHandlers,
  ...accountHandlers,
  ...activityHandlers,
  ...agentHandlers,
  ...authHandlers,
  ...chatHandlers,
  ...decisionHandlers,
  ...departmentHandlers,
  ...eventHandlers,
  ...fileHandlers,
  ...integrationHandlers,
  ...memberHandlers,
  ...messageHandlers,
  ...notificationHandlers,
  ...peopleHandlers,
  ...photoHandlers,
  ...portalHandlers,
  ...projectHandlers,
  ...resultHandlers,
  ...runHandlers,
  ...sessionHandlers,
  ...systemHandlers,
  ...taskHandlers,
  ...widgetHandlers,
};
