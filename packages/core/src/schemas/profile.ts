import * as z from 'zod';
import { RISK_TOLERANCES } from '../types';
import { monthlyIncomeField, propertyValueField, pushTokenField } from './fields';
import { typedAmount } from './typed';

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

export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type User = z.infer<typeof userSchema>;
