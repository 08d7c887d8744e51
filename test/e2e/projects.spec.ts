import { createTask, listItems } from '../support/requests';
import { expect, test } from './support/fixtures';
import { selectMenuItem } from './support/flows';

test.beforeEach(({ app, mira, project }) => app.openAs(mira, `/projects/${project.id}`));

test('an archived project is read-only until it is restored', async ({ app }) => {
  await selectMenuItem(app, 'Archive');
  await app.confirmDialog('Archive Launch?', 'Archive');
  await app.expectText('Archived');
  await expect(app.getButton('New task')).toBeHidden();
  await selectMenuItem(app, 'Restore');
  await expect(app.getButton('New task')).toBeVisible();
});

test('members are added and removed', async ({ app, admin, jonas }) => {
  await app.selectTab('Members');
  await app.pressButton('Add people');
  await app.getControl('checkbox', 'Ada Admin').click();
  await app.pressButton('Done');
  await expect(app.getButton('Remove Ada Admin')).toBeVisible();
  await app.pressButton('Remove Jonas Weber');
  await app.pressDialogButton('Remove');

  await app.expectNoText('Jonas Weber');
  await expect.poll(() => listItems(jonas, 'listProjects')).toEqual([]);
  expect(await listItems(admin, 'listProjects')).toMatchObject([{ isMember: true }]);
});

test('context notes are shown as Markdown', async ({ app }) => {
  await app.selectTab('Notes');
  await app.pressButton('Edit notes');
  await app.fillField('Context notes', 'The budget is **fixed**.');
  await app.pressButton('Save');
  await app.expectText('The budget is fixed.');
});

test('a task is saved with every field', async ({ app, page, mira, jonas }) => {
  await app.pressButton('New task');
  await app.fillField('Task title', 'Print brochures');
  await app.pressButton('Assignee: Mira Okafor');
  await app.getControl('checkbox', 'Jonas Weber').click();
  await app.pressButton('Due: Add a date');
  await page.getByLabel('Due', { exact: true }).fill('2020-03-05');
  await app.getControl('combobox', 'Status').selectOption('In progress');
  await app.getControl('combobox', 'Priority').selectOption('High');
  await app.fillField('Description', '500 copies');
  await app.pressButton('Save');

  await expect(app.getRow('Print brochures')).toContainText('Overdue · 5 Mar 2020');
  expect(await listItems(mira, 'listTasks')).toMatchObject([
    {
      assigneeId: jonas.id,
      dueDate: '2020-03-05',
      status: 'in_progress',
      priority: 'high',
      description: '500 copies',
    },
  ]);
});

test('a task without a title shows the error and is not saved', async ({ app, mira }) => {
  await app.pressButton('New task');
  await app.pressButton('Save');
  await app.expectText('This is required.');
  expect(await listItems(mira, 'listTasks')).toEqual([]);
});

test('a task is deleted after a confirmation', async ({ app, jonas, project }) => {
  await createTask(jonas, project);
  await app.pressRow('Print');
  await app.pressButton('Delete task');
  await app.pressDialogButton('Delete');
  await app.expectText(/^No tasks yet/);
  await expect.poll(() => listItems(jonas, 'listTasks')).toEqual([]);
});

test('a decision is recorded in its project', async ({ app }) => {
  await app.selectTab('Decisions');
  await app.pressButton('New decision');
  await app.fillField('Statement', 'Ship to Europe first');
  await app.getControl('combobox', 'Status').selectOption('Accepted');
  await app.pressButton('Save');
  await expect(app.getRow('Ship to Europe first')).toContainText('Accepted');
});

test.describe('an editor with changes', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('New task');
    await app.fillField('Task title', 'Half a title');
  });

  test('asks before Back discards them', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressDialogButton('Keep editing');
    await expect(app.getField('Task title')).toHaveValue('Half a title');
    await app.pressButton('Back');
    await app.pressDialogButton('Discard');
    await app.expectText(/^No tasks yet/);
  });

  test('asks before the browser’s back button discards them', async ({ app, page }) => {
    // `page.goBack` would wait for the navigation that the app cancels.
    const devTools = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
    await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    await app.pressDialogButton('Keep editing');
    await expect(app.getField('Task title')).toHaveValue('Half a title');
  });

  test('asks before the browser tab closes', async ({ page }) => {
    const dialog = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await dialog).type()).toBe('beforeunload');
    await (await dialog).dismiss();
  });
});
