export { APP_NAME, useCommonTexts } from './common-texts';
export {
  chooseLanguage,
  currentLanguage,
  languageChoice,
  onLanguageChange,
  restoreLanguage,
  useLanguage,
} from './language';
export { formatMoment } from './moment';
export { defineTexts } from './texts';
