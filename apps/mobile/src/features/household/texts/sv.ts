import type { en } from './en';

export const sv: typeof en = {
  title: 'Ditt hushåll',
  propertyValue: {
    short: 'Bostadens värde',
    label: 'Värdet på bostaden eller bostäderna som lånen gäller',
    hint: 'En färsk värdering, eller vad liknande bostäder säljs för.',
  },
  monthlyIncome: {
    short: 'Hushållets inkomst',
    label: 'Hushållets inkomst per månad, före skatt',
    hint: 'För alla som är med och betalar lånen.',
    value: '{{amount}} i månaden, före skatt',
  },
  borrowers: {
    short: 'Låntagare',
    label: 'Hur många står på lånen?',
    hint: 'Ränteavdraget är lägre över en årlig gräns per person, så svaret ändrar kostnaden efter avdrag.',
    '1': 'En',
    '2': 'Två',
  },
  basis: {
    title: 'Bankens underlag',
    intro:
      'Banken räknar ut amorteringskravet från siffrorna i ditt amorteringsunderlag, som du får i internetbanken eller på begäran. De ändrar inte din poäng. Varje bostad har sitt eget krav, så fyll bara i dem om alla lån gäller samma bostad.',
    summary: 'Värde {{value}}, skuld {{debt}}',
    basisValue: { label: 'Amorteringsgrundande värde', hint: 'Bostadens värde vid den senaste värderingen.' },
    basisDebt: { label: 'Amorteringsgrundande skuld', hint: 'Den högsta skulden sedan dess.' },
    basisDate: { label: 'Värderingsdag (valfritt)', hint: 'Avgör när banken får värdera om bostaden.' },
    clear: 'Töm fälten',
  },
  risk: {
    low: 'Du vill veta vad du ska betala, även om det kostar lite mer.',
    medium: 'Du klarar att månadskostnaden går upp och ner en del.',
    high: 'Du har marginal för en månadskostnad som ändras snabbt.',
  },
  missing: 'Inte angivet',
  saved: 'Uppgifterna är sparade',
};
