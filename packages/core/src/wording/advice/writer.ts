import type { AdviceCard, AdviceRule } from '../../advice/card';
import { fromThousandths, sumOf } from '../../arithmetic';
import type { MortgageFacts } from '../../facts';
import type { RateDecision } from '../../market/decide-rate';
import type { Review } from '../../review';
import { balanceOf, type Part } from '../../score/parts';
import type { Standing } from '../../score/standing';
import { formatKronor, formatMeanRate, formatMonth, formatRate } from '../../text/format';
import type { Category, Day, Language, Term } from '../../types';
import type { Phrases } from './phrases.en';

export interface AdviceContext {
  facts: MortgageFacts;
  review: Review;
  marketDates: Record<Term, Day>;
  decision: RateDecision | null;
}

/** What a card's change gains or costs in kronor. */
export interface Effect {
  label: string;
  value: string;
  tone: 'gain' | 'cost';
}

export interface Draft {
  title: string;
  /** Those that do not apply are false. */
  sentences: (string | false)[];
  effect?: Effect | null;
}

/** All that a rule's writer works from. Writers choose the sentences, and the phrase tables word them. */
export interface Subject extends AdviceContext {
  card: AdviceCard;
  parts: Part[];
  /** The parts that the card is about. */
  cardParts: Part[];
  /** With the card's change made, or today's standing if it has none. */
  after: Standing;
  say: Phrases;
  language: Language;
}

export type WritersOf<Of extends Category> = Record<
  Extract<AdviceRule, `${Of}.${string}`>,
  (subject: Subject) => Draft
>;

export const amountOf = ({ card }: Subject): string => formatKronor(card.amount ?? 0);

/** The parts' own rate if they share one, else their mean. */
export function rateOf(parts: readonly Part[], { say, language }: Subject): string {
  const mean = fromThousandths(sumOf(parts, ({ balance, rate }) => balance * rate) / balanceOf(parts));
  const shared = parts.every(({ rate }) => rate === parts[0]?.rate);
  return shared ? formatRate(mean, language) : say.meanRate(formatMeanRate(mean, language));
}

export const floatingAverageOf = ({ input, marketDates, language }: Subject) => ({
  rate: formatRate(input.market.floating, language),
  month: formatMonth(marketDates.floating, language),
});

/** Earliest first. */
export const bindingEndsOf = (parts: readonly Part[]): Day[] =>
  parts.flatMap(({ loan }) => loan.bindingEnd ?? []).sort();

export function yearlyEffect(
  { card, say }: Subject,
  gain = say.interestSaved,
  cost = say.interestCost,
): Effect | null {
  if (!card.savingPerYear) return null;
  const value = say.aYear(formatKronor(Math.abs(card.savingPerYear)));
  return card.savingPerYear > 0 ? { label: gain, value, tone: 'gain' } : { label: cost, value, tone: 'cost' };
}
