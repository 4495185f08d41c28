import { defineTexts } from '@/shared/lib/i18n';

import { en } from './en';
import { sv } from './sv';

export const useCheckInTexts = defineTexts('checkIn', { en, sv });
