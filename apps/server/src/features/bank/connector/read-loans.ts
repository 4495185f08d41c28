import { type Day, LIMITS, loanNumberKey, round } from '@mortgage-review/core';
import { dayField, wholeLoanSchema } from '@mortgage-review/core/schemas';
import * as z from 'zod';

import { printable } from './bank-text';
import type { BankLoan, LoanReading, UnreadableLoan } from './connector';
import { amountSchema, orNull, readInterest } from './read-interest';

const identifier = orNull(z.string().refine((text) => loanNumberKey(text) !== ''));

const balanceSchema = z.object({
  balanceType: z.string(),
  balanceAmount: orNull(amountSchema),
  referenceDate: z.string().catch(''),
  lastChangeDateTime: z.string().catch(''),
});

// A field that is wrong counts as absent, so that the rest can still name the loan.
const accountSchema = z.object({
  other: orNull(z.object({ identification: identifier })),
  bban: identifier,
  iban: identifier,
  currency: orNull(z.string().regex(/^[A-Z]{3}$/)),
  status: orNull(z.string()),
  collateralsInvolved: orNull(z.boolean()),
  balances: z.array(orNull(balanceSchema)).catch([]),
  interest: z.unknown().optional(),
  relatedDates: orNull(z.object({ contractStartDate: dayField })),
  monthlyAmortization: z.unknown().optional(),
});

type Account = z.infer<typeof accountSchema>;

function bookedAmount({ balances }: Account) {
  const dateOf = (balance: z.infer<typeof balanceSchema>) =>
    balance.referenceDate + balance.lastChangeDateTime;
  const newest = (type: string) =>
    balances
      .flatMap((balance) => (balance?.balanceType === type ? balance : []))
      .sort((a, b) => dateOf(b).localeCompare(dateOf(a)))[0];
  return (newest('interimBooked') ?? newest('closingBooked'))?.balanceAmount;
}

/** Null when the bank does not say, and NaN, which no range holds, when it makes no sense. */
function amortizationOf({ monthlyAmortization }: Account, balance: number): number | null {
  if (monthlyAmortization == null) return null;
  const { data } = amountSchema.safeParse(monthlyAmortization);
  return data?.currency === 'SEK' ? Math.min(balance, round(data.amount)) : NaN;
}

/** Null for an account that is no open Swedish mortgage. */
function readAccount(entry: unknown, today: Day): BankLoan | UnreadableLoan | null {
  const account = accountSchema.safeParse(entry).data;
  if (!account) return { loanNumber: null, cause: 'no-number' };

  const booked = bookedAmount(account);
  const currency = account.currency ?? booked?.currency ?? 'SEK';
  const balance = booked?.currency === 'SEK' ? round(Math.abs(booked.amount)) : null;
  if (account.status === 'deleted' || account.collateralsInvolved === false) return null;
  if (currency !== 'SEK' || balance === 0) return null;

  const number = account.other?.identification ?? account.bban ?? account.iban ?? '';
  // One character longer than the limit once cut, so an overlong number is still refused below.
  const loanNumber = printable(number, LIMITS.loanNumberLength);
  if (loanNumber === null) return { loanNumber, cause: 'no-number' };
  if (balance === null) return { loanNumber, cause: 'no-balance' };
  const interest = readInterest(account.interest, balance, today);
  if (typeof interest === 'string') return { loanNumber, cause: interest };

  const loan = {
    loanNumber,
    balance,
    ...interest,
    monthlyAmortization: amortizationOf(account, balance),
    startDate: account.relatedDates?.contractStartDate ?? null,
  };
  const isSound = wholeLoanSchema.safeParse({ ...loan, lender: 'any' }).success;
  return isSound ? loan : { loanNumber, cause: 'out-of-range' };
}

/** Never throws, whatever the entries hold. No number appears twice in the result. */
export function readLoans(accounts: readonly unknown[], today: Day): LoanReading {
  const byNumber = new Map<string | null, BankLoan | UnreadableLoan>();
  for (const account of accounts) {
    const loan = readAccount(account, today);
    if (!loan) continue;
    const key = loan.loanNumber && loanNumberKey(loan.loanNumber);
    const twin = key === null ? undefined : byNumber.get(key);
    byNumber.set(key, twin ? { loanNumber: twin.loanNumber, cause: 'listed-twice' } : loan);
  }
  const read = [...byNumber.values()];
  return {
    loans: read.filter((loan) => 'balance' in loan),
    unreadable: read.filter((loan) => 'cause' in loan),
  };
}
