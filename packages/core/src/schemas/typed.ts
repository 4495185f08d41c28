import * as z from 'zod';

import { monthsAfter } from '../day';
import { PLAUSIBLE } from '../limits';
import { parseAmount, parseDate, parseRate } from '../text/parse';
import type { Day } from '../types';
import type { Problem } from '../wording/problems';
import { dayField, monthlyIncomeField, problem, propertyValueField } from './fields';

/** Form text: a parser reads it, then the same field schema that the API uses checks the range. */
function typed<Value>(parse: (text: string) => Value | null, unreadable: Problem, field: z.ZodType<Value>) {
  return z
    .string()
    .transform((text, context): unknown => {
      if (text.trim() === '') return null;
      const value = parse(text);
      if (value === null) context.addIssue({ code: 'custom', message: unreadable });
      return value;
    })
    .pipe(field.nullable());
}

/** Each of these gives null for an empty field. */
export const typedAmount = (field: z.ZodType<number, number>) =>
  typed(parseAmount, 'amount.unreadable', z.number().min(0, problem('amount.negative')).pipe(field));
export const typedRate = (field: z.ZodType<number, number>) => typed(parseRate, 'rate.unreadable', field);
export const typedDay = (field: z.ZodType<string, string>) => typed(parseDate, 'date.unreadable', field);

export const typedPropertyValue = typedAmount(
  z.number().min(PLAUSIBLE.lowestPropertyValue, problem('propertyValue.low')).pipe(propertyValueField),
);

export const typedMonthlyIncome = typedAmount(
  z.number().min(PLAUSIBLE.lowestMonthlyIncome, problem('monthlyIncome.low')).pipe(monthlyIncomeField),
);

/** The last day of a binding or a discount. It may have passed, as a stored one will. */
export const typedEndDay = (today: Day) =>
  typedDay(
    dayField.refine((day) => day <= monthsAfter(today, 12 * PLAUSIBLE.mostYearsAhead), problem('date.far')),
  );

export const typedPastDay = (today: Day) =>
  typedDay(dayField.refine((day) => day <= today, problem('date.future')));

export const filledIn = (field: z.ZodType<number | null, string>, empty: Problem) =>
  field.pipe(z.number(empty));
