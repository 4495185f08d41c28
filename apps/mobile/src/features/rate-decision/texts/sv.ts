import type { en } from './en';

export const sv: typeof en = {
  title: 'Binda eller rörligt?',
  kicker: 'Binda eller rörligt?',
  term: { floating: 'Rörlig (3 mån)', '1y': '1\u00a0år', '3y': '3\u00a0år', '5y': '5\u00a0år' },
  outcome: {
    fixed: 'Kalkylen pekar mot att binda på {{term}}',
    floating: 'Kalkylen pekar mot rörligt',
    neutral: 'Det står och väger',
  },
  verdict: {
    fixed: 'Med din risknivå är tryggheten i att binda på {{term}} värd sitt pris.',
    floating: 'Även den bästa bindningstiden, {{term}}, kostar mer än tryggheten är värd med din risknivå.',
    neutral: 'Rörligt och bundet på {{term}} går ungefär jämnt upp med din risknivå.',
  },
  confidence: { low: 'Osäker bedömning', medium: 'Ganska säker bedömning', high: 'Tydlig bedömning' },
  toleranceHint: 'Ju sämre du tål en högre månadskostnad, desto mer är tryggheten värd.',
  stake: {
    now: 'Att besluta om',
    later: 'Att besluta om senare',
    it: 'Beloppet',
    floats: '{{what}} har rörlig ränta på {{rate}}.',
    floatsOnAverage: '{{what}} har rörlig ränta på i snitt {{rate}}.',
    fixed: '{{what}} har bunden ränta på {{rate}} till {{day}}.',
    interest: 'Räntan kostar i dag {{amount}} i månaden.',
    farOff:
      'Det finns inget att välja förrän bindningstiden går ut, och räntorna nedan hinner ändras till dess.',
  },
  margin: {
    under:
      'För dig är det värt att binda under {{limit}}. Billigast är {{term}} till {{rate}}, vilket är {{gap}} procentenheter under gränsen.',
    over: 'För dig är det värt att binda under {{limit}}. Billigast är {{term}} till {{rate}}, vilket är {{gap}} procentenheter över gränsen.',
    at: 'För dig är det värt att binda under {{limit}}. Billigast är {{term}}, som ligger precis på gränsen.',
  },
  doubt: {
    'close-call': 'Under 0,1 är för lite för att peka åt något håll.',
    'short-history': 'Trenden bygger på mindre än tre månaders räntor.',
    'old-rates': 'Snitträntorna är från {{month}}, för mer än tre månader sedan.',
    'rests-on-trend': 'Utan den senaste trenden hade resultatet blivit ett annat.',
  },
  rates: {
    title: 'Vad varje bindningstid kostar',
    hint: 'Har du fått ett erbjudande? Skriv in bankens räntor i stället för snitträntorna, även den rörliga.',
    field: 'Ränta: {{term}}',
    average: 'Snitt i {{month}}',
    offered: 'Ditt erbjudande. Snittet är {{average}}',
    aMonth: '{{amount}} i månaden',
    more: '{{amount}} mer än rörligt',
    less: '{{amount}} mindre än rörligt',
    reset: 'Tillbaka till snitträntorna',
    source:
      'Bara ränta, före ränteavdrag. Snitträntorna gäller nya och omförhandlade lån och kommer från SCB, på uppdrag av Riksbanken.',
  },
  outlasts:
    'Resten av bolånet kan flyttas fritt efter {{day}}. Binder du på {{term}} eller mer skjuter du upp en flytt, eftersom delarna bara kan flyttas tillsammans.',
  why: 'Så räknas gränsen ut',
  drift: 'Trend sedan {{month}}',
  cappedDrift: 'Trend sedan {{month}}, begränsad från {{trend}}',
  premium: 'Vad tryggheten är värd för dig',
  breakEven: 'Värt att binda under',
  unavailable: 'Det finns inga marknadsräntor att jämföra ännu.',
};
