import { type Language, LIMITS } from '@mortgage-review/core';

import { BankError, type BankFailure, type UnreadableLoan } from '../connector';
import { shortList } from './short-list';

export interface SkippedLoan {
  loanNumber: string | null;
  cause: UnreadableLoan['cause'] | 'over-limit';
}

/** What went wrong with a bank. It is stored as these facts, and worded on reading. */
export type Trouble =
  | BankFailure
  | { kind: 'cancelled' | 'not-signed' | 'too-late' | 'not-started' }
  | { kind: 'skipped'; loans: SkippedLoan[] };

/** Any other error is ours, and is thrown on. */
export function failureOf(error: unknown): BankFailure {
  if (error instanceof BankError) return error.failure;
  throw error;
}

const en = {
  kinds: {
    reconnect: 'Your consent at {bank} is no longer valid. Connect the bank again.',
    'rate-limited': '{bank} allows no more requests right now. Try again later.',
    timeout: '{bank} did not answer in time. Try again later.',
    unreachable: '{bank} cannot be reached right now. Try again later.',
    refused: '{bank} refused the request.',
    nonsense: '{bank} sent an answer that we could not read.',
    cancelled: 'The signing was cancelled.',
    'not-signed': '{bank} did not approve the signing.',
    'too-late': 'The time to sign ran out.',
    'not-started':
      'BankID did not start. Check that it is installed on this device (see install.bankid.com) and try again.',
    skipped: 'Some loans at {bank} could not be fetched or updated:',
  },
  causes: {
    'no-number': 'no loan number',
    'no-balance': 'no balance',
    'no-rate': 'no rate',
    'tiered-rate': 'several rates',
    'no-binding-end': 'no date for the end of its binding',
    'out-of-range': 'figures outside our limits',
    'listed-twice': 'listed twice',
    'over-limit': `over the limit of ${LIMITS.openLoans} loans`,
  },
  aLoan: 'a loan',
  bankSays: (text: string) => `The bank says: “${text}”`,
};

const sv: typeof en = {
  kinds: {
    reconnect: 'Ditt samtycke hos {bank} gäller inte längre. Anslut banken igen.',
    'rate-limited': '{bank} tillåter inte fler hämtningar just nu. Försök igen senare.',
    timeout: '{bank} svarade inte i tid. Försök igen senare.',
    unreachable: 'Det går inte att nå {bank} just nu. Försök igen senare.',
    refused: '{bank} nekade förfrågan.',
    nonsense: '{bank} skickade ett svar som vi inte kunde läsa.',
    cancelled: 'Signeringen avbröts.',
    'not-signed': '{bank} godkände inte signeringen.',
    'too-late': 'Tiden för signeringen gick ut.',
    'not-started':
      'BankID startade inte. Kontrollera att det finns på den här enheten (se install.bankid.com) och försök igen.',
    skipped: 'Vissa lån hos {bank} gick inte att hämta eller uppdatera:',
  },
  causes: {
    'no-number': 'lånenummer saknas',
    'no-balance': 'skuld saknas',
    'no-rate': 'ränta saknas',
    'tiered-rate': 'flera räntor',
    'no-binding-end': 'villkorsändringsdag saknas',
    'out-of-range': 'värden utanför våra gränser',
    'listed-twice': 'förekommer två gånger',
    'over-limit': `över gränsen på ${LIMITS.openLoans} lån`,
  },
  aLoan: 'ett lån',
  bankSays: (text) => `Banken meddelar: ”${text}”`,
};

export function describeTrouble(trouble: Trouble, bankName: string, language: Language): string {
  const say = { en, sv }[language];
  const lead = say.kinds[trouble.kind].replace('{bank}', bankName);
  if ('bankText' in trouble && trouble.bankText) return `${lead} ${say.bankSays(trouble.bankText)}`;
  if (trouble.kind !== 'skipped') return lead;

  const named = trouble.loans.map(
    ({ loanNumber, cause }) => `${loanNumber ?? say.aLoan} (${say.causes[cause]})`,
  );
  return `${lead} ${shortList(named, language)}.`;
}
