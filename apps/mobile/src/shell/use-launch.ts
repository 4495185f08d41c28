import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { awaitFirstPaint } from '@/shared/lib/first-paint';
import { restoreLanguage } from '@/shared/lib/i18n';
import { keepFresh, openStore, type Store } from '@/shared/lib/store';
import { FONT_FILES } from '@/shared/ui';

import { loadLaterScreens } from './later';
import { keepOfflineCopy } from './offline-copy';

const FONT_PATIENCE_MS = 2000;
const FIRST_SCREEN_HEAD_START_MS = 500;

void preventAutoHideAsync();

/** A browser swaps a font in when it arrives. A phone does not, so it waits, though never for long. */
function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  const [gaveUp, setGaveUp] = useState(Platform.OS === 'web');
  useEffect(() => {
    const timer = setTimeout(setGaveUp, FONT_PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return loaded || error !== null || gaveUp;
}

/** Gives the store once the first screen can be drawn. */
export function useLaunch(): Store | undefined {
  const [opened, setOpened] = useState<Store>();
  const store = useFontsSettled() ? opened : undefined;

  useEffect(() => {
    void Promise.all([openStore(), restoreLanguage()]).then(([ready]) => setOpened(ready));
  }, []);

  useEffect(() => {
    if (!store) return;
    hide();
    awaitFirstPaint();
    // Fetched before they are asked for, so that they open offline. A screen that finds them missing tries again.
    const timer = setTimeout(
      () =>
        loadLaterScreens()
          .then(keepOfflineCopy)
          .catch(() => undefined),
      FIRST_SCREEN_HEAD_START_MS,
    );
    const stop = keepFresh(store);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [store]);

  return store;
}
