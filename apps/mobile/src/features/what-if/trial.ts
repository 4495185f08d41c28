import {
  applyPlan,
  type Figures,
  figuresOf,
  fixedShareOf,
  floats,
  meanRateOf,
  type Part,
  pickBenchmark,
  type Plan,
  planForFixedShare,
} from '@mortgage-review/core';

import type { ReviewContext } from '@/shared/lib/review';

export type LeverName = 'floatingRate' | 'amortization' | 'oneOffPayment' | 'fixedShare' | 'propertyValue';

/** What the user is trying: the plan that the screen opened on, and the levers that were moved since. */
export interface Trial {
  start: Plan;
  moved: Partial<Record<LeverName, number>>;
}

/** All that the panels show of one trial. */
export interface Outcome {
  plan: Plan;
  parts: readonly Part[];
  figures: Figures;
  /** Where each lever stands. Only the home's value can be missing. */
  positions: Record<LeverName, number | null>;
  /** The plan changes the loans, so there is something to agree with the bank. */
  changesLoans: boolean;
  changesValue: boolean;
}

function planOf({ review }: ReviewContext, { start, moved }: Trial): Plan {
  const { floatingRate = start.floatingRate, oneOffPayment = start.pay, amortization, fixedShare } = moved;
  return {
    ...start,
    ...(fixedShare !== undefined && planForFixedShare(review.parts, fixedShare)),
    floatingRate,
    pay: oneOffPayment,
    amortize: amortization === undefined ? start.amortize : amortization - review.monthlyAmortization,
  };
}

/** One part's own rate, or the mean of several to two decimals. */
function floatingRateOf(parts: readonly Part[]): number | null {
  const floating = parts.filter(floats);
  const mean = meanRateOf(floating);
  return mean !== null && floating.length > 1 ? Math.round(mean * 100) / 100 : mean;
}

export function outcomeOf(context: ReviewContext, trial: Trial): Outcome {
  const { facts, review, overview } = context;
  const plan = planOf(context, trial);
  const { pay, amortize, ...newTerms } = plan;
  // The rate and share levers stand at the new terms, so that a payment does not move them.
  const onNewTerms = applyPlan(review.parts, newTerms, facts);
  const parts = applyPlan(onNewTerms, { pay, amortize }, facts);

  const propertyValue = trial.moved.propertyValue ?? facts.household.propertyValue;
  const figures = figuresOf(parts, {
    ...facts,
    household: { ...facts.household, propertyValue },
    // Another value can put the home in another band, with other households to compare with.
    benchmark: pickBenchmark(overview.peerRates, propertyValue, facts.market),
  });

  const fixedDebt = review.fixedDebt + (plan.fix ?? 0) - (plan.float ?? 0);
  return {
    plan,
    parts,
    figures,
    changesLoans: plan.floatingRate !== undefined || Object.values(plan).some(Boolean),
    changesValue: propertyValue !== facts.household.propertyValue,
    positions: {
      floatingRate:
        plan.floatingRate ??
        floatingRateOf(onNewTerms) ??
        floatingRateOf(review.parts) ??
        facts.market.floating,
      amortization: Math.max(0, review.monthlyAmortization + (amortize ?? 0)),
      oneOffPayment: pay ?? 0,
      fixedShare: trial.moved.fixedShare ?? fixedShareOf({ fixedDebt, totalDebt: review.totalDebt }),
      propertyValue,
    },
  };
}
