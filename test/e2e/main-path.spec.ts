import { replyWithCalls, replyWithText } from '../support/scripted-model';
import { expect, test } from './support/fixtures';
import { createProject, signInWithEmail } from './support/flows';

const ANSWER = 'The task is in the project.';

test('a user goes from a mailed code to a saved result that survives a restart', async ({
  app,
  page,
  server,
  model,
  monitor,
  mira,
}) => {
  model.setReplies(
    replyWithCalls(['create_task', { title: 'Print brochures' }]),
    replyWithText(ANSWER),
  );

  await test.step('sign in and create a project', async () => {
    await page.goto('/');
    await app.pressButton('Continue with email');
    await signInWithEmail(app, server, mira.email);
    await app.pressRow('Acme');
    await app.selectTab('Projects');
    await createProject(app, 'Launch');
  });

  await test.step('ask for a task and approve it', async () => {
    await app.pressButton('Ask an agent');
    await app.pressRow('Planner');
    await app.sendMessage('Add a task for the brochures');
    await app.pressButton('Approve');
    await app.expectText('1 change made');
  });

  await test.step('save the answer', async () => {
    await app.pressButton('Save to project');
    await app.expectText('Who will see it: Mira Okafor');
    await app.pressDialogButton('Save');
    await expect(page.getByRole('alert')).toContainText('Saved to Launch');
  });

  await test.step('restart the server, and the app without its cache', async () => {
    monitor.allowNetworkErrors();
    await server.restart();
    await page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith('cache:')) localStorage.removeItem(key);
      }
    });
    await page.goto('/projects');
  });

  await app.pressRow('Launch');
  await expect(app.getRow('Print brochures')).toBeVisible();
  await app.selectTab('Results');
  await expect(app.getRow(ANSWER)).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Chats');
  await app.pressRow('Planner · Launch');
  await app.expectText('1 change made');
  await app.expectText(ANSWER);
});
