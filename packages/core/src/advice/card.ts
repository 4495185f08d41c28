import type { MortgageFacts } from '../facts';
import type { Ending } from '../forecast/endings';
import type { Part } from '../loans/part';
import type { Plan } from '../loans/steps';
import type { Figures } from '../score/figures';
import type { Category } from '../types';

/** In the order that cards are shown, after warnings have been moved first. */
export const ADVICE_RULES = [
  'rate.update',
  'debt.check-value',
  'duration.binding-ends',
  'rate.discount-ends',
  'amortization.below-minimum',
  'rate.negotiate',
  'debt.value-missing',
  'amortization.unknown',
  'amortization.revalue',
  'amortization.below-target',
  'debt.next-step',
  'duration.fix-more',
  'amortization.income-missing',
  'duration.float-more',
  'amortization.none',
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
  /** What the step adds to the total, or what the ending does to it. */
  points: number | null;
  /** The step that the card is priced on. */
  plan: Plan | null;
  /** What happens by itself, when the card is about that. */
  ending: Ending | null;
  /** The loans that the card is about, when it is not about all of them. */
  loanIds: string[];
  /** Stored with a dismissal, which lasts until it changes. A monthly payment or a sync leaves it as it is. */
  situation: string;
}

/** What the rules look at. */
export interface Examined {
  facts: MortgageFacts;
  parts: readonly Part[];
  figures: Figures;
  /** The first of each kind, if it is soon enough for a card. */
  endings: readonly Ending[];
}

/** What a rule saw. The rest of the card is worked out from it. */
export interface Finding {
  severity: Severity;
  amount?: number;
  plan?: Plan;
  ending?: Ending;
  parts?: readonly Part[];
  /** Anything besides the parts' rates and bindings that makes this a new situation. */
  marker?: string | number;
}

export type Rule = (examined: Examined) => Finding | null;
export type RulesOf<Of extends Category> = Record<Extract<AdviceRule, `${Of}.${string}`>, Rule>;

export const categoryOf = (rule: AdviceRule): Category => rule.slice(0, rule.indexOf('.')) as Category;
