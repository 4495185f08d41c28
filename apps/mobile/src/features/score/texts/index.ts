import { defineTexts } from '@/shared/lib/i18n';

import { en } from './en';
import { sv } from './sv';

export const useScoreTexts = defineTexts('score', { en, sv });

export function usePointsText(): (points: number) => string {
  const t = useScoreTexts();
  return (points) => (points === 1 ? t('onePoint') : t('points', { points }));
}
