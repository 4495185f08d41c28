import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'push-token';

/** With no push vendor there is no device token, so a random one names this install. */
export async function installToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(KEY)) ?? randomUUID();
  await AsyncStorage.setItem(KEY, token);
  return token;
}

export const forgetInstallToken = (): Promise<void> => AsyncStorage.removeItem(KEY);
