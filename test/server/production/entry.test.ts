import { SERVER_DIRECTORY } from '@deskfolk/server/lib/paths';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestDatabase } from '../../support/database';
import { buildDocx, uploadFile } from '../../support/files';
import {
  callOnRecord,
  listItems,
  listValues,
  waitForDisconnect,
  waitForInvalidation,
} from '../../support/requests';
import { replyWithCalls, replyWithText, startScriptedModel } from '../../support/scripted-model';
import { startServerProcess } from '../../support/server-process';
import { callServer, getAccount, signInByMail } from '../../support/sign-in';
import { startSmtpListener } from '../../support/smtp-listener';
import { connectSocket, createUserClient } from '../../support/user-client';

const ADMIN_EMAIL = 'ada@acme.example';
const ENTRY_TIMEOUT_MS = 30_000;
const executeFile = promisify(execFile);

let database, model, smtpListener, environment, serverProcess, server;

/** Runs a built entry point to its end, in a directory that has no `.env` file. */
async function runEntry(commandLine, entryEnvironment = environment) {
  const options = {
    cwd: `${SERVER_DIRECTORY}/dist`,
    env: entryEnvironment,
    timeout: ENTRY_TIMEOUT_MS,
  };
  const {
    code = 0,
    stdout,
    stderr,
  } = await executeFile(process.execPath, commandLine.split(' '), options).catch((error) => error);
  return { exitCode: code, output: `${stdout}${stderr}`.trim() };
}

const startBuiltServer = () =>
  startServerProcess(environment, { entryPath: 'server/dist/index.js' });

async function signInUser(email) {
  const { access_token } = await signInByMail(server, email);
  const { items } = await callServer(server, 'listPortals', {}, access_token);
  return createUserClient({
    email,
    portalId: items[0]?.id,
    getServerUrl: server.getUrl,
    getAccessToken: () => access_token,
  });
}

beforeAll(async () => {
  await executeFile('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
  database = await createTestDatabase();
  model = await startScriptedModel();
  smtpListener = await startSmtpListener();
  environment = {
    DATABASE_URL: database.url,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'test-secret-key-with-32-characters',
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'deskfolk@acme.example',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'deskfolk-files-')),
    AI_BASE_URL: model.url,
    AI_MODEL: 'scripted',
  };
  const creation = await runEntry(
    `cli.js create-portal --name Acme --code acme --admin ${ADMIN_EMAIL}`,
  );
  expect(creation.output).toContain('Created Acme with code ACME');
  serverProcess = await startBuiltServer();
  server = { getUrl: () => serverProcess.url, mails: smtpListener.mails };
});

afterAll(async () => {
  await serverProcess?.stop();
  await Promise.all([model.stop(), smtpListener.stop(), database.drop()]);
  await rm(environment.FILES_DIR, { recursive: true });
});

describe('the server', () => {
  test('names every missing setting and exits', async () => {
    const names = ['DATABASE_URL', 'PUBLIC_URL', 'SECRET_KEY', 'SMTP_URL', 'MAIL_FROM'];
    expect(await runEntry('index.js', {})).toEqual({
      exitCode: 1,
      output: names.map((name) => `${name}: is required`).join('\n'),
    });
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    expect(
      await runEntry('index.js', {
        ...environment,
        DATABASE_URL: database.url.replace('deskfolk_test_', 'deskfolk_missing_'),
      }),
    ).toEqual({ exitCode: 1, output: expect.stringMatching(/^DATABASE_URL: cannot connect .*$/) });
  });

  test('names PORT when the port is in use', async () => {
    expect(
      await runEntry('index.js', { ...environment, PORT: new URL(serverProcess.url).port }),
    ).toEqual({ exitCode: 1, output: expect.stringMatching(/^HOST, PORT: cannot listen .*$/) });
  });

  test('takes a user from a mailed code to a saved result', async () => {
    const admin = await signInUser(ADMIN_EMAIL);
    const project = await admin.callRoute('createProject', { body: { name: 'Launch' } });
    const planner = (await listItems(admin, 'listAgents')).find(({ name }) => name === 'Planner');
    const chat = await callOnRecord(admin, 'openAgentChat', planner, { projectId: project.id });
    model.setReplies(
      replyWithCalls(['create_task', { projectId: project.id, title: 'Print brochures' }]),
      replyWithText('I created the task.'),
    );
    const run = await admin.decideRun(await admin.askAgent(chat.id, 'Create a task'), 'approve');

    expect(await listValues(admin, 'listTasks', 'title')).toEqual(['Print brochures']);
    expect(await callOnRecord(admin, 'saveResult', project, { runId: run.id })).toMatchObject({
      text: 'I created the task.',
    });
  });

  test('parses an upload in the bundled parser process', async () => {
    const admin = await signInUser(ADMIN_EMAIL);
    await uploadFile(admin, 'a.docx', buildDocx('Quarterly report'));
    expect(await listValues(admin, 'listFiles', 'name', { search: 'quarterly' })).toEqual([
      'a.docx',
    ]);
  });

  test('exits cleanly on SIGTERM and lets its sockets reconnect', async () => {
    const secondProcess = await startBuiltServer();
    const token = (await signInByMail(server, ADMIN_EMAIL)).access_token;
    const disconnection = waitForDisconnect(await connectSocket(secondProcess.url, { token }));

    expect(await secondProcess.stop('SIGTERM')).toBe(0);
    expect(await disconnection).toBe('transport close');
    expect(secondProcess.output.map((line) => JSON.parse(line).msg)).toEqual([
      'Deskfolk is listening',
    ]);
  });
});

describe('the operator command', () => {
  test.for([
    ['unknown-command', 'Usage: npm run admin'],
    ['create-portal --name Globex --code GLOBEX', '--admin: is required'],
    [
      `create-portal --name Again --code ACME --admin ${ADMIN_EMAIL}`,
      'Another portal has this code.',
    ],
  ])('%s fails with a message', async ([commandLine, expectedMessage]) => {
    expect(await runEntry(`cli.js ${commandLine}`)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedMessage),
    });
  });

  test('make-admin reaches an open app', async () => {
    const mira = await signInUser('mira@acme.example');
    const connection = await mira.connect();
    expect(await runEntry(`cli.js make-admin --code acme --email ${mira.email}`)).toEqual({
      exitCode: 0,
      output: `${mira.email} is now an admin of ACME.`,
    });
    await waitForInvalidation(connection, 'portals');
    expect(await listItems(mira, 'listPortals')).toMatchObject([{ code: 'ACME', role: 'admin' }]);
  });

  test('sign-in-link prints a link that signs the user in', async () => {
    const { output } = await runEntry(`cli.js sign-in-link --email ${ADMIN_EMAIL}`);
    const tokens = await callServer(server, 'redeemQrCode', {
      body: { code: output.split('/link#')[1] },
    });
    expect((await getAccount(server, tokens)).email).toBe(ADMIN_EMAIL);
  });

  test('check passes when the database, mail and model work', async () => {
    model.setReplies(replyWithCalls(['create_task', { title: 'Check' }]));
    expect(await runEntry('cli.js check')).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Database: ok.*\nMail: ok.*\nModel: ok.*$/),
    });
  });

  test('check fails for a model that calls no tool', async () => {
    model.setReplies(replyWithText('I cannot.'));
    expect(await runEntry('cli.js check')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Model: FAILED'),
    });
  });
});
