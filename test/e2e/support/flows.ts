import { waitUntil } from '../../support/wait';

/** Starts on the screen that asks for the address, and returns the mailed code. */
export async function requestLoginCode(app, server, email) {
  await app.fillField('Work email', email);
  await app.pressButton('Send code');
  const mail = await waitUntil(() => server.mails.find(({ to }) => to === email));
  return mail.subject.split(' ')[0];
}

export async function signInWithEmail(app, server, email) {
  await app.fillField('Sign-in code', await requestLoginCode(app, server, email));
}

/** Starts on the Projects tab, and ends on the new project's screen. */
export async function createProject(app, name) {
  await app.getButton('New project').first().click();
  await app.fillField('Project name', name);
  await app.pressButton('Save');
  await app.expectText(/^No tasks yet/);
}

/** Presses the button that opens the system's file picker, and picks `file`. */
export async function pickFile(app, buttonName, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(file);
}

export async function selectMenuItem(app, name) {
  await app.pressButton('More actions');
  await app.pressDialogButton(name);
}
