import type { Household } from '../facts';
import type { Figures } from '../score/figures';

export const SNAPSHOT_CAUSES = [
  'edit',
  'bank',
  'payments',
  'binding',
  'discount',
  'benchmark',
  'rules',
] as const;
export type SnapshotCause = (typeof SNAPSHOT_CAUSES)[number];

/** The figures stored with a score, so that a later reader can see why it moved. */
export const snapshotFigures = (figures: Figures, household: Household) => ({
  totalDebt: figures.totalDebt,
  fixedDebt: figures.fixedDebt,
  weightedRate: figures.weightedRate,
  monthlyAmortization: figures.monthlyAmortization,
  amortizationTarget: figures.amortizationTarget,
  propertyValue: household.propertyValue,
  monthlyIncome: household.monthlyIncome,
  riskTolerance: household.riskTolerance,
  benchmark: figures.benchmark,
  estimated: figures.estimated,
});

export type SnapshotFigures = ReturnType<typeof snapshotFigures>;
