import type { en } from './en';

export const sv: typeof en = {
  list: { title: 'Dina lån', add: 'Lägg till lån' },
  tag: {
    floating: 'Rörlig',
    fixed: 'Bunden till {{day}}',
    estimated: '{{rate}}, uppskattad',
    discount: 'Rabatt till {{day}}',
    paidOff: 'Avbetalat',
    sample: 'Exempel',
    missing: 'Saknas hos banken',
  },
  detail: {
    title: 'Lån',
    edit: 'Ändra',
    facts: 'Uppgifter',
    unknown: 'Uppgift saknas',
    overridden: '{{amount}} (din uppgift)',
    bank: 'Hämtat från banken',
    manual: 'Ifyllt av dig',
    atLeast: 'Minst {{amount}}',
    discount: 'Ränterabatt',
    discountValue: '{{points}} procentenheter till {{day}}',
    startDate: 'Startdatum',
    balanceOn: 'Skuld den {{day}}',
    rateOn: 'Ränta den {{day}}',
    history: 'Räntehistorik',
    historyOffline: 'Historiken visas när servern går att nå.',
    estimated: 'Räntan är uppskattad',
    paidOff:
      'Enligt vår beräkning är lånedelen avbetalad. Den ingår inte längre i din skuld, och det du amorterade på den går till de delar som finns kvar.',
    missing:
      'Lånet fanns inte med vid den senaste hämtningen från banken. Saknas det en gång till avslutas det.',
  },
  gone: {
    title: 'Lånet finns inte kvar',
    message: 'Det har tagits bort eller avslutats hos banken.',
    action: 'Gå till Översikt',
  },
  editor: {
    title: 'Ändra lån',
    estimate: 'Räntan är en uppskattning tills du skriver in den eller ändrar villkoren.',
    fromBank: 'Skuld, ränta och bindningstid kommer från banken. Fälten nedan fyller du i själv.',
    saved: 'Lånet är sparat',
  },
  remove: {
    action: 'Ta bort lånet',
    title: 'Vill du ta bort lånet?',
    message: 'Lånet och räntehistoriken tas bort, och din poäng räknas om.',
    bankMessage: 'Lånet och räntehistoriken tas bort från appen. Inget ändras hos banken.',
    payment:
      'Amorteringen på {{amount}} i månaden försvinner med det. Betalar du den på en annan del nu lägger du till den där.',
    confirm: 'Ta bort',
    done: 'Lånet är borttaget',
  },
};
