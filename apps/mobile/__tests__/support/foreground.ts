import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** The user comes back from another app. */
export const returnToApp = () => act(async () => [...listeners].forEach((listener) => listener('active')));
