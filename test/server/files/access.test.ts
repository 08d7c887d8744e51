import { buildStripedPng } from '@deskfolk/dev/server/seed/sample-files';
import { LIMITS } from '@deskfolk/contract';
import { describe, expect } from 'vitest';
import { countStoredFiles, uploadBinaryFile, uploadFile } from '../../support/files';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  getOutcome,
  listItems,
  listValues,
  updateMember,
} from '../../support/requests';
import { waitUntil } from '../../support/wait';

const getFileOutcome = (user, file) => getOutcome(callOnRecord(user, 'getFile', file));

test('search matches words of the name and of the contents', async ({ admin }) => {
  await uploadFile(admin, 'Año fiscal.txt', 'Presupuesto/budget: Zürich,東京都の予算');
  await uploadBinaryFile(admin);
  for (const search of ['ANO', 'budg', 'zurich', '予算', 'fiscal presupuesto']) {
    expect(await listValues(admin, 'listFiles', 'name', { search })).toEqual(['Año fiscal.txt']);
  }
  expect(await listItems(admin, 'listFiles', { search: 'fiscal missing' })).toEqual([]);
});

test('only its uploader or an admin changes a portal file', async ({ admin, mira, jonas }) => {
  const file = await uploadBinaryFile(mira);
  const renameAs = (user) => getOutcome(callOnRecord(user, 'renameFile', file, { name: 'b.bin' }));
  expect(await Promise.all([mira, admin, jonas].map(renameAs))).toEqual([
    'ok',
    'ok',
    'permission_denied',
  ]);
});

describe('a project file', () => {
  test('can be renamed by any member', async ({ mira, jonas, project }) => {
    const file = await uploadBinaryFile(mira, { projectId: project.id });
    await callOnRecord(jonas, 'renameFile', file, { name: 'b.bin' });
    expect(await listValues(mira, 'listFiles', 'name', { projectId: project.id })).toEqual([
      'b.bin',
    ]);
  });

  test('is read-only once the project is archived', async ({ mira, project }) => {
    const file = await uploadBinaryFile(mira, { projectId: project.id });
    await callOnRecord(mira, 'updateProject', project, { status: 'archived' });
    expect(await getOutcome(callOnRecord(mira, 'deleteFile', file))).toBe('project_archived');
  });

  test('is hidden while Projects is off', async ({ portal, admin, mira, project }) => {
    const file = await uploadBinaryFile(mira, { projectId: project.id });
    await callOnRecord(admin, 'updatePortal', portal, { enabledSections: ['files'] });
    expect(await getFileOutcome(mira, file)).toBe('not_found');
  });
});

describe('an attachment', () => {
  async function sendAttachment(user, chat) {
    const file = await uploadBinaryFile(user, { chatId: chat.id });
    return { file, message: await user.sendMessage(chat.id, '', { attachmentIds: [file.id] }) };
  }

  test("is visible to the chat's members only", async ({ admin, mira, jonas, chat }) => {
    const { file } = await sendAttachment(mira, chat);
    expect(await getFileOutcome(jonas, file)).toBe('ok');
    expect(await getFileOutcome(admin, file)).toBe('not_found');
  });

  test('is hidden from them until it is sent', async ({ mira, jonas, chat }) => {
    expect(await getFileOutcome(jonas, await uploadBinaryFile(mira, { chatId: chat.id }))).toBe(
      'not_found',
    );
  });

  test("must be the sender's own unsent upload to that chat", async ({ mira, jonas, chat }) => {
    const invalidFiles = [
      await uploadBinaryFile(mira),
      await uploadBinaryFile(jonas, { chatId: chat.id }),
      (await sendAttachment(mira, chat)).file,
      { id: 'fil_missing' },
    ];
    for (const { id } of invalidFiles) {
      expect(await getOutcome(mira.sendMessage(chat.id, '', { attachmentIds: [id] }))).toBe(
        'invalid_attachment',
      );
    }
  });

  test('is deleted with its message', async ({ server, portal, mira, chat }) => {
    const { file, message } = await sendAttachment(mira, chat);
    await callOnRecord(mira, 'deleteMessage', message);
    await waitUntil(async () => (await countStoredFiles(server, portal)) === 0);
    expect(await getFileOutcome(mira, file)).toBe('not_found');
  });

  test('is pruned only if it was never sent', async ({ server, mira, chat }) => {
    const unsentFile = await uploadBinaryFile(mira, { chatId: chat.id });
    const { file: sentFile } = await sendAttachment(mira, chat);
    server.advanceClock(LIMITS.unsentAttachmentTtlMs);
    await server.executePeriodicTasks();
    expect(await getFileOutcome(mira, unsentFile)).toBe('not_found');
    expect(await getFileOutcome(mira, sentFile)).toBe('ok');
  });
});

