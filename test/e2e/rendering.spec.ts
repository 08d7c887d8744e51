import { sumBy } from 'es-toolkit';
import { formatChunk, startEventStream } from '../support/scripted-model';
import { expect, test } from './support/fixtures';

const MAX_SIGN_IN_SCRIPT_BYTES = 700_000;

/** Leaves every API request unanswered from now on. */
function holdApiRequests(page) {
  return page.route('**/api/**', () => {});
}

/** React gives an element a new props object whenever the component around it renders. */
async function watchRendering(locator) {
  const readProps = (element) =>
    element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
  const initialProps = await locator.evaluateHandle(readProps);
  expect(await initialProps.evaluate((props) => typeof props)).toBe('object');
  return {
    async hasRendered() {
      const currentProps = await locator.evaluateHandle(readProps);
      return currentProps.evaluate((current, initial) => current !== initial, initialProps);
    },
  };
}

test('sign-in loads less than 700 kB of gzipped script', async ({ app, page }) => {
  const scriptSizes = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'script') scriptSizes.push(request.sizes());
  });
  await page.goto('/');
  await app.pressButton('Continue with email');
  await expect(app.getField('Work email')).toBeVisible();

  const byteCount = sumBy(await Promise.all(scriptSizes), (sizes) => sizes.responseBodySize);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(MAX_SIGN_IN_SCRIPT_BYTES);
});

test('Home draws from the cache before any reply', async ({ app, page, mira, project }) => {
  await mira.callRoute('createTask', {
    body: { projectId: project.id, title: 'Order paper', assigneeId: mira.id },
  });
  await app.openAs(mira);
  await expect.poll(app.readStorage).toContain('Order paper');
  await holdApiRequests(page);
  await page.reload();
  await app.expectText('Order paper');
});

test('an opened chat draws from the cache before any reply', async ({
  app,
  page,
  mira,
  jonas,
  teamChat,
}) => {
  await jonas.sendMessage(teamChat.id, 'Proofs are back');
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await expect.poll(app.readStorage).toContain('listMessages');
  await expect.poll(app.readStorage).toContain('getChat');
  await holdApiRequests(page);
  await page.reload();
  await app.expectText('Proofs are back');
});

test('typing does not render the messages again', async ({ app, mira, agentChat }) => {
  await mira.askAgent(agentChat.id, 'First question');
  await app.openAs(mira, `/chats/${agentChat.id}`);
  await app.expectText(/^Read /);
  await app.page.waitForLoadState('networkidle');
  const message = await watchRendering(app.getText('First question'));
  const composer = await watchRendering(app.getComposer());

  await app.getComposer().pressSequentially('Hello');
  expect(await composer.hasRendered()).toBe(true);
  expect(await message.hasRendered()).toBe(false);
});

test('streaming does not render the earlier answers again', async ({
  app,
  model,
  mira,
  agentChat,
}) => {
  await mira.askAgent(agentChat.id, 'First question');
  let stream;
  model.setReplies((response) => {
    stream = response;
    startEventStream(stream);
    stream.write(formatChunk({ content: 'One' }));
  });
  await app.openAs(mira, `/chats/${agentChat.id}`);
  await app.sendMessage('Count');
  await app.expectText('One');
  const earlierAnswer = await watchRendering(app.getText('Done.'));

  stream.write(formatChunk({ content: ' two' }));
  await app.expectText('One two');
  expect(await earlierAnswer.hasRendered()).toBe(false);
  stream.end(formatChunk({}, 'stop'));
});
