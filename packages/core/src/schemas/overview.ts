import * as z from 'zod';

import { ADVICE_RULES } from '../advice/card';
import { SNAPSHOT_CAUSES } from '../history/snapshot';
import { BENCHMARK_BASES, CATEGORIES, RISK_TOLERANCES } from '../types';
import { householdSchema } from './profile';
import { loanSchema } from './loan';
import { marketFields, quartilesSchema, rateDecisionSchema } from './market';

const subScore = z.int().min(0).max(25);

const scoreSchema = z.object({
  total: z.int().min(0).max(100),
  rateScore: subScore,
  durationScore: subScore,
  debtScore: subScore,
  amortScore: subScore,
});

const benchmarkSchema = quartilesSchema.extend({ basis: z.enum(BENCHMARK_BASES) });

export const adviceIdSchema = z.enum(ADVICE_RULES);
export const dismissalSchema = z.object({ dismissed: z.boolean() });

const adviceSchema = z.object({
  id: adviceIdSchema,
  rule: adviceIdSchema,
  category: z.enum(CATEGORIES),
  severity: z.enum(['info', 'warn']),
  amount: z.int().nullable(),
  savingPerYear: z.int().nullable().describe('Interest saved before tax relief; negative for a cost'),
  points: z.int().nullable().describe('The total after the change minus the total now'),
  situation: z.string().describe('A hidden card comes back when this changes'),
  text: z.string(),
  dismissed: z.boolean(),
});

export const overviewSchema = z.object({
  generatedAt: z.iso.datetime(),
  today: z.iso.date(),
  household: householdSchema,
  loans: z.array(loanSchema),
  ...marketFields,
  peerRates: z
    .object({
      date: z.iso.date(),
      bands: z.array(quartilesSchema.nullable()),
      everyone: quartilesSchema.nullable(),
    })
    .nullable()
    .describe('Each group with 30 or more other households, so that What if can change band offline'),
  decision: rateDecisionSchema.nullable(),
  score: scoreSchema.nullable(),
  estimated: z.array(z.enum(CATEGORIES)),
  benchmark: benchmarkSchema,
  totalDebt: z.int(),
  fixedDebt: z.int(),
  weightedRate: z.number().nullable(),
  monthlyCost: z.int(),
  monthlyCostAfterTax: z.int(),
  monthlyInterest: z.int(),
  monthlyAmortization: z.int(),
  amortizationUnknown: z.boolean(),
  amortizationMinimum: z.int().nullable(),
  amortizationTarget: z.int().nullable(),
  ltv: z.number().nullable(),
  debtFreeYear: z.int().nullable(),
  advice: z.array(adviceSchema),
  together: z
    .object({ points: z.int(), savingPerYear: z.int() })
    .nullable()
    .describe('Two or more of the rate, duration and amortization steps, made together'),
});

export const scoreSnapshotSchema = scoreSchema.extend({
  id: z.guid(),
  computedAt: z.iso.datetime(),
  cause: z.enum(SNAPSHOT_CAUSES),
  rules: z.int().describe('The version of the rules that gave the score'),
  figures: z.object({
    totalDebt: z.int(),
    fixedDebt: z.int(),
    weightedRate: z.number(),
    monthlyAmortization: z.int(),
    amortizationTarget: z.int().nullable(),
    propertyValue: z.int().nullable(),
    monthlyIncome: z.int().nullable(),
    riskTolerance: z.enum(RISK_TOLERANCES),
    benchmark: benchmarkSchema,
    estimated: z.array(z.enum(CATEGORIES)),
  }),
});

export type Overview = z.infer<typeof overviewSchema>;
export type ScoreSnapshot = z.infer<typeof scoreSnapshotSchema>;
