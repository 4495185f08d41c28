import type { en } from './en';

export const sv: typeof en = {
  title: { check: 'Stäm av', first: 'Ditt bolån', add: 'Lägg till lån' },
  intro: {
    first:
      'Det räcker med tre siffror från din låneavi. Har bolånet flera lånedelar lägger du till alla innan du sparar.',
    add: 'Dina andra lån påverkas inte, om du inte ändrar dem här.',
    check: 'Senast avstämt den {{day}}. Jämför med din senaste låneavi.',
    estimates: 'Senast avstämt den {{day}}. Jämför våra uppskattningar med din senaste låneavi.',
    bank: 'Uppgifterna kommer från banken. Du kan lägga till namn, ränterabatt och en egen amortering.',
  },
  more: 'Mer',
  less: 'Mindre',
  add: 'Lägg till lånedel',
  full: 'Appen rymmer högst {{most}} lånedelar.',
  total: 'Totalt {{amount}}',
  confirm: 'Det här stämmer',
  confirmed: 'Uppgifterna är avstämda',
  saved: 'Uppgifterna är sparade',
  part: {
    summary: '{{balance}} till {{rate}}, {{terms}}.',
    floating: 'rörlig',
    fixed: 'bunden till {{day}}',
    payment: 'Du amorterar {{amount}} i månaden.',
    fromBank: 'Hämtat från banken.',
    paidOff: 'Avbetalad enligt vår beräkning. Finns det skuld kvar lägger du till den som en lånedel.',
  },
  plan: {
    title: 'Spara när banken har sagt ja',
    intro: 'Ändringen är ifylld nedan. Rätta den efter bankens besked innan du sparar.',
    points: 'Som den är ifylld går din poäng från {{before}} till {{after}}.',
    samePoints: 'Som den är ifylld ligger din poäng kvar på {{before}}.',
    confirms: 'När du sparar bekräftar du också de andra uppskattningarna nedan.',
    bankIntro: 'Ett lån som hämtas från banken ändras när banken lämnar de nya uppgifterna.',
    field: {
      balance: 'Skuld från {{before}} till {{after}}',
      rate: 'Ränta från {{before}} till {{after}}',
      bindingEnd: 'Från {{before}} till {{after}}',
      monthlyAmortization: 'Amortering från {{before}} till {{after}} i månaden',
    },
    split: 'En ny lånedel, tagen från {{from}}',
    paid: 'Betalas av med den här ändringen och tas bort när du sparar. Amorteringen flyttas till delarna som är kvar.',
    'left-to-bank':
      'Ny skuld och ränta kommer från banken, vid första hämtningen efter att den har gjort ändringen.',
  },
  split: {
    action: 'Dela upp',
    amount: 'Belopp för den nya delen',
    hint: 'Den får samma villkor, som du sedan kan ändra. Amorteringen ligger kvar här.',
    confirm: 'Skapa delen',
    pending: 'Gör klart uppdelningen först, eller avbryt den.',
  },
  removed: {
    action: 'Ta bort',
    summary: 'Tas bort när du sparar.',
    stops: 'Amorteringen på {{amount}} i månaden försvinner med den.',
    move: 'Flytta den till {{heir}}',
    moved: 'Amorteringen på {{amount}} i månaden ligger nu på {{heir}}.',
    undo: 'Behåll delen',
  },
  home: {
    title: 'Bostad och inkomst',
    intro: 'Med de här behöver poängen inte bygga på gissningar. Du kan också fylla i dem senare.',
    propertyValue: 'Värd {{amount}}',
    monthlyIncome: '{{amount}} i månaden',
    missing: { propertyValue: 'Värde saknas', monthlyIncome: 'inkomst saknas' },
  },
};
