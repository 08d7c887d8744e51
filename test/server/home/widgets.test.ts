import { DEFAULT_PERMISSIONS, widgetTypeSchema } from '@deskfolk/contract';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { countOutcomes, listValues, updateMember } from '../../support/requests';

const replaceWidgets = (user, types) => user.callRoute('replaceWidgets', { body: { types } });
const listWidgetTypes = (user) => listValues(user, 'listWidgets', 'type');

test('a new order applies to its user only', async ({ mira, jonas }) => {
  await replaceWidgets(mira, ['unread', 'tasks', 'unread']);
  expect(await listWidgetTypes(mira)).toEqual(['unread', 'tasks']);
  expect(await listWidgetTypes(jonas)).toEqual(widgetTypeSchema.options);
});

test('an emptied dashboard stays empty', async ({ mira }) => {
  await replaceWidgets(mira, []);
  expect(await listWidgetTypes(mira)).toEqual([]);
});

test('concurrent saves all succeed', async ({ mira }) => {
  expect(await countOutcomes(() => replaceWidgets(mira, ['events', 'tasks']))).toEqual({ ok: 20 });
});

test('a widget is hidden without its permission and returns with it', async ({ admin, mira }) => {
  await replaceWidgets(mira, ['tasks', 'events']);
  await updateMember(admin, mira, { permissions: ['tasks.read'] });
  expect((await replaceWidgets(mira, ['tasks'])).items).toMatchObject([{ type: 'tasks' }]);
  await updateMember(admin, mira, { permissions: DEFAULT_PERMISSIONS });
  expect(await listWidgetTypes(mira)).toEqual(['tasks', 'events']);
});
