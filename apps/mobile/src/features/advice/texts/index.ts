import { defineTexts } from '@/shared/lib/i18n';

import { en } from './en';
import { sv } from './sv';

export const useAdviceTexts = defineTexts('advice', { en, sv });
export type ActionName = keyof typeof en.action;
