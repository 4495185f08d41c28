import { defineTexts } from '../i18n';

const en = {
  category: { rate: 'Interest rate', duration: 'Duration', debt: 'Debt', amortization: 'Amortization' },
  grade: { excellent: 'Excellent', good: 'Good', fair: 'Fair', needsAttention: 'Needs attention' },
  basis: { peers: 'Similar households', everyone: 'All households', market: 'The market' },
  band: {
    under: 'under {{to}} million kr',
    between: '{{from}} to {{to}} million kr',
    from: '{{from}} million kr or more',
  },
  score: 'Score',
  ofHundred: 'of 100',
  spokenScore: 'Score {{total}} of 100: {{grade}}',
  estimate: 'Estimate',
  estimated: '{{name}} (estimate)',
  totalDebt: 'Total debt',
  weightedRate: 'Weighted rate',
  fixedShare: 'Share fixed',
  propertyValue: "Home's value",
  amortization: 'Amortization a month',
  monthlyCost: 'Monthly cost',
  debtFree: {
    label: 'Debt-free',
    by: 'by {{year}}',
    never: 'Not on a repayment path',
    unknown: 'Amortization missing',
    tooDistant: 'More than 100 years',
  },
  curve: {
    millions: '{{millions}} M',
    summary: 'Repayment curve. {{lines}}',
    line: 'From {{debt}}. Debt-free: {{when}}.',
  },
  disclaimer: {
    title: 'Good to know',
    text: "These are calculations from your figures and published averages, not personal advice or a lender's offer. Costs and savings are before tax relief.",
  },
  noLoans: { title: 'No loans yet', message: 'Add your loans to see this.', action: 'Add a loan' },
};

const sv: typeof en = {
  category: { rate: 'Ränta', duration: 'Bindningstid', debt: 'Skuld', amortization: 'Amortering' },
  grade: { excellent: 'Utmärkt', good: 'Bra', fair: 'Godkänt', needsAttention: 'Behöver ses över' },
  basis: { peers: 'Liknande hushåll', everyone: 'Alla hushåll', market: 'Marknaden' },
  band: {
    under: 'under {{to}} miljoner kr',
    between: '{{from}} till {{to}} miljoner kr',
    from: '{{from}} miljoner kr eller mer',
  },
  score: 'Poäng',
  ofHundred: 'av 100',
  spokenScore: '{{total}} av 100 poäng: {{grade}}',
  estimate: 'Uppskattning',
  estimated: '{{name}} (uppskattning)',
  totalDebt: 'Total skuld',
  weightedRate: 'Viktad ränta',
  fixedShare: 'Bunden andel',
  propertyValue: 'Bostadens värde',
  amortization: 'Amortering per månad',
  monthlyCost: 'Månadskostnad',
  debtFree: {
    label: 'Skuldfri',
    by: 'senast {{year}}',
    never: 'Skulden betalas inte av',
    unknown: 'Amortering saknas',
    tooDistant: 'Mer än 100 år',
  },
  curve: {
    millions: '{{millions}} mkr',
    summary: 'Skuldkurva. {{lines}}',
    line: 'Från {{debt}}. Skuldfri: {{when}}.',
  },
  disclaimer: {
    title: 'Bra att veta',
    text: 'Det här är beräkningar utifrån dina siffror och publicerade snitträntor, inte personlig rådgivning eller ett erbjudande från en långivare. Kostnader och besparingar är före ränteavdrag.',
  },
  noLoans: {
    title: 'Inga lån ännu',
    message: 'Lägg till dina lån så visas det här.',
    action: 'Lägg till lån',
  },
};

/** The words that every screen about the score shares. */
export const useReviewTexts = defineTexts('review', { en, sv });