describe('a link', () => {
  async function createLinks(user, fields) {
    return callOnRecord(user, 'createFileLinks', await uploadBinaryFile(user, fields), {
      locale: 'es',
    });
  }
  const fetchLink = (server, path) => fetch(server.getUrl() + path);

  test('needs no header', async ({ server, mira }) => {
    const response = await fetchLink(server, (await createLinks(mira)).downloadUrl);
    expect(await response.text()).toBe('\0\x01\x02');
  });

  test('expires with a page in its language', async ({ server, mira }) => {
    const { viewUrl, previewUrl } = await createLinks(mira);
    server.advanceClock(LIMITS.fileLinkTtlMs);
    expect((await fetchLink(server, viewUrl)).status).toBe(410);
    expect(await (await fetchLink(server, previewUrl)).text()).toContain('Este enlace ha caducado');
  });

  test('ends with its session', async ({ server, mira }) => {
    const { viewUrl } = await createLinks(mira);
    await callOnRecord(mira, 'deleteSession', (await listItems(mira, 'listSessions'))[0]);
    expect((await fetchLink(server, viewUrl)).status).toBe(401);
  });

  test('ends with the permission', async ({ server, admin, mira }) => {
    const { viewUrl } = await createLinks(mira);
    await updateMember(admin, mira, { permissions: [] });
    expect((await fetchLink(server, viewUrl)).status).toBe(403);
  });

  test('ends with the project membership', async ({ server, mira, jonas, project }) => {
    const { viewUrl } = await createLinks(jonas, { projectId: project.id });
    await callOnRecord(mira, 'updateProject', project, { memberIds: [mira.id] });
    expect((await fetchLink(server, viewUrl)).status).toBe(404);
  });
});

describe('a photo', () => {
  async function setPhoto(user, content = buildStripedPng(1, [[0, 0, 0]])) {
    const { avatarFileId } = await user.callRoute('setPhoto', {
      body: { file: new File([content], 'me.png') },
    });
    return { id: avatarFileId };
  }

  test('works for every member with all sections off', async ({ portal, admin, mira, jonas }) => {
    await callOnRecord(admin, 'updatePortal', portal, { enabledSections: [] });
    await setPhoto(mira);
    const [id] = await listValues(jonas, 'listNames', 'avatarFileId', { ids: [mira.id] });
    expect((await callOnRecord(jonas, 'getPhoto', { id })).type).toBe('image/png');
  });

  test('is not listed as a file', async ({ mira }) => {
    await setPhoto(mira);
    expect(await listItems(mira, 'listFiles')).toEqual([]);
  });

  test('must be a raster image', async ({ mira }) => {
    expect(await getOutcome(setPhoto(mira, '<svg/>'))).toBe('not_an_image');
  });

  test('route serves no other file', async ({ mira }) => {
    expect(await getOutcome(callOnRecord(mira, 'getPhoto', await uploadBinaryFile(mira)))).toBe(
      'not_found',
    );
  });

  test('replaces the previous one', async ({ mira }) => {
    const previousPhoto = await setPhoto(mira);
    await setPhoto(mira);
    expect(await getOutcome(callOnRecord(mira, 'getPhoto', previousPhoto))).toBe('not_found');
  });

  test.for(['deletePhoto', 'deleteAccount'])(
    'is erased by %s',
    async (routeName, { server, portal, admin, mira }) => {
      await setPhoto(mira);
      await mira.callRoute(routeName);
      await waitUntil(async () => (await countStoredFiles(server, portal)) === 0);
      expect(await listValues(admin, 'listNames', 'avatarFileId', { ids: [mira.id] })).toEqual([
        null,
      ]);
    },
  );
});
