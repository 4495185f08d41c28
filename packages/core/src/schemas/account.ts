import * as z from 'zod';

import { RISK_TOLERANCES } from '../types';
import {
  emailField,
  feedbackField,
  monthlyIncomeField,
  propertyValueField,
  pushTokenField,
  signInCodeField,
} from './fields';
import { typedAmount } from './typed';

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show, in the language of Accept-Language'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each refused field'),
});

export const serverInfoSchema = z.object({
  codeIsPrinted: z.boolean().describe("Sign-in codes go to the server's terminal, not by mail"),
  sampleData: z.boolean().describe('The database is a throw-away one with generated households'),
});

export const codeRequestSchema = z.object({ email: emailField });
export const signInSchema = z.object({ email: emailField, code: signInCodeField });
export const sessionSchema = z.object({ token: z.string() });
export const feedbackSchema = z.object({ text: feedbackField });

export const householdSchema = z.object({
  propertyValue: propertyValueField.nullable(),
  monthlyIncome: monthlyIncomeField.nullable(),
  riskTolerance: z.enum(RISK_TOLERANCES),
});

export const householdFormSchema = householdSchema.extend({
  propertyValue: typedAmount(propertyValueField),
  monthlyIncome: typedAmount(monthlyIncomeField),
});

const editableUser = householdSchema.extend({
  pushToken: pushTokenField.nullable(),
  notifyRateChange: z.boolean(),
  notifyFixedAdvice: z.boolean(),
});

export const profileChangeSchema = editableUser.partial();
export const userSchema = editableUser.extend({
  id: z.guid(),
  email: z.string(),
  createdAt: z.iso.datetime(),
});

export type Refusal = z.infer<typeof refusalSchema>;
export type ServerInfo = z.infer<typeof serverInfoSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type User = z.infer<typeof userSchema>;
