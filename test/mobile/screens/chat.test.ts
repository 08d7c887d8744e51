import { LIMITS, SECOND_MS } from '@deskfolk/contract';
import { screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import { agentChat, run, teamChat } from '../support/chat-records';
import { disconnectNetwork, restoreNetwork, scheduleServerEvent } from '../support/fake-socket';
import { injectFaults } from '../support/memory-server';
import {
  advanceTime,
  flushRequests,
  pressButton,
  renderInPortal,
  typeText,
} from '../support/render-app';
import { database, editMessage, insertMessage, listChatMessages } from '../support/server-database';

describe('a team chat', () => {
  beforeEach(() => renderInPortal(`/chats/${teamChat.id}`));

  // FlashList recycles rows, so their order in the tree is not their order on screen.
  const getRowIndex = (node) => node.props.index ?? getRowIndex(node.parent);
  const listShownNotes = () =>
    sortBy(screen.queryAllByText(/^Note/), [getRowIndex]).map((node) => node.props.children);

  test('shows reordered events once and in order', async () => {
    const [first, second, third] = ['Note 1', 'Note 2', 'Note 3'].map((text) =>
      insertMessage({ text }),
    );
    for (const message of [third, first, first, second]) {
      scheduleServerEvent('message:new', message);
    }
    await flushRequests();
    expect(listShownNotes()).toEqual(['Note 1', 'Note 2', 'Note 3']);
  });

  test('keeps an edit that overtakes its message', async () => {
    const original = insertMessage({ text: 'Note' });
    scheduleServerEvent('message:update', editMessage(original, 'Note, edited'));
    scheduleServerEvent('message:new', original, SECOND_MS);
    await advanceTime(SECOND_MS);
    expect(listShownNotes()).toEqual(['Note, edited']);
  });

  test('fetches the messages and edits that it missed while offline', async () => {
    const original = insertMessage({ text: 'Note 1' });
    scheduleServerEvent('message:new', original);
    setTimeout(disconnectNetwork, SECOND_MS);
    await advanceTime(SECOND_MS);
    editMessage(original, 'Note 1, edited');
    insertMessage({ text: 'Note 2' });
    restoreNetwork();
    await advanceTime(SECOND_MS);
    expect(listShownNotes()).toEqual(['Note 1, edited', 'Note 2']);
  });

  test('shows an offline message as Pending and delivers it once', async () => {
    setTimeout(disconnectNetwork);
    await advanceTime(SECOND_MS);
    await typeText('Message Studio', 'Note');
    await pressButton('Send');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    restoreNetwork();
    await advanceTime(SECOND_MS);
    expect(screen.queryByText('Pending')).toBeNull();
    expect(listShownNotes()).toEqual(['Note']);
    expect(listChatMessages()).toHaveLength(1);
  });
});

describe('a run', () => {
  const FAILURE_TITLE = 'Scout could not finish';
  const activeRun = { ...run, status: 'running', actions: [] };
  const openAgentChat = () => renderInPortal(`/chats/${agentChat.id}`);

  test('shows as failed after 120 s of silence', async () => {
    database.runs = [activeRun];
    await openAgentChat();
    await advanceTime(119 * SECOND_MS);
    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
    await advanceTime(SECOND_MS);
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('stays active past 120 s while heartbeats arrive', async () => {
    database.runs = [activeRun];
    await openAgentChat();
    for (const revision of [2, 3]) {
      scheduleServerEvent('run:update', { ...activeRun, revision }, 70 * SECOND_MS);
      await advanceTime(69 * SECOND_MS);
      expect(screen.getByText('Working…')).toBeOnTheScreen();
      await advanceTime(SECOND_MS);
    }
  });

  test('can be approved after waiting longer than 120 s', async () => {
    await openAgentChat();
    await advanceTime(LIMITS.runTimeoutMs);
    await pressButton('Approve');
    expect(database.runs[0].actions).toMatchObject([{ status: 'executed' }]);
  });
});

test('a slow call shows a spinner, times out at 15 s and offers Retry', async () => {
  injectFaults('getChat', 'lost_response');
  await renderInPortal('/chats');
  await pressButton(/Studio/);
  await advanceTime(14 * SECOND_MS);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTime(SECOND_MS);
  expect(screen.getByText('The server did not answer in time.')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(screen.getByLabelText('Message Studio')).toBeOnTheScreen();
});
