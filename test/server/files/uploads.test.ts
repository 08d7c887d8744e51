import { buildPdf, buildStripedPng } from '@deskfolk/dev/server/seed/sample-files';
import { buildHeaders, LIMITS } from '@deskfolk/contract';
import { writeIncomingFile } from '@deskfolk/server/modules/files/storage';
import { noop } from 'es-toolkit';
import { request as sendRequest } from 'node:http';
import { Readable } from 'node:stream';
import { expect } from 'vitest';
import { countStoredFiles, uploadBinaryFile, uploadFile } from '../../support/files';
import { test } from '../../support/fixtures';
import { callOnRecord, getOutcome, listItems, runConcurrently } from '../../support/requests';
import { waitUntil } from '../../support/wait';

const FILE_PART_START =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\nbytes';

async function buildUploadOptions(user, contentType = 'multipart/form-data; boundary=x') {
  const headers = buildHeaders({
    accessToken: await user.getAccessToken(),
    portalId: user.portalId,
  });
  return { method: 'POST', headers: { ...headers, 'Content-Type': contentType } };
}

/** Resolves once the server is writing an upload that the client never finishes. */
async function startStalledUpload(server, portal) {
  const request = sendRequest(
    `${server.getUrl()}/api/files`,
    await buildUploadOptions(portal.admin),
  );
  request.on('error', noop).write(FILE_PART_START);
  await waitUntil(() => countStoredFiles(server, portal));
  return request;
}

test('a download has the uploaded bytes and name', async ({ admin }) => {
  const name = 'Отчёт 報告 تقرير.bin';
  const file = await uploadFile(admin, name, Buffer.from([0, 255, 7]));
  const response = await admin.fetchRoute('getFileContent', { params: { id: file.id } });

  expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from([0, 255, 7]));
  expect(response.headers.get('content-disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent(name)}`,
  );
});

test('fields apply before and after the file part', async ({ mira, project }) => {
  const body = { name: '../Plan.bin', file: new File(['\0'], 'a.bin'), projectId: project.id };
  expect(await mira.callRoute('uploadFile', { body })).toMatchObject({
    name: '.._Plan.bin',
    projectId: project.id,
  });
});

test('concurrent resends with one id store one file', async ({ server, portal, admin }) => {
  await runConcurrently(() => uploadBinaryFile(admin, { id: 'fil_0123456789ab' }), 5);
  expect(await listItems(admin, 'listFiles')).toMatchObject([{ id: 'fil_0123456789ab' }]);
  expect(await countStoredFiles(server, portal)).toBe(1);
});

test('a resend with one Idempotency-Key stores one file', async ({ server, portal, admin }) => {
  const sendUpload = () =>
    admin.callRoute(
      'uploadFile',
      { body: { file: new File(['\0'], 'a.bin') } },
      { idempotencyKey: 'key' },
    );
  expect(await sendUpload()).toEqual(await sendUpload());
  expect(await countStoredFiles(server, portal)).toBe(1);
});

test("the id of a colleague's file is refused", async ({ admin, mira }) => {
  const { id } = await uploadBinaryFile(admin);
  expect(await getOutcome(uploadBinaryFile(mira, { id }))).toBe('id_taken');
});

test.for([
  [LIMITS.uploadBytes, 'ok', 1],
  [LIMITS.uploadBytes + 1, 'file_too_large', 0],
  [LIMITS.uploadBytes * 1.2, 'file_too_large', 0],
])(
  'an upload of %i bytes ends as %s',
  async ([sizeBytes, expectedOutcome, expectedCount], { server, portal, admin }) => {
    expect(await getOutcome(uploadFile(admin, 'a.bin', Buffer.alloc(sizeBytes)))).toBe(
      expectedOutcome,
    );
    expect(await countStoredFiles(server, portal)).toBe(expectedCount);
  },
);

test('an upload to a hidden project leaves no bytes', async ({
  server,
  portal,
  admin,
  project,
}) => {
  expect(await getOutcome(uploadBinaryFile(admin, { projectId: project.id }))).toBe('not_found');
  expect(await countStoredFiles(server, portal)).toBe(0);
});

test('an aborted upload leaves no bytes', async ({ server, portal }) => {
  (await startStalledUpload(server, portal)).destroy();
  expect(await waitUntil(async () => (await countStoredFiles(server, portal)) === 0)).toBe(true);
});

test('an upload in progress holds no transaction', async ({ server, portal }) => {
  const request = await startStalledUpload(server, portal);
  const transactions = await server.queryRows(
    `select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
  );
  request.destroy();
  await waitUntil(async () => (await countStoredFiles(server, portal)) === 0);
  expect(transactions).toEqual([]);
});

test.for([
  ['JSON', 'application/json', '{}'],
  ['a form without a file', undefined, '--x--'],
  ['a truncated form', undefined, FILE_PART_START],
  ['two files', undefined, `${FILE_PART_START}\r\n${FILE_PART_START}\r\n--x--`],
  ['another field name', undefined, `${FILE_PART_START.replace('"file"', '"other"')}\r\n--x--`],
])(
  '%s is invalid input and leaves no bytes',
  async ([, contentType, body], { server, portal, admin }) => {
    const response = await fetch(`${server.getUrl()}/api/files`, {
      ...(await buildUploadOptions(admin, contentType)),
      body,
    });
    expect(await response.json()).toMatchObject({ code: 'invalid_input' });
    expect(await countStoredFiles(server, portal)).toBe(0);
  },
);

test('ENOSPC during a write is storage_full and leaves no bytes', async ({ server, portal }) => {
  async function* generateChunks() {
    yield 'bytes';
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
  const writing = writeIncomingFile(server.getApp(), 'a.bin', Readable.from(generateChunks()));
  expect(await getOutcome(writing)).toBe('storage_full');
  expect(await countStoredFiles(server, portal)).toBe(0);
});

test.for([
  ['scan.txt', 'application/pdf', 'inline', buildPdf(['Text'])],
  ['photo.dat', 'image/png', 'inline', buildStripedPng(1, [[0, 0, 0]])],
  ['page.pdf', 'text/plain', 'attachment', '<html><script>alert(1)</script></html>'],
  [
    'logo.svg',
    'application/octet-stream',
    'attachment',
    '<?xml version="1.0"?><svg onload="alert(1)"/>',
  ],
  ['cars.csv', 'text/csv', 'attachment', 'BMW,3\nAudi,4'],
])(
  '%s is served as %s, %s',
  async ([name, expectedType, expectedDisposition, content], { admin }) => {
    const { id } = await uploadFile(admin, name, content);
    const { headers } = await admin.fetchRoute('getFileContent', { params: { id } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': expectedType,
      'content-disposition': expect.stringMatching(`^${expectedDisposition};`),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('deleting a file deletes its bytes', async ({ server, portal, admin }) => {
  await callOnRecord(admin, 'deleteFile', await uploadBinaryFile(admin));
  expect(await waitUntil(async () => (await countStoredFiles(server, portal)) === 0)).toBe(true);
});
