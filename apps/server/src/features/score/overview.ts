import {
  adviceText,
  type Language,
  marketBenchmark,
  type Overview,
  toThousandths,
} from '@mortgage-review/core';

import { presentLoans } from '../loans/loan';
import type { CurrentMortgage } from './current';
import { readDismissals } from './dismissals';

function presentAdvice(
  { facts, review, marketDay, dismissals }: CurrentMortgage,
  language: Language,
): Overview['advice'] {
  if (!review) return [];
  const context = {
    facts,
    review,
    marketDates: marketDay.marketDates,
    decision: marketDay.decisions[facts.household.riskTolerance],
  };
  const dismissedIn = readDismissals(dismissals);
  return review.advice.map((card) => ({
    id: card.rule,
    rule: card.rule,
    category: card.category,
    severity: card.severity,
    amount: card.amount,
    savingPerYear: card.savingPerYear,
    points: card.points,
    situation: card.situation,
    text: adviceText(card, context, language),
    dismissed: dismissedIn[card.rule] === card.situation,
  }));
}

export function presentOverview(current: CurrentMortgage, language: Language, generatedAt: string): Overview {
  const { today, market, marketDates, decisions } = current.marketDay;
  const { facts, review } = current;
  return {
    generatedAt,
    today,
    household: facts.household,
    loans: presentLoans(current.loans, current.marketDay, review?.parts ?? []),
    market,
    marketDates,
    peerRates: current.peerRates,
    decision: decisions[facts.household.riskTolerance],
    score: review?.score ?? null,
    estimated: review?.estimated ?? [],
    benchmark: review?.benchmark ?? facts.benchmark ?? marketBenchmark(toThousandths(market.floating)),
    totalDebt: review?.totalDebt ?? 0,
    fixedDebt: review?.fixedDebt ?? 0,
    weightedRate: review?.weightedRate ?? null,
    monthlyCost: review?.monthlyCost ?? 0,
    monthlyCostAfterTax: review?.monthlyCostAfterTax ?? 0,
    monthlyInterest: review?.monthlyInterest ?? 0,
    monthlyAmortization: review?.monthlyAmortization ?? 0,
    amortizationUnknown: review?.amortizationUnknown ?? false,
    amortizationMinimum: review?.amortizationMinimum ?? null,
    amortizationTarget: review?.amortizationTarget ?? null,
    ltv: review?.ltv ?? null,
    debtFreeYear: review?.debtFreeYear ?? null,
    advice: presentAdvice(current, language),
    together: review?.together
      ? { points: review.together.points, savingPerYear: review.together.savingPerYear }
      : null,
  };
}
