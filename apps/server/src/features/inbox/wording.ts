import { formatDay, formatRate, isUnnamedLender, type Language } from '@mortgage-review/core';

import { bankNameOf } from '../bank/connections/banks';
import { describeTrouble } from '../bank/connections/trouble';
import type { Alert } from '../alerts/alert';

const en = {
  syncFailed: 'Your loans could not be updated.',
  loan: (lender: string | null) => (lender ? `your loan at ${lender}` : 'your loan'),
  rateChange: (loan: string, rose: boolean, from: string, to: string) =>
    `The rate on ${loan} has gone ${rose ? 'up' : 'down'} from ${from} to ${to}.`,
  bindingEnds: (loan: string, day: string) =>
    `The binding on ${loan} ends on ${day}. Time to compare fixed and floating.`,
};

const sv: typeof en = {
  syncFailed: 'Dina lån kunde inte uppdateras.',
  loan: (lender) => (lender ? `ditt lån hos ${lender}` : 'ditt lån'),
  rateChange: (loan, rose, from, to) =>
    `Räntan på ${loan} har ${rose ? 'höjts' : 'sänkts'} från ${from} till ${to}.`,
  bindingEnds: (loan, day) =>
    `Bindningstiden för ${loan} går ut den ${day}. Dags att jämföra bunden och rörlig ränta.`,
};

export function describeAlert(alert: Alert, language: Language): string {
  const say = { en, sv }[language];
  if (alert.type === 'sync_failed')
    return `${say.syncFailed} ${describeTrouble(alert.failure, bankNameOf(alert.bankCode), language)}`;
  const loan = say.loan(isUnnamedLender(alert.lender) ? null : alert.lender);
  if (alert.type === 'consider_fixed') return say.bindingEnds(loan, formatDay(alert.bindingEnd, language));
  return say.rateChange(
    loan,
    alert.to > alert.from,
    formatRate(alert.from, language),
    formatRate(alert.to, language),
  );
}
