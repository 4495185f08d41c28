import { toThousandths } from '../arithmetic';
import { interestSaved, type Part } from '../loans/part';
import { applyPlan, type Plan } from '../loans/steps';
import { scoreOf } from '../score/figures';
import { amortizationRules } from './amortization-rules';
import {
  ADVICE_RULES,
  type AdviceCard,
  type AdviceRule,
  categoryOf,
  type Examined,
  type Finding,
} from './card';
import { debtRules } from './debt-rules';
import { durationRules } from './duration-rules';
import { rateRules } from './rate-rules';

const rulesByName = { ...rateRules, ...durationRules, ...debtRules, ...amortizationRules };
const RULES = ADVICE_RULES.map((rule) => ({ rule, category: categoryOf(rule), check: rulesByName[rule] }));

/** The stated terms, since an estimate moves with every published month. */
const statedTerms = ({ loan, estimate }: Part) =>
  toThousandths(loan.rate) +
  (loan.rateType === 'fixed' ? `@${loan.bindingEnd}` : '') +
  (estimate === 'discount-ended' ? '+' : '');

// Neither ids nor balances count, since a sync or a payment changes those.
const situationOf = ({ severity, marker = '', parts = [] }: Finding) =>
  `${severity}:${marker}:${parts.map(statedTerms).sort().join()}`;

function priceOf(plan: Plan, { facts, parts, figures }: Examined) {
  const after = applyPlan(parts, plan, facts);
  return {
    savingPerYear: interestSaved(parts, after),
    points: scoreOf(after, facts).total - figures.score.total,
  };
}

/** Every card that holds, warnings first. */
export function advise(examined: Examined): AdviceCard[] {
  const warnings: AdviceCard[] = [];
  const others: AdviceCard[] = [];
  for (const { rule, category, check } of RULES) {
    const finding = check(examined);
    if (!finding) continue;
    const { severity, amount = null, plan = null, ending = null } = finding;
    const price = plan ? priceOf(plan, examined) : ending;
    (severity === 'warn' ? warnings : others).push({
      rule,
      category,
      severity,
      amount,
      // A higher payment lowers the debt month by month, so it has no yearly saving to state.
      savingPerYear: price && category !== 'amortization' ? price.savingPerYear : null,
      points: price && price.points,
      plan,
      ending,
      loanIds: finding.parts?.map(({ loan }) => loan.id) ?? [],
      situation: situationOf(finding),
    });
  }
  return warnings.concat(others);
}

/** Several cards' steps made together. Their points do not simply add up. */
export interface Together {
  points: number;
  savingPerYear: number;
  plan: Plan;
  rules: AdviceRule[];
}

const COMBINED_RULES: AdviceRule[] = [
  'rate.negotiate',
  'duration.fix-more',
  'amortization.below-minimum',
  'amortization.below-target',
];

export function combine(advice: readonly AdviceCard[], examined: Examined): Together | null {
  const cards = advice.filter(({ rule }) => COMBINED_RULES.includes(rule));
  if (cards.length < 2) return null;
  const plan: Plan = Object.assign({}, ...cards.map((card) => card.plan));
  return { ...priceOf(plan, examined), plan, rules: cards.map(({ rule }) => rule) };
}
