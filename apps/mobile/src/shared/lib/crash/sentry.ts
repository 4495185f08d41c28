import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { allowedEvent } from './allow-list';

/** Starts catching unhandled errors, and returns the way to report a caught one. */
export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: `mortgage-review-${Platform.OS}@${Constants.expoConfig?.version}`,
    // Native crash reports would bypass beforeSend, so package.json also keeps the native SDK from being linked.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // The symbolicator of development builds would hold each report back for a call to Metro.
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
    beforeSend: allowedEvent,
  });
  return captureException;
}
