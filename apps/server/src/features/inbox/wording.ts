import {
  formatDay,
  formatKronor,
  formatRate,
  isUnnamedLender,
  type Language,
  numberedPart,
} from '@mortgage-review/core';

import type { AboutLoan, Alert } from '../alerts/alert';
import { bankNameOf } from '../bank/connections/banks';
import { describeTrouble } from '../bank/connections/trouble';

const en = {
  syncFailed: 'Your loans could not be updated.',
  yourLoan: 'your loan',
  named: (name: string) => `“${name}”`,
  numbered: (number: string) => `loan ${number}`,
  at: (loan: string, lender: string) => `${loan} at ${lender}`,
  rateChange: (loan: string, rose: boolean, from: string, to: string) =>
    `The rate on ${loan} has gone ${rose ? 'up' : 'down'} from ${from} to ${to}.`,
  likelyRateChange: (loan: string, rose: boolean, from: string, to: string) =>
    `The rate on ${loan} has probably gone ${rose ? 'up' : 'down'} from ${from} to about ${to}. Check your figures.`,
  bindingEnds: (loan: string, day: string) =>
    `The binding on ${loan} ends on ${day}. Time to compare fixed and floating.`,
  discountEnds: (loan: string, day: string) =>
    `The discount on ${loan} ends on ${day}. Ask the bank to renew it, or the rate goes up.`,
  closed: (lender: string, loan: string, balance: string) =>
    `${lender} no longer lists ${loan} (${balance}), so it is closed and no longer counted.`,
};

const sv: typeof en = {
  syncFailed: 'Dina lån kunde inte uppdateras.',
  yourLoan: 'ditt lån',
  named: (name) => `”${name}”`,
  numbered: (number) => `lån ${number}`,
  at: (loan, lender) => `${loan} hos ${lender}`,
  rateChange: (loan, rose, from, to) =>
    `Räntan på ${loan} har ${rose ? 'höjts' : 'sänkts'} från ${from} till ${to}.`,
  likelyRateChange: (loan, rose, from, to) =>
    `Räntan på ${loan} har troligen ${rose ? 'höjts' : 'sänkts'} från ${from} till ungefär ${to}. Stäm av dina lån.`,
  bindingEnds: (loan, day) =>
    `Bindningstiden för ${loan} går ut den ${day}. Dags att jämföra bunden och rörlig ränta.`,
  discountEnds: (loan, day) =>
    `Ränterabatten på ${loan} går ut den ${day}. Be banken förnya den, annars höjs räntan.`,
  closed: (lender, loan, balance) =>
    `${lender} visar inte längre ${loan} (${balance}), så det är avslutat och räknas inte med.`,
};

function nameOf({ name, loanNumber, place }: AboutLoan, language: Language): string {
  const say = { en, sv }[language];
  if (name) return say.named(name);
  if (loanNumber) return say.numbered(loanNumber);
  return place ? numberedPart(place, language).toLowerCase() : say.yourLoan;
}

export function describeAlert(alert: Alert, language: Language): string {
  const say = { en, sv }[language];
  if (alert.type === 'sync_failed')
    return `${say.syncFailed} ${describeTrouble(alert.failure, bankNameOf(alert.bankCode), language)}`;

  const name = nameOf(alert, language);
  const loan = isUnnamedLender(alert.lender) ? name : say.at(name, alert.lender);
  switch (alert.type) {
    case 'loan_closed':
      return say.closed(alert.lender, name, formatKronor(alert.balance));
    case 'consider_fixed':
      return say.bindingEnds(loan, formatDay(alert.bindingEnd, language));
    case 'discount_ends':
      return say.discountEnds(loan, formatDay(alert.discountEnd, language));
    case 'rate_change': {
      const word = 'rateDate' in alert ? say.likelyRateChange : say.rateChange;
      return word(
        loan,
        alert.to > alert.from,
        formatRate(alert.from, language),
        formatRate(alert.to, language),
      );
    }
  }
}
