import { fireEvent, screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { device } from '../support/device';
import { listRequests } from '../support/memory-server';
import { SERVER_URL } from '../support/records';
import { flushRequests, pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { QR_CODE } from '../support/server-database';

const VALID_LINK = `${SERVER_URL}/link#${QR_CODE}`;
const EXPIRED_LINK = `${SERVER_URL}/link#${'x'.repeat(22)}`;
const OTHER_SERVER_URL = 'https://other.example.org';

async function scanCode(data, eventCount = 1) {
  for (let index = 0; index < eventCount; index++) {
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  }
  await flushRequests();
}

test('the camera permission is requested when Scan QR is first pressed', async () => {
  await renderApp('/sign-in');
  expect(device.requestedPermissions).toEqual([]);
  await pressButton('Scan QR');
  expect(device.requestedPermissions).toEqual(['camera']);
});

test('a denial offers Open settings and the regular sign-in', async () => {
  device.deniedPermissions = ['camera'];
  await renderApp('/sign-in/scan');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await pressButton('Continue with email');
  expect(screen).toHavePathname('/sign-in/email');
});

describe('with the camera open', () => {
  beforeEach(() => renderApp('/sign-in/scan'));

  test('thirty scan events of a valid code make one call and open Portal Select', async () => {
    await scanCode(VALID_LINK, 30);
    expect(listRequests('redeemQrCode')).toHaveLength(1);
    expect(screen).toHavePathname('/portals');
  });

  test('a 410 shows the expiry message', async () => {
    await scanCode(EXPIRED_LINK);
    expect(screen.getByText('Code expired, refresh on the portal.')).toBeOnTheScreen();
  });

  test('a failed code that stays in view is not sent again', async () => {
    await scanCode(EXPIRED_LINK);
    await scanCode(EXPIRED_LINK);
    expect(listRequests('redeemQrCode')).toHaveLength(1);
  });

  test('a fresh code scans after a failed one', async () => {
    await scanCode(EXPIRED_LINK);
    await scanCode(VALID_LINK);
    expect(screen).toHavePathname('/portals');
  });

  test.each(['https://example.org/menu', 'WIFI:S:Office;;', 'plain text'])(
    'the foreign code %s is refused without a request',
    async (text) => {
      await scanCode(text);
      expect(screen.getByText('This is not a Deskfolk sign-in code.')).toBeOnTheScreen();
      expect(listRequests('redeemQrCode')).toEqual([]);
    },
  );

  test.each([
    ['Continue', [{ origin: OTHER_SERVER_URL }]],
    ['Cancel', []],
  ])('a code for another server asks first, and obeys %s', async (buttonText, expectedRequests) => {
    await scanCode(`${OTHER_SERVER_URL}/link#${QR_CODE}`);
    expect(Alert.alert.mock.lastCall[0]).toBe('Use other.example.org?');
    await pressAlertButton(buttonText);
    expect(listRequests('redeemQrCode')).toMatchObject(expectedRequests);
  });
});
