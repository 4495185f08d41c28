import * as z from 'zod';

import { fromThousandths, toThousandths } from '../arithmetic';
import { yearOf } from '../day';
import { LIMITS } from '../limits';
import type { Problem } from '../wording/problems';

/** Checks at compile time that an issue's message has a wording. */
export const problem = (key: Problem): Problem => key;

const wholeKronor = ({ min, max }: { min: number; max: number }, outOfRange: Problem) =>
  z.int(outOfRange).min(min, outOfRange).max(max, outOfRange);

const line = (maxLength: number, wrongLength: Problem) =>
  z
    .string(wrongLength)
    .trim()
    .min(1, wrongLength)
    .max(maxLength, wrongLength)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), problem('text.unprintable'));

const hasThreeDecimalsAtMost = (rate: number) => Math.abs(fromThousandths(toThousandths(rate)) - rate) < 1e-9;

export const balanceField = wholeKronor(LIMITS.balance, 'balance.range');
export const amortizationField = wholeKronor({ min: 0, max: LIMITS.balance.max }, 'amortization.range');
export const propertyValueField = wholeKronor(LIMITS.propertyValue, 'propertyValue.range');
export const monthlyIncomeField = wholeKronor(LIMITS.monthlyIncome, 'monthlyIncome.range');
export const lenderField = line(LIMITS.lenderLength, 'lender.length');
export const loanNumberField = line(LIMITS.loanNumberLength, 'loanNumber.length');
export const nameField = line(LIMITS.nameLength, 'name.length');
export const pushTokenField = line(200, 'invalid');

export const rateField = z
  .number(problem('rate.range'))
  .min(LIMITS.rate.min, problem('rate.range'))
  .max(LIMITS.rate.max, problem('rate.range'))
  .refine(hasThreeDecimalsAtMost, problem('rate.unreadable'));

export const discountField = z
  .number(problem('discount.range'))
  .min(fromThousandths(1), { error: problem('discount.range'), abort: true })
  .max(LIMITS.discount.max, { error: problem('discount.range'), abort: true })
  .refine(hasThreeDecimalsAtMost, problem('discount.range'));

export const borrowersField = z.literal([1, 2], problem('borrowers.range'));

export const dayField = z.iso
  .date(problem('date.unreadable'))
  .refine((day) => yearOf(day) >= LIMITS.year.min && yearOf(day) <= LIMITS.year.max, problem('date.range'));

export const emailField = z
  .string(problem('email.invalid'))
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { error: problem('email.invalid'), abort: true })
  .regex(z.regexes.html5Email, problem('email.invalid'))
  .regex(/@.+\./, problem('email.invalid'));

export const signInCodeField = z
  .string(problem('code.invalid'))
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeLength.min},${LIMITS.codeLength.max}}$`), problem('code.invalid'));

export const feedbackField = z
  .string(problem('feedback.length'))
  .trim()
  .min(1, problem('feedback.length'))
  .max(LIMITS.feedbackLength, problem('feedback.length'))
  .refine((text) => !/[\0\p{Cs}]/u.test(text), problem('text.unprintable'));
