import { round } from '../arithmetic';
import { SCORE_RULES } from '../score/rules';
import type { Language } from '../types';
import { formatPercent } from './format';

const { ltv, amortizationTiers, fixedShareRange } = SCORE_RULES;
const LTV_THRESHOLDS = [...amortizationTiers.map(({ aboveLtv }) => aboveLtv), ltv.noPoints, 100];
const FIXED_SHARE_THRESHOLDS = Object.values(fixedShareRange).flatMap(({ from, to }) => [from, to]);

const NEAR = { en: { over: 'just over', under: 'just under' }, sv: { over: 'drygt', under: 'knappt' } };

/** One decimal, but a share never passes for a threshold that it is not at: 50.001 reads `just over 50 %`. */
function formatShare(percent: number, language: Language, thresholds: readonly number[]): string {
  const rounded = round(percent * 10) / 10;
  const text = formatPercent(rounded, language);
  if (rounded === percent || !thresholds.includes(rounded)) return text;
  return `${NEAR[language][percent > rounded ? 'over' : 'under']} ${text}`;
}

export const formatLtv = (percent: number, language: Language): string =>
  formatShare(percent, language, LTV_THRESHOLDS);

export const fixedShareOf = ({ fixedDebt, totalDebt }: { fixedDebt: number; totalDebt: number }): number =>
  totalDebt === 0 ? 0 : (fixedDebt * 100) / totalDebt;

export const formatFixedShare = (
  debts: { fixedDebt: number; totalDebt: number },
  language: Language,
): string => formatShare(fixedShareOf(debts), language, FIXED_SHARE_THRESHOLDS);

export const formatShareRange = ({ from, to }: { from: number; to: number }): string =>
  `${from}–${to}\u00a0%`;
