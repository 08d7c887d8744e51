import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { callOnRecord } from '../support/requests';
import { replyWithCalls } from '../support/scripted-model';
import { test as baseTest, expect } from './support/fixtures';

const CALENDAR = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'BEGIN:VEVENT',
  'UID:town-hall',
  'SUMMARY:Town hall',
  'DTSTART:20200101T100000Z',
  'DTEND:20200101T110000Z',
  'RRULE:FREQ=DAILY',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

const test = baseTest.extend({
  /** Serves `handleRequest` on loopback for the length of the test, and returns the URL. */
  serveRequests: async ({}, provide) => {
    const listener = createServer();
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    await provide((handleRequest) => {
      listener.on('request', handleRequest);
      return `http://127.0.0.1:${listener.address().port}/`;
    });
    listener.close().closeAllConnections();
  },
});

async function submitIntegration(app, name, url) {
  await app.fillField('Name', name);
  await app.fillField('Address', url);
  await app.pressButton('Connect');
}

test.beforeEach(({ app, admin }) => app.openAs(admin, '/admin/integrations/new'));

test('the events of a connected feed appear read-only in the calendar', async ({
  app,
  serveRequests,
}) => {
  await submitIntegration(
    app,
    'Company',
    serveRequests((_request, response) => response.end(CALENDAR)),
  );
  await app.expectText('Connected');
  await app.pressButton('Back');
  await app.selectTab('Calendar');
  await app.pressRow('Town hall');
  await app.expectText(/^This event comes from a connected calendar/);
});

test('a failing feed names the cause', async ({ app, serveRequests }) => {
  await submitIntegration(
    app,
    'Company',
    serveRequests((_request, response) => response.writeHead(404).end()),
  );
  await app.expectText('Error');
  await app.expectText('Nothing was found at the address.');
});

test('an MCP tool is called only after approval', async ({
  app,
  model,
  portal,
  admin,
  serveRequests,
}) => {
  let callCount = 0;
  const url = serveRequests(async (request, response) => {
    const mcpServer = new McpServer({ name: 'warehouse', version: '1.0.0' });
    mcpServer.registerTool('count_stock', { description: 'Counts the stock' }, () => {
      callCount += 1;
      return { content: [{ type: 'text', text: '42' }] };
    });
    const transport = new StreamableHTTPServerTransport({ sessionIdGenerator: undefined });
    await mcpServer.connect(transport);
    await transport.handleRequest(request, response);
  });
  model.setReplies((response, { tools }) => {
    const { name } = tools
      .map((tool) => tool.function)
      .find((tool) => tool.name.startsWith('mcp_'));
    replyWithCalls([name, {}])(response);
  });
  await callOnRecord(admin, 'updateAgent', portal.planner, {
    scopes: [...portal.planner.scopes, 'integrations.write'],
  });

  await app.getControl('radio', 'MCP server').click();
  await app.getControl('switch', 'Planner').click();
  await submitIntegration(app, 'Warehouse', url);
  await app.expectText('Connected');
  await app.pressButton('Back');
  await app.sendMessage('How much stock is left?');
  await app.expectText('This cannot be undone.');
  expect(callCount).toBe(0);

  await app.pressButton('Approve');
  await app.expectText('Result · Planner');
  expect(callCount).toBe(1);
});
