import type { en } from './en';

export const sv: typeof en = {
  field: {
    lender: 'Långivare',
    lenderName: 'Långivarens namn (valfritt)',
    loanNumber: 'Lånenummer (valfritt)',
    name: 'Namn (valfritt)',
    balance: 'Aktuell skuld',
    rate: 'Ränta',
    rateType: 'Räntetyp',
    bindingEnd: 'Villkorsändringsdag',
    monthlyAmortization: 'Amortering per månad',
    period: 'Betalas',
    discount: 'Ränterabatt (valfritt)',
    discountEnd: 'Rabattens sista dag',
  },
  rateType: { floating: 'Rörlig (3 mån)', fixed: 'Bunden' },
  figures: {
    hint: 'Ange räntan som du betalar i dag. En rabatt som löper ut lägger du till under Mer.',
    was: 'Var {{balance}} till {{rate}} den {{balanceDay}}.',
    wasApart: 'Var {{balance}} den {{balanceDay}}, och {{rate}} den {{rateDay}}.',
    aged: 'Vi uppskattar dagens ränta efter marknaden.',
    'binding-ended': 'Vi uppskattar dagens ränta.',
    'discount-ended': 'Rabatten gick ut den {{day}}, så vi uppskattar dagens ränta.',
  },
  terms: {
    hint: 'Tre månaders bindningstid räknas som rörlig ränta.',
    ended: 'Bindningstiden gick ut den {{day}}. Vad gäller nu?',
    became: { floating: 'Rörlig', fixed: 'Bunden igen' },
  },
  payment: {
    label: { month: 'Amortering per månad', quarter: 'Amortering per kvartal' },
    period: { month: 'Varje månad', quarter: 'Varje kvartal' },
    hint: 'Skriv 0 om du bara betalar ränta på den här delen.',
    third: 'Vi räknar det som {{amount}} i månaden.',
    handedOn: 'Här ingår det du betalade på en lånedel som nu är avbetalad.',
    bankSays: 'Banken anger {{amount}} i månaden. Lämna fältet tomt för att använda det beloppet.',
    bankSilent: 'Banken lämnar ingen uppgift. Du hittar beloppet på din låneavi.',
    overridden: 'Det här är din egen uppgift. Töm fältet för att använda bankens igen.',
  },
  discount: {
    hint: 'Har delen en rabatt som löper ut? Ange procentenheterna och sista dagen, så räknar vi med den högre räntan efter det.',
  },
};
