export { APP_NAME, useCommonTexts } from './common-texts';
export {
  chooseLanguage,
  currentLanguage,
  type LanguageChoice,
  languageChoice,
  onLanguageChange,
  restoreLanguage,
  useLanguage,
} from './language';
export { formatMoment } from './moment';
export { defineTexts, type Translate } from './texts';
