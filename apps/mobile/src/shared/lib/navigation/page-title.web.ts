import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLanguage } from '../i18n';

export function usePageTitle(title: string): void {
  const language = useLanguage();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Mortgage Review`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}
