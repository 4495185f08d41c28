import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const INSTALL_MARK = 'has-signed-in';

// The background check for alerts runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function writeToken(token: string | null): Promise<void> {
  if (!token) return SecureStore.deleteItemAsync(KEY, OPTIONS);
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARK, 'yes');
}

/** The iOS keychain outlives the app, so a token beside an empty storage is an earlier install's. */
export async function readToken(): Promise<string | null> {
  const [stored, token] = await Promise.all([
    AsyncStorage.getAllKeys(),
    SecureStore.getItemAsync(KEY, OPTIONS),
  ]);
  if (!token || stored.length > 0) return token;
  await writeToken(null);
  return null;
}
