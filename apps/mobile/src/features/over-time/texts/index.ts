import { defineTexts } from '@/shared/lib/i18n';

import { en } from './en';
import { sv } from './sv';

export const useOverTimeTexts = defineTexts('overTime', { en, sv });
