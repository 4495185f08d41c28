import { CATEGORIES, type Category, type Score } from '../types';

export type Grade = 'excellent' | 'good' | 'fair' | 'needsAttention';

export function gradeOf(total: number): Grade {
  if (total >= 85) return 'excellent';
  if (total >= 70) return 'good';
  return total >= 50 ? 'fair' : 'needsAttention';
}

export type Strength = 'strong' | 'middling' | 'weak';

/** How one sub-score is coloured and worded. */
export function strengthOf(points: number): Strength {
  if (points >= 22) return 'strong';
  return points >= 12 ? 'middling' : 'weak';
}

const SCORE_FIELD = {
  rate: 'rateScore',
  duration: 'durationScore',
  debt: 'debtScore',
  amortization: 'amortScore',
} as const;

export const subScoreOf = (score: Score, category: Category): number => score[SCORE_FIELD[category]];

/** The sub-scores that differ, each with its gain or loss. */
export const subScoreMoves = (before: Score, after: Score): { category: Category; points: number }[] =>
  CATEGORIES.map((category) => ({
    category,
    points: subScoreOf(after, category) - subScoreOf(before, category),
  })).filter(({ points }) => points !== 0);
