import { type Day, daysBetween, fromThousandths, round, stockholmDay } from '@mortgage-review/core';
import * as z from 'zod';

import type { BankLoan, UnreadableCause } from './connector';

/** Swedish "rörlig" is a three-month binding. */
const LONGEST_FLOATING_DAYS = 100;

export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

const decimal = z.union([
  z.number(),
  z
    .string()
    .regex(/^[-+]?\d{1,20}(\.\d{0,20})?$/)
    .transform(Number),
]);

export const amountSchema = z.object({ currency: z.string().default('SEK'), amount: decimal });

const writtenDay = (dateTime: string): Day => dateTime.slice(0, 10);
const dateTime = z.string().refine((text) => z.iso.date().safeParse(writtenDay(text)).success);

const periodSchema = z.object({
  type: z.enum(['FIXD', 'INDE']).nullish(),
  fromDateTime: dateTime.nullish(),
  toDateTime: dateTime.nullish(),
  rate: z.unknown().optional(),
});

const tiersSchema = z.array(
  z.object({ percentage: decimal, fromAmount: amountSchema.nullish(), toAmount: amountSchema.nullish() }),
);

/** Arrears, caps and floors. */
const withReason = z.object({ reason: z.string().trim().min(1) });

type Period = z.infer<typeof periodSchema>;
type Interest = Pick<BankLoan, 'rate' | 'rateType' | 'bindingEnd'>;

/** Swedish midnight, written in UTC, has the date of the day before. Sorts first when there is no start. */
function firstDayOf({ fromDateTime }: Period): Day {
  if (!fromDateTime) return '';
  const written = writtenDay(fromDateTime);
  const instant = /T.+(Z|[-+]\d\d:?\d\d)$/.test(fromDateTime) ? Date.parse(fromDateTime) : NaN;
  const swedish = Number.isNaN(instant) ? written : stockholmDay(instant);
  return swedish > written ? swedish : written;
}

/** More than one when several have an equal claim to be today's. */
function periodsInForce(periods: Period[], today: Day): Period[] {
  const begun = periods.filter((period) => firstDayOf(period) <= today);
  const covering = begun.filter(({ toDateTime }) => !toDateTime || writtenDay(toDateTime) >= today);
  const candidates = covering.length > 0 ? covering : begun;
  const latest = candidates.map(firstDayOf).sort().at(-1);
  return candidates.filter((period) => firstDayOf(period) === latest);
}

function bindingOf({ type, fromDateTime, toDateTime }: Period): Omit<Interest, 'rate'> | null {
  const floating = { rateType: 'floating', bindingEnd: null } as const;
  if (type === 'INDE') return floating;
  if (!toDateTime) return type === 'FIXD' ? null : floating;
  const bindingEnd = writtenDay(toDateTime);
  const isShort = fromDateTime && daysBetween(writtenDay(fromDateTime), bindingEnd) <= LONGEST_FLOATING_DAYS;
  return isShort ? floating : { rateType: 'fixed', bindingEnd };
}

function readPeriod(period: Period, balance: number): Interest | UnreadableCause {
  const [tier, ...otherTiers] = tiersSchema.safeParse(period.rate).data ?? [];
  if (!tier) return 'no-rate';
  const coversBalance = !tier.fromAmount?.amount && Math.abs(tier.toAmount?.amount ?? Infinity) >= balance;
  if (otherTiers.length > 0 || !coversBalance) return 'tiered-rate';
  const binding = bindingOf(period);
  // The nudge keeps a true half, such as 4.0005, from rounding down.
  return binding
    ? { rate: fromThousandths(round(tier.percentage * 1000 + 1e-9)), ...binding }
    : 'no-binding-end';
}

/** Today's rate and binding from an account's `interest`, or why there is none. */
export function readInterest(interest: unknown, balance: number, today: Day): Interest | UnreadableCause {
  if (!Array.isArray(interest)) return 'no-rate';
  const ordinary = interest.filter((entry) => !withReason.safeParse(entry).success);
  const periods = z.array(periodSchema).safeParse(ordinary).data ?? [];
  const [first = 'no-rate', ...rivals] = periodsInForce(periods, today).map((period) =>
    readPeriod(period, balance),
  );
  return rivals.every((rival) => JSON.stringify(rival) === JSON.stringify(first)) ? first : 'tiered-rate';
}
