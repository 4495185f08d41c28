import type { en } from './en';

export const sv: typeof en = {
  title: 'Jämför',
  verdict: {
    lowest: 'Din ränta hör till de lägsta bland liknande hushåll',
    less: 'Du har lägre ränta än ungefär {{share}} av liknande hushåll',
    middle: 'Du har ungefär samma ränta som liknande hushåll',
    belowMedian: 'Du har lägre ränta än de flesta liknande hushåll',
    aboveMedian: 'Du har högre ränta än de flesta liknande hushåll',
    more: 'Du har högre ränta än ungefär {{share}} av liknande hushåll',
    highest: 'Din ränta hör till de högsta bland liknande hushåll',
  },
  marker: 'Du {{rate}}',
  axis: 'Ju högre stapel, desto fler hushåll har den räntan.',
  summary:
    'Räntor för {{households}} liknande hushåll. Hälften betalar mellan {{p25}} och {{p75}}. Du betalar {{rate}}.',
  you: 'Du',
  median: 'Median',
  rate: 'Ränta',
  ltv: 'Belåningsgrad',
  amortization: 'Amortering/år',
  unknown: 'Okänd',
  group: {
    note: 'Bygger på {{households}} hushåll med bostäder värda {{band}}. Medianen är hushållet i mitten. Uppdaterat {{day}}.',
  },
  basis: {
    unfit: 'De här hushållens räntor är för lika, eller för långt från marknadens, för att styra din poäng.',
    everyone: 'Din poäng jämför i stället din ränta med alla hushålls.',
    market: 'Din poäng jämför i stället din ränta med marknadens snitträntor.',
  },
  otherLenders: 'Se andra långivare',
  noValue: {
    title: 'Vad är din bostad värd?',
    message: 'Vi jämför dig med hushåll vars bostäder är värda ungefär lika mycket som din.',
    action: 'Ange bostadens värde',
  },
  thin: {
    title: 'För lite data för din grupp',
    message:
      'Vi jämför när {{fewest}} andra hushåll med bostäder värda {{band}} använder appen, så att ingen kan pekas ut.',
  },
};
