import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  countOutcomes,
  getOutcome,
  listItems,
  listValues,
  updateMember,
} from '../../support/requests';

const createDepartment = (admin, name, parent) =>
  admin.callRoute('createDepartment', { body: { name, parentId: parent?.id } });

test.for([
  ['nunez JOSE', 'José Núñez'],
  ['ZOË', 'Zoe Hart'],
  ['ольга', 'Ольга Петрова'],
  ['lukasz', 'Łukasz Nowak'],
  ['soren', 'Søren Holm'],
  ['yilmaz', 'İpek Yılmaz'],
  ['dang', 'Đặng Thu'],
  ['strauss', 'Eva Strauß'],
  ['ΚΩΣ', 'Κώστας Νικολάου'],
])('the search %s finds %s', async ([search, displayName], { portal, admin }) => {
  await portal.addMember(displayName);
  expect(
    await admin.callRoute('listPeople', { query: { search, includeCount: true } }),
  ).toMatchObject({ items: [{ displayName }], totalCount: 1 });
});

test('a search treats % as text', async ({ admin }) => {
  expect(await listItems(admin, 'listPeople', { search: '%' })).toEqual([]);
});

test('a card keeps the order of its contact fields', async ({ admin, mira }) => {
  await updateMember(admin, mira, { contactFields: { Telephone: '555', Desk: '4B' } });
  expect(Object.keys((await callOnRecord(mira, 'getPerson', mira)).contactFields)).toEqual([
    'Telephone',
    'Desk',
  ]);
});

test('a suspended member leaves the directory but keeps their name on records', async ({
  admin,
  mira,
}) => {
  await updateMember(admin, mira, { status: 'suspended' });
  expect(await listValues(admin, 'listPeople', 'id')).toEqual([admin.id]);
  expect(await listValues(admin, 'listNames', 'displayName', { ids: [mira.id] })).toEqual([
    'Mira Okafor',
  ]);
});

test('two people cannot become managers of each other concurrently', async ({
  admin,
  mira,
  jonas,
}) => {
  const pair = [mira, jonas];
  expect(
    await countOutcomes(
      (index) => updateMember(admin, pair[index], { managerId: pair[1 - index].id }),
      2,
    ),
  ).toEqual({ ok: 1, hierarchy_cycle: 1 });
});

test('a department cannot move under itself or a descendant', async ({ admin }) => {
  const root = await createDepartment(admin, 'Sales');
  const grandchild = await createDepartment(
    admin,
    'Spain',
    await createDepartment(admin, 'Europe', root),
  );
  for (const parent of [root, grandchild]) {
    expect(
      await getOutcome(callOnRecord(admin, 'updateDepartment', root, { parentId: parent.id })),
    ).toBe('hierarchy_cycle');
  }
});

test('deleting a department moves its people and subdepartments to its parent', async ({
  admin,
  mira,
}) => {
  const root = await createDepartment(admin, 'Sales');
  const child = await createDepartment(admin, 'Europe', root);
  const grandchild = await createDepartment(admin, 'Spain', child);
  await updateMember(admin, mira, { departmentId: child.id });
  await callOnRecord(admin, 'deleteDepartment', child);

  expect(await listItems(mira, 'listDepartments')).toEqual([
    root,
    { ...grandchild, parentId: root.id },
  ]);
  expect(await listValues(mira, 'listPeople', 'id', { departmentId: root.id })).toEqual([mira.id]);
});
