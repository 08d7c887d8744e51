import { MINUTE_MS } from '@deskfolk/contract';
import { File, Paths } from 'expo-file-system';
import { mockFileTransfers } from '../support/file-transfers';
import { enqueueMessage, launchSignedIn, settlePromise } from '../support/headless-app';
import { injectFaults, listRequests } from '../support/memory-server';
import { file, SCOPE } from '../support/records';
import { database, listChatMessages } from '../support/server-database';

let app;
beforeEach(async () => {
  app = await launchSignedIn();
  mockFileTransfers();
});
afterEach(() => app.wipeCache(SCOPE));

const downloadFile = () => app.downloadOnce(SCOPE, { routeName: 'getFileContent', id: file.id });

test('a file that was opened before is not downloaded again', async () => {
  const uri = await settlePromise(downloadFile());
  expect(await settlePromise(downloadFile())).toBe(uri);
  expect(listRequests('getFileContent')).toHaveLength(1);
});

test('a download that gets 401 is repeated with a refreshed token', async () => {
  database.accessTokens = [];
  expect(await settlePromise(downloadFile())).toMatch(/^file:/);
});

test.each(['permission_denied', 'not_found'])('a download reports %s as such', async (code) => {
  injectFaults('getFileContent', code);
  expect(await settlePromise(downloadFile())).toMatchObject({ code });
});

test('a download that finishes after sign-out leaves no file', async () => {
  const download = downloadFile();
  await jest.advanceTimersByTimeAsync(0);
  await app.endSession();
  await settlePromise(download);
  expect(await app.listLocalFiles('cache')).toEqual([]);
});

test.each([
  ['the server', 'file_too_large', 'file_too_large'],
  ['a proxy', { status: 413, body: '<h1>Request Entity Too Large</h1>' }, 'payload_too_large'],
])(
  'a 413 from %s refuses an attachment and blocks no later message',
  async (_sender, fault, expectedCode) => {
    const attachment = { id: 'fil_000000000001', name: 'scan.pdf', sizeBytes: 4 };
    const source = new File(Paths.cache, attachment.name);
    source.write('%PDF');
    await app.saveLocalFile('outbox', attachment.id, source.uri);
    injectFaults('uploadFile', fault);
    app.openSocket(SCOPE);

    await enqueueMessage(app, 'With a file', [attachment]);
    await enqueueMessage(app, 'Later');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listChatMessages()).toMatchObject([{ text: 'Later' }]);
    expect(app.useOutbox.getState().items).toMatchObject([{ errorCode: expectedCode }]);
  },
);
