import type { en } from './en';

export const sv: typeof en = {
  title: 'Över tid',
  view: { ahead: 'Framåt', 'so-far': 'Hittills' },
  today: 'I dag',
  ofIncome: '{{share}} av inkomsten',
  outlook: {
    lead: 'Om du inte gör något betalar du i {{month}}',
    figures: '{{cost}} i månaden och får {{score}}\u00a0poäng',
    share: 'Det är {{share}}.',
    today: 'I dag betalar du {{cost}} och har {{score}}\u00a0poäng.',
    leadToSame: 'Om du inte gör något betalar du även i fortsättningen',
    leadToPayoff: 'Om du inte gör något är skulden',
    payoff: 'betald i {{month}}',
  },
  chart: {
    monthlyCost: 'Månadskostnad, kr',
    score: 'Poäng',
    summary:
      '{{name}}: {{first}} i dag och {{last}} i {{end}}, som lägst {{lowest}} och som högst {{highest}}.',
  },
  events: {
    title: 'Det här händer med månadskostnaden',
    'binding-ends': { one: 'En bindningstid går ut', many: 'Bindningstider går ut' },
    'discount-ends': { one: 'En ränterabatt tar slut', many: 'Ränterabatter tar slut' },
    both: 'En bindningstid och en ränterabatt tar slut',
    newRate: '{{amount}} går från {{before}} till cirka {{after}}',
    sameRate: '{{amount}} ligger kvar på cirka {{after}}',
    sameCost: 'Oförändrad',
    score: '{{score}} poäng',
    moves: 'Poäng: {{moves}}',
    reset:
      'Marknadsräntan har ändrats sedan din rörliga ränta angavs. Vi räknar med att din följer efter inom tre månader.',
    ltv: 'Skulden är nere på {{share}} av värdet',
    paidOff: 'Sista betalningen',
    none: 'Ingen bindningstid eller ränterabatt tar slut de närmaste fem åren.',
  },
  rises: {
    title: 'Om räntan stiger',
    lead: 'Din månadskostnad i {{month}}, om räntan stiger på allt som då är rörligt.',
    nothingFloats: 'Inget är rörligt i {{month}}, så en höjning ändrar inte din månadskostnad då.',
    none: 'Ingen höjning',
    any: 'Med eller utan höjning',
    one: '+1 procentenhet',
    many: '+{{rise}} procentenheter',
    stressLead: 'Bankerna prövar nya låntagare mot en kalkylränta på cirka {{rate}}.',
    stress: 'Hela dagens skuld till {{rate}}',
    addIncome: 'Ange din inkomst för att se hur stor del av den det är',
  },
  assumes: {
    title: 'Det här antar vi',
    nothingChanges:
      'Du ändrar ingenting, och marknadsräntorna, räntorna du jämförs med och bostadens värde står still.',
    bindings:
      'När en bindningstid går ut får delen din rörliga ränta hos samma långivare, eller annars marknadens snittränta ({{rate}} i {{month}}).',
    cost: 'Kostnaden är ränta och amortering före ränteavdrag, och inkomsten är före skatt.',
    costWithUnknown: 'Kostnaden är före ränteavdrag, och utan den amortering som banken inte har uppgett.',
  },
  history: {
    title: 'Din poäng hittills',
    latest: 'Dina senaste {{number}} resultat',
    summary:
      'Din poäng från {{from}} till {{to}}: först {{first}}, senast {{last}}, som lägst {{lowest}} och som högst {{highest}}.',
  },
  cause: {
    first: 'Din första poäng',
    edit: 'Du ändrade dina uppgifter',
    checked: 'Du stämde av dina uppgifter',
    bank: 'Nya uppgifter från banken',
    payments: 'Amorteringen minskade skulden',
    binding: 'En bindningstid gick ut',
    discount: 'En ränterabatt tog slut',
    benchmark: 'Räntorna du jämförs med ändrades',
    rules: 'Reglerna för poängen ändrades',
  },
  newRules: 'Tidigare poäng räknades ut med äldre regler och går inte att jämföra rakt av.',
  comparedWith: 'Jämfört med',
  fullPointsAt: 'Ränta för full poäng',
  noPointsAt: 'Ränta för noll poäng',
  target: 'Amorteringsmål',
  income: 'Inkomst per månad',
  missing: 'saknas',
  empty: {
    title: 'Ingen historik ännu',
    message: 'Här visas varje ändring av din poäng, och vad den berodde på.',
  },
};
