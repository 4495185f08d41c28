import { createInstance } from 'i18next';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React shows every value as text already.
  interpolation: { escapeValue: false },
});
