import { MEGABYTE } from '@deskfolk/contract';
import { createHash, randomBytes, randomFillSync } from 'node:crypto';
import { EventEmitter } from 'node:events';

const ANDROID_MAX_VALUE_BYTES = 2 * MEGABYTE;
const ANDROID_MAX_TOTAL_BYTES = 6 * MEGABYTE;

function createDeviceState() {
  return {
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    reminderDates: new Map<string, Date>(),
    requestedPermissions: [] as string[],
    deniedPermissions: [] as string[],
  };
}

/** The state behind the native modules. It outlives a restart of the app. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export function countFreeStorageBytes() {
  let freeBytes = ANDROID_MAX_TOTAL_BYTES;
  for (const value of device.storage.values()) freeBytes -= Buffer.byteLength(value);
  return freeBytes;
}

function readStoredValue(key) {
  const value = device.storage.get(key) ?? null;
  if (Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

/** Has Android's size limits on both platforms. */
export const asyncStorage = {
  getItem: async (key) => readStoredValue(key),
  multiGet: async (keys) => keys.map((key) => [key, readStoredValue(key)]),
  getAllKeys: async () => [...device.storage.keys()].sort(),
  removeItem: async (key) => void device.storage.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
  async setItem(key, value) {
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(device.storage.get(key) ?? '');
    if (addedBytes > countFreeStorageBytes()) throw new Error('database or disk is full');
    device.storage.set(key, value);
  },
};

export const secureStore = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

export const crypto = {
  getRandomBytes: randomBytes,
  getRandomValues: randomFillSync,
  digestStringAsync: async (_algorithm, text) => createHash('sha256').update(text).digest('base64'),
};

async function getPermission(name) {
  const isRequested = device.requestedPermissions.includes(name);
  return { granted: isRequested && !device.deniedPermissions.includes(name) };
}

function requestPermission(name) {
  device.requestedPermissions.push(name);
  return getPermission(name);
}

export const camera = {
  getPermission: () => getPermission('camera'),
  requestPermission: () => requestPermission('camera'),
};

export const speechEvents = new EventEmitter();

export const recognizer = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  isRecognitionAvailable: () => true,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ installedLocales: ['en-GB'] }),
  requestPermissionsAsync: jest.fn(() => requestPermission('microphone')),
  addListener(name, listener) {
    speechEvents.on(name, listener);
    return { remove: () => speechEvents.off(name, listener) };
  },
};

export const notifications = {
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: () => getPermission('notifications'),
  requestPermissionsAsync: () => requestPermission('notifications'),
  scheduleNotificationAsync: async ({ identifier, trigger }) =>
    void device.reminderDates.set(identifier, trigger.date),
  cancelScheduledNotificationAsync: async (id) => void device.reminderDates.delete(id),
  cancelAllScheduledNotificationsAsync: async () => device.reminderDates.clear(),
};

export const documentPicker = { getDocumentAsync: jest.fn() };
