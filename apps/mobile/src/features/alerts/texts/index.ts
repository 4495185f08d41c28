import { defineTexts } from '@/shared/lib/i18n';

import { en } from './en';
import { sv } from './sv';

export const useAlertTexts = defineTexts('alerts', { en, sv });
