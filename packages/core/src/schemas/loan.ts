import * as z from 'zod';
import type { LoanFields, StatedLoan } from '../facts';
import { LIMITS } from '../limits';
import { RATE_TYPES } from '../types';
import {
  amortizationField,
  balanceField,
  dayField,
  discountField,
  lenderField,
  loanNumberField,
  nameField,
  problem,
  rateField,
} from './fields';
import { householdSchema } from './profile';

type RelatedFields = Pick<LoanFields, 'balance' | 'monthlyAmortization' | 'rateType'> &
  Partial<Pick<LoanFields, 'bindingEnd' | 'discount' | 'discountEnd'>>;

/** Runs a rule as soon as its own fields are sound, so that a form shows all its errors at once. */
const whenSound =
  (...fields: (keyof RelatedFields)[]) =>
  ({ issues }: z.core.ParsePayload) =>
    issues.every(({ path }) => path?.[0] !== undefined && !fields.some((field) => field === path[0]));

/**
 * The rules between a loan's fields, for the API and the forms. A part's last payment can exceed what is left of
 * it, so `today`'s own balance and payment always pass.
 */
export const withRelatedRules = <Schema extends z.ZodType<RelatedFields>>(
  schema: Schema,
  today?: Pick<LoanFields, 'balance' | 'monthlyAmortization'>,
) =>
  schema
    .refine(
      ({ balance, monthlyAmortization: payment }) =>
        (payment ?? 0) <= balance || (balance === today?.balance && payment === today.monthlyAmortization),
      {
        error: problem('amortization.range'),
        path: ['monthlyAmortization'],
        when: whenSound('balance', 'monthlyAmortization'),
      },
    )
    .refine((loan) => loan.rateType !== 'fixed' || Boolean(loan.bindingEnd), {
      error: problem('bindingEnd.required'),
      path: ['bindingEnd'],
      when: whenSound('rateType', 'bindingEnd'),
    })
    .refine((loan) => !loan.discount || Boolean(loan.discountEnd), {
      error: problem('discountEnd.required'),
      path: ['discountEnd'],
      when: whenSound('discount', 'discountEnd'),
    })
    .refine((loan) => !loan.discountEnd || Boolean(loan.discount), {
      error: problem('discount.required'),
      path: ['discount'],
      when: whenSound('discount', 'discountEnd'),
    });

export const loanFieldsSchema = z.object({
  lender: lenderField,
  loanNumber: loanNumberField,
  name: nameField.nullish(),
  balance: balanceField,
  rate: rateField,
  rateType: z.enum(RATE_TYPES),
  bindingEnd: dayField.nullish(),
  monthlyAmortization: amortizationField.nullable(),
  discount: discountField.nullish(),
  discountEnd: dayField.nullish(),
  startDate: dayField.nullish(),
} satisfies Record<keyof LoanFields, z.ZodType>);

/** A loan as it must be once a change is laid over it, or as a bank must report it. */
export const wholeLoanSchema = withRelatedRules(loanFieldsSchema);

export const newLoanSchema = withRelatedRules(
  loanFieldsSchema.extend({ id: z.guid(), monthlyAmortization: amortizationField }),
);

export const loanChangeSchema = loanFieldsSchema.partial();

export const checkInSchema = z
  .object({
    loans: z
      .array(loanChangeSchema.extend({ id: z.guid() }))
      .max(LIMITS.openLoans)
      .describe('Each is laid over the stored loan, or created if its id is new'),
    remove: z.array(z.guid()).max(LIMITS.openLoans).optional(),
    household: householdSchema.partial().optional(),
  })
  .superRefine(({ loans, remove = [] }, context) =>
    loans.forEach(({ id }, index) => {
      if (remove.includes(id) || loans.findIndex((loan) => loan.id === id) < index)
        context.addIssue({
          code: 'custom',
          message: problem('loans.repeated'),
          path: ['loans', index, 'id'],
        });
    }),
  );

export const loanSchema = loanFieldsSchema.extend({
  id: z.guid(),
  connectionId: z.guid().nullable(),
  source: z.enum(['bank', 'manual']),
  name: nameField.nullable(),
  bindingEnd: dayField.nullable(),
  discount: discountField.nullable(),
  discountEnd: dayField.nullable(),
  startDate: dayField.nullable(),
  balanceDate: z.iso.date().describe('When the balance was stated'),
  rateDate: z.iso.date().describe('When the rate was stated'),
  marketThen: z.number().nullable().describe("The market's floating average at rateDate"),
  balanceToday: z.int().describe('After the payments since balanceDate; 0 once it is paid off'),
  rateToday: z
    .number()
    .describe('An estimate once a binding or discount has ended, or a floating rate is old'),
  amortizationIncomplete: z.boolean().optional().describe('Only what a paid-off part handed on is known'),
  amortizationOverridden: z.boolean().describe("The user's amortization replaces the bank's"),
  sample: z.boolean().describe('From the demo bank, or generated'),
  missingAtBank: z.boolean().describe('The last sync did not list it; one more closes it'),
  maybeDuplicate: z
    .boolean()
    .describe('A typed loan that may be one of the fetched ones, until the user answers'),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<StatedLoan>;

export const loanDetailSchema = loanSchema.extend({
  rateHistory: z.array(z.object({ rate: z.number(), observedAt: z.iso.datetime() })).describe('Newest first'),
});

export type NewLoan = z.infer<typeof newLoanSchema>;
export type LoanChange = z.infer<typeof loanChangeSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type Loan = z.infer<typeof loanSchema>;
export type LoanDetail = z.infer<typeof loanDetailSchema>;
