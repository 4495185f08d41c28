import type { en } from './en';

export const sv: typeof en = {
  title: 'Flytta bolån',
  intro:
    'Det här är långivarnas publicerade rörliga snitträntor, inte löften. Besparingen är före ränteavdrag.',
  average: 'Snittränta i {{month}}',
  oldAverage: 'Snittränta i {{month}}. Den kan ha ändrats sedan dess.',
  highDebt: 'Med en belåningsgrad på {{ltv}} kan en annan långivare säga nej.',
  saving: {
    none: 'Oförändrat',
    free: 'På {{debt}}, fritt att flytta',
    beforeFee: 'På {{debt}}, före avgiften',
    floating: '{{debt}} rörligt, fritt att flytta',
    fixed: '{{debt}} bundet',
    less: '{{amount}} mindre om året',
    more: '{{amount}} mer om året',
  },
  fixed: {
    title: 'Då kan bundna delar flyttas fritt',
    part: '{{balance}} till {{rate}}: efter {{day}}',
    pays: 'Att flytta den tidigare lönar sig bara om bankens avgift är under {{fee}}.',
    neverPays:
      'Att flytta den tidigare lönar sig inte: att binda för tiden som är kvar kostar inte mindre i dag. Rörligt kan vara billigare nu, men kan stiga.',
    fee: 'Delarna på en bostad kan bara flyttas tillsammans. Att lösa ett bundet lån i förtid kan kosta en avgift (ränteskillnads\u00adersättning), som banken måste ange om du frågar.',
  },
  request: 'Be om erbjudande',
  requestAgain: 'Be om ett nytt erbjudande',
  who: {
    team: 'En förfrågan går inte till långivaren. Den mejlas till teamet bakom tjänsten, med din e-postadress och siffrorna.',
    noOne: 'En förfrågan sparas bara här, så att du kan hålla reda på den. Långivaren kontaktar du själv.',
    unknown: 'En förfrågan går inte till långivaren.',
  },
  none: {
    'no-rates': {
      title: 'Inga aktuella räntor att jämföra med',
      message:
        'Vi har ingen annan långivares snittränta från det senaste året, så vi kan inte säga om en flytt lönar sig. Varje långivare visar sin på sin webbplats.',
    },
    'none-cheaper': {
      title: 'Ingen besparing hos långivarna vi har räntor för',
      message:
        'En flytt skulle inte sänka din ränta med den rörliga snitträntan hos någon av dessa: {{lenders}}.',
    },
    'cheap-binding': {
      title: 'Fråga din egen bank först',
      message:
        'Du betalar {{rate}} på de {{debt}} som är rörliga. Snitträntan hos {{lender}} var {{average}} i {{month}}, vilket vore {{saving}} mindre om året. Men vid en flytt förlorar du mer än så på det som är bundet.',
    },
    action: 'Se din ränta mot marknaden',
  },
  requests: {
    title: 'Tidigare förfrågningar',
    line: 'Gjord {{day}}, utifrån snitträntan {{rate}} i {{month}}.',
    expiry: 'En förfrågan som inte uppdateras går ut efter {{days}} dagar.',
  },
  status: {
    sent: 'Skickad',
    saved: 'Sparad',
    offer_received: 'Erbjudande mottaget',
    accepted: 'Tackat ja',
    declined: 'Tackat nej',
    expired: 'Har gått ut',
  },
  next: {
    sent: 'Vårt team får din förfrågan via mejl. Den har inte gått till {{lender}}.',
    saved:
      'Förfrågan är bara sparad här och har inte skickats till någon. Kontakta {{lender}} själv för att få ett erbjudande.',
    offer_received:
      'Visa erbjudandet för din egen bank, som kanske matchar det. Anteckna sedan ditt svar här.',
    accepted:
      'Lämna ditt svar till {{lender}} och skriv på där. Stäm av dina uppgifter när lånen har flyttats.',
    declined: 'Inget ändras. Om {{lender}} väntar på svar får du säga till själv.',
    expired: 'Inget antecknades på {{days}} dagar, så förfrågan avslutades.',
  },
  step: { offer_received: 'Jag har fått ett erbjudande', accepted: 'Tacka ja', declined: 'Tacka nej' },
  confirm: {
    accepted: 'Tacka ja till {{lender}}?',
    declined: 'Tacka nej till {{lender}}?',
    message:
      'Förfrågan avslutas, och det går inte att ångra. Svaret antecknas bara här och skickas inte till {{lender}}.',
  },
};
