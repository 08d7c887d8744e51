import { updateMember } from '../support/requests';
import { expect, test } from './support/fixtures';

test('the department tree leads to an employee card and a direct chat', async ({
  app,
  admin,
  mira,
  jonas,
}) => {
  const sales = await admin.callRoute('createDepartment', { body: { name: 'Sales' } });
  const retail = await admin.callRoute('createDepartment', {
    body: { name: 'Retail', parentId: sales.id },
  });
  await updateMember(admin, jonas, {
    title: 'Buyer',
    departmentId: retail.id,
    managerId: admin.id,
  });
  await app.openAs(mira, '/people');
  await app.pressRow('Retail');
  await app.pressRow('Jonas Weber');
  await app.expectText('Buyer · Retail');
  await expect(app.getRow('Ada Admin')).toBeVisible();
  await app.pressButton('Message');
  await expect(app.getField('Message Jonas Weber')).toBeVisible();
});

test('search ignores case and accents', async ({ app, portal, mira }) => {
  await portal.addMember('Tomás Núñez');
  await app.openAs(mira, '/people');
  await app.expectText('Ada Admin');
  await app.fillField('Search people', 'NUNEZ');
  await app.expectNoText('Ada Admin');
  await app.expectText('Tomás Núñez');
});
