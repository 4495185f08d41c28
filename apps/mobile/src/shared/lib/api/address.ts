import { Platform } from 'react-native';

const LOOPBACK_HTTP = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

const defaultServer = () => (Platform.OS === 'web' ? location.origin : 'http://127.0.0.1:3000');

/** Where the API's paths begin. Throws rather than send anything unencrypted beyond this device. */
export function apiUrl(): string {
  const server = (process.env.EXPO_PUBLIC_API_URL?.trim() || defaultServer()).replace(/(\/api)?\/*$/, '');
  if (!/^https:\/\//i.test(server) && !LOOPBACK_HTTP.test(server)) {
    throw new Error(`The server's address must use https, except on loopback: ${server}`);
  }
  return `${server}/api`;
}
