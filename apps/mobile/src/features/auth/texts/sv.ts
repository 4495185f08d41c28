import type { en } from './en';

export const sv: typeof en = {
  email: 'E-postadress',
  welcome: {
    title: 'Välkommen',
    headline: 'Hur mår ditt bolån?',
    lead: 'Få en poäng från 0 till 100, se varför och vad nästa steg är värt i kronor.',
    emailHint: 'Vi skickar en engångskod. Du behöver inget lösenord.',
    printedHint: 'Du loggar in med en engångskod, som den här servern skriver ut i sin terminal.',
    submit: 'Skicka kod',
    privacy: 'Så används dina uppgifter',
  },
  farewell: {
    expired: {
      title: 'Du har loggats ut',
      text: 'Inloggningen har gått ut, och det du inte hade sparat är inte sparat. Logga in för att fortsätta.',
    },
    interrupted: {
      title: 'Du har loggats ut',
      text: 'Inloggningen hade gått ut, så inget sparades eller raderades. Logga in och gör om det.',
    },
    signedOutEverywhere: { title: 'Utloggad överallt', text: 'Du är utloggad på alla enheter.' },
    deleted: { title: 'Kontot är raderat', text: 'Om du loggar in igen får du ett nytt, tomt konto.' },
    probablyDeleted: {
      title: 'Kontot verkar vara raderat',
      text: 'Bekräftelsen kom inte fram, men du har loggats ut som efter en radering. Logga in om du vill vara säker: ett raderat konto är tomt.',
    },
  },
  steps: {
    register: { title: 'Skapa konto', text: 'Det räcker med din e-postadress.' },
    connect: { title: 'Anslut banken och signera', text: 'Med Mobilt BankID, eller fyll i lånen själv.' },
    score: { title: 'Få din poäng', text: 'För ränta, bindningstid, skuld och amortering.' },
  },
  code: {
    title: 'Ange koden',
    sentTo: 'Vi har skickat en kod till {{email}}.',
    printed: 'Den här servern skickar ingen e-post. Koden skrivs ut i terminalen där servern körs.',
    label: 'Engångskod',
    hint: 'Koden gäller i tio minuter.',
    submit: 'Logga in',
    resend: 'Skicka koden igen',
    resent: 'Koden är på väg',
    reprinted: 'Koden har skrivits ut i terminalen igen',
  },
};
