import { sectionSchema } from '@deskfolk/contract';
import { without } from 'es-toolkit';
import { callOnRecord, listItems, requestAccess, updateMember } from '../support/requests';
import { createTestPortal } from '../support/test-portal';
import { expect, test } from './support/fixtures';

test('a suspended member leaves the portal at once, and its cache is wiped', async ({
  app,
  monitor,
  admin,
  mira,
  project,
}) => {
  monitor.allowErrorStatus(403);
  await app.openAs(mira, `/projects/${project.id}`);
  await expect.poll(app.readStorage).toContain('Launch');
  await updateMember(admin, mira, { status: 'suspended' });

  await app.expectText('Your portals');
  await app.expectText('Suspended');
  await expect.poll(app.readStorage).not.toContain('Launch');
});

test('a disabled section loses its open screen, tab and deep link', async ({
  app,
  page,
  monitor,
  portal,
  admin,
  mira,
  project,
}) => {
  monitor.allowErrorStatus(403);
  await app.openAs(mira, `/projects/${project.id}`);
  await app.expectText(/^No tasks yet/);
  await callOnRecord(admin, 'updatePortal', portal, {
    enabledSections: without(sectionSchema.options, 'projects'),
  });

  const remainingTabs = [/Home/, /Chats/, /Calendar/, /More/];
  await expect(page.getByRole('tab')).toHaveText(remainingTabs);
  await page.goto('/projects');
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Home/);
});

test('a member’s deep link to Admin opens Home', async ({ app, page, mira }) => {
  await app.openAs(mira, '/admin/members');
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Home/);
});

test('a slow response from one portal is never shown in another', async ({
  app,
  page,
  server,
  portal,
  mira,
  project,
}) => {
  const otherPortal = await createTestPortal(server, 'Harbour');
  const request = await requestAccess(mira, otherPortal);
  await otherPortal.admin.callRoute('decideAccessRequests', {
    body: { ids: [request.id], status: 'approved' },
  });
  await mira.callRoute(
    'createProject',
    { body: { name: 'Dredging' } },
    { portalId: otherPortal.id },
  );
  const heldRoutes = [];
  await page.route('**/api/projects?*', (route) =>
    route.request().headers()['x-portal-id'] === portal.id
      ? heldRoutes.push(route)
      : route.continue(),
  );

  await app.openAs(mira, '/projects');
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await app.selectTab('Home');
  await app.pressButton('Acme, Switch portal');
  await app.pressRow('Harbour');
  await expect(app.getButton('Harbour, Switch portal')).toBeVisible();
  await app.selectTab('Projects');
  await app.expectText('Dredging');

  for (const route of heldRoutes) await route.fulfill({ response: await route.fetch() });
  await app.getControl('radio', 'Archived').click();
  await app.expectText('No archived projects.');
  await app.getControl('radio', 'Active').click();
  await app.expectText('Dredging');
  await app.expectNoText(project.name);
});

test('a pending request can be withdrawn', async ({ app, portal, admin, outsider }) => {
  await requestAccess(outsider, portal);
  await app.openAs(outsider);
  await app.pressButton('Withdraw');
  await app.expectText(/^You are not in a portal yet/);
  expect(await listItems(admin, 'listAccessRequests', { status: 'pending' })).toEqual([]);
});
