import { type Language, LANGUAGES } from '@mortgage-review/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';

import { deviceLanguages } from './device-languages';
import { i18n } from './instance';

type LanguageChoice = Language | 'device';

const KEY = 'language';

const asLanguage = (code: string | null) => LANGUAGES.find((language) => language === code);

const languageFor = (choice: LanguageChoice): Language =>
  asLanguage(choice) ?? deviceLanguages().map(asLanguage).find(Boolean) ?? 'en';

let choice: LanguageChoice = 'device';

export const languageChoice = (): LanguageChoice => choice;
export const currentLanguage = (): Language => asLanguage(i18n.language) ?? 'en';

/** Switches to the stored choice, or else the device's language. Needs no React tree. */
export async function restoreLanguage(): Promise<Language> {
  choice = asLanguage(await AsyncStorage.getItem(KEY).catch(() => null)) ?? 'device';
  await i18n.changeLanguage(languageFor(choice));
  return currentLanguage();
}

export async function chooseLanguage(chosen: LanguageChoice): Promise<void> {
  choice = chosen;
  await i18n.changeLanguage(languageFor(chosen));
  await AsyncStorage.setItem(KEY, chosen);
}

export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The language on screen, for core's formatters and wording. */
export function useLanguage(): Language {
  useTranslation(undefined, { i18n, useSuspense: false });
  return currentLanguage();
}
