import * as z from 'zod';
import type { Household } from '../facts';
import { RISK_TOLERANCES } from '../types';
import {
  balanceField,
  borrowersField,
  dayField,
  monthlyIncomeField,
  problem,
  propertyValueField,
  pushTokenField,
} from './fields';

export const householdSchema = z.object({
  propertyValue: propertyValueField.nullable(),
  monthlyIncome: monthlyIncomeField.nullable(),
  riskTolerance: z.enum(RISK_TOLERANCES),
  borrowers: borrowersField.nullable(),
  basisValue: propertyValueField.nullable(),
  basisDebt: balanceField.nullable(),
  basisDate: dayField.nullable(),
}) satisfies z.ZodType<Household>;

type Basis = Pick<Household, 'basisValue' | 'basisDebt' | 'basisDate'>;

/** For a whole household: the bank's value and debt come together, and its date only with them. */
export const withBasisRules = <Schema extends z.ZodType<Basis>>(schema: Schema) =>
  schema
    .refine(
      ({ basisValue, basisDebt, basisDate }) => basisValue !== null || (basisDebt ?? basisDate) === null,
      {
        error: problem('basis.together'),
        path: ['basisValue'],
      },
    )
    .refine(({ basisValue, basisDebt }) => basisDebt !== null || basisValue === null, {
      error: problem('basis.together'),
      path: ['basisDebt'],
    });

const editableUser = householdSchema.extend({
  pushToken: pushTokenField.nullable(),
  notifyRateChange: z.boolean(),
  notifyFixedAdvice: z.boolean(),
  notifyByMail: z.boolean(),
});

export const profileChangeSchema = editableUser.partial();

export const userSchema = editableUser.extend({
  id: z.guid(),
  email: z.string(),
  createdAt: z.iso.datetime(),
});

export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type User = z.infer<typeof userSchema>;
