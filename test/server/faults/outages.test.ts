import { createSmtpMailer } from '@deskfolk/server/lib/mailer';
import { expect, onTestFinished, vi } from 'vitest';
import { createAgentFixture } from '../../support/agent-fixture';
import { test } from '../../support/fixtures';
import { startLoopbackServer } from '../../support/loopback-server';
import { callOnRecord, listValues, requestAccess } from '../../support/requests';
import { signInByMail } from '../../support/sign-in';
import { waitUntil } from '../../support/wait';

/** Sends mail to a closed port until the returned function is called. */
async function startMailOutage({ dependencies }) {
  const { port, stop } = await startLoopbackServer();
  stop();
  const { sendMail } = createSmtpMailer({
    ...dependencies.settings,
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  });
  const spy = vi.spyOn(dependencies.mailer, 'sendMail').mockImplementation(sendMail);
  const endOutage = () => spy.mockRestore();
  onTestFinished(endOutage);
  return endOutage;
}

function startModelOutage({ model }) {
  model.setReplies(...Array(20).fill((response) => response.destroy()));
}

test('a sign-in code is delivered once mail is back', async ({ server }) => {
  const endOutage = await startMailOutage(server);
  const signIn = signInByMail(server, 'mira@acme.example');
  await waitUntil(() => server.logLines.some((line) => line.includes('ECONNREFUSED')));
  endOutage();

  expect(await signIn).toHaveProperty('access_token');
  expect(server.mails).toMatchObject([{ to: 'mira@acme.example' }]);
});

test('a write that sends mail succeeds while mail is down', async ({
  server,
  portal,
  outsider,
}) => {
  await startMailOutage(server);
  const request = await requestAccess(outsider, portal);
  await callOnRecord(portal.admin, 'decideAccessRequest', request, { status: 'approved' });

  expect(await listValues(outsider, 'listPortals', 'id')).toEqual([portal.id]);
  expect(await outsider.callRoute('getReadiness')).toEqual({ isReady: true });
});

test('only runs fail while the model is down', async ({ server }) => {
  const { mira, chat, createTask, createTeamChat } = await createAgentFixture(server);
  startModelOutage(server);

  expect(await mira.askAgent(chat.id, 'Plan')).toMatchObject({ errorCode: 'model_unavailable' });
  expect(await mira.sendMessage((await createTeamChat()).id, 'Hello')).toMatchObject({ seq: 1 });
  expect(await createTask()).toMatchObject({ title: 'Print' });
  expect(await signInByMail(server)).toHaveProperty('access_token');
  expect(await mira.callRoute('getReadiness')).toEqual({ isReady: true });
});
