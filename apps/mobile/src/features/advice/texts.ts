import { defineTexts } from '@/shared/lib/i18n';

const en = {
  nextStep: 'Next step',
  warning: '{{category}} · worth a look now',
  action: {
    tryIt: 'Try it',
    whatToSay: 'What to say',
    otherLenders: 'Other lenders',
    rateDecision: 'Rate Decision',
    updateRate: 'Update the rate',
    addValue: "Add home's value",
    checkValue: 'Check the value',
    addIncome: 'Add income',
    addAmortization: 'Add amortization',
    seeWhy: 'See the sum',
    hide: 'Hide',
    show: 'Show again',
  },
  hidden: { show: 'Hidden cards ({{number}})', collapse: 'Close hidden cards' },
  message: {
    title: 'What to say to your bank',
    intro: "Send this in your bank's app, or use it when you call.",
    copy: 'Copy text',
    copied: 'Copied',
    notCopied: 'The text could not be copied. Select it and copy it yourself.',
  },
};

const sv: typeof en = {
  nextStep: 'Nästa steg',
  warning: '{{category}} · se över nu',
  action: {
    tryIt: 'Prova',
    whatToSay: 'Skriv till banken',
    otherLenders: 'Andra långivare',
    rateDecision: 'Binda eller rörligt?',
    updateRate: 'Uppdatera räntan',
    addValue: 'Ange bostadens värde',
    checkValue: 'Kontrollera värdet',
    addIncome: 'Ange inkomst',
    addAmortization: 'Ange amortering',
    seeWhy: 'Se uträkningen',
    hide: 'Dölj',
    show: 'Visa igen',
  },
  hidden: { show: 'Dolda tips ({{number}})', collapse: 'Stäng dolda tips' },
  message: {
    title: 'Så kan du skriva till banken',
    intro: 'Skicka texten i bankens app, eller ha den som stöd när du ringer.',
    copy: 'Kopiera texten',
    copied: 'Kopierad',
    notCopied: 'Texten gick inte att kopiera. Markera den och kopiera själv.',
  },
};

export const useAdviceTexts = defineTexts('advice', { en, sv });
export type ActionName = keyof typeof en.action;
