import { expect } from '@playwright/test';

/** Runs in the browser before each page load. Later loads keep the session that the app stored. */
function seedSession(state) {
  if (window !== window.top || location.origin !== state.serverUrl) return;
  if (!localStorage.getItem('session')) {
    localStorage.setItem('session', JSON.stringify({ state, version: 1 }));
  }
}

/** Operates the app by role and label. A string matches exactly, and a RegExp in part. */
export function createAppDriver(page, serverUrl) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getControl('button', name);
  const getField = (label) => getControl('textbox', label);
  const getRow = (title) =>
    page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
  // The navigators keep earlier screens mounted under `aria-hidden`.
  const getText = (text) =>
    page
      .getByText(text, { exact: true })
      .and(page.locator(':visible:not([aria-hidden="true"] *, textarea)'));
  const getComposer = () => getField(/^(Message|Ask) /);

  return {
    page,
    getControl,
    getButton,
    getField,
    getRow,
    getText,
    getComposer,
    pressButton: (name) => getButton(name).click(),
    pressRow: (title) => getRow(title).click(),
    pressDialogButton: (name) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    confirmDialog: (title, buttonName) =>
      getControl('dialog', title).getByRole('button', { name: buttonName, exact: true }).click(),
    selectTab: (name) => page.getByRole('tab', { name }).click(),
    fillField: (label, text) => getField(label).fill(text),
    expectText: (text) => expect(getText(text)).toBeVisible(),
    expectNoText: (text) => expect(getText(text)).toHaveCount(0),
    readStorage: () => page.evaluate(() => JSON.stringify(localStorage)),
    async sendMessage(text) {
      await getComposer().fill(text);
      await getButton('Send').click();
    },
    /** Gets the refresh cookie from the API, and opens `path` in the portal of `user`. */
    async openAs(user, path = '/') {
      const { code } = await user.callRoute('createQrCode');
      await page.request.post('/api/auth/qr/redeem', {
        data: { code, token_delivery: 'cookie', device_name: 'Office laptop' },
        failOnStatusCode: true,
      });
      await page.addInitScript(seedSession, {
        serverUrl,
        userId: user.id,
        portalId: user.portalId ?? null,
      });
      await page.goto(path);
    },
  };
}
