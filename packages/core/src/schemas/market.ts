import * as z from 'zod';

import { CONFIDENCES, DOUBTS, OUTCOMES, type RateDecision } from '../market/decide-rate';
import { SWITCH_STATUSES, SWITCH_STEPS } from '../market/switch-request';
import { FIXED_TERMS, TERMS } from '../types';
import { lenderField } from './fields';

export const quartilesSchema = z.object({ p25: z.number(), p50: z.number(), p75: z.number() });

/** The whole market's latest average for each term, and the month of each. */
export const marketFields = {
  market: z.record(z.enum(TERMS), z.number()),
  marketDates: z.record(z.enum(TERMS), z.iso.date()),
};

export const rateDecisionSchema = z.object({
  outcome: z.enum(OUTCOMES),
  term: z.enum(FIXED_TERMS).nullable(),
  confidence: z.enum(CONFIDENCES),
  doubts: z.array(z.enum(DOUBTS)).describe('Why confidence is low'),
  bestTerm: z.enum(FIXED_TERMS),
  margins: z.record(z.enum(FIXED_TERMS), z.number()),
  trend: z.number().describe('The change in the floating rate since trendSince'),
  trendSince: z.iso.date(),
  drift: z.number().describe('The trend, held within ±0.5'),
  premium: z.number(),
}) satisfies z.ZodType<RateDecision>;

const offerSchema = z.object({
  lender: z.string(),
  rate: z.number(),
  date: z.iso.date(),
  savingPerYear: z.int(),
});

export const ratesSchema = z.object({
  decision: rateDecisionSchema.nullable(),
  offers: z.array(offerSchema),
  averages: z
    .array(offerSchema.omit({ savingPerYear: true }).extend({ term: z.enum(TERMS) }))
    .describe("Each lender's latest floating average of the last twelve months"),
  ...marketFields,
});

export const comparisonSchema = z.discriminatedUnion('enough', [
  z.object({ enough: z.literal(false) }),
  quartilesSchema.extend({
    enough: z.literal(true),
    weightedRate: z.number().describe("The user's rate, which the percentile is for"),
    percentile: z.int(),
    histogram: z.array(z.object({ from: z.number().nullable(), to: z.number().nullable(), count: z.int() })),
    medianLtv: z.number(),
    medianAmortPct: z.number().nullable(),
    updatedAt: z.iso.datetime(),
  }),
]);

export const newSwitchRequestSchema = z.object({ targetLender: lenderField });
export const switchProgressSchema = z.object({ status: z.enum(SWITCH_STEPS) });

export const switchRequestSchema = z.object({
  id: z.guid(),
  targetLender: z.string(),
  offeredRate: z.number(),
  rateDate: z.iso.date(),
  status: z.enum(SWITCH_STATUSES),
  mailedToTeam: z.boolean().describe('False when the server has no team address: the request is only stored'),
  createdAt: z.iso.datetime(),
});

export type Offer = z.infer<typeof offerSchema>;
export type Rates = z.infer<typeof ratesSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type SwitchProgress = z.infer<typeof switchProgressSchema>;
export type SwitchRequest = z.infer<typeof switchRequestSchema>;
