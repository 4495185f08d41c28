import { defineTexts } from '@/shared/lib/i18n';

const en = {
  title: 'Rate Decision',
  kicker: 'Fixed or floating',
  term: { floating: 'Floating (3 months)', '1y': '1 year', '3y': '3 years', '5y': '5 years' },
  outcome: {
    fixed: 'Fixed for {{term}} comes out ahead',
    floating: 'Floating comes out ahead',
    neutral: 'Too close to call',
  },
  verdict: {
    fixed: 'At your risk tolerance, the certainty of {{term}} fixed is worth its price.',
    floating:
      'Even the best binding, {{term}}, costs more than its certainty is worth at your risk tolerance.',
    neutral: 'Floating and {{term}} fixed come out about even at your risk tolerance.',
  },
  confidence: { low: 'Low confidence', medium: 'Medium confidence', high: 'High confidence' },
  toleranceHint: 'The less you can bear a higher monthly cost, the more certainty is worth.',
  averages: 'Average rates paid',
  averageOf: '{{term}}, {{month}}',
  source: 'New and renegotiated loans in the whole market. Source: Statistics Sweden, for the Riksbank.',
  why: 'Why',
  drift: 'Trend since {{month}}',
  cappedDrift: 'Trend since {{month}}, capped from {{trend}}',
  premium: 'What certainty is worth to you',
  breakEven: 'Fixing pays below',
  margin: 'Margin for {{term}}',
  marginNote: 'Figures with a sign are percentage points. A margin within 0.1 of zero is too close to call.',
  doubtsTitle: 'Why confidence is low',
  doubt: {
    'close-call': 'The margin is too small to point either way.',
    'short-history': 'The trend rests on fewer than three months of rates.',
    'old-rates': 'The latest rates are from {{month}}, more than three months ago.',
    'rests-on-trend': 'Without the trend, the result would be different.',
  },
  rate: 'Rate',
  floating: 'Floating',
  monthlyInterest: 'A month',
  onYourDebt: 'The interest on your whole debt, {{debt}}, at these averages:',
  unavailable: 'There are no market rates to compare yet.',
};

const sv: typeof en = {
  title: 'Binda eller rörligt?',
  kicker: 'Binda eller rörligt?',
  term: { floating: 'Rörlig (3 mån)', '1y': '1 år', '3y': '3 år', '5y': '5 år' },
  outcome: {
    fixed: 'Kalkylen pekar mot att binda på {{term}}',
    floating: 'Kalkylen pekar mot rörligt',
    neutral: 'Det står och väger',
  },
  verdict: {
    fixed: 'Med din risknivå är tryggheten i att binda på {{term}} värd sitt pris.',
    floating: 'Även den bästa bindningstiden, {{term}}, kostar mer än tryggheten är värd med din risknivå.',
    neutral: 'Rörligt och bundet på {{term}} går ungefär jämnt upp med din risknivå.',
  },
  confidence: { low: 'Låg säkerhet', medium: 'Medelhög säkerhet', high: 'Hög säkerhet' },
  toleranceHint: 'Ju sämre du tål en högre månadskostnad, desto mer är tryggheten värd.',
  averages: 'Snitträntor',
  averageOf: '{{term}}, {{month}}',
  source: 'Nya och omförhandlade lån på hela marknaden. Källa: SCB, på uppdrag av Riksbanken.',
  why: 'Därför',
  drift: 'Trend sedan {{month}}',
  cappedDrift: 'Trend sedan {{month}}, begränsad från {{trend}}',
  premium: 'Vad tryggheten är värd för dig',
  breakEven: 'Värt att binda under',
  margin: 'Marginal för {{term}}',
  marginNote: 'Tal med tecken är procentenheter. Är marginalen mindre än 0,1 står det och väger.',
  doubtsTitle: 'Därför är säkerheten låg',
  doubt: {
    'close-call': 'Marginalen är för liten för att peka åt något håll.',
    'short-history': 'Trenden bygger på mindre än tre månaders räntor.',
    'old-rates': 'De senaste räntorna är från {{month}}, för mer än tre månader sedan.',
    'rests-on-trend': 'Utan trenden hade resultatet blivit ett annat.',
  },
  rate: 'Ränta',
  floating: 'Rörlig',
  monthlyInterest: 'Per månad',
  onYourDebt: 'Räntan på hela din skuld, {{debt}}, med de här snitträntorna:',
  unavailable: 'Det finns inga marknadsräntor att jämföra ännu.',
};

export const useDecisionTexts = defineTexts('rateDecision', { en, sv });
