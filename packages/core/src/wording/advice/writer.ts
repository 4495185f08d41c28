import type { AdviceCard, AdviceRule } from '../../advice/card';
import type { MortgageFacts } from '../../facts';
import { partTitle } from '../../loans/names';
import { isEstimated, meanRateOf, type Part } from '../../loans/part';
import type { RateDecision } from '../../market/decide-rate';
import type { Review } from '../../review';
import { formatKronor, formatMeanRate, formatMonth, formatRate } from '../../text/format';
import type { Category, Day, Language, Term } from '../../types';
import type { Phrases } from './phrases';

export interface AdviceContext {
  facts: MortgageFacts;
  review: Review;
  marketDates: Record<Term, Day>;
  decision: RateDecision | null;
}

/** What a card's step or ending gains or costs in kronor. */
export interface Effect {
  label: string;
  value: string;
  tone: 'gain' | 'cost' | 'neutral';
}

/** Those that do not apply are false. */
type Sentences = (string | false)[];

export interface Draft {
  /** In the place of the category. */
  label?: string;
  title: string;
  body: Sentences;
  effect?: Effect | null;
  details?: Sentences;
  /** The parts whose rates its kronor rest on. */
  pricedOn?: readonly Part[];
}

export interface Voice extends AdviceContext {
  say: Phrases;
  language: Language;
}

/** All that a rule's writer works from. Writers choose the sentences, and the phrase tables word them. */
export interface Subject extends Voice {
  card: AdviceCard;
  /** The parts that the card is about. */
  cardParts: Part[];
  /** Once the card's step is made, or today's if it has none. */
  after: readonly Part[];
}

export type WritersOf<Of extends Category> = Record<
  Extract<AdviceRule, `${Of}.${string}`>,
  (subject: Subject) => Draft
>;

export const amountOf = ({ card }: Subject): string => formatKronor(card.amount ?? 0);

/** The parts' own rate if they share one, else their mean. An estimate is `about`. */
export function rateOf(parts: readonly Part[], { say, language }: Voice): string {
  const mean = meanRateOf(parts) ?? 0;
  if (parts.some(isEstimated)) return say.about(formatMeanRate(mean, language));
  const isShared = parts.every(({ rate }) => rate === parts[0]?.rate);
  return isShared ? formatRate(mean, language) : say.meanRate(formatMeanRate(mean, language));
}

export const listOf = (items: readonly string[], { say }: Voice): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${say.and} ${items.at(-1)}` : (items[0] ?? '');

const MOST_NAMED = 3;

/** ` (SEB, part 2)`, to follow a figure. Nothing when they are all the household's parts. */
export function whichParts(parts: readonly Part[], voice: Voice): string {
  const { facts, review, say, language } = voice;
  if (parts.length === review.parts.length || parts.length === 0) return '';
  if (parts.length > MOST_NAMED) return ` (${say.manyParts(parts.length)})`;
  const names = byLender(parts).map(([lender, atLender]) => {
    const titles = atLender.map(({ loan }) => partTitle(loan, facts.loans, language));
    return listOf(
      titles.map((title, at) => (at === 0 ? title : title.replace(`${lender}, `, ''))),
      voice,
    );
  });
  return ` (${names.join('; ')})`;
}

/** Today's parts that the card's step changes. */
export const partsChanged = ({ review, after }: Subject): Part[] =>
  review.parts.filter((part) => {
    const same = after.find(({ loan }) => loan === part.loan);
    return same?.balance !== part.balance || same.fixedUntil !== part.fixedUntil;
  });

/** The parts at each lender, in list order. */
export function byLender(parts: readonly Part[]): [lender: string, parts: Part[]][] {
  const lenders = [...new Set(parts.map(({ loan }) => loan.lender))];
  return lenders.map((lender) => [lender, parts.filter(({ loan }) => loan.lender === lender)]);
}

export const floatingAverageOf = ({ facts, marketDates, language }: Voice) => ({
  rate: formatRate(facts.market.floating, language),
  month: formatMonth(marketDates.floating, language),
});

/** `1 896 kr more a month`. A cost is as plain as a gain. */
export function changeInCost(extra: number, period: 'month' | 'year', { say }: Voice): Omit<Effect, 'label'> {
  if (extra === 0) return { value: say.sameCost, tone: 'neutral' };
  const amount = formatKronor(Math.abs(extra));
  return extra > 0
    ? { value: say.more[period](amount), tone: 'cost' }
    : { value: say.less[period](amount), tone: 'gain' };
}

export const yearlyEffect = (subject: Subject, label: string): Effect | null =>
  subject.card.savingPerYear
    ? { label, ...changeInCost(-subject.card.savingPerYear, 'year', subject) }
    : null;
