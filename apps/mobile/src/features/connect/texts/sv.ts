import type { en } from './en';

export const sv: typeof en = {
  title: 'Anslut bank',
  step: 'Steg 2 av 3',
  intro: {
    fetch: 'Välj din bank. Vi hämtar ditt bolån från de banker som går att ansluta.',
    type: 'Välj din bank och fyll i dina lån själv. Du får samma poäng.',
  },
  search: 'Sök efter din bank',
  noMatch: 'Ingen bank matchar ”{{search}}”. Du kan fylla i lånet själv.',
  method: { id_sign: 'BankID', login: 'Inloggning' },
  manual: 'Fyll i själv',
  skip: 'Hoppa över',
  demo: {
    hint: 'Ger exempellån',
    changeRate: 'Ändra en ränta hos demobanken',
  },
  available: { title: 'Går att ansluta', message: 'Du signerar hos banken. Vi ser aldrig din inloggning.' },
  unavailable: {
    title: 'Går inte att ansluta än',
    message: 'Välj din bank för att fylla i lånen själv. Etiketten visar bara hur du loggar in hos banken.',
  },
  signing: {
    title: 'Signera',
    id_sign: {
      title: 'Signera med Mobilt BankID',
      message: 'Godkänn i BankID att vi får läsa dina lån hos {{bank}} och kom sedan tillbaka hit.',
      open: 'Öppna BankID',
    },
    computer: {
      title: 'Signera med BankID',
      message:
        'Godkänn i BankID-programmet på den här datorn att vi får läsa dina lån hos {{bank}}. Har du bara Mobilt BankID ansluter du från telefonen i stället.',
      open: 'Öppna BankID',
    },
    login: {
      title: 'Logga in hos {{bank}}',
      message: 'Godkänn på bankens egen sida att vi får läsa dina lån och kom sedan tillbaka hit.',
      open: 'Öppna bankens sida',
    },
    demo: {
      title: 'Signera hos demobanken',
      message: 'Demobankens sida ersätter BankID. Signera där och kom sedan tillbaka hit.',
      open: 'Öppna demobanken',
    },
    waiting: 'Väntar på din signering. Du har tre minuter på dig.',
    cannotOpen: 'Det gick inte att öppna. Kontrollera att appen finns på den här enheten.',
    failed: 'Signeringen gick inte igenom',
    timedOut: 'Tiden gick ut',
    unknown: 'Vi vet inte hur signeringen hos {{bank}} gick förrän du är uppkopplad igen.',
    complete: '{{bank}} är ansluten',
    otherBank: 'Välj en annan bank',
    inProgress: 'Väntar på din signering hos {{bank}}.',
    unfinished: 'Signeringen hos {{bank}} gick inte igenom.',
    resume: 'Fortsätt',
  },
  duplicate: {
    title: 'Stäm av dina lån',
    question: 'Är det här ett av lånen vi hämtade?',
    why: 'Du har fyllt i det här lånet själv. Tills du svarar kan det räknas två gånger.',
    figures: '{{balance}} till {{rate}}',
    same: 'Ja, det är {{number}}',
    separate: 'Nej, det är ett annat lån',
    whySample:
      'Du har fyllt i det här lånet själv. Svarar du ja tar ett exempellån dess plats. Svarar du nej räknas båda.',
    merge: {
      title: 'Vill du slå ihop lånen?',
      message:
        '{{typed}}\n{{fetched}}\n\nBankens uppgifter ersätter dina. Räntehistorik, namn och rabatt finns kvar. Det går inte att ångra.',
      yes: 'Slå ihop',
    },
    standIn: {
      title: 'Ska exempellånet ta dess plats?',
      message:
        '{{typed}}\n\nLånet läggs åt sidan och kommer tillbaka oförändrat när du tar bort exempellånen.',
      yes: 'Lägg åt sidan',
    },
    notice: 'Ett lån som du har fyllt i själv kan räknas två gånger tills du svarar.',
    answer: 'Svara',
  },
  samples: {
    text: 'I siffrorna ingår exempellån från demobanken.',
    mixed: 'Exempellån från demobanken räknas ihop med dina egna, så poängen är inte din.',
    mix: {
      title: 'Vill du räkna exempellån ihop med dina egna?',
      message:
        'Demobankens lån är påhittade. De räknas in i din poäng tills du tar bort dem i Översikt. De ändrar inte dina egna lån.',
      yes: 'Anslut ändå',
    },
    remove: 'Ta bort exempellånen',
    confirm: 'Vill du ta bort exempellånen?',
    yes: 'Ja, ta bort',
    message: 'Demobanken kopplas från och dess lån tas bort. Dina egna lån finns kvar.',
  },
  refreshed: 'Uppdaterat',
  banks: {
    title: 'Anslutna banker',
    none: 'Ingen bank är ansluten.',
    add: 'Anslut en bank',
    synced: 'Senast hämtat {{moment}}',
    status: {
      active: 'Ansluten',
      expired: 'Har gått ut',
    },
    reconnect: 'Anslut igen',
    disconnect: 'Koppla från',
    confirm: 'Vill du koppla från {{bank}}?',
    yes: 'Ja, koppla från',
    message: 'Vi slutar hämta från banken. Dina lån finns kvar, och du håller dem uppdaterade själv.',
  },
};
