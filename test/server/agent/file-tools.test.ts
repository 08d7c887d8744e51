import { splitIntoPages } from '@deskfolk/server/agent/prompt/tokens';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { buildDocx, countStoredFiles, uploadBinaryFile, uploadFile } from '../../support/files';
import { callOnRecord, listItems } from '../../support/requests';
import { replyWithCalls } from '../../support/scripted-model';

const test = createAgentTest();

test('a file that an agent finds and reads is the source of its answer', async ({
  fixture,
  mira,
}) => {
  const { id } = await uploadFile(mira, 'Policy.txt', 'The hotel limit is 140.');
  expect(await fixture.callTool('search_files', { search: 'hotel' })).toMatchObject({
    items: [{ id }],
  });
  expect(await fixture.callTool('read_file', { id })).toMatchObject({
    text: 'The hotel limit is 140.',
    pageCount: 1,
  });
  const [answer] = await fixture.listAgentMessages();
  expect(answer.card.sources).toContainEqual({ type: 'file', id, title: 'Policy.txt' });
});

test('the last page of a long file reaches the model', async ({ fixture, mira }) => {
  const { id } = await uploadFile(mira, 'Long.txt', `${'予算の行\n'.repeat(20_000)}The end`);
  const { pageCount } = await fixture.callTool('read_file', { id });
  expect((await fixture.callTool('read_file', { id, page: pageCount })).text).toMatch(/The end$/);
});

test('pages fit their budget and lose no character', () => {
  const property = fc.property(fc.string({ unit: 'binary', size: 'large' }), (text) => {
    const pages = splitIntoPages(text, 100);
    expect(pages.join('')).toBe(text);
    expect(pages.filter((page) => !page.isWellFormed() || Buffer.byteLength(page) > 100)).toEqual(
      [],
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a document that exceeds the parser limits is reported as too large', async ({
  fixture,
  mira,
}) => {
  const { id } = await uploadFile(mira, 'Huge.docx', buildDocx('a', 600_000));
  expect((await fixture.callTool('read_file', { id })).error).toContain('too large');
});

test('a file that one member of the chat cannot see is not read', async ({ fixture, mira }) => {
  const { id } = await uploadBinaryFile(mira, {
    projectId: (await fixture.createPrivateProject()).id,
  });
  const teamChat = await fixture.createTeamChat();
  expect(await fixture.callTool('read_file', { id }, teamChat.id)).toEqual({
    error: `File ${id} was not found.`,
  });
});

describe('an agent with only files.read', () => {
  test('is told of an attachment and reads it', async ({ fixture, model, mira, chat }) => {
    await fixture.updatePlanner({ scopes: ['files.read'] });
    const { id } = await uploadFile(mira, 'Notes.txt', 'Ship in May', { chatId: chat.id });
    model.setReplies(replyWithCalls(['read_file', { id }]));
    const run = await mira.askAgent(chat.id, 'Summarise', { attachmentIds: [id] });
    expect(run.prompt).toContain(`Attached files: [{"id":"${id}","name":"Notes.txt"}]`);
    expect(model.getToolResults()).toMatchObject([{ text: 'Ship in May' }]);
  });

  test("cannot read another chat's attachment", async ({ fixture, mira }) => {
    await fixture.updatePlanner({ scopes: ['files.read'] });
    const teamChat = await fixture.createTeamChat();
    const { id } = await uploadBinaryFile(mira, { chatId: teamChat.id });
    await mira.sendMessage(teamChat.id, '', { attachmentIds: [id] });
    expect(await fixture.callTool('read_file', { id })).toEqual({
      error: `File ${id} was not found.`,
    });
  });
});

describe('create_document', () => {
  async function proposeDocument(fixture) {
    await fixture.updatePlanner({ scopes: ['files.write'] });
    return fixture.runCalls(['create_document', { name: 'Plan', text: '# Año nuevo' }]);
  }

  test('previews the document and stores nothing', async ({
    fixture,
    server,
    portal,
    mira,
    project,
  }) => {
    const { actions } = await proposeDocument(fixture);
    expect(actions[0].preview).toMatchObject({
      targetType: 'file',
      after: { name: 'Plan.md', projectId: project.id, text: '# Año nuevo' },
      names: { [project.id]: 'Launch' },
    });
    expect(await listItems(mira, 'listFiles')).toEqual([]);
    expect(await countStoredFiles(server, portal)).toBe(0);
  });

  test('gives the project a searchable file on approval', async ({ fixture, mira, jonas }) => {
    await mira.decideRun(await proposeDocument(fixture), 'approve');
    const [file] = await listItems(jonas, 'listFiles', { search: 'nuevo' });
    expect(await (await callOnRecord(jonas, 'getFileContent', file)).text()).toBe('# Año nuevo');
  });

  test('is undone by deleting the file', async ({ fixture, mira }) => {
    const run = await mira.decideRun(await proposeDocument(fixture), 'approve');
    await callOnRecord(mira, 'undoAction', run.actions[0]);
    expect(await listItems(mira, 'listFiles')).toEqual([]);
  });
});
