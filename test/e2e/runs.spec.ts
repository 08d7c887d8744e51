import { callOnRecord } from '../support/requests';
import {
  createDeferredReply,
  formatChunk,
  replyWithStatus,
  replyWithText,
  startEventStream,
} from '../support/scripted-model';
import { expect, test } from './support/fixtures';
import { disconnectApp } from './support/network';

// Another origin on loopback, so that a regression sends nothing off this machine.
const getOutsideUrl = (model, path) => new URL(path, model.url).href;

test.beforeEach(({ app, mira, agentChat }) => app.openAs(mira, `/chats/${agentChat.id}`));

test('a run is shown as queued, working, writing and done', async ({
  app,
  model,
  portal,
  jonas,
}) => {
  const [blockingRun, ownRun] = [createDeferredReply(), createDeferredReply()];
  model.setReplies(blockingRun.reply, ownRun.reply);
  const otherChat = await callOnRecord(jonas, 'openAgentChat', portal.analyst, { projectId: null });
  await jonas.sendMessage(otherChat.id, 'Write a report');
  await blockingRun.waitForRequest();

  await app.sendMessage('How are we doing?');
  await app.expectText('Queued…');
  await blockingRun.sendReply(replyWithText('Done.'));
  await app.expectText('Reading project notes…');
  await ownRun.sendReply((response) => {
    startEventStream(response);
    response.write(formatChunk({ content: 'The launch' }));
  });
  await app.expectText('Writing…');
  await app.expectText('The launch');
  await ownRun.sendReply((response) =>
    response.end(formatChunk({ content: ' is on track.' }, 'stop')),
  );
  await app.expectNoText('Writing…');
  await app.expectText('The launch is on track.');
});

test('Stop cancels the run and closes the model connection', async ({ app, model }) => {
  const deferred = createDeferredReply();
  model.setReplies(deferred.reply);
  await app.sendMessage('Write a report');
  await deferred.waitForRequest();
  await app.pressButton('Stop');
  await app.expectText('Stopped');
  await expect.poll(deferred.isConnectionClosed).toBe(true);
});

test('Retry finishes a failed run', async ({ app, model }) => {
  model.setReplies(replyWithStatus(401));
  await app.pressButton('Plan my day');
  await app.expectText(/^The model refused this server’s key/);
  await app.pressButton('Retry');
  await app.expectText('Result · Planner');
  await expect(app.getButton('Retry')).toBeHidden();
});

test('an answer shows the description of a remote image and does not load it', async ({
  app,
  page,
  model,
}) => {
  model.setReplies(replyWithText(`![Sales chart](${getOutsideUrl(model, '/chart.png')})`));
  await app.sendMessage('Show the sales');
  await app.expectText('Result · Planner');
  await expect(app.getText('Sales chart')).toHaveCount(1);
  await expect(page.locator('img')).toHaveCount(0);
});

test('an outside link shows its address before it opens', async ({ app, page, context, model }) => {
  const url = getOutsideUrl(model, '/prices');
  model.setReplies(replyWithText(`See [the price list](${url}).`));
  await app.sendMessage('Where are the prices?');
  await app.expectText('Result · Planner');
  await expect(app.getButton('Stop')).toBeHidden();
  await app.getControl('link', 'the price list').click();
  await expect(page.getByRole('dialog')).toContainText(url);
  await app.pressDialogButton('Cancel');
  expect(context.pages()).toHaveLength(1);
});

test('offline, a request to an agent stays in the composer', async ({ app, monitor }) => {
  monitor.allowNetworkErrors();
  await app.getField('Message Planner').fill('Write a report');
  await disconnectApp(app);
  await app.pressButton('Send');
  await app.expectText('Agents need a connection. Your text is kept.');
  await expect(app.getComposer()).toHaveValue('Write a report');
});
