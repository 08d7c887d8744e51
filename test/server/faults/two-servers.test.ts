import { MINUTE_MS } from '@deskfolk/contract';
import { startServer } from '@deskfolk/server/app';
import { createEmitCommand, getAccountRoom } from '@deskfolk/server/lib/realtime-commands';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createAgentFixture } from '../../support/agent-fixture';
import {
  callOnRecord,
  flushMails,
  getOutcome,
  listItems,
  waitForDisconnect,
  waitForEvent,
  waitForInvalidation,
} from '../../support/requests';
import { startTestServer } from '../../support/test-server';
import { createUserClient } from '../../support/user-client';
import { waitUntil } from '../../support/wait';

let server, secondServer, fixture, mira, remoteMira;

const createRemoteClient = (user) =>
  createUserClient({ ...user, getServerUrl: () => `http://127.0.0.1:${secondServer.port}` });

beforeAll(async () => {
  server = await startTestServer();
  secondServer = await startServer(server.dependencies);
});
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});
beforeEach(async () => {
  fixture = await createAgentFixture(server);
  mira = fixture.mira;
  remoteMira = createRemoteClient(mira);
});

test('a message in a new chat reaches a socket on the other server', async () => {
  const connection = await createRemoteClient(fixture.jonas).connect();
  const message = await mira.sendMessage((await fixture.createTeamChat()).id, '語'.repeat(8000));
  expect(await waitForEvent(connection, 'message:new')).toEqual(message);
});

test('payloads of every size around the NOTIFY limit arrive once', async () => {
  const connection = await remoteMira.connect();
  const textLengths = range(7500, 8010);
  for (const length of textLengths) {
    const delta = { runId: 'run', chatId: 'chat', offset: 0, text: 'a'.repeat(length) };
    server
      .getApp()
      .dispatchCommands([createEmitCommand([getAccountRoom(mira.id)], 'run:delta', delta)]);
  }

  await waitUntil(() => connection.listPayloads('run:delta').length >= textLengths.length);
  const receivedLengths = connection.listPayloads('run:delta').map(({ text }) => text.length);
  expect(receivedLengths.sort()).toEqual(textLengths);
});

test('a proposal reaches the sockets on both servers', async () => {
  const connections = [await mira.connect(), await remoteMira.connect()];
  const run = await fixture.proposeTasks('Print');
  for (const connection of connections) {
    expect(await waitForEvent(connection, 'action:proposed')).toMatchObject({ runId: run.id });
  }
});

test('an approval sent to both servers at once is executed once', async () => {
  await remoteMira.connect();
  const run = await fixture.proposeTasks('Print');
  await Promise.allSettled([mira, remoteMira].map((user) => user.decideRun(run, 'approve')));

  expect(await remoteMira.waitForRun(run.id)).toMatchObject({ status: 'done' });
  expect(await fixture.listTaskTitles()).toEqual(['Print']);
});

test('cancel closes the model connection that the other server holds', async () => {
  const { runId, isConnectionClosed } = await fixture.startStalledRun();
  const isOnSecondServer = [...secondServer.app.runControllers.values()].includes(runId);
  const run = await callOnRecord(isOnSecondServer ? mira : remoteMira, 'cancelRun', { id: runId });

  expect(run.status).toBe('cancelled');
  await waitUntil(isConnectionClosed);
});

test('signing out closes the socket on the other server', async () => {
  const disconnection = waitForDisconnect(await remoteMira.connect());
  await mira.callRoute('revokeToken', { body: { token: await mira.getAccessToken() } });

  expect(await getOutcome(remoteMira.callRoute('getAccount'))).toBe('unauthenticated');
  expect(await disconnection).toBe('io server disconnect');
});

test('a suspension closes the socket on the other server', async () => {
  const disconnection = waitForDisconnect(await remoteMira.connect());
  await fixture.updateMember(mira, { status: 'suspended' });

  expect(await getOutcome(remoteMira.callRoute('listChats'))).toBe('membership_suspended');
  expect(await disconnection).toBe('io server disconnect');
});

test('a reminder is notified and mailed once', async () => {
  const getInstant = (minutes) => new Date(Date.now() + minutes * MINUTE_MS).toISOString();
  await fixture.createEvent({ start: getInstant(15), end: getInstant(45), reminderMinutes: 10 });
  server.advanceClock(6 * MINUTE_MS);
  await Promise.all([server.executePeriodicTasks(), secondServer.executePeriodicTasks()]);

  expect(await listItems(mira, 'listNotifications')).toMatchObject([{ kind: 'reminder' }]);
  expect(await flushMails(server, mira)).toHaveLength(1);
});

test("messages cross once after the adapters' connections are terminated", async () => {
  const chat = await fixture.createTeamChat();
  const connection = await createRemoteClient(fixture.jonas).connect();
  await server.queryRows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ~ '^(LISTEN "socket.io|SELECT pg_notify)'`);
  // Only the catch-up after a reconnection invalidates this area.
  await waitForInvalidation(connection, 'system');

  await mira.sendMessage(chat.id, 'First');
  await mira.sendMessage(chat.id, 'Second');
  await waitForEvent(connection, 'message:new', ({ text }) => text === 'Second');
  expect(connection.listPayloads('message:new')).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});
