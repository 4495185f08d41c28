import type { en } from './en';

export const sv: typeof en = {
  more: 'Mer',
  action: {
    tryIt: 'Prova',
    tryThem: 'Prova dem',
    fillIn: 'Gjort det? Stäm av',
    writeToBank: 'Skriv till banken',
    switchLender: 'Flytta bolån',
    rateDecision: 'Binda eller rörligt?',
    overTime: 'Se det över tid',
    checkFigures: 'Stäm av',
    addValue: 'Ange bostadens värde',
    checkValue: 'Kontrollera värdet',
    addIncome: 'Ange inkomst',
    addAmortization: 'Ange amortering',
    seeRequirement: 'Se amorteringskravet',
    seeScore: 'Se hur poängen räknas',
  },
  switchLender: 'Se vad andra långivare tar',
  hidden: {
    hide: 'Dölj',
    show: 'Visa igen',
    done: 'Dolt tills något ändras',
    list: 'Dolda tips ({{number}})',
    collapse: 'Stäng dolda tips',
  },
  letter: {
    intro: 'Skicka texten i bankens app, eller ha den som stöd när du ringer.',
    several:
      'Här finns ett brev till varje långivare. Skicka det i bankens app, eller ha det som stöd när du ringer.',
    to: 'Till {{lender}}',
    toYourBank: 'Till din bank',
    copy: 'Kopiera texten',
    copied: 'Kopierad',
    notCopied: 'Texten gick inte att kopiera. Markera den och kopiera själv.',
  },
};
