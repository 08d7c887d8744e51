import { buildDocx, uploadBinaryFile, uploadFile } from '../support/files';
import { listItems } from '../support/requests';
import { replyWithCalls, replyWithText } from '../support/scripted-model';
import { waitUntil } from '../support/wait';
import { buildPdf } from './support/dev-modules';
import { expect, test } from './support/fixtures';
import { pickFile, selectMenuItem } from './support/flows';
import { buildRotatedPhoto } from './support/images';
import { blockApi } from './support/network';

const POLICY_TEXT = 'The hotel limit is 140.';
const POLICY_FILE = {
  name: 'Política.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from(POLICY_TEXT),
};

const getPreviewText = (page, text) => page.frameLocator('iframe').getByText(text);

/** Runs in the browser. */
function countCachedFiles() {
  return new Promise((resolve) => {
    indexedDB.open('deskfolk-cache').onsuccess = ({ target }) => {
      const request = target.result.transaction('files').objectStore('files').count();
      request.onsuccess = () => resolve(request.result);
    };
  });
}

test('a Word document uploaded to a project opens in the preview', async ({
  app,
  page,
  mira,
  project,
}) => {
  await app.openAs(mira, `/projects/${project.id}?tab=files`);
  await app.pressButton('Upload');
  await pickFile(app, 'Document', {
    name: '予算.docx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(buildDocx('Quarterly budget')),
  });
  await app.pressRow('予算.docx');
  await expect(getPreviewText(page, 'Quarterly budget')).toBeInViewport();
});

test('an opened preview stays readable when the API is unreachable', async ({
  app,
  page,
  monitor,
  mira,
}) => {
  monitor.allowNetworkErrors();
  const file = await uploadFile(mira, 'Policy.txt', POLICY_TEXT);
  await app.openAs(mira, `/files/${file.id}`);
  await expect(getPreviewText(page, POLICY_TEXT)).toBeVisible();
  await expect.poll(app.readStorage).toContain('Policy.txt');
  await expect.poll(() => page.evaluate(countCachedFiles)).toBe(1);
  await blockApi(page);
  await page.reload();
  await expect(getPreviewText(page, POLICY_TEXT)).toBeVisible();
});

test('an upload that a proxy refuses with 413 is reported as too large', async ({
  app,
  page,
  monitor,
  mira,
}) => {
  monitor.allowErrorStatus(413);
  await app.openAs(mira, '/files');
  await app.expectText(/^Upload documents and photos/);
  await page.route('**/api/files', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 413, body: '<h1>Too large</h1>' })
      : route.continue(),
  );
  await app.getButton('Upload').first().click();
  await pickFile(app, 'Document', POLICY_FILE);
  await app.expectText('This is too large to send.');
});

test('a PDF is loaded by the browser’s viewer', async ({ app, page, mira }) => {
  const file = await uploadFile(mira, 'Contract.pdf', buildPdf(['Signed in March']));
  await app.openAs(mira, `/files/${file.id}`);
  const viewer = await waitUntil(() => page.frame({ url: /^chrome-extension:/ }));
  await expect(viewer.locator('#pagelength')).toHaveText('1');
});

test('a photo is compressed and stays upright', async ({ app, page, mira }) => {
  const photo = await buildRotatedPhoto(page, { width: 3000, height: 1500 });
  await app.openAs(mira, '/files');
  await app.getButton('Upload').first().click();
  await pickFile(app, 'Photo', photo);
  await app.pressRow(photo.name);

  const image = app.getControl('img', photo.name);
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
  const [file] = await listItems(mira, 'listFiles');
  expect(file.sizeBytes).toBeLessThan(photo.buffer.length);
});

test('a renamed file is downloaded under its new name', async ({ app, page, mira }) => {
  const file = await uploadBinaryFile(mira);
  await app.openAs(mira, `/files/${file.id}`);
  await selectMenuItem(app, 'Rename');
  await app.fillField('Name', 'Backup.bin');
  await app.pressButton('Save');
  await app.expectText('Backup.bin');
  const download = page.waitForEvent('download');
  await app.pressButton('Download');
  expect((await download).suggestedFilename()).toBe('Backup.bin');
});

test('a deleted file leaves the list', async ({ app, mira }) => {
  const file = await uploadBinaryFile(mira);
  await app.openAs(mira, '/files');
  await app.pressRow(file.name);
  await selectMenuItem(app, 'Delete');
  await app.confirmDialog('Delete this file for everyone?', 'Delete');
  await app.expectText(/^Upload documents and photos/);
});

test('a colleague opens a chat attachment', async ({ app, secondApp, mira, jonas, teamChat }) => {
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.pressButton('Attach');
  await pickFile(app, 'Document', POLICY_FILE);
  await app.pressButton('Send');

  await secondApp.openAs(jonas, `/chats/${teamChat.id}`);
  await secondApp.pressButton(POLICY_FILE.name);
  await expect(getPreviewText(secondApp.page, POLICY_TEXT)).toBeVisible();
});

test('a profile photo replaces the initials', async ({ app, page, mira }) => {
  const photo = await buildRotatedPhoto(page, { width: 1024, height: 768 });
  await app.openAs(mira, '/account');
  await pickFile(app, 'Choose a photo', photo);
  await expect(app.getButton('Choose a photo').locator('img')).toHaveJSProperty(
    'naturalHeight',
    512,
  );
});

test('an agent answers from a document and links it as the source', async ({
  app,
  page,
  model,
  mira,
  agentChat,
}) => {
  const file = await uploadFile(mira, 'Policy.txt', POLICY_TEXT);
  model.setReplies(replyWithCalls(['read_file', { id: file.id }]), (response) =>
    replyWithText(model.getToolResults()[0].text)(response),
  );
  await app.openAs(mira, `/chats/${agentChat.id}`);
  await app.sendMessage('What may a hotel cost?');
  await app.expectText('Result · Planner');
  await expect(app.getText(POLICY_TEXT)).toHaveCount(1);
  await app.pressButton('Policy.txt');
  await expect(page).toHaveURL(`/files/${file.id}`);
});
