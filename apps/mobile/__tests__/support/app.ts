import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { writeToken } from '@/shared/lib/session';

import { startClock, untilCacheIsWritten } from './clock';
import { device } from './device';
import { dropOpenRequests } from './network';
import { control, createUser } from './server';

let running: ReturnType<typeof renderRouter>;

export const currentPath = () => running.getPathnameWithParams();

/** Launches the app on its real routes, and waits for its first heading. */
export async function openApp(url = '/') {
  // On a first run, transforming these can take longer than a screen is waited for.
  require('@/shell/later-screens');
  const now = Date.now();
  // renderRouter fakes the timers. This puts the real ones back before the app sets its first.
  function WithRealTimers({ children }) {
    startClock(now);
    return children;
  }
  running = renderRouter('./app', { initialUrl: url, wrapper: WithRealTimers });
  await screen.findAllByRole('heading');
}

export const storedText = async () =>
  JSON.stringify([await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), [...device.keychain]]);

export async function closeApp() {
  dropOpenRequests();
  await act(untilCacheIsWritten);
  screen.unmount();
  dropOpenRequests();
}

export async function restartApp(url = '/') {
  await closeApp();
  await openApp(url);
}

/** A new user whose session is already on the phone. Call it before `openApp`. */
export async function signIn(email?: string) {
  const user = await createUser(email);
  await writeToken(user.token);
  return user;
}

export function setOnline(isConnected: boolean) {
  device.online = isConnected;
  act(() => device.networkListeners.forEach((listener) => listener({ isConnected })));
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const openTab = (name: string) => press(name, 'tab');

/** Empties a field and types into it key by key, each key after what the field then shows. */
export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await userEvent.clear(field);
  fireEvent(field, 'focus');
  for (const key of text) await act(async () => fireEvent.changeText(field, field.props.value + key));
}

/** Replaces a field's text all at once. */
export const paste = async (label: string | RegExp, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export async function choose(label: string, option: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}: (?!.* flatlist$)`)));
  fireEvent.press(await screen.findByLabelText(option));
}

/** Signs in from Welcome, as a user does. */
export async function submitCode(email: string) {
  await paste('Email address', email);
  await press('Send code');
  await screen.findByLabelText('One-time code');
  await paste('One-time code', (await control('code', { email: email.trim().toLowerCase() })).code);
  await press('Sign in');
}
