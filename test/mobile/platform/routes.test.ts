import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { device } from '../support/device';
import { renderApp, renderInPortal, renderSignedIn, ROUTES_DIRECTORY } from '../support/render-app';
import { QR_CODE } from '../support/server-database';

/** By route file: a URL, a text, label or value that the loaded screen shows, and the renderer. */
const ROUTE_CASES = {
  '+not-found': ['/missing', 'This page does not exist.'],
  'sign-in/index': ['/sign-in', 'Continue with email', renderApp],
  'sign-in/email': ['/sign-in/email', 'Work email', renderApp],
  'sign-in/scan': ['/sign-in/scan', /point the camera at the code/, renderApp],
  'sign-in/server': ['/sign-in/server', 'Server address', renderApp],
  link: [`/link#${QR_CODE}`, 'Sign in here?', renderApp],
  join: ['/join?server=office.example.com&code=acme', 'ACME', renderApp],
  portals: ['/portals', 'Acme', renderSignedIn],
  'request-access': ['/request-access', 'Portal code', renderSignedIn],
  outbox: ['/outbox', 'Everything has been sent.'],
  'account/index': ['/account', 'ana@example.com'],
  'account/name': ['/account/name', 'Ana Ruiz'],
  'account/devices': ['/account/devices', 'Work phone'],
  'account/link-phone': ['/account/link-phone', 'Expires in 60 s'],
  index: ['/', 'Write the brief'],
  chats: ['/chats', 'Studio'],
  projects: ['/projects', 'Launch'],
  calendar: ['/calendar', 'Design review'],
  more: ['/more', 'ana@example.com'],
  widgets: ['/widgets', 'Recent decisions'],
  notifications: ['/notifications', 'Starting soon'],
  'chats/new': ['/chats/new', 'Scout'],
  'chats/new-group': ['/chats/new-group', 'Chat name'],
  'chats/[id]/index': ['/chats/cht_agent', 'Book the caterer'],
  'chats/[id]/details': ['/chats/cht_team/details', /Ana Ruiz/],
  'chats/[id]/edit': ['/chats/cht_team/edit', 'Studio'],
  'chats/[id]/excerpt/[seq]': ['/chats/cht_agent/excerpt/1', 'Plan my week'],
  'chats/[id]/messages/[messageId]': ['/chats/cht_agent/messages/msg_request', 'Plan my week'],
  'runs/index': ['/runs', 'Plan my week'],
  'runs/[id]/index': ['/runs/run_plan', /Book the caterer/],
  'runs/[id]/actions/[actionId]': ['/runs/run_plan/actions/act_task', 'Book the caterer'],
  'results/[id]': ['/results/res_status', 'Everything is on schedule'],
  'projects/new': ['/projects/new', 'Project name'],
  'projects/[id]/index': ['/projects/prj_launch', 'Write the brief'],
  'projects/[id]/edit': ['/projects/prj_launch/edit', 'Launch'],
  'projects/[id]/notes': ['/projects/prj_launch/notes', 'Ship before May'],
  'tasks/index': ['/tasks', 'Write the brief'],
  'tasks/new': ['/tasks/new', 'Task title'],
  'tasks/[id]': ['/tasks/tsk_brief', 'Write the brief'],
  'decisions/index': ['/decisions', 'Rent the harbour hall'],
  'decisions/new': ['/decisions/new', 'Statement'],
  'decisions/[id]/index': ['/decisions/dec_venue', 'Rent the harbour hall'],
  'decisions/[id]/edit': ['/decisions/dec_venue/edit', 'Rent the harbour hall'],
  'events/new': ['/events/new', 'Event title'],
  'events/[id]': ['/events/evt_review', 'Design review'],
  'files/index': ['/files', 'budget.pdf'],
  'files/[id]/index': ['/files/fil_budget', 'budget.pdf'],
  'files/[id]/rename': ['/files/fil_budget/rename', 'budget.pdf'],
  'people/index': ['/people', 'Design'],
  'people/[id]': ['/people/usr_ana', /Producer/],
  'integrations/index': ['/integrations', 'Holidays'],
  'integrations/[id]': ['/integrations/int_holidays', 'Holidays'],
  'settings/index': ['/settings', 'AI responses'],
  'settings/ai': ['/settings/ai', 'Always ask before acting'],
  'settings/notifications': ['/settings/notifications', 'Email me when I am away'],
  'admin/index': ['/admin', 'Access requests'],
  'admin/requests': ['/admin/requests', /ben@example.com/],
  'admin/activity': ['/admin/activity', /Agent created/],
  'admin/portal': ['/admin/portal', 'ACME'],
  'admin/sections': ['/admin/sections', 'Agents need this section'],
  'admin/members/index': ['/admin/members', 'Ana Ruiz'],
  'admin/members/[id]': ['/admin/members/usr_ana', 'Producer'],
  'admin/agents/index': ['/admin/agents', 'Scout'],
  'admin/agents/new': ['/admin/agents/new', 'New agent'],
  'admin/agents/[id]': ['/admin/agents/agt_scout', 'Plans work'],
  'admin/departments/index': ['/admin/departments', 'Design'],
  'admin/departments/new': ['/admin/departments/new', 'Department name'],
  'admin/departments/[id]': ['/admin/departments/dep_design', 'Design'],
  'admin/integrations/index': ['/admin/integrations', 'Holidays'],
  'admin/integrations/new': ['/admin/integrations/new', 'Address'],
  'admin/integrations/[id]': ['/admin/integrations/int_holidays', 'Test and sync now'],
};

const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/\(\w+\)\/|\.tsx$/g, ''));

function queryContent(content) {
  return [
    ...screen.queryAllByText(content),
    ...screen.queryAllByDisplayValue(content),
    ...screen.queryAllByLabelText(content),
  ];
}

test('every route file has exactly one case', () => {
  expect(Object.keys(ROUTE_CASES).toSorted()).toEqual(routeNames.toSorted());
});

test.each(routeNames)('%s renders its content', async (routeName) => {
  const [url, expectedContent, renderRoute = renderInPortal] = ROUTE_CASES[routeName];
  await renderRoute(url);
  expect(screen).toHavePathname(url.split(/[?#]/)[0]);
  expect(queryContent(expectedContent)).not.toHaveLength(0);
});

test.each([
  ['signed out', renderApp],
  ['in a portal', renderInPortal],
])('a launch %s requests no permission', async (_state, renderRoute) => {
  await renderRoute('/');
  expect(device.requestedPermissions).toEqual([]);
});
