import { startServer } from '@deskfolk/server/app';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { waitForDisconnect, waitForInvalidation } from '../../support/requests';

test('sockets catch up on commands missed while the listening connection was down', async ({
  server,
  mira,
  jonas,
}) => {
  const activeConnection = await mira.connect();
  const suspendedConnection = await jonas.connect();
  const disconnection = waitForDisconnect(suspendedConnection);
  await server.queryRows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN "socket.io%'`);
  await server.queryRows(`update memberships set status = 'suspended' where user_id = $1`, [
    jonas.id,
  ]);

  await waitForInvalidation(activeConnection, 'messages');
  expect(await disconnection).toBe('io server disconnect');
});

test('sockets catch up on commands that a lost server never published', async ({
  server,
  jonas,
}) => {
  const otherServer = await startServer(server.dependencies);
  await server.executePeriodicTasks();
  const connection = await jonas.connect();
  const disconnection = waitForDisconnect(connection);
  await jonas.callRoute('listChats');
  await server.queryRows(`update memberships set status = 'suspended' where user_id = $1`, [
    jonas.id,
  ]);
  await otherServer.stop();

  expect(await disconnection).toBe('io server disconnect');
});
