import type { en } from './en';

export const sv: typeof en = {
  refresh: 'Uppdatera',
  afterTax: '{{cost}} efter ränteavdrag',
  atLeast: 'Månadskostnad, minst',
  borrowers: 'Två låntagare?',
  outOf: '/ {{full}}',
  summary: {
    fixed: '{{share}} bundet',
    ltv: '{{share}} av värdet',
    payment: '{{amount}} i månaden',
    noValue: 'värde saknas',
    unknown: 'uppgift saknas',
    estimated: '{{summary}}, uppskattad',
  },
  costSplit: 'Varje månad: {{interest}} i ränta och {{amortization}} i amortering.',
  interestOnly: 'Hela månadskostnaden är ränta.',
  costWithoutUnknown: 'Amortering som saknas ingår varken i kostnaden eller i årtalet.',
  inYears: 'om {{years}} år',
  withinAYear: 'inom ett år',
  lastChecked: 'Senast avstämt den {{day}}',
  checkedToday: 'Avstämt i dag',
  overTime: { label: 'Över tid', description: 'Vad som väntar och vad som hänt' },
  whatIf: { label: 'Räkna själv', description: 'Prova en annan ränta eller amortering' },
};
