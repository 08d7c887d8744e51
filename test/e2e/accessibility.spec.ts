import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS } from '@deskfolk/contract';
import { uploadBinaryFile } from '../support/files';
import { callOnRecord, createTask, requestAccess, updateMember } from '../support/requests';
import { replyWithCalls, replyWithText } from '../support/scripted-model';
import { expect, test } from './support/fixtures';

async function listSevereViolations(builder) {
  // Legacy mode runs in the page itself, which is faster. No script runs in a preview frame.
  const { violations } = await builder.setLegacyMode().exclude('iframe').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs every rule in the light scheme, and the colour rules again in the dark one. */
async function auditScreen(page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const options = { resultTypes: ['violations'] };
  expect
    .soft(
      await listSevereViolations(new AxeBuilder({ page }).options(options)),
      `${page.url()}, light`,
    )
    .toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 17, 32)');
  expect
    .soft(
      await listSevereViolations(
        new AxeBuilder({ page })
          .options(options)
          .withRules(['color-contrast', 'link-in-text-block']),
      ),
      `${page.url()}, dark`,
    )
    .toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
}

/** Goes through the router's history listener, which is much faster than a page load. */
async function navigateInApp(page, path) {
  const previousText = await page.locator('#root').textContent();
  await page.evaluate((url) => {
    history.replaceState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page.locator('#root')).not.toHaveText(previousText);
}

/** Audits the open screen, and then each of `paths`. */
async function auditPaths(page, paths) {
  await auditScreen(page);
  for (const path of paths) {
    await navigateInApp(page, path);
    await auditScreen(page);
    await expect(page).toHaveURL(path);
  }
}

test('the sign-in screens have no serious violation', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await auditPaths(page, [
    '/sign-in/email',
    '/sign-in/scan',
    '/join?code=ACME',
    '/link#code',
    '/missing',
  ]);
});

test('Portal Select and the account screens have no serious violation', async ({
  app,
  page,
  portal,
  outsider,
}) => {
  await requestAccess(outsider, portal);
  await app.openAs(outsider);
  await auditPaths(page, [
    '/request-access',
    '/account',
    '/account/name',
    '/account/devices',
    '/account/link-phone',
    '/outbox',
  ]);
});

test('Home, the calendar and the settings have no serious violation', async ({
  app,
  page,
  mira,
  jonas,
  project,
}) => {
  await createTask(jonas, project, {
    assigneeId: mira.id,
    dueDate: '2020-01-01',
    priority: 'high',
  });
  const event = await jonas.callRoute('createEvent', {
    body: {
      title: 'Sync',
      start: new Date().toISOString(),
      end: new Date(Date.now() + HOUR_MS).toISOString(),
      attendeeIds: [mira.id],
    },
  });
  await app.openAs(mira);
  await auditPaths(page, [
    '/widgets',
    '/notifications',
    '/calendar',
    '/events/new',
    `/events/${event.id}`,
    '/more',
    '/settings',
    '/settings/ai',
    '/settings/notifications',
  ]);
});

test('the project, task and decision screens have no serious violation', async ({
  app,
  page,
  mira,
  project,
}) => {
  const task = await createTask(mira, project, { assigneeId: mira.id, dueDate: '2020-01-01' });
  const decision = await mira.callRoute('createDecision', {
    body: { projectId: project.id, statement: 'Ship in May' },
  });
  const projectPath = `/projects/${project.id}`;
  await app.openAs(mira, '/projects');
  await auditPaths(page, [
    '/projects/new',
    projectPath,
    `${projectPath}?tab=members`,
    `${projectPath}/notes`,
    '/tasks',
    `/tasks/${task.id}`,
    '/decisions',
    `/decisions/${decision.id}`,
    '/decisions/new',
  ]);
});

test('the team chat screens have no serious violation', async ({
  app,
  page,
  mira,
  jonas,
  teamChat,
}) => {
  await jonas.sendMessage(teamChat.id, 'Proofs are back');
  const message = await mira.sendMessage(teamChat.id, 'Thanks');
  const chatPath = `/chats/${teamChat.id}`;
  await app.openAs(mira, '/chats');
  await auditPaths(page, [
    '/chats/new',
    '/chats/new-group',
    chatPath,
    `${chatPath}/details`,
    `${chatPath}/messages/${message.id}`,
  ]);
});

test('the agent screens have no serious violation', async ({
  app,
  page,
  model,
  mira,
  project,
  agentChat,
}) => {
  const proposal = replyWithCalls(
    ['create_task', { title: 'Print' }],
    ['create_task', { title: 'Mail' }],
  );
  model.setReplies(
    proposal,
    replyWithText('## Plan\n\n- **Print** first\n- Then `mail`'),
    proposal,
  );
  const finishedRun = await mira.decideRun(await mira.askAgent(agentChat.id, 'Plan it'), 'approve');
  const result = await callOnRecord(mira, 'saveResult', project, { runId: finishedRun.id });
  const waitingRun = await mira.askAgent(agentChat.id, 'Plan it again');
  await app.openAs(mira, `/chats/${agentChat.id}`);
  await app.expectText('Needs your approval');
  await auditPaths(page, [
    '/runs',
    `/runs/${finishedRun.id}`,
    `/runs/${waitingRun.id}/actions/${waitingRun.actions[0].id}`,
    `/results/${result.id}`,
  ]);
});

test('the people, file and integration screens have no serious violation', async ({
  app,
  page,
  server,
  admin,
  mira,
}) => {
  const file = await uploadBinaryFile(admin);
  const integration = await admin.callRoute('createIntegration', {
    body: { kind: 'calendar_feed', name: 'Company', url: `${server.getUrl()}/api/missing.ics` },
  });
  await app.openAs(admin, '/people');
  await auditPaths(page, [
    `/people/${mira.id}`,
    '/files',
    `/files/${file.id}`,
    `/files/${file.id}/rename`,
    '/integrations',
    `/integrations/${integration.id}`,
    '/admin/integrations/new',
  ]);
});

test('the Admin screens have no serious violation', async ({
  app,
  page,
  portal,
  admin,
  mira,
  outsider,
}) => {
  await requestAccess(outsider, portal);
  await updateMember(admin, mira, { status: 'suspended' });
  await app.openAs(admin, '/admin');
  const screenNames = [
    'requests',
    'members',
    `members/${mira.id}`,
    'departments',
    'departments/new',
    'portal',
    'sections',
    'agents',
    `agents/${portal.planner.id}`,
    'activity',
  ];
  await auditPaths(
    page,
    screenNames.map((name) => `/admin/${name}`),
  );
});

test('a sheet, a dialog and a picker have no serious violation', async ({
  app,
  page,
  mira,
  project,
}) => {
  await app.openAs(mira, `/projects/${project.id}?tab=members`);
  await app.pressButton('More actions');
  await expect(app.getButton('Archive')).toBeInViewport();
  await auditScreen(page);
  await app.pressDialogButton('Archive');
  await expect(app.getControl('dialog', 'Archive Launch?')).toBeVisible();
  await auditScreen(page);
  await app.pressDialogButton('Cancel');
  await app.pressButton('Add people');
  // A modal gets its role only when its opening animation ends.
  await expect(app.getControl('dialog', 'Add people')).toContainText('Ada Admin');
  await auditScreen(page);
});
