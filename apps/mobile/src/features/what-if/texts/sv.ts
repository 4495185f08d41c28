import type { en } from './en';

export const sv: typeof en = {
  title: 'Räkna själv',
  today: 'I dag',
  aMonth: '{{cost}}/mån',
  debtFree: 'Skuldfri: {{when}}',
  floatingRate: 'Rörlig ränta',
  oneOffPayment: 'Extra inbetalning',
  slider: '{{name}}, reglage',
  note: {
    matched: 'Det du betalar över snitträntan sänks till den: {{rate}} i {{month}}.',
    nothingFloats: 'Inget är rörligt, så det här märks först när mindre är bundet.',
    amortizationUnknown: 'Amorteringen saknas för en lånedel. Ange hela beloppet här.',
    belowRequirement: 'Bankens egna siffror ger ett amorteringskrav på {{amount}}.',
    lowered: 'Banken kan kräva mer än så.',
    paysFloating: 'Den dras först från den dyraste rörliga delen.',
    paysFixed:
      'Det är mer än det som är rörligt. Att betala en bunden del i förtid kan kosta en avgift, som inte är medräknad.',
    fixMore:
      '{{amount}} binds på ett år, vilket ändrar räntan på den delen med {{gap}} procentenheter (snitt för {{month}}).',
    floatMore:
      '{{amount}} blir rörligt i stället, till snitträntan {{rate}}. Före villkorsändringsdagen kan det kosta en avgift, som inte är medräknad.',
  },
  carry: 'För in som mina uppgifter',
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
  carryHint: 'När banken har sagt ja fylls det här i under Stäm av, där du sparar det.',
  reset: 'Återställ',
};
