import type { Benchmark, Category, Household } from '../types';
import type { Standing } from './standing';

export const SNAPSHOT_CAUSES = ['edit', 'bank', 'benchmark', 'binding'] as const;
export type SnapshotCause = (typeof SNAPSHOT_CAUSES)[number];

/** The figures stored with a score, so that a later reader can see why it moved. */
export interface SnapshotFigures extends Household {
  totalDebt: number;
  fixedDebt: number;
  weightedRate: number;
  monthlyAmortization: number;
  amortizationTarget: number | null;
  benchmark: Benchmark;
  estimated: Category[];
}

export const snapshotFigures = (standing: Standing, household: Household): SnapshotFigures => ({
  totalDebt: standing.totalDebt,
  fixedDebt: standing.fixedDebt,
  weightedRate: standing.weightedRate,
  monthlyAmortization: standing.monthlyAmortization,
  amortizationTarget: standing.amortizationTarget,
  propertyValue: household.propertyValue,
  monthlyIncome: household.monthlyIncome,
  riskTolerance: household.riskTolerance,
  benchmark: standing.benchmark,
  estimated: standing.estimated,
});

/** Why the points moved when neither the user nor the bank changed anything. */
export const causeWithoutEdit = (before: SnapshotFigures, after: SnapshotFigures): SnapshotCause =>
  after.fixedDebt < before.fixedDebt ? 'binding' : 'benchmark';
