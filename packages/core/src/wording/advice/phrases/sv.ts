import type { Phrases } from './en';

export const sv: Phrases = {
  category: { rate: 'Ränta', duration: 'Bindningstid', debt: 'Skuld', amortization: 'Amortering' },
  tolerance: { low: 'låg', medium: 'medel', high: 'hög' },
  floating: 'rörligt',
  fixedFor: { '1y': 'ett års bindning', '3y': 'tre års bindning', '5y': 'fem års bindning' },
  and: 'och',
  about: (rate) => `cirka ${rate}`,
  meanRate: (rate) => `i snitt ${rate}`,
  manyParts: (count) => `${count} lånedelar`,
  more: { month: (amount) => `${amount} mer i månaden`, year: (amount) => `${amount} mer om året` },
  less: { month: (amount) => `${amount} mindre i månaden`, year: (amount) => `${amount} mindre om året` },
  sameCost: 'samma kostnad',
  pointChange: (points) => `${points} poäng`,
  samePoints: 'Samma poäng',
  pointMoves: (moves) => `Poäng: ${moves}.`,
  restsOnEstimate: 'Det bygger på en uppskattad ränta.',
  estimatedLabel: (label) => `${label} · uppskattat`,
  beforeTax: 'Räntekostnaden anges före ränteavdrag.',

  stepsTogether: (count) => (count === 2 ? 'Två steg tillsammans' : 'Tre steg tillsammans'),
  fromTo: (f) => `${f.from} → ${f.to} poäng`,
  lessInterest: (amount) => `${amount} mindre i ränta om året`,
  moreInterest: (amount) => `${amount} mer i ränta om året`,
  isFixedForAYear: (amount) => `${amount} bundet i ett år`,
  moreAmortized: (amount) => `${amount} mer i amortering per månad`,

  inDays: (days) => ['I dag', 'I morgon'][days] ?? `Om ${days} dagar`,
  bindingEnds: {
    title: (day) => `En bindningstid går ut ${day}`,
    body: (f) => `${f.balance} till ${f.from}${f.which} får rörlig ränta, ${f.to}.`,
  },
  discountEnds: {
    title: (day) => `En ränterabatt går ut ${day}`,
    body: (f) => `Räntan på ${f.balance}${f.which} stiger från ${f.from} till ${f.to}.`,
  },
  scoreAfter: (score) => `Då har du ${score} poäng.`,
  ifYouDoNothing: 'Om du inget gör',
  thatIs: (change) => `Det är ${change}, före ränteavdrag.`,
  othersMoveToo: (balance) => `I siffrorna ingår ytterligare ${balance} vars ränta ändras samma dag.`,
  othersFollow: (balance) => `Ytterligare ${balance} följer med.`,
  anotherEnds: (day) => `Nästa går ut ${day}.`,
  paidDownBy: (f) => `Till dess har du amorterat ner skulden från ${f.now} till ${f.then}.`,
  endedBindingRate:
    'Den nya räntan är uppskattad: vad dina rörliga lånedelar hos samma långivare kostar, annars marknadens snittränta.',
  discountIs: (discount) => `Rabatten är ${discount} procentenheter.`,

  rateChangedTitle: 'Din ränta har troligen ändrats',
  checkRateTitle: 'Stämmer räntan fortfarande?',
  estimatedBecause: {
    'binding-ended': (f) =>
      `Bindningstiden för ${f.balance} till ${f.stated}${f.which} gick ut ${f.day}, så vi räknar med ${f.rate}.`,
    'discount-ended': (f) =>
      `Rabatten på ${f.balance}${f.which} gick ut ${f.day}, så vi räknar med ${f.rate} i stället för ${f.stated}.`,
    aged: (f) =>
      `Räntan på ${f.balance}${f.which} var ${f.stated} den ${f.day}. Marknaden har ändrats sedan dess, så vi räknar med ${f.rate}.`,
  },
  rateIsOld: (f) =>
    `Räntan på ${f.balance}${f.which} var ${f.stated} den ${f.day}, och sätts om var tredje månad.`,
  severalEstimated: (f) => `Vi räknar med ${f.rate} på ${f.balance}.`,
  checkStatement: 'Stäm av mot din senaste avi.',

  floatingAverage: (f) => `Den rörliga snitträntan var ${f.rate} i ${f.month}.`,
  youPay: (f) => `Du betalar ${f.rate} på ${f.balance}${f.which}.`,
  rateAt: (f) => `${f.rate} hos ${f.lender}`,
  youPayRates: (rates) => `Du betalar ${rates}.`,
  negotiateTitle: (lender) => (lender ? `Be ${lender} om lägre ränta` : 'Be om lägre ränta'),
  ifMatched: 'Om de matchar',
  partOverAverage: (f) =>
    `${f.balance} till ${f.rate}${f.which} kostar ${f.amount} mer om året än med snitträntan.`,
  averageNotList:
    'Snitträntan är vad kunder faktiskt betalade på nya och omförhandlade lån, inte en listränta.',
  lockedTitle: 'Dina räntor är bundna just nu',
  allFixedUntil: (f) => `Du betalar ${f.rate} till och med ${f.day}.`,
  freeAfter: (f) => `${f.balance}${f.which} blir fritt efter ${f.day}.`,
  fairWhenBound: 'En ränta som var rimlig när den bands kan ge få poäng mot dagens.',
  beatsAverageTitle: 'Din rörliga ränta är lägre än snittet',
  nearAverageTitle: 'Din rörliga ränta ligger nära snittet',
  heldByOtherParts: (f) => `Räntan ger ${f.points} poäng, eftersom dina bundna lånedelar kostar ${f.rate}.`,
  heldByBenchmark: (f) =>
    `Räntan ger ${f.points} poäng, eftersom full poäng kräver högst ${f.best} i viktad ränta.`,

  mix: (f) => `Din bundna andel är ${f.share}. Med risknivån ${f.tolerance} ger ${f.range} full poäng.`,
  fixMoreTitle: (amount) => `Att binda ${amount} ger jämnare kostnad`,
  fixingBuys: (f) =>
    `Ett års bindning${f.which} skyddar mot ${f.amount} i månaden per procentenhet som räntan stiger.`,
  fixingLosesPoints: 'Den högre räntan kostar fler poäng än fördelningen ger.',
  ifYouFix: 'Om du binder',
  fixingPrice: (f) =>
    `Enligt snitträntorna för ${f.month} ändras räntan med ${f.gap} procentenheter när du binder.`,
  decisionPoints: (choice) => `Dagens räntor pekar på ${choice}.`,
  decisionLeans: (choice) => `I dag lutar det åt ${choice}.`,
  lowConfidence: '”Binda eller rörligt?” ger en osäker bedömning i dag.',
  decisionNeutral: 'Med dagens räntor väger det jämnt.',
  floatMoreTitle: 'Mer är bundet än din risknivå kräver',
  floatMore: (f) =>
    `Full poäng kräver ${f.amount} mindre bundet. Du behöver inte göra något förrän nästa bindningstid går ut, ${f.day}.`,
  mixFineTitle: 'Fördelningen passar dig',
  closeEnough: 'Du är tillräckligt nära.',
  nextBindingEnd: (day) => `Nästa bindningstid går ut ${day}.`,

  checkValueTitle: 'Stämmer bostadens värde?',
  checkValue: (f) =>
    `Din skuld, ${f.debt}, är större än värdet, ${f.value}. Gäller lånen flera bostäder anger du deras sammanlagda värde.`,
  valueCounts: 'Poängen för både skuld och amortering beror på värdet.',
  valueMissingTitle: 'Lägg till bostadens värde',
  valueMissing: (f) =>
    `Utan det uppskattar vi poängen för skulden till ${f.points} av ${f.full}. Priset på en liknande bostad i närheten räcker.`,
  debtShare: (share) => `Din skuld är ${share} av bostadens värde.`,
  nextStepTitle: (f) => `${f.amount} kvar till ${f.step}`,
  paceReaches: (month) => `I nuvarande takt är du där i ${month}.`,
  paceTooSlow: (years) => `I nuvarande takt tar det mer än ${years} år.`,
  paceNone: 'Utan amortering kommer skulden inte dit av sig själv.',
  paceUnknown: 'Lägg till din amortering så ser du när du är där.',
  payNow: (which) => `Betalar du nu går det till din dyraste rörliga skuld${which}.`,
  payAnyTime: 'Ett rörligt lån kan betalas av när som helst.',
  ifPaidNow: 'Om du betalar nu',
  notEnoughFloats:
    'Den rörliga skulden räcker inte till, och att lösa en bunden del i förtid kan kosta en avgift.',
  debtFineTitle: 'Din skuld är låg jämfört med bostadens värde',
  debtFine: (limit) => `Upp till ${limit} ger full poäng.`,

  unknownTitle: 'Lägg till din amortering',
  unknown: (f) =>
    `Banken angav inte vad du amorterar på ${f.balance}${f.which}, så det saknas i månadskostnaden och i året då du blir skuldfri.`,
  youAmortize: (amount) => `Du amorterar ${amount} i månaden.`,
  youAmortizeNothing: 'Du amorterar inget.',
  addedTo: (which) => `Vi räknar den extra amorteringen på en lånedel${which}.`,
  belowMinimumTitle: 'Stäm av amorteringen med banken',
  belowMinimum: (required) =>
    `Ditt amorteringsunderlag ger ${required}, om inte banken har undantagit lånet.`,
  toReachIt: 'För att nå dit',
  exemptions: 'Lån från före juni 2016 är undantagna, och banken kan bevilja ett uppehåll.',
  belowTargetTitle: (amount) => `Amortera ${amount} mer i månaden`,
  belowTarget: (percent) => `Då når du poängens mål på ${percent} om året.`,
  bankSetsItsOwn: 'Banken sätter sitt eget krav.',
  bankRequires: (amount) => `Bankens eget krav är ${amount}.`,
  ofWhichIncomeRule: (amount) => `${amount} av målet är den gamla inkomstregeln.`,
  targetIs: (amount) => `Målet är ${amount} i månaden.`,
  incomeRule: (times) =>
    `Det skärpta kravet vid skuld över ${times} årsinkomster togs bort ur lagen 1 april 2026, men kan finnas kvar i äldre avtal.`,
  revalueTitle: 'En ny värdering kan sänka amorteringskravet',
  revalue: (f) =>
    `Det kan gå från ${f.required} till ${f.target}. Du får mer över varje månad men betalar av långsammare, och banken avgör.`,
  ifBankAgrees: 'Om banken går med på det',
  revalueWhen: (years) =>
    `En ny värdering får göras efter ${years} år, och ett lägre krav gäller bara om du ber om det.`,
  noneTitle: 'Du amorterar inget',
  noneNeeded: 'Med din skuld behövs ingen amortering för full poäng.',
  none: (f) => `Med ${f.amount} i månaden skulle ${f.debt} vara betalda senast ${f.year}.`,
  earlierTitle: (years) => `Skuldfri ${years === 1 ? 'ett' : years} år tidigare`,
  fasterTitle: 'Betala av lite snabbare',
  yearMoves: (f) =>
    `Med ${f.amount} mer i månaden är du skuldfri senast ${f.after} i stället för ${f.before}.`,
  monthsSooner: (amount, months) =>
    `Med ${amount} mer i månaden är skulden betald ${months === 1 ? 'en månad' : `${months} månader`} tidigare.`,
  lessInterestToo: (amount) =>
    `Med ${amount} mer i månaden blir räntan lite lägre på de sista betalningarna.`,
  yearComesInSight: (f) =>
    `Med ${f.amount} mer i månaden är du skuldfri senast ${f.after}, i stället för om mer än ${f.years} år.`,
  moreOffEachYear: (f) =>
    `Med ${f.amount} mer i månaden minskar skulden med ytterligare ${f.yearly} om året.`,
  incomeMissingTitle: 'Lägg till hushållets inkomst',
  incomeMissing: (income) =>
    `Målet för amorteringen är högre om hushållet tjänar under ${income} i månaden före skatt, så de poängen kan vara för höga.`,

  letter: {
    greeting: 'Hej!',
    debt: (balance) => `Jag har bolån på ${balance} hos er`,
    floatingPart: (rate) => `med ${rate} i rörlig ränta`,
    discountedPart: (f) =>
      `med ${f.rate} i rörlig ränta, och en ränterabatt på ${f.discount} procentenheter som går ut ${f.day}`,
    fixedPart: (f) => `med ${f.rate} i bunden ränta till och med ${f.day}`,
    all: 'Hela beloppet',
    ltv: (share) => `Jag uppskattar belåningsgraden till ${share}.`,
    ltvWithOthers: (share) => `Jag uppskattar belåningsgraden, med alla mina bolån, till ${share}.`,
    freeNow: (balance) => `${balance} kan flyttas utan kostnad i dag.`,
    freeSoon: (f) => `${f.balance} blir fritt efter ${f.day}.`,
    average: (f) => `SCB:s snittränta för nya och omförhandlade rörliga bolån var ${f.rate} i ${f.month}.`,
    termAverage: (f) => `${f.rate} för ${f.term}${f.month}`,
    fixedAverages: (averages) => `Den var ${averages}.`,
    askToMatch: 'Kan ni matcha den rörliga räntan?',
    askToExtend: 'Kan ni förlänga min ränterabatt?',
    askForOffer: 'Vad kan ni erbjuda, rörligt och bundet, när bindningstiden går ut?',
    askForTerms: 'Skicka gärna era bästa villkor, och hur länge en eventuell rabatt gäller.',
    closing: 'Vänliga hälsningar',
  },
};
