import type { en } from './en';

export const sv: typeof en = {
  title: 'Flytta bolån',
  intro:
    'Det här är långivarnas publicerade rörliga snitträntor, inte löften. Besparingen är en uppskattning före ränteavdrag.',
  fee: {
    title: 'En avgift kan tillkomma',
    text: 'Flyttar du en bunden del i förtid kan du få betala ränteskillnads\u00adersättning, som inte är medräknad. Din bank kan säga hur mycket.',
    part: '{{balance}} är bundet till {{day}}.',
  },
  average: 'Snittränta i {{month}}',
  saving: 'Du kan spara',
  perYear: '{{amount}} per år',
  request: 'Be om erbjudande',
  who: 'En förfrågan går inte till långivaren. Den sparas här, och om tjänsten har ett team mejlas den dit med din e-postadress och siffrorna.',
  none: {
    title: 'Ingen långivare blir billigare',
    message: 'Ingen av det senaste årets publicerade snitträntor är lägre än det du betalar.',
  },
  noLoans: {
    title: 'Inga lån att flytta',
    message: 'Lägg till ditt bolån för att se vad andra långivare tar.',
    action: 'Lägg till lån',
  },
  requests: {
    title: 'Tidigare förfrågningar',
    line: 'Gjord {{day}}, utifrån snitträntan {{rate}} i {{month}}.',
    mailed: 'Vårt team får din förfrågan via mejl. Den har inte gått till {{lender}}.',
    stored:
      'Förfrågan är bara sparad här och har inte skickats till någon. Kontakta {{lender}} själv för att få ett erbjudande.',
    decide: 'Ditt svar antecknas bara här. Lämna det själv till {{lender}}.',
    expiry: 'En förfrågan som inte uppdateras går ut efter 30 dagar.',
  },
  status: {
    sent: 'Skickad',
    saved: 'Sparad',
    offer_received: 'Erbjudande mottaget',
    accepted: 'Tackat ja',
    declined: 'Tackat nej',
    expired: 'Har gått ut',
  },
  step: { offer_received: 'Jag har fått ett erbjudande', accepted: 'Tacka ja', declined: 'Tacka nej' },
};
