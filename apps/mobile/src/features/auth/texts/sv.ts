import type { en } from './en';

export const sv: typeof en = {
  email: 'E-postadress',
  welcome: {
    title: 'Välkommen',
    headline: 'Hur mår ditt bolån?',
    lead: 'Få en poäng från 0 till 100, se varför och vad nästa steg är värt i kronor.',
    emailHint: 'Vi skickar en engångskod. Du behöver inget lösenord.',
    submit: 'Skicka kod',
  },
  steps: {
    register: { title: 'Skapa konto', text: 'Det räcker med din e-postadress.' },
    connect: { title: 'Anslut banken och signera', text: 'Med Mobilt BankID, eller fyll i lånen själv.' },
    score: { title: 'Få din poäng', text: 'För ränta, bindningstid, skuld och amortering.' },
  },
  code: {
    title: 'Ange koden',
    sentTo: 'Vi har skickat en sexsiffrig kod till {{email}}.',
    printed: 'Den här servern skickar ingen e-post. Koden skrivs ut i terminalen där servern körs.',
    label: 'Engångskod',
    hint: 'Koden gäller i tio minuter.',
    submit: 'Logga in',
    resend: 'Skicka en ny kod',
    resent: 'En ny kod är på väg',
  },
};
