import type { Change } from '../score/change';
import type { Part } from '../score/parts';
import type { Mortgage, Standing } from '../score/standing';
import type { Category } from '../types';

/** In the order that cards are shown, after warnings have been moved first. */
export const ADVICE_RULES = [
  'rate.update',
  'debt.check-value',
  'duration.binding-ends',
  'amortization.below-minimum',
  'rate.negotiate',
  'debt.value-missing',
  'amortization.unknown',
  'duration.fix-more',
  'amortization.below-target',
  'amortization.none',
  'debt.next-step',
  'amortization.income-missing',
  'duration.float-more',
  'amortization.faster',
  'rate.locked',
  'rate.fine',
  'duration.fine',
  'debt.fine',
] as const;

export type AdviceRule = (typeof ADVICE_RULES)[number];
export type Severity = 'info' | 'warn';

export interface AdviceCard {
  rule: AdviceRule;
  category: Category;
  severity: Severity;
  amount: number | null;
  /** Interest saved before tax relief. Negative for a cost. */
  savingPerYear: number | null;
  /** The total after `change` minus the total now. */
  points: number | null;
  /** What the points are priced on. What if opens with it. */
  change: Change | null;
  /** The loans that the card is about, when it is not about all of them. */
  loanIds: string[];
  /** Changes with a new rate, binding or severity, but not with a monthly payment. A dismissal lasts until then. */
  situation: string;
}

/** What a rule saw. The rest of the card is worked out from it. */
export interface Finding {
  severity: Severity;
  amount?: number;
  change?: Change;
  parts?: readonly Part[];
  /** Anything besides the parts' rates and bindings that makes this a new situation. */
  marker?: string | number;
}

export type Rule = (mortgage: Mortgage, standing: Standing) => Finding | null;
export type RulesOf<Of extends Category> = Record<Extract<AdviceRule, `${Of}.${string}`>, Rule>;

export const categoryOf = (rule: AdviceRule): Category => rule.slice(0, rule.indexOf('.')) as Category;
