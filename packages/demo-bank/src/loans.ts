import { type Day, monthOf, monthsAfter, stockholmDay, yearOf } from '@mortgage-review/core';

import type { Consent } from './consents';

export interface SampleLoan {
  number: string;
  balance: number;
  rate: number;
  monthlyAmortization: number;
  isFixed: boolean;
}

// The same for every consent, so that reconnecting finds the same loans.
const SAMPLES: SampleLoan[] = [
  { number: 'DEMO-1001', balance: 1_400_000, rate: 3.15, monthlyAmortization: 4000, isFixed: false },
  { number: 'DEMO-1002', balance: 1_000_000, rate: 2.95, monthlyAmortization: 0, isFixed: true },
];

export const sampleLoans = ({ rates }: Consent): SampleLoan[] =>
  SAMPLES.map((loan) => ({ ...loan, rate: rates[loan.number] ?? loan.rate }));

const kronor = (amount: number) => ({ currency: 'SEK', amount: amount.toFixed(2) });

/** As at a Swedish bank, the floating loan is bound for three months at a time. */
function periodOf({ isFixed }: SampleLoan, signedIn: number, today: Day): [Day, Day] {
  if (isFixed) return [`${signedIn - 1}-06-30`, `${signedIn + 2}-06-30`];
  const quarter = monthsAfter(`${yearOf(today)}-01-01`, Math.floor((monthOf(today) - 1) / 3) * 3);
  return [quarter, monthsAfter(quarter, 3)];
}

export function sampleAccounts(consent: Consent, today: Day): object[] {
  const signedIn = yearOf(stockholmDay(consent.firstCreatedAt ?? consent.createdAt));
  return sampleLoans(consent).map((loan, index) => {
    const [from, to] = periodOf(loan, signedIn, today);
    return {
      resourceId: `loan-${index + 1}`,
      other: { identification: loan.number },
      currency: 'SEK',
      cashAccountType: 'LOAN',
      status: 'enabled',
      collateralsInvolved: true,
      balances: [{ balanceType: 'closingBooked', balanceAmount: kronor(-loan.balance) }],
      interest: [
        {
          type: 'FIXD',
          rate: [{ percentage: String(loan.rate) }],
          fromDateTime: `${from}T00:00:00+01:00`,
          toDateTime: `${to}T00:00:00+01:00`,
        },
      ],
      relatedDates: { contractStartDate: '2022-06-30' },
      monthlyAmortization: kronor(loan.monthlyAmortization),
    };
  });
}
