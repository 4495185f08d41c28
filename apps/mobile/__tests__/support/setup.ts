import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { View } from 'react-native';

import { startClock, untilCacheIsWritten } from './clock';
import { device as mockDevice, resetDevice } from './device';
import { deviceFetch, dropOpenRequests, sentBodies } from './network';
import { control, SERVER_URL, START } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => mockDevice.loadFonts(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice.language }] }));
jest.mock('expo-network', () => ({
  addNetworkStateListener(listener) {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));
jest.mock('@/shared/lib/push/service', () => ({ push: require('./push').onDemandPush }));

Object.assign(globalThis, globalThis.nodeNetworking, { fetch: deviceFetch });
process.env.EXPO_PUBLIC_API_URL = SERVER_URL;

// A dropdown opens only once it knows where it is.
View.prototype.measureInWindow = (report) => report(16, 100, 300, 48);

// React records a stack for each element that it creates, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

afterEach(dropOpenRequests);

beforeEach(async () => {
  startClock(START);
  // Or the last test's app would write into this one's storage.
  await untilCacheIsWritten();
  resetDevice();
  sentBodies.length = 0;
  await AsyncStorage.clear();
  await control('reset', { now: START });
});

// Answers arrive from a real server whenever they do, which no act() can enclose.
const logError = console.error;
console.error = (...message) => String(message[0]).includes('not wrapped in act') || logError(...message);

// RTK Query tidies its cache a minute later, which would keep Jest waiting.
const timers = new Set();
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args);
  timers.add(timer);
  return timer;
};
afterAll(() => timers.forEach(clearTimeout));
