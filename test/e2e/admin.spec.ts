import { listItems, listValues, requestAccess } from '../support/requests';
import { createTestUser } from '../support/test-portal';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app, admin }) => app.openAs(admin, '/admin'));

test('several requests are approved at once', async ({ app, server, portal, admin, outsider }) => {
  await requestAccess(outsider, portal, 'I start on Monday');
  await requestAccess(await createTestUser(server, { displayName: 'Lena Fischer' }), portal);
  await app.pressRow('Access requests');
  await app.expectText('I start on Monday');
  await app.pressButton('Select all');
  await app.pressButton('Approve 2');
  await app.expectText(/^No requests are waiting/);
  expect(await listValues(admin, 'listMembers', 'displayName')).toEqual([
    'Ada Admin',
    'Lena Fischer',
    'Olga Petrova',
  ]);
});

test('a change of permissions is saved and logged', async ({ app, mira }) => {
  await app.pressRow('Members');
  await app.pressRow(mira.email);
  await app.getControl('radiogroup', 'Files').getByRole('radio', { name: 'Read' }).click();
  await app.pressButton('Save');
  await expect(app.getField('Search people')).toBeVisible();
  await app.pressButton('Back');
  await app.pressRow('Activity');
  await app.expectText('Member changed · Mira Okafor');
  await app.expectText('May no longer: change files');
});

test('a member is suspended and restored', async ({ app, mira }) => {
  await app.pressRow('Members');
  await app.pressRow(mira.email);
  await app.pressButton('Suspend');
  await app.pressDialogButton('Suspend');
  await expect
    .poll(() => listValues(mira, 'listPortals', 'membershipStatus'))
    .toEqual(['suspended']);
  await app.pressButton('Restore access');
  await expect.poll(() => listValues(mira, 'listPortals', 'membershipStatus')).toEqual(['active']);
});

test('the last admin cannot be demoted', async ({ app, monitor, admin }) => {
  monitor.allowErrorStatus(409);
  await app.pressRow('Members');
  await app.pressRow(admin.email);
  await app.getControl('radio', 'Member').click();
  await app.pressButton('Save');
  await app.expectText(/^A portal needs an admin/);
});

test('a new agent gets only the chosen scopes', async ({ app, admin }) => {
  await app.pressRow('Agents');
  await app.pressButton('New agent');
  await app.fillField('Name', 'Scheduler');
  await app.getControl('radiogroup', 'Calendar').getByRole('radio', { name: 'Write' }).click();
  await app.pressButton('Save');
  await expect(app.getRow('Scheduler')).toBeVisible();
  const agent = (await listItems(admin, 'listAgents')).find(({ name }) => name === 'Scheduler');
  expect(agent.scopes).toEqual(['calendar.read', 'calendar.write']);
});

test('a department is created inside another', async ({ app, admin }) => {
  await admin.callRoute('createDepartment', { body: { name: 'Sales' } });
  await app.pressRow('Departments');
  await app.pressButton('New department');
  await app.fillField('Department name', 'Retail');
  await app.getControl('combobox', 'Part of').selectOption('Sales');
  await app.pressButton('Save');
  await expect(app.getRow('Retail')).toContainText('Sales');
});

test('a renamed portal shows its name on Home', async ({ app }) => {
  await app.pressRow('Name and code');
  await app.fillField('Portal name', 'Acme Group');
  await app.pressButton('Save');
  await expect(app.getRow('Sections')).toBeVisible();
  await app.pressButton('Back');
  await app.expectText('Acme Group');
});
