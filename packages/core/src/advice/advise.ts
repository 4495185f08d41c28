import { applyChange } from '../score/change';
import type { Part } from '../score/parts';
import { scoreTotals } from '../score/score';
import type { Mortgage, Standing } from '../score/standing';
import { interestSaved } from '../score/totals';
import { amortizationRules } from './amortization-rules';
import { ADVICE_RULES, type AdviceCard, categoryOf, type Finding } from './card';
import { debtRules } from './debt-rules';
import { durationRules } from './duration-rules';
import { rateRules } from './rate-rules';

const rulesByName = { ...rateRules, ...durationRules, ...debtRules, ...amortizationRules };
const RULES = ADVICE_RULES.map((rule) => ({ rule, category: categoryOf(rule), check: rulesByName[rule] }));

const termsOf = ({ rate, kind, loan }: Part) =>
  kind === 'floating' ? `${rate}` : `${rate}@${loan.bindingEnd}`;

// Neither ids nor balances count, since a sync or a payment changes those.
const situationOf = ({ severity, marker = '', parts = [] }: Finding) =>
  `${severity}:${marker}:${parts.map(termsOf).sort().join()}`;

/** Every card that holds, warnings first. */
export function advise(mortgage: Mortgage, standing: Standing): AdviceCard[] {
  const { input, parts, totals } = mortgage;
  const warnings: AdviceCard[] = [];
  const others: AdviceCard[] = [];

  for (const { rule, category, check } of RULES) {
    const finding = check(mortgage, standing);
    if (!finding) continue;
    const { severity, amount = null, change = null } = finding;
    const after = change && applyChange(totals, parts, input.market, change);
    (severity === 'warn' ? warnings : others).push({
      rule,
      category,
      severity,
      amount,
      // A higher payment lowers the debt month by month, so it has no yearly saving to state.
      savingPerYear: after && category !== 'amortization' ? interestSaved(totals, after) : null,
      points: after && scoreTotals(after, input.household, input.benchmark).total - standing.score.total,
      change,
      loanIds: finding.parts?.map(({ loan }) => loan.id) ?? [],
      situation: situationOf(finding),
    });
  }
  return warnings.concat(others);
}
