import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { teamChat } from '../support/chat-records';
import { device, recognizer, speechEvents } from '../support/device';
import { pressButton, renderInPortal, typeText } from '../support/render-app';
import { listChatMessages } from '../support/server-database';

const COMPOSER_LABEL = 'Message Studio';

beforeEach(() => renderInPortal(`/chats/${teamChat.id}`));

function emitTranscript(transcript, isFinal = false) {
  act(() => void speechEvents.emit('result', { results: [{ transcript }], isFinal }));
}

const getComposerText = () => screen.getByLabelText(COMPOSER_LABEL).props.value;

test('the first use requests the microphone and starts on-device recognition', async () => {
  expect(device.requestedPermissions).toEqual([]);
  await pressButton('Dictate');
  expect(device.requestedPermissions).toEqual(['microphone']);
  expect(recognizer.start.mock.calls).toMatchObject([
    [{ lang: 'en-GB', requiresOnDeviceRecognition: true }],
  ]);
});

test('speech is appended to the typed text', async () => {
  await typeText(COMPOSER_LABEL, 'Hello');
  await pressButton('Dictate');
  emitTranscript('every');
  emitTranscript('everyone');
  expect(getComposerText()).toBe('Hello everyone');
});

test('speech before a pause is kept', async () => {
  await pressButton('Dictate');
  emitTranscript('First part.', true);
  emitTranscript('Second part.');
  expect(getComposerText()).toBe('First part. Second part.');
});

test('speech before an error is kept', async () => {
  await pressButton('Dictate');
  emitTranscript('Half a thought');
  act(() => void speechEvents.emit('error', { error: 'network' }));
  expect(getComposerText()).toBe('Half a thought');
  expect(screen.getByText('Dictation stopped. What you said so far is kept.')).toBeOnTheScreen();
});

test('a late result does not overwrite an edit', async () => {
  await pressButton('Dictate');
  emitTranscript('See you at too');
  await typeText(COMPOSER_LABEL, 'See you at two');
  emitTranscript('See you at too.', true);
  expect(getComposerText()).toBe('See you at two');
});

test('a denial offers Open settings', async () => {
  device.deniedPermissions = ['microphone'];
  await pressButton('Dictate');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('only the dictated message records voice', async () => {
  await pressButton('Dictate');
  emitTranscript('Spoken', true);
  act(() => void speechEvents.emit('end'));
  await pressButton('Send');
  await typeText(COMPOSER_LABEL, 'Typed');
  await pressButton('Send');
  expect(listChatMessages()).toMatchObject([
    { text: 'Spoken', voice: true },
    { text: 'Typed', voice: false },
  ]);
});

test('the microphone stays off when the screen closes during the permission request', async () => {
  let resolvePermission;
  recognizer.requestPermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (resolvePermission = resolve)),
  );
  await pressButton('Dictate');
  await pressButton('Back');
  await act(async () => resolvePermission({ granted: true }));
  expect(recognizer.start).not.toHaveBeenCalled();
});
