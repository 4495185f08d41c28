import { round } from '../arithmetic';
import { SCORE_RULES } from '../score/rules';
import type { Language } from '../types';
import { formatPercent } from './format';

const { ltv, amortizationTiers, fixedShareRange } = SCORE_RULES;
const LTV_THRESHOLDS = [...amortizationTiers.map(({ aboveLtv }) => aboveLtv), ltv.noPoints, 100];
const FIXED_SHARE_THRESHOLDS = Object.values(fixedShareRange).flatMap(({ from, to }) => [from, to]);

/** One decimal, but never onto a threshold that the share is not at: 50.001 reads `50.1 %`. */
function formatShare(percent: number, language: Language, thresholds: readonly number[]): string {
  const rounded = round(percent * 10) / 10;
  const side = thresholds.includes(rounded) ? Math.sign(percent - rounded) : 0;
  return formatPercent(rounded + side / 10, language);
}

export const formatLtv = (percent: number, language: Language): string =>
  formatShare(percent, language, LTV_THRESHOLDS);

export const fixedShareOf = ({ fixedDebt, totalDebt }: { fixedDebt: number; totalDebt: number }): number =>
  totalDebt === 0 ? 0 : (fixedDebt * 100) / totalDebt;

export const formatFixedShare = (
  debts: { fixedDebt: number; totalDebt: number },
  language: Language,
): string => formatShare(fixedShareOf(debts), language, FIXED_SHARE_THRESHOLDS);

/** `25–75 %`, joined so that it never breaks across lines. */
export const formatShareRange = ({ from, to }: { from: number; to: number }): string =>
  `${from}\u2060–\u2060${to}\u00a0%`;
