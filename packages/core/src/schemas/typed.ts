import * as z from 'zod';

import { parseAmount, parseDate, parseRate } from '../text/parse';
import type { Problem } from '../wording/problems';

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
  typed(parseAmount, 'amount.unreadable', field);
export const typedRate = (field: z.ZodType<number, number>) => typed(parseRate, 'rate.unreadable', field);
export const typedDay = (field: z.ZodType<string, string>) => typed(parseDate, 'date.unreadable', field);

export const filledIn = (field: z.ZodType<number | null, string>, empty: Problem) =>
  field.pipe(z.number(empty));
