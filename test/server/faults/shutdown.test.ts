import { expect, onTestFinished, test } from 'vitest';
import { createAgentFixture } from '../../support/agent-fixture';
import { blockTableWrites } from '../../support/agent-table-lock';
import { createTestDatabase } from '../../support/database';
import { createDeployment } from '../../support/deployment';
import { waitForDisconnect } from '../../support/requests';
import { replyWithText } from '../../support/scripted-model';

test('SIGTERM refuses new connections, and lets a request and a run finish', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const deployment = await createDeployment(database.url);
  const serverProcess = await deployment.startProcess();
  const fixture = await createAgentFixture(deployment);
  const { sendReply } = await fixture.startStalledRun();
  const disconnection = waitForDisconnect(await fixture.mira.connect());
  const tableLock = await blockTableWrites(deployment, 'tasks');
  const pendingTask = fixture.createTask();
  await tableLock.waitForWriter();

  const exitCode = serverProcess.stop('SIGTERM');
  await disconnection;
  await expect(fixture.jonas.connect()).rejects.toThrow('websocket error');
  await Promise.all([tableLock.release(), sendReply(replyWithText('Done.'))]);

  expect(await pendingTask).toMatchObject({ title: 'Print' });
  expect(await exitCode).toBe(0);
  expect(await deployment.queryRows('select status from agent_runs')).toEqual([{ status: 'done' }]);
});
