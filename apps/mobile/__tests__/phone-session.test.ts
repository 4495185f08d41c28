import AsyncStorage from '@react-native-async-storage/async-storage';

import { readToken, writeToken } from '@/shared/lib/session';

import { device } from './support/device';

test('a reinstall is signed out, though the keychain outlives the app', async () => {
  await writeToken('token');
  expect(await readToken()).toBe('token');

  await AsyncStorage.clear();
  expect(await readToken()).toBeNull();
  expect(device.keychain.size).toBe(0);
});

test('an upgrade from 0.1.0, which stored only its cache, stays signed in', async () => {
  device.keychain.set('session-token', 'token');
  await AsyncStorage.setItem('persist:cache', '{}');
  expect(await readToken()).toBe('token');
});
