import { getLocales } from 'expo-localization';

/** Two-letter codes, the most wanted first. */
export const deviceLanguages = (): (string | null)[] => getLocales().map(({ languageCode }) => languageCode);
