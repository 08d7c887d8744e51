import { MEGABYTE } from '@deskfolk/contract';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { callOnRecord, createTask, listItems, listValues } from '../support/requests';
import { replyWithCalls, replyWithText } from '../support/scripted-model';
import { installFakeSpeech } from './support/fake-speech';
import { expect, test } from './support/fixtures';
import { createProject, pickFile } from './support/flows';
import { disconnectApp } from './support/network';

test('1: Scan QR asks for the camera, and a denial offers settings and email sign-in', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.cameraRequestCount = 0;
    navigator.mediaDevices.getUserMedia = (constraints) => {
      window.cameraRequestCount += 1;
      return getUserMedia(constraints);
    };
  });
  await page.goto('/');
  await app.expectText('Scan QR');
  expect(await page.evaluate(() => window.cameraRequestCount)).toBe(0);

  await app.pressButton('Scan QR');
  await app.expectText('Camera access is off');
  expect(await page.evaluate(() => window.cameraRequestCount)).toBe(1);
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.pressButton('Continue with email');
  await expect(app.getField('Work email')).toBeVisible();
});

test('2: a request for ACME is Pending until an admin approves it', async ({
  app,
  secondApp,
  portal,
  admin,
  outsider,
}) => {
  await callOnRecord(admin, 'updatePortal', portal, { code: 'ACME' });
  await app.openAs(outsider);
  await app.pressButton('Request access');
  await app.fillField('Portal code', 'ACME');
  await app.pressButton('Send request');
  await app.expectText('Pending');
  await expect(app.getRow('Acme')).toBeHidden();

  await secondApp.openAs(admin, '/admin/requests');
  await secondApp.expectText(outsider.email);
  await secondApp.pressButton('Approve');
  await expect(app.getRow('Acme')).toBeVisible();
  await app.expectNoText('Pending');
});

test('3: More does not list Files when the section is disabled', async ({ app, admin }) => {
  await app.openAs(admin, '/more');
  await expect(app.getRow('Files')).toBeVisible();
  await app.pressRow('Admin');
  await app.pressRow('Sections');
  await app.getControl('switch', 'Files').click();
  await expect(app.getControl('switch', 'Files')).not.toBeChecked();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await expect(app.getRow('Decisions')).toBeVisible();
  await expect(app.getRow('Files')).toBeHidden();
});

test('4: a new project is listed, also after reopening the app', async ({ app, page, mira }) => {
  await app.openAs(mira, '/projects');
  await app.expectText('A project keeps tasks, decisions and notes together.');
  await createProject(app, 'Launch');
  await app.pressButton('Back');
  await expect(app.getRow('Launch')).toBeVisible();

  await page.goto('/projects');
  await expect(app.getRow('Launch')).toBeVisible();
});

test('5: finishing a task lowers the count in the tasks widget by one', async ({
  app,
  mira,
  project,
}) => {
  for (const title of ['Print', 'Mail']) {
    await createTask(mira, project, { title, assigneeId: mira.id });
  }
  await app.openAs(mira);
  await app.expectText('2 open');

  await app.selectTab('Projects');
  await app.pressRow('Launch');
  await app.getControl('checkbox', 'Print').click();
  await app.expectText('Done · 1');
  await app.pressButton('Back');
  await app.selectTab('Home');
  await app.expectText('1 open');
});

test('6: editing a decision makes version 2 and one history entry that names the editor', async ({
  app,
  mira,
  jonas,
  project,
}) => {
  const decision = await mira.callRoute('createDecision', {
    body: { projectId: project.id, statement: 'Ship in May' },
  });
  await app.openAs(jonas, `/decisions/${decision.id}`);
  await app.expectText('Launch · version 1');
  await app.pressButton('Edit');
  await app.fillField('Statement', 'Ship in June');
  await app.pressButton('Save');

  await app.expectText('Launch · version 2');
  await expect(app.getText(/^(Edited|Recorded) by/)).toHaveText([
    'Edited by Jonas Weber',
    'Recorded by Mira Okafor',
  ]);
});

test('7: a proposed task does not exist until Approve is pressed', async ({
  app,
  model,
  mira,
  agentChat,
}) => {
  model.setReplies(replyWithCalls(['create_task', { title: 'Print brochures' }]));
  await app.openAs(mira, `/chats/${agentChat.id}`);
  await app.sendMessage('Create a task');
  await app.expectText('Needs your approval');
  expect(await listItems(mira, 'listTasks')).toEqual([]);

  await app.pressButton('Approve');
  await app.expectText('1 change made');
  expect(await listValues(mira, 'listTasks', 'title')).toEqual(['Print brochures']);
});

test('8: an agent without calendar.write answers "Outside granted access" and books nothing', async ({
  app,
  model,
  mira,
}) => {
  const [start, end] = ['2031-03-25T10:00:00.000Z', '2031-03-25T11:00:00.000Z'];
  model.setReplies(replyWithCalls(['create_event', { title: 'Sync', start, end }]));
  await app.openAs(mira, '/chats/new');
  await app.pressRow('Analyst');
  await app.sendMessage('Book a meeting');

  await app.expectText('Outside granted access');
  expect(await listItems(mira, 'listEvents', { from: start, to: end })).toEqual([]);
});

test('9: a message sent offline is Pending, and is delivered once on reconnect', async ({
  app,
  context,
  monitor,
  mira,
  jonas,
  teamChat,
}) => {
  monitor.allowNetworkErrors();
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.expectText(/^No messages yet/);
  await disconnectApp(app);
  await app.sendMessage('Boarding now');
  await app.expectText('Pending');

  await context.setOffline(false);
  await app.expectNoText('Pending');
  await expect(app.getText('Boarding now')).toHaveCount(1);
  expect((await callOnRecord(jonas, 'listMessages', teamChat)).items).toMatchObject([
    { text: 'Boarding now' },
  ]);
});

test('10: dictated speech appears in the composer and is editable', async ({
  app,
  page,
  mira,
  teamChat,
}) => {
  const speech = await installFakeSpeech(page);
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.expectText(/^No messages yet/);
  expect(await speech.hasStarted()).toBe(false);

  await app.pressButton('Dictate');
  await speech.speakText('The proofs are back');
  await expect(app.getComposer()).toHaveValue('The proofs are back');
  await app.pressButton('Stop dictation');
  await app.getComposer().press('End');
  await app.getComposer().pressSequentially(' now');
  await expect(app.getComposer()).toHaveValue('The proofs are back now');
});

test('11: the short response length is recorded in the next run’s prompt', async ({
  app,
  model,
  mira,
}) => {
  model.setReplies(replyWithText('All on track.'));
  await app.openAs(mira, '/settings/ai');
  await app.getControl('radio', 'Short').click();
  await app.pressButton('Back');
  await app.sendMessage('How are we doing?');
  await app.pressButton('Run details');
  await app.pressRow('What the agent was told');

  await app.expectText(/length: short/i);
  expect(model.requests[0].messages[0].content).toMatch(/length: short/i);
});

test('12: a 60 MB upload is refused with a size message', async ({
  app,
  mira,
  workerDirectory,
}) => {
  const filePath = join(workerDirectory, 'Video.bin');
  await writeFile(filePath, Buffer.alloc(60 * MEGABYTE));
  await app.openAs(mira, '/files');
  await app.getButton('Upload').first().click();
  await pickFile(app, 'Document', filePath);

  await app.expectText('Video.bin is 60 MB. A file can be up to 50 MB.');
  expect(await listItems(mira, 'listFiles')).toEqual([]);
});
