import { formatDecimal, formatKronor, type Language } from '@mortgage-review/core';

import type { Consent } from '../consents';
import { type SampleLoan, sampleLoans } from '../loans';
import { escaped, type Page } from './frame';
import { TEXTS } from './texts';

export interface RefusedRate {
  token: string;
  loan: string;
  rate: string;
}

export function signView(language: Language): Page {
  const texts = TEXTS[language];
  return {
    title: texts.signTitle,
    content: `<form method="post">
      <p>${texts.signText}</p>
      <button name="answer" value="sign">${texts.sign}</button>
      <button name="answer" value="cancel" class="outline">${texts.cancel}</button>
    </form>`,
  };
}

export const endedView = (language: Language, title: 'cancelledTitle' | 'expiredTitle'): Page => ({
  title: TEXTS[language][title],
  content: `<p>${TEXTS[language].tryAgain}</p>`,
});

function rateForm(language: Language, token: string, loan: SampleLoan, title: string, refused?: RefusedRate) {
  const texts = TEXTS[language];
  const id = `${token}-${loan.number}`;
  const typed = refused?.token === token && refused.loan === loan.number ? refused.rate : null;
  const value = escaped(typed ?? formatDecimal(loan.rate, language, 2, 3));
  const invalid = typed === null ? '' : `aria-invalid="true" aria-describedby="rate-error" autofocus`;
  return `<form method="post" action="?lang=${language}" aria-labelledby="title-${id}">
    <h2 id="title-${id}">${title}</h2>
    <p class="quiet">${formatKronor(loan.balance)}, ${loan.isFixed ? texts.fixed : texts.floating}</p>
    <input type="hidden" name="token" value="${token}">
    <input type="hidden" name="loan" value="${loan.number}">
    <label for="rate-${id}">${texts.rate}</label>
    <input id="rate-${id}" name="rate" value="${value}" inputmode="decimal" autocomplete="off" ${invalid}>
    ${typed === null ? '' : `<p id="rate-error" class="error" role="alert">${texts.badRate}</p>`}
    <button>${texts.change}</button>
  </form>`;
}

export function loansView(
  language: Language,
  consents: Consent[],
  { done, refused }: { done?: 'signed' | 'changed'; refused?: RefusedRate },
): Page {
  const texts = TEXTS[language];
  if (consents.length === 0) return { title: texts.loansTitle, content: `<p>${texts.noLoans}</p>` };
  const forms = consents.flatMap((consent, index) => {
    const which = consents.length > 1 ? ` · ${texts.connection} ${consents.length - index}` : '';
    return sampleLoans(consent).map((loan) =>
      rateForm(language, consent.token, loan, `${texts.loan} ${loan.number}${which}`, refused),
    );
  });
  const news = done ? `<p class="done" role="status">${texts[done]}</p>` : '';
  return { title: texts.loansTitle, content: `${news}<p>${texts.loansText}</p>${forms.join('')}` };
}
