import { sectionSchema } from '@deskfolk/contract';
import { without } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  countOutcomes,
  getOutcome,
  listItems,
  listValues,
  requestAccess,
  runConcurrently,
  updateMember,
  waitForDisconnect,
  waitForInvalidation,
} from '../../support/requests';
import { replyWithCalls } from '../../support/scripted-model';
import { createTestPortal } from '../../support/test-portal';

describe('the last admin', () => {
  test.for([{ role: 'member' }, { status: 'suspended' }])(
    'cannot be changed to %j',
    async (update, { admin }) => {
      expect(await getOutcome(updateMember(admin, admin, update))).toBe('last_admin');
    },
  );

  test('cannot delete their account', async ({ admin }) => {
    expect(await getOutcome(admin.callRoute('deleteAccount'))).toBe('last_admin');
  });

  test('remains when twenty admins resign or delete their accounts concurrently', async ({
    portal,
    admin,
  }) => {
    const others = await runConcurrently(() => portal.addMember('Admin'), 19);
    await Promise.all(others.map((other) => updateMember(admin, other, { role: 'admin' })));
    const admins = [admin, ...others];
    const outcomes = await countOutcomes((index) =>
      index % 2
        ? admins[index].callRoute('deleteAccount')
        : updateMember(admins[index], admins[index], { role: 'member' }),
    );
    expect(outcomes).toEqual({ ok: 19, last_admin: 1 });
  });
});

describe('a suspension', () => {
  test('closes the socket', async ({ admin, mira }) => {
    const disconnection = waitForDisconnect(await mira.connect());
    await updateMember(admin, mira, { status: 'suspended' });
    expect(await disconnection).toBe('io server disconnect');
  });

  test('does not affect another portal', async ({ server, admin, mira }) => {
    const otherPortal = await createTestPortal(server);
    await callOnRecord(
      otherPortal.admin,
      'decideAccessRequest',
      await requestAccess(mira, otherPortal),
      { status: 'approved' },
    );
    await updateMember(admin, mira, { status: 'suspended' });
    expect(await getOutcome(mira.callRoute('listChats', {}, { portalId: otherPortal.id }))).toBe(
      'ok',
    );
  });

  test('cannot be undone by a new request', async ({ portal, admin, mira }) => {
    await updateMember(admin, mira, { status: 'suspended' });
    expect(await getOutcome(requestAccess(mira, portal))).toBe('membership_suspended');
  });

  test('cancels open runs', async ({ server, portal, admin, mira, project }) => {
    const chat = await callOnRecord(mira, 'openAgentChat', portal.planner, {});
    server.model.setReplies(
      replyWithCalls(['create_task', { projectId: project.id, title: 'Print' }]),
    );
    const run = await mira.askAgent(chat.id, 'Create a task');
    await updateMember(admin, mira, { status: 'suspended' });
    await updateMember(admin, mira, { status: 'active' });
    expect((await callOnRecord(mira, 'getRun', run)).status).toBe('cancelled');
  });
});

describe('a disabled section', () => {
  const enableSectionsExcept = (portal, ...sections) =>
    callOnRecord(portal.admin, 'updatePortal', portal, {
      enabledSections: without(sectionSchema.options, ...sections),
    });

  test.for([
    ['projects', 'listProjects'],
    ['projects', 'listTasks'],
    ['projects', 'listDecisions'],
    ['decisions', 'listDecisions'],
    ['calendar', 'listEvents'],
    ['chats', 'listChats'],
    ['people', 'listPeople'],
  ])('%s refuses %s to admins too', async ([section, routeName], { portal, admin }) => {
    await enableSectionsExcept(portal, section);
    expect(await getOutcome(admin.callRoute(routeName))).toBe('permission_denied');
  });

  test('reaches an open app', async ({ portal, mira }) => {
    const connection = await mira.connect();
    await enableSectionsExcept(portal, 'calendar');
    await waitForInvalidation(connection, 'portals');
    expect((await listItems(mira, 'listPortals'))[0].permissions).not.toContain('calendar.read');
  });

  test('keeps its data', async ({ portal, mira, project }) => {
    await enableSectionsExcept(portal, 'projects');
    await enableSectionsExcept(portal);
    expect(await listItems(mira, 'listProjects')).toEqual([project]);
  });

  test('leaves names available to pickers', async ({ portal, admin }) => {
    await enableSectionsExcept(portal, 'people');
    expect(await listValues(admin, 'listNames', 'displayName')).toEqual(['Ada Admin']);
  });
});

test('the admin permission comes only with the role', async ({ admin, mira }) => {
  await updateMember(admin, mira, { permissions: ['admin'] });
  expect(await getOutcome(mira.callRoute('listMembers'))).toBe('permission_denied');
});

test('a portal cannot take the code of another', async ({ server, portal, admin }) => {
  const code = (await createTestPortal(server)).code.toLowerCase();
  expect(await getOutcome(callOnRecord(admin, 'updatePortal', portal, { code }))).toBe(
    'portal_code_taken',
  );
});

test('the activity log records each change without its contents', async ({
  portal,
  admin,
  mira,
}) => {
  await updateMember(admin, mira, { title: 'Confidential' });
  await updateMember(admin, mira, { status: 'suspended' });
  await updateMember(admin, mira, { status: 'active' });
  await callOnRecord(admin, 'updatePortal', portal, { name: 'Confidential' });

  const entries = await listItems(admin, 'listActivity');
  expect(entries).toMatchObject([
    { kind: 'portal_updated', details: { fieldNames: ['name'] } },
    { kind: 'member_restored' },
    { kind: 'member_suspended' },
    { kind: 'member_updated', userId: admin.id, targetId: mira.id },
  ]);
  expect(JSON.stringify(entries)).not.toContain('Confidential');
});
