import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { APP_NAME, useLanguage } from '../i18n';

export function usePageTitle(title: string): void {
  const language = useLanguage();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${APP_NAME}`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}
