import { beginSession, endSession } from '@/lib/auth/session-lifecycle';
import { useConfirmation } from '@/lib/confirmation';
import { useDrafts } from '@/lib/drafts';
import { queryClient } from '@/lib/query/client';
import { type Services, ServicesContext } from '@/lib/services';
import { selectPortal, useSession } from '@/lib/session';
import { useToast } from '@/lib/toast';
import { MINUTE_MS } from '@deskfolk/contract';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { Alert, Dimensions } from 'react-native';
import { mockFileTransfers } from './file-transfers';
import { LATENCY_MS } from './memory-server';
import { portal, SERVER_URL } from './records';
import { issueTokens } from './server-routes';

export const ROUTES_DIRECTORY = path.join(__dirname, '../../../mobile/src/app');

// With a cold cache this transforms the whole app, which must not count against a test's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
for (const key of routeContext.keys()) routeContext(key);

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const MAX_CHAINED_REQUESTS = 8;

beforeEach(() => {
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  jest.spyOn(Alert, 'alert');
  mockFileTransfers();
});

// Loading the screens again for each test is slow, so the modules stay and their state is reset.
afterEach(async () => {
  cleanup();
  await endSession();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  queryClient.clear();
  for (const store of [useSession, useDrafts, useToast, useConfirmation]) {
    store.setState(store.getInitialState());
  }
});

/** React renders when `act` ends, so each request that a render starts needs its own `act`. */
export async function flushRequests() {
  for (let index = 0; index < MAX_CHAINED_REQUESTS; index++) {
    await act(() => jest.advanceTimersByTimeAsync(2 * LATENCY_MS));
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushRequests();
}

export async function renderApp(
  initialUrl: string,
  services: Services = { presetServerUrl: SERVER_URL },
) {
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushRequests();
}

export async function renderSignedIn(initialUrl: string) {
  await beginSession(SERVER_URL, issueTokens());
  await renderApp(initialUrl);
}

export async function renderInPortal(initialUrl: string, services?: Services) {
  await beginSession(SERVER_URL, issueTokens());
  selectPortal(portal.id);
  await renderApp(initialUrl, services);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushRequests();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushRequests();
}

export async function pressAlertButton(text: string) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find((button) => button.text === text).onPress());
  await flushRequests();
}
