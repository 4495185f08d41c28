// All that the device keeps. Only the tests load this, since a launch must not wait for zod.
import * as schemas from '@mortgage-review/core/schemas';
import * as z from 'zod';

import type { KEPT_SLICES, StoreState } from './reducer';

/** Each query's answer, by the endpoint's name. */
export const ANSWER_SCHEMAS = {
  getAlerts: schemas.notificationSchema.array(),
  getAverages: schemas.ratesSchema.shape.averages,
  getBanks: schemas.bankSchema.array(),
  getComparison: schemas.comparisonSchema,
  getConnections: schemas.bankConnectionSchema.array(),
  getDuplicates: schemas.duplicateQuestionSchema.array(),
  getInfo: schemas.serverInfoSchema,
  getLoan: schemas.loanDetailSchema,
  getOverview: schemas.overviewSchema,
  getProfile: schemas.userSchema,
  getScores: schemas.scoreSnapshotSchema.array(),
  getSwitchRequests: schemas.switchRequestSchema.array(),
};

type KeptName = (typeof KEPT_SLICES)[number]['reducerPath'];

export const SLICE_SCHEMAS = {
  answers: z.record(
    z.string(),
    z.object({ data: z.unknown(), receivedAt: z.number(), derived: z.boolean().optional() }),
  ),
  signing: schemas.signingSchema
    .extend({ ...schemas.signingStatusSchema.shape, bank: schemas.bankSchema })
    .nullable(),
  awaitedCode: z.object({ email: z.string(), sentAt: z.number() }).nullable(),
  lostDeletion: z.number().nullable(),
} satisfies { [Name in KeptName]: z.ZodType<StoreState[Name]> };
