import { defineTexts } from '@/shared/lib/i18n';

const en = {
  title: 'What if',
  today: 'Today',
  aMonth: '{{cost}} a month',
  debtFree: 'Debt-free: {{when}}',
  floatingRate: 'Floating rate',
  oneOffPayment: 'One-off payment',
  slider: '{{name}}, slider',
  outOfRange: 'Enter a figure from 0 to {{max}}.',
  note: {
    bindingsEnded: 'This starts from the day when the ending binding floats at {{rate}}.',
    nothingFloats: 'Nothing floats, so this has no effect until less is fixed.',
    oneOff: 'It comes off all parts in proportion.',
    oneOffFixed:
      'It comes off all parts in proportion. Paying a fixed part early may carry a fee, which is not counted.',
    fixMore:
      '{{amount}} more is fixed for a year, which moves its rate by {{gap}} percentage points (averages for {{month}}).',
    floatMore:
      '{{amount}} floats instead. That is free when a binding ends; before then it may carry a fee, which is not counted.',
    belowMinimum:
      'This is below our estimate of the usual minimum, {{minimum}}. Your bank decides the real amount.',
  },
  verdict: {
    untouched: 'Move a slider to see what would change. Nothing is saved.',
    earlier: 'Debt-free {{years}} years earlier.',
    yearEarlier: 'Debt-free a year earlier.',
    later: 'Debt-free {{years}} years later.',
    yearLater: 'Debt-free a year later.',
    lessInterest: '{{amount}} less interest a year.',
    moreInterest: '{{amount}} more interest a year.',
    sameInterest: 'The same interest a year.',
  },
  curves: 'Debt over time',
  reset: 'Reset',
};

const sv: typeof en = {
  title: 'Tänk om',
  today: 'I dag',
  aMonth: '{{cost}}/mån',
  debtFree: 'Skuldfri: {{when}}',
  floatingRate: 'Rörlig ränta',
  oneOffPayment: 'Extra inbetalning',
  slider: '{{name}}, reglage',
  outOfRange: 'Ange ett tal från 0 till {{max}}.',
  note: {
    bindingsEnded: 'Här har bindningstiden som snart går ut redan ersatts av rörlig ränta på {{rate}}.',
    nothingFloats: 'Inget är rörligt, så det här märks först när mindre är bundet.',
    oneOff: 'Den fördelas på lånedelarna efter deras storlek.',
    oneOffFixed:
      'Den fördelas på lånedelarna efter deras storlek. Att betala en bunden del i förtid kan kosta en avgift, som inte är medräknad.',
    fixMore:
      'Ytterligare {{amount}} binds på ett år, vilket ändrar räntan på den delen med {{gap}} procentenheter (snitt för {{month}}).',
    floatMore:
      '{{amount}} blir rörligt i stället. Det är gratis när bindningstiden går ut, men kan annars kosta en avgift, som inte är medräknad.',
    belowMinimum:
      'Det är under vår uppskattning av amorteringskravet, {{minimum}}. Banken avgör det riktiga beloppet.',
  },
  verdict: {
    untouched: 'Dra i ett reglage så ser du vad som skulle ändras. Inget sparas.',
    earlier: 'Skuldfri {{years}} år tidigare.',
    yearEarlier: 'Skuldfri ett år tidigare.',
    later: 'Skuldfri {{years}} år senare.',
    yearLater: 'Skuldfri ett år senare.',
    lessInterest: '{{amount}} mindre i ränta om året.',
    moreInterest: '{{amount}} mer i ränta om året.',
    sameInterest: 'Samma ränta om året.',
  },
  curves: 'Skulden över tid',
  reset: 'Återställ',
};

export const useWhatIfTexts = defineTexts('whatIf', { en, sv });
