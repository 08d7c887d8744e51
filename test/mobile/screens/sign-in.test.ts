import { parseServerAddress } from '@/features/sign-in/server-address';
import { LIMITS } from '@deskfolk/contract';
import { screen } from '@testing-library/react-native';
import { disconnectNetwork, scheduleServerEvent } from '../support/fake-socket';
import { injectFaults, listRequests } from '../support/memory-server';
import { SERVER_URL } from '../support/records';
import {
  advanceTime,
  flushRequests,
  pressButton,
  renderApp,
  renderInPortal,
  typeText,
} from '../support/render-app';
import { database, LOGIN_CODE } from '../support/server-database';

async function submitServerAddress(address) {
  await renderApp('/sign-in/server', {});
  await typeText('Server address', address);
  await pressButton('Continue');
}

test.each([
  ['office.example.com', SERVER_URL],
  ['  Office.Example.COM/ ', SERVER_URL],
  ['HTTPS://office.example.com:443/chats?portal=1#top', SERVER_URL],
  ['office.example.com:8443', `${SERVER_URL}:8443`],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['Localhost:8080', 'http://localhost:8080'],
  ['', null],
  ['our office', null],
  ['ana@example.com', null],
  ['ftp://office.example.com', null],
])('the typed address %j is read as %j', (address, expectedUrl) => {
  expect(parseServerAddress(address)).toBe(expectedUrl);
});

test.each([
  ['ana@example.com', 'Enter an address like office.example.com.'],
  ['http://office.example.com', 'This address is not secure. Use https://.'],
])('the address %s is refused without a request', async (address, expectedMessage) => {
  await submitServerAddress(address);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listRequests('getHealth')).toEqual([]);
});

test('an unreachable server is named', async () => {
  disconnectNetwork();
  await submitServerAddress('office.example.com');
  expect(screen.getByText(/^Can’t reach office.example.com/)).toBeOnTheScreen();
});

test('a server that does not answer times out', async () => {
  injectFaults('getHealth', 'lost_response');
  await submitServerAddress('office.example.com');
  await advanceTime(LIMITS.requestTimeoutMs);
  expect(screen.getByText(/^office.example.com did not answer in time/)).toBeOnTheScreen();
});

test('another kind of server is recognised', async () => {
  injectFaults('getHealth', { status: 200, body: '<h1>Welcome</h1>' });
  await submitServerAddress('office.example.com');
  expect(screen.getByText(/answers, but not as a Deskfolk server/)).toBeOnTheScreen();
});

test('a server address, an email and the mailed code lead to Portal Select', async () => {
  await submitServerAddress('office.example.com');
  await typeText('Work email', 'ana@example.com');
  await pressButton('Send code');
  await typeText('Sign-in code', LOGIN_CODE);
  expect(screen).toHavePathname('/portals');
});

test('a 401 that a refresh cannot fix returns to sign-in', async () => {
  await renderInPortal('/tasks');
  Object.assign(database, { accessTokens: [], userIdsByRefreshToken: {} });
  scheduleServerEvent('records:changed', { areas: ['tasks'] });
  await flushRequests();
  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
