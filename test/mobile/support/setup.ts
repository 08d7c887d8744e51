import 'react-native-gesture-handler/jestSetup';
import * as mockDevice from './device';
import * as mockNetwork from './fake-socket';
import { fetchFromServer, resetServer } from './memory-server';
import { NOW } from './records';

jest.mock('socket.io-client', () => ({ io: mockNetwork.createFakeSocket }));

jest.mock('@react-native-async-storage/async-storage', () => mockDevice.asyncStorage);
jest.mock('expo-secure-store', () => mockDevice.secureStore);
jest.mock('expo-notifications', () => mockDevice.notifications);
jest.mock('expo-document-picker', () => mockDevice.documentPicker);
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: require('expo-modules-core').createPermissionHook({
    getMethod: mockDevice.camera.getPermission,
    requestMethod: mockDevice.camera.requestPermission,
  }),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: mockDevice.recognizer,
  useSpeechRecognitionEvent: (name, listener) =>
    require('expo').useEventListener(mockDevice.recognizer, name, listener),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  ...mockDevice.crypto,
}));
jest.mock('expo-localization', () => {
  const calendars = [{ timeZone: process.env.TZ, uses24hourClock: true, firstWeekday: 2 }];
  return {
    getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's testing library loads this mock, which lacks hooks that the sheets and lists use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Metro loads this package's source too. In its CommonJS build, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  globalThis.fetch = fetchFromServer;
  mockDevice.resetDevice();
  mockNetwork.resetSockets();
  resetServer();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
