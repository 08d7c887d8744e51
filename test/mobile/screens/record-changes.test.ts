import { sendMutation } from '@/lib/mutation';
import { enqueueOperation } from '@/lib/outbox/sender';
import { LIMITS, SECOND_MS } from '@deskfolk/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { without } from 'es-toolkit';
import { agent, run, teamChat } from '../support/chat-records';
import { scheduleServerEvent } from '../support/fake-socket';
import { injectFaults } from '../support/memory-server';
import { event, integration, portal, task } from '../support/records';
import { advanceTime, flushRequests, pressButton, renderInPortal } from '../support/render-app';
import { database } from '../support/server-database';
import { routeHandlers } from '../support/server-routes';

const defaultHandlers = { ...routeHandlers };
afterEach(() => void Object.assign(routeHandlers, defaultHandlers));

/** Toggles each switch before the server has answered the previous change. */
async function toggleSwitches(...names) {
  for (const name of names) {
    const control = screen.getByRole('switch', { name });
    fireEvent(control, 'valueChange', !control.props.value);
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
  await advanceTime(SECOND_MS);
}

describe('a write that needs a connection', () => {
  test('reports its result while the refetch is stalled', async () => {
    routeHandlers.testIntegration = () => ({ ...integration, errorCode: null });
    await renderInPortal(`/admin/integrations/${integration.id}`);
    injectFaults('getIntegration', 'lost_response');
    await pressButton(/Test and sync now/);
    await advanceTime(LIMITS.requestTimeoutMs / 3);
    expect(screen.getByText('The connection works.')).toBeOnTheScreen();
  });

  test('is applied once when a read receipt precedes its retry', async () => {
    routeHandlers.retryRun = jest.fn(() => run);
    await renderInPortal('/more');
    injectFaults('retryRun', 'lost_response');
    const retry = ['retryRun', { params: { id: run.id } }];
    const receipt = ['markChatRead', { params: { id: teamChat.id }, body: { seq: 1 } }];
    for (const [name, request] of [retry, receipt, retry]) {
      void Promise.allSettled([sendMutation(name, request)]);
      await advanceTime(LIMITS.requestTimeoutMs);
    }
    expect(routeHandlers.retryRun).toHaveBeenCalledTimes(1);
  });
});

describe('switches that save a list', () => {
  test('disable two sections in quick succession', async () => {
    routeHandlers.updatePortal = ({ body }) => Object.assign(database.portals[0], body);
    await renderInPortal('/admin/sections');
    await toggleSwitches('Files', 'People');
    expect(database.portals[0].enabledSections).toEqual(
      without(portal.enabledSections, 'files', 'people'),
    );
  });

  test('return to the saved value after a refusal', async () => {
    injectFaults('updatePortal', 'permission_denied');
    await renderInPortal('/admin/sections');
    await toggleSwitches('Files');
    const { value, on } = screen.getByRole('switch', { name: 'Files' }).props;
    // The native prop is `value` on iOS and `on` on Android.
    expect(value ?? on).toBe(true);
  });

  test('grant an integration to two agents in quick succession', async () => {
    const mcpServer = { ...integration, kind: 'mcp', agentIds: [] };
    database.agents.push({ ...agent, id: 'agt_reviewer', name: 'Reviewer' });
    routeHandlers.getIntegration = () => mcpServer;
    routeHandlers.updateIntegration = ({ body }) => Object.assign(mcpServer, body);
    await renderInPortal(`/admin/integrations/${integration.id}`);
    await toggleSwitches(agent.name, 'Reviewer');
    expect(mcpServer.agentIds.toSorted()).toEqual(['agt_reviewer', agent.id]);
  });
});

test.each([
  ['tasks', task.id],
  ['events', event.id],
])('a read-only record in %s shows a later change', async (area, id) => {
  const [record] = database[area];
  record.canEdit = false;
  await renderInPortal(`/${area}/${id}`);
  record.title = 'Renamed';
  scheduleServerEvent('records:changed', { areas: [area] });
  await flushRequests();
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('Home shows the saved widgets after a queued change is refused', async () => {
  await renderInPortal('/');
  injectFaults('replaceWidgets', 'permission_denied');
  await act(() => enqueueOperation({ name: 'replaceWidgets', request: { body: { types: [] } } }));
  await flushRequests();
  expect(screen.getByText('My tasks')).toBeOnTheScreen();
});

test('the empty run list offers no agent to a user who cannot write in chats', async () => {
  database.runs = [];
  database.portals[0].permissions = without(portal.permissions, 'chats.write');
  await renderInPortal('/runs');
  expect(screen.getByText('What you ask agents to do will appear here.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask an agent' })).toBeNull();
});

describe('dates in list rows', () => {
  test('an all-day event on a 23-hour day lasts one day', async () => {
    Object.assign(database.events[0], {
      isAllDay: true,
      start: '2027-03-14T08:00:00.000Z',
      end: '2027-03-15T07:00:00.000Z',
    });
    await renderInPortal('/');
    expect(screen.getByText(/· 1 day$/)).toBeOnTheScreen();
  });

  test('a file from an earlier year shows that year', async () => {
    database.files[0].createdAt = '2025-03-10T20:00:00.000Z';
    await renderInPortal('/files');
    expect(screen.getByText(/Mar 2025$/)).toBeOnTheScreen();
  });
});
