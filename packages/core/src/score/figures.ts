import type { Household, Setting } from '../facts';
import { isEstimated, type Part } from '../loans/part';
import type { Benchmark, Category, Score } from '../types';
import { amortizationPoints, estimateOf, incomeMatters, requirementOf, targetOf } from './amortization';
import { yearRepaid } from './repayment';
import { benchmarkUsed, scoreTotals } from './score';
import {
  monthlyCostAfterTaxOf,
  monthlyCostOf,
  monthlyInterestOf,
  type Totals,
  totalsOf,
  weightedRateOf,
} from './totals';

/** The score and the figures around it, for parts on some day or after some steps. */
export interface Figures {
  score: Score;
  /** The sub-scores that rest on an estimated rate or a missing fact. */
  estimated: Category[];
  benchmark: Benchmark;
  totalDebt: number;
  fixedDebt: number;
  weightedRate: number;
  monthlyCost: number;
  monthlyCostAfterTax: number;
  /** The cost after tax relief depends on whether there are one or two borrowers. */
  borrowersMatter: boolean;
  monthlyInterest: number;
  monthlyAmortization: number;
  amortizationUnknown: boolean;
  /** The bank's, known only from its amorteringsunderlag. */
  amortizationRequirement: number | null;
  /** The requirement when it is known, else what a new valuation would give. */
  amortizationMinimum: number | null;
  /** What full points ask. */
  amortizationTarget: number | null;
  /** Debt as a percentage of the home's value. */
  ltv: number | null;
  debtFreeYear: number | null;
}

function estimatesOf(parts: readonly Part[], totals: Totals, household: Household): Category[] {
  const estimated: Category[] = [];
  if (parts.some(isEstimated)) estimated.push('rate');
  if (household.propertyValue === null) estimated.push('debt');
  const { lowest, highest } = amortizationPoints(totals, household);
  if (lowest !== highest || incomeMatters(totals, household)) estimated.push('amortization');
  return estimated;
}

export const scoreOf = (parts: readonly Part[], setting: Setting): Score =>
  scoreTotals(totalsOf(parts), setting);

export function figuresOf(parts: readonly Part[], setting: Setting): Figures {
  const { household, today } = setting;
  const totals = totalsOf(parts);
  const { debt, payment } = totals;
  const requirement = requirementOf(debt, household);
  return {
    score: scoreTotals(totals, setting),
    estimated: estimatesOf(parts, totals, household),
    benchmark: benchmarkUsed(totals, setting),
    totalDebt: debt,
    fixedDebt: totals.fixedDebt,
    weightedRate: weightedRateOf(totals),
    monthlyCost: monthlyCostOf(totals),
    monthlyCostAfterTax: monthlyCostAfterTaxOf(totals, household.borrowers ?? 1),
    borrowersMatter: monthlyCostAfterTaxOf(totals, 1) !== monthlyCostAfterTaxOf(totals, 2),
    monthlyInterest: monthlyInterestOf(totals),
    monthlyAmortization: payment,
    amortizationUnknown: totals.paymentUnknown,
    amortizationRequirement: requirement,
    amortizationMinimum: requirement ?? estimateOf(debt, household),
    amortizationTarget: targetOf(debt, household),
    ltv: household.propertyValue === null ? null : (debt * 100) / household.propertyValue,
    debtFreeYear: yearRepaid(debt, payment, today),
  };
}
