import { fromThousandths, roundedShare } from '../arithmetic';
import type { Benchmark, Category, ReviewInput, Score } from '../types';
import { amortizationDemand, amortizationPoints, incomeMatters } from './amortization';
import { applyChange, type Change } from './change';
import { type Part, toPart } from './parts';
import { yearRepaid } from './repayment';
import { benchmarkUsed, scoreTotals } from './score';
import { interestOn, type Totals, totalsOf, wholePool } from './totals';

/** The input with its loans reduced once. */
export interface Mortgage {
  input: ReviewInput;
  parts: Part[];
  totals: Totals;
}

/** The score and the figures around it, today or after a change. Costs are before tax relief. */
export interface Standing {
  score: Score;
  /** The sub-scores that rest on a missing or outdated fact. */
  estimated: Category[];
  benchmark: Benchmark;
  totalDebt: number;
  fixedDebt: number;
  weightedRate: number;
  monthlyCost: number;
  monthlyInterest: number;
  monthlyAmortization: number;
  amortizationUnknown: boolean;
  amortizationMinimum: number | null;
  amortizationTarget: number | null;
  /** Debt as a percentage of the home's value. */
  ltv: number | null;
  debtFreeYear: number | null;
}

/** The input must have a loan. */
export function reduceLoans(input: ReviewInput): Mortgage {
  const parts = input.loans.map((loan) => toPart(loan, input.today, input.market));
  return { input, parts, totals: totalsOf(parts) };
}

export const withChange = ({ input, parts, totals }: Mortgage, change: Change): Mortgage => ({
  input,
  parts,
  totals: applyChange(totals, parts, input.market, change),
});

function estimatesOf({ input: { household }, parts, totals }: Mortgage): Category[] {
  const estimated: Category[] = [];
  if (parts.some(({ kind }) => kind === 'ended')) estimated.push('rate');
  if (household.propertyValue === null) estimated.push('debt');
  const { lowest, highest } = amortizationPoints(totals, household);
  if (lowest !== highest || incomeMatters(totals, household)) estimated.push('amortization');
  return estimated;
}

export function standingOf(mortgage: Mortgage): Standing {
  const { input, totals } = mortgage;
  const { household } = input;
  const { debt, amortization } = totals;
  const whole = wholePool(totals);
  const demand = amortizationDemand(debt, household);
  const monthlyInterest = interestOn(debt, whole, 12);
  return {
    score: scoreTotals(totals, household, input.benchmark),
    estimated: estimatesOf(mortgage),
    benchmark: benchmarkUsed(whole, input.benchmark),
    totalDebt: debt,
    fixedDebt: roundedShare(debt, totals.fixed.balance, whole.balance),
    weightedRate: fromThousandths(whole.interest / whole.balance),
    monthlyCost: monthlyInterest + amortization,
    monthlyInterest,
    monthlyAmortization: amortization,
    amortizationUnknown: totals.amortizationUnknown,
    amortizationMinimum: demand?.minimum ?? null,
    amortizationTarget: demand?.target ?? null,
    ltv: household.propertyValue === null ? null : (debt * 100) / household.propertyValue,
    debtFreeYear: yearRepaid(debt, amortization, input.today),
  };
}
