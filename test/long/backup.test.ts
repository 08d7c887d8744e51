import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createAgentFixture } from '../support/agent-fixture';
import { createDeployment, createTemporaryDirectory } from '../support/deployment';
import { uploadFile } from '../support/files';
import { listValues } from '../support/requests';
import { signInByMail } from '../support/sign-in';
import { createTestPortal } from '../support/test-portal';
import { createUserClient } from '../support/user-client';
import { getDocumentedCommands } from './operator-manual';
import { executeFile, startPostgresCluster } from './postgres-cluster';

async function startDeployment(databaseUrl, settingOverrides) {
  const deployment = await createDeployment(databaseUrl, { entryPath: 'server/dist/index.js' });
  await deployment.startProcess(settingOverrides);
  return deployment;
}

function runDocumentedCommands(heading, directory, { DATABASE_URL, FILES_DIR }) {
  return executeFile('sh', ['-ec', getDocumentedCommands(heading)], {
    cwd: directory,
    env: { PATH: process.env.PATH, DATABASE_URL, FILES_DIR },
  });
}

async function restoreIntoEmptyCluster(source) {
  const backupDirectory = await createTemporaryDirectory();
  await runDocumentedCommands('Backup', backupDirectory, source.environment);
  const settings = {
    DATABASE_URL: (await startPostgresCluster()).databaseUrl,
    FILES_DIR: join(await createTemporaryDirectory(), 'files'),
  };
  await runDocumentedCommands('Restore', backupDirectory, settings);
  return startDeployment(settings.DATABASE_URL, settings);
}

test('the documented backup restores into an empty cluster', async () => {
  const source = await startDeployment((await startPostgresCluster()).databaseUrl);
  const fixture = await createAgentFixture(source);
  const file = await uploadFile(fixture.mira, 'notes.txt', 'Budget of the quarter');
  await fixture.mira.sendMessage((await fixture.createTeamChat()).id, 'Meet at the café');
  const waitingRun = await fixture.proposeTasks('Print');
  const otherPortal = await createTestPortal(source, 'Globex');
  await uploadFile(otherPortal.admin, 'other-portal.txt', 'Budget');

  const restored = await restoreIntoEmptyCluster(source);
  const mira = createUserClient({ ...fixture.mira, getServerUrl: restored.getUrl });

  const download = await mira.fetchRoute('getFileContent', { params: { id: file.id } });
  expect(await download.text()).toBe('Budget of the quarter');
  expect(await listValues(mira, 'listFiles', 'name', { search: 'budget' })).toEqual(['notes.txt']);
  expect(await listValues(mira, 'searchMessages', 'text', { search: 'cafe' })).toEqual([
    'Meet at the café',
  ]);
  expect(await mira.decideRun(waitingRun, 'approve')).toMatchObject({ status: 'done' });
  expect(await listValues(mira, 'listTasks', 'title')).toEqual(['Print']);
  expect(await signInByMail(restored, mira.email)).toHaveProperty('access_token');
});
