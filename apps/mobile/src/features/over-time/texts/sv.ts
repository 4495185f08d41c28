import type { en } from './en';

export const sv: typeof en = {
  title: 'Historik',
  summary:
    'Din poäng från {{from}} till {{to}}: först {{first}}, nu {{last}}, som lägst {{lowest}} och som högst {{highest}}.',
  chart: 'Din poäng över tid',
  onlyOne: 'Diagrammet visas när poängen har räknats ut mer än en gång.',
  capped: 'Det här är dina senaste {{number}} ändringar.',
  first: 'Din första poäng',
  cause: {
    edit: 'Du ändrade dina uppgifter',
    bank: 'Nya uppgifter från banken',
    benchmark: 'Jämförelseräntan ändrades',
    binding: 'En bindningstid gick ut',
    payments: 'Amorteringen minskade skulden',
    discount: 'En ränterabatt tog slut',
    rules: 'Poängens regler ändrades',
  },
  change: '{{name}}: {{before}} → {{after}}',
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
