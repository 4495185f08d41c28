import * as z from 'zod';

import { SIGN_METHODS } from '../lenders';

const bankCode = z.string().min(1).max(60);

export const bankSchema = z.object({
  code: bankCode,
  name: z.string(),
  method: z.enum(SIGN_METHODS),
  available: z.boolean().describe('This server can connect to it'),
  demo: z.boolean().describe('The demo bank answers for it, with sample loans'),
});

export const connectRequestSchema = z.object({
  bankCode,
  platform: z.enum(['ios', 'android', 'web']).optional(),
  homeScreen: z.boolean().optional().describe("The web app runs from an iPhone's home screen"),
});

export const signingSchema = z.object({
  id: z.guid(),
  link: z.string().describe("Opens BankID, or the bank's own page"),
});

export const signingStatusSchema = z.object({
  status: z.enum(['pending', 'complete', 'failed', 'expired']),
  message: z.string().optional(),
  notStarted: z.boolean().optional().describe('It expired because BankID was never opened'),
});

export const bankConnectionSchema = z.object({
  id: z.guid(),
  bankCode,
  bankName: z.string(),
  method: z.enum(SIGN_METHODS),
  status: z.enum(['active', 'expired']),
  sample: z.boolean(),
  lastSyncAt: z.iso.datetime(),
  error: z.string().nullable().describe("The last sync's failure or its unreadable loans, fit to show"),
  whyEmpty: z.string().nullish().describe('Why none of its loans is listed, fit to show'),
});

export const syncResultSchema = z.object({
  connections: z.array(z.object({ id: z.guid(), bankCode, ok: z.boolean(), message: z.string().optional() })),
});

export const duplicateQuestionSchema = z.object({
  loanId: z.guid(),
  candidateIds: z.array(z.guid()).describe('The fetched loans that it could be, the nearest balance first'),
});

/** The answer to "Is this one of the loans we fetched?": that loan, or null for no. */
export const duplicateAnswerSchema = z.object({ sameAsLoanId: z.guid().nullable() });

export type Bank = z.infer<typeof bankSchema>;
export type ConnectRequest = z.infer<typeof connectRequestSchema>;
export type Signing = z.infer<typeof signingSchema>;
export type SigningStatus = z.infer<typeof signingStatusSchema>;
export type BankConnection = z.infer<typeof bankConnectionSchema>;
export type DuplicateQuestion = z.infer<typeof duplicateQuestionSchema>;
export type SyncResult = z.infer<typeof syncResultSchema>;
