import { defineTexts } from '@/shared/lib/i18n';

const en = {
  title: 'History',
  summary:
    'Your score from {{from}} to {{to}}: first {{first}}, now {{last}}, lowest {{lowest}}, highest {{highest}}.',
  chart: 'Your score over time',
  onlyOne: 'The chart appears once your score has been worked out more than once.',
  capped: 'These are your latest {{number}} changes.',
  first: 'Your first score',
  cause: {
    edit: 'You changed your figures',
    bank: 'New figures from your bank',
    benchmark: 'The benchmark moved',
    binding: 'A binding ended',
  },
  change: '{{name}}: {{before}} → {{after}}',
  comparedWith: 'Compared with',
  fullPointsAt: 'Rate for full points',
  noPointsAt: 'Rate for no points',
  target: 'Amortization target',
  income: 'Income a month',
  missing: 'missing',
  empty: { title: 'No history yet', message: 'Each change to your score is listed here, with its cause.' },
};

const sv: typeof en = {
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

export const useHistoryTexts = defineTexts('history', { en, sv });
