import { type Language, LANGUAGES } from '@mortgage-review/core';

import type { Alert } from '../alerts/alert';

// A mail can be seen by others, so it holds no amount, rate, bank or name.
const en = {
  subject: 'You have an unread alert about your mortgage',
  types: {
    rate_change: 'The rate on one of your loans seems to have changed.',
    consider_fixed: 'A binding on one of your loans is about to end.',
    discount_ends: 'A discount on one of your loans is about to end.',
    loan_closed: 'One of your loans is no longer counted.',
    sync_failed: 'Your loans could not be updated.',
  } satisfies Record<Alert['type'], string>,
  open: 'Read more in Mortgage Review:',
  stop: 'Stop these mails:',
};

const sv: typeof en = {
  subject: 'Du har en oläst notis om ditt bolån',
  types: {
    rate_change: 'Räntan på ett av dina lån verkar ha ändrats.',
    consider_fixed: 'Bindningstiden för ett av dina lån går snart ut.',
    discount_ends: 'Ränterabatten på ett av dina lån går snart ut.',
    loan_closed: 'Ett av dina lån räknas inte längre med.',
    sync_failed: 'Dina lån kunde inte uppdateras.',
  },
  open: 'Läs mer i Mortgage Review:',
  stop: 'Stäng av de här mejlen:',
};

/** In both languages when the user's is not known. */
export function wordMail(
  types: readonly Alert['type'][],
  links: { alerts: string; stop: string },
  language: Language | null,
): { subject: string; text: string } {
  const wordings = (language ? [language] : LANGUAGES).map((each) => ({ en, sv })[each]);
  const textIn = (say: typeof en) =>
    [
      [...new Set(types)].map((type) => say.types[type]).join('\n'),
      `${say.open}\n${links.alerts}`,
      `${say.stop}\n${links.stop}`,
    ].join('\n\n');
  return {
    subject: wordings.map(({ subject }) => subject).join(' / '),
    text: wordings.map(textIn).join('\n\n\n'),
  };
}
