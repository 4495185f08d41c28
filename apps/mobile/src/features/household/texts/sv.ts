import type { en } from './en';

export const sv: typeof en = {
  title: 'Ditt hushåll',
  firstIntro:
    'Lånet är sparat. Med de här tre svaren behöver poängen inte bygga på gissningar. Du kan också fylla i dem senare.',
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
  risk: {
    low: 'Du vill veta vad du ska betala, även om det kostar lite mer.',
    medium: 'Du klarar att månadskostnaden går upp och ner en del.',
    high: 'Du har marginal för en månadskostnad som ändras snabbt.',
  },
  missing: 'Inte angivet',
  skip: 'Hoppa över',
  saved: 'Uppgifterna är sparade',
};
