import { defineTexts } from '../../i18n';
import { en } from './en';
import { sv } from './sv';

/** The words that every screen about the score shares. */
export const useReviewTexts = defineTexts('review', { en, sv });
