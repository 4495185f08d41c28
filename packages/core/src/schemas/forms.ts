import * as z from 'zod';

import { round } from '../arithmetic';
import type { LoanFields } from '../facts';
import { parseAmount } from '../text/parse';
import { type Day, RATE_TYPES, type RateType, RISK_TOLERANCES } from '../types';
import type { Problem } from '../wording/problems';
import {
  amortizationField,
  balanceField,
  borrowersField,
  dayField,
  discountField,
  lenderField,
  loanNumberField,
  nameField,
  problem,
  rateField,
} from './fields';
import { withRelatedRules } from './loan';
import { withBasisRules } from './profile';
import {
  filledIn,
  typedAmount,
  typedDay,
  typedEndDay,
  typedMonthlyIncome,
  typedPastDay,
  typedPropertyValue,
  typedRate,
} from './typed';

/** A part as a form gives it. The number is null when the user has given none. */
export type PartValues = Omit<LoanFields, 'loanNumber' | 'startDate'> & { loanNumber: string | null };

export const PAYMENT_PERIODS = ['month', 'quarter'] as const;

/** A part as it is typed. `monthlyAmortization` is what is paid each `period`. */
export type PartText = Record<Exclude<keyof PartValues, 'rateType'>, string> & {
  rateType: RateType;
  period: (typeof PAYMENT_PERIODS)[number];
};

/** The typed amortization a month, or null while it is not a sum that can be paid. */
export function monthlyPaymentIn(text: Pick<PartText, 'monthlyAmortization' | 'period'>): number | null {
  const paid = parseAmount(text.monthlyAmortization);
  if (paid === null || paid < 0) return null;
  return text.period === 'quarter' ? round(paid / 3) : paid;
}

/** A field that the rate type hides must neither block the save nor be saved. */
const tidied = ({ period, ...text }: PartText) => ({
  ...text,
  ...(text.rateType === 'fixed' ? { discount: '', discountEnd: '' } : { bindingEnd: '' }),
  monthlyAmortization: String(monthlyPaymentIn({ ...text, period }) ?? text.monthlyAmortization),
});

const optionalLine = (field: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());

const comingDay = (today: Day, passed: Problem) =>
  typedEndDay(today).refine((day) => day === null || day >= today, passed);

interface PartFormOptions {
  today: Day;
  /** The figures that a stored part opens on. */
  opened?: PartValues;
  /** Only the user's own fields are shown, and an empty amortization means the bank's. */
  isFromBank?: boolean;
}

export function partFormSchema({ today, opened, isFromBank }: PartFormOptions) {
  const payment = typedAmount(amortizationField);
  const mayLackPayment = isFromBank || opened?.monthlyAmortization === null;
  const fields = z.object({
    lender: lenderField,
    loanNumber: optionalLine(loanNumberField),
    name: optionalLine(nameField),
    balance: filledIn(typedAmount(balanceField), 'amount.required'),
    rate: filledIn(typedRate(rateField), 'rate.required'),
    rateType: z.enum(RATE_TYPES),
    bindingEnd: isFromBank ? typedDay(dayField) : comingDay(today, 'bindingEnd.passed'),
    monthlyAmortization: mayLackPayment ? payment : filledIn(payment, 'amortization.required'),
    discount: typedRate(discountField),
    discountEnd: comingDay(today, 'discountEnd.passed'),
  } satisfies Record<keyof PartValues, z.ZodType>);
  return z.custom<PartText>().transform(tidied).pipe(withRelatedRules(fields, opened));
}

/** What to move from a part with `balance` to a new one. */
export const splitFormSchema = (balance: number) =>
  z.object({
    amount: filledIn(
      typedAmount(z.number().min(1, problem('split.range')).lt(balance, problem('split.range'))),
      'amount.required',
    ),
  });

export const homeFormSchema = z.object({
  propertyValue: typedPropertyValue,
  monthlyIncome: typedMonthlyIncome,
});

export const householdFormSchema = homeFormSchema.extend({
  riskTolerance: z.enum(RISK_TOLERANCES),
  borrowers: borrowersField.nullable(),
});

export const basisFormSchema = (today: Day) =>
  withBasisRules(
    z.object({
      basisValue: typedPropertyValue,
      basisDebt: typedAmount(balanceField),
      basisDate: typedPastDay(today),
    }),
  );

/** Several parts by their ids, with the home's figures where the form asks for them. */
export const partsFormSchema = (parts: Record<string, ReturnType<typeof partFormSchema>>) =>
  z.object({ parts: z.object(parts), home: homeFormSchema.optional() });

export type PartsText = z.input<ReturnType<typeof partsFormSchema>>;
export type PartsValues = z.output<ReturnType<typeof partsFormSchema>>;
