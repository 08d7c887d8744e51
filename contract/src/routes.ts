import type { z } from 'zod';
import { accessRequestRoutes } from './areas/access-requests';
import { accountRoutes } from './areas/account';
import { activityRoutes } from './areas/activity';
import { agentRoutes } from './areas/agents';
import { authRoutes, sessionRoutes } from './areas/auth';
import { chatRoutes } from './areas/chats';
import { decisionRoutes } from './areas/decisions';
import { departmentRoutes } from './areas/departments';
import { eventRoutes } from './areas/events';
import { fileRoutes, photoRoutes } from './areas/files';
import { integrationRoutes } from './areas/integrations';
import { memberRoutes } from './areas/members';
import { messageRoutes } from './areas/messages';
import { notificationRoutes } from './areas/notifications';
import { peopleRoutes } from './areas/people';
import { portalRoutes } from './areas/portals';
import { projectRoutes } from './areas/projects';
import { resultRoutes } from './areas/results';
import { runRoutes } from './areas/runs';
import { systemRoutes } from './areas/system';
import { taskRoutes } from './areas/tasks';
import { widgetRoutes } from './areas/widgets';
import type { RequestOf } from './route';

/** An area is also the unit of cache invalidation: `records:changed` names areas. */
const routesByArea = {
  system: systemRoutes,
  auth: authRoutes,
  sessions: sessionRoutes,
  account: accountRoutes,
  portals: portalRoutes,
  accessRequests: accessRequestRoutes,
  members: memberRoutes,
  people: peopleRoutes,
  departments: departmentRoutes,
  projects: projectRoutes,
  tasks: taskRoutes,
  decisions: decisionRoutes,
  events: eventRoutes,
  files: fileRoutes,
  photos: photoRoutes,
  integrations: integrationRoutes,
  chats: chatRoutes,
  messages: messageRoutes,
  agents: agentRoutes,
  runs: runRoutes,
  results: resultRoutes,
  activity: activityRoutes,
  notifications: notificationRoutes,
  widgets: widgetRoutes,
};

export type Area = keyof typeof routesByArea;
export const AREAS = Object.keys(routesByArea) as Area[];

type Intersect<Union> = (Union extends unknown ? (member: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

export type Routes = Intersect<(typeof routesByArea)[Area]>;
export const routes = Object.assign({}, ...Object.values(routesByArea)) as Routes;

export type RouteName = keyof Routes;
export type RouteRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type RouteResponse<Name extends RouteName> = z.output<Routes[Name]['response']>;

export function getRouteArea(name: RouteName): Area {
  return AREAS.find((area) => name in routesByArea[area]) as Area;
}

export function listRouteNames(area: Area): RouteName[] {
  return Object.keys(routesByArea[area]) as RouteName[];
}
