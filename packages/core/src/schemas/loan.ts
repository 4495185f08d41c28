import * as z from 'zod';

import { RATE_TYPES } from '../types';
import {
  amortizationField,
  balanceField,
  dayField,
  lenderField,
  loanNumberField,
  problem,
  rateField,
} from './fields';
import { filledIn, typedAmount, typedDay, typedRate } from './typed';

interface RelatedFields {
  balance: number;
  monthlyAmortization: number | null;
  rateType: string;
  bindingEnd?: string | null;
}

/** Runs a rule as soon as its own fields are sound, so that a form shows all its errors at once. */
const whenSound =
  (...fields: (keyof RelatedFields)[]) =>
  ({ issues }: z.core.ParsePayload) =>
    issues.every(({ path }) => path?.[0] !== undefined && !fields.some((field) => field === path[0]));

const withRelatedRules = <Schema extends z.ZodType<RelatedFields>>(schema: Schema) =>
  schema
    .refine((loan) => (loan.monthlyAmortization ?? 0) <= loan.balance, {
      error: problem('amortization.range'),
      path: ['monthlyAmortization'],
      when: whenSound('balance', 'monthlyAmortization'),
    })
    .refine((loan) => loan.rateType !== 'fixed' || Boolean(loan.bindingEnd), {
      error: problem('bindingEnd.required'),
      path: ['bindingEnd'],
      when: whenSound('rateType', 'bindingEnd'),
    });

const editableLoan = z.object({
  lender: lenderField,
  loanNumber: loanNumberField,
  balance: balanceField,
  rate: rateField,
  rateType: z.enum(RATE_TYPES),
  bindingEnd: dayField.nullish(),
  monthlyAmortization: amortizationField.nullable(),
  startDate: dayField.nullish(),
});

/** A loan as it must be once a change is laid over it, or as a bank must report it. */
export const wholeLoanSchema = withRelatedRules(editableLoan);

export const newLoanSchema = withRelatedRules(
  editableLoan.extend({ id: z.guid(), monthlyAmortization: amortizationField }),
);

export const loanChangeSchema = editableLoan.partial();

const loanForm = z.object({
  lender: lenderField,
  loanNumber: loanNumberField,
  balance: filledIn(typedAmount(balanceField), 'amount.required'),
  rate: filledIn(typedRate(rateField), 'rate.required'),
  rateType: z.enum(RATE_TYPES),
  bindingEnd: typedDay(dayField),
  monthlyAmortization: filledIn(typedAmount(amortizationField), 'amortization.required'),
});

export const loanFormSchema = withRelatedRules(loanForm);

/** On a bank's loan an empty amortization field means "no override". */
export const bankLoanFormSchema = withRelatedRules(
  loanForm.extend({ monthlyAmortization: typedAmount(amortizationField) }),
);

export const loanSchema = editableLoan.extend({
  id: z.guid(),
  connectionId: z.guid().nullable(),
  source: z.enum(['bank', 'manual']),
  bindingEnd: dayField.nullable(),
  startDate: dayField.nullable(),
  amortizationOverridden: z.boolean().describe("The user's amortization replaces the bank's"),
  sample: z.boolean().describe('From the demo bank, or generated'),
  missingAtBank: z.boolean().describe('The last sync did not list it; one more closes it'),
  maybeDuplicate: z
    .boolean()
    .describe('A typed loan that may be one of the fetched ones, until the user answers'),
  updatedAt: z.iso.datetime(),
});

export const loanDetailSchema = loanSchema.extend({
  rateHistory: z.array(z.object({ rate: z.number(), observedAt: z.iso.datetime() })).describe('Newest first'),
});

export type NewLoan = z.infer<typeof newLoanSchema>;
export type LoanChange = z.infer<typeof loanChangeSchema>;
export type Loan = z.infer<typeof loanSchema>;
export type LoanDetail = z.infer<typeof loanDetailSchema>;
