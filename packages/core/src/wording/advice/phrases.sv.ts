import type { Phrases } from './phrases.en';

export const sv: Phrases = {
  category: { rate: 'ränta', duration: 'bindningstid', debt: 'skuld', amortization: 'amortering' },
  tolerance: { low: 'låg', medium: 'medel', high: 'hög' },
  term: { '1y': 'ett år', '3y': 'tre år', '5y': 'fem år' },
  meanRate: (rate) => `i snitt ${rate}`,
  aYear: (amount) => `${amount} om året`,
  moreAMonth: (amount) => `${amount} mer i månaden`,
  pointChange: (points) => `${points} poäng`,
  samePoints: 'Samma poäng',
  pointMoves: (moves) => `Poäng: ${moves}.`,
  interestSaved: 'Du sparar',
  interestCost: 'Det kostar',
  floatingAverage: (f) => `Snitträntan för rörliga bolån var ${f.rate} i ${f.month}.`,
  youPay: (f) => `Du betalar ${f.rate} på ${f.balance}.`,

  updateTitle: 'En bindningstid har gått ut: uppdatera räntan',
  update: (f) =>
    `${f.balance} var bundet som längst till den ${f.day}, så ${f.rate} är troligen inte längre din ränta. Kolla de nya villkoren hos banken och uppdatera lånet.`,
  updateOne: (f) =>
    `${f.balance} var bundet till den ${f.day}, så ${f.rate} är troligen inte längre din ränta. Kolla de nya villkoren hos banken och uppdatera lånet.`,
  negotiateTitle: (lender) => `Be ${lender ?? 'din bank'} om lägre ränta`,
  ifMatched: 'Om banken matchar sparar du',
  messageToBank: (f) =>
    `Hej!\n\nJag betalar ${f.rate} på ${f.balance} i rörligt bolån hos er. Snitträntan på nya och omförhandlade rörliga bolån var ${f.average} i ${f.month}, så jag betalar ungefär ${f.saving} mer om året.\n\nKan ni matcha den räntan? Berätta gärna också hur länge rabatten skulle gälla.\n\nVänliga hälsningar`,
  lockedTitle: 'Dina räntor är bundna ett tag till',
  locked: (f) =>
    `Hela skulden är bunden till ${f.rate}. Läget att förhandla kommer när nästa bindningstid går ut, den ${f.day}.`,
  beatsAverageTitle: 'Din rörliga ränta är lägre än snittet',
  nearAverageTitle: 'Din rörliga ränta ligger nära snittet',
  heldByOtherParts: (f) =>
    `Räntan får ändå ${f.points} av 25 poäng, eftersom dina andra lånedelar kostar ${f.rate}.`,
  heldByBenchmark: (f) =>
    `Räntan får ${f.points} av 25 poäng, eftersom full poäng kräver högst ${f.best} på hela skulden och du betalar ${f.rate}.`,

  endsTitle: (day) => `En bindningstid går ut den ${day}`,
  endsTodayTitle: 'En bindningstid går ut i dag',
  ends: (f) => `Då får ${f.balance}, som nu kostar ${f.rate}, rörlig ränta om du inte binder om.`,
  endsSeveral: (f) =>
    `Senast den ${f.day} får ${f.balance}, som nu kostar ${f.rate}, rörlig ränta om du inte binder om.`,
  newMonthlyCost: (f) =>
    `Med snitträntan för ${f.month}, ${f.rate}, går din månadskostnad från ${f.before} till ${f.after}.`,
  sameMonthlyCost: (f) =>
    `Med snitträntan för ${f.month}, ${f.rate}, ligger din månadskostnad kvar på ${f.before}.`,
  floatingSaves: 'Med rörlig ränta sparar du',
  floatingCosts: 'Med rörlig ränta kostar det',
  mix: (f) =>
    `Den bundna andelen av din skuld är ${f.share}. Med risknivå ${f.tolerance} ger ${f.range} full poäng.`,
  fixMoreTitle: (amount) => `Att binda ${amount} ger jämnare kostnad`,
  fixingLosesTitle: 'Att binda mer ger jämnare kostnad men lägre poäng',
  almostInRangeTitle: 'Din bundna andel ligger precis under spannet',
  fixMore: (f) =>
    `Binder du ${f.amount} på ett år ändras räntan på den delen med ${f.gap} procentenheter, räknat på snitträntorna för ${f.month}.`,
  updateFirst: 'Har du redan bundit om lånet som löpt ut? Uppdatera det först.',
  decisionFixed: (term) =>
    `Kalkylen ”Binda eller rörligt?” pekar åt samma håll i dag, mot att binda på ${term}.`,
  decisionFloating:
    'Kalkylen ”Binda eller rörligt?” pekar mot rörligt i dag, så att binda ger trygghet men ingen besparing.',
  decisionNeutral: 'Enligt kalkylen ”Binda eller rörligt?” står det ungefär lika i dag.',
  decisionUncertain: 'Det resultatet är osäkert.',
  floatMoreTitle: 'Mer är bundet än din risknivå motiverar',
  floatMore: (f) =>
    `Du ligger ${f.amount} över. Du behöver inte göra något nu: när nästa bindningstid går ut, den ${f.day}, kan du låta räntan bli rörlig.`,
  mixFineTitle: 'Fördelningen passar dig',
  nextBindingEnd: (day) => `Nästa bindningstid går ut den ${day}.`,

  checkValueTitle: 'Stämmer bostadens värde?',
  checkValue: (f) =>
    `Din skuld, ${f.debt}, är större än värdet du har angett, ${f.value}. Om lånen ligger på flera bostäder ska du ange deras sammanlagda värde. Det påverkar poängen för både skuld och amortering.`,
  valueMissingTitle: 'Ange bostadens värde',
  valueMissing: (debt) =>
    `Utan det kan vi inte väga din skuld på ${debt} mot bostaden, så skulden får uppskattade 12 av 25 poäng. Det räcker med priset på en liknande bostad i närheten.`,
  debtShare: (share) => `Din skuld är ${share} av bostadens värde.`,
  nextStepTitle: (f) => `${f.amount} kvar till ${f.step}`,
  stepReached: (f) => `I din nuvarande takt är den nere på ${f.step} senast ${f.year}.`,
  stepTooDistant: (step) => `I din nuvarande takt tar det mer än 100 år att komma ner till ${step}.`,
  stepNoPayment: (step) => `Du amorterar inget, så det krävs en inbetalning för att komma ner till ${step}.`,
  stepUnknownPayment: (step) => `Ange din amortering så ser du när den är nere på ${step}.`,
  savedFromThen: 'Därefter sparar du',
  debtFineTitle: 'Din skuld är låg jämfört med bostadens värde',
  debtFine: (limit) => `Upp till ${limit} ger full poäng.`,

  unknownTitle: 'Ange din amortering',
  unknown: (balance) =>
    `Banken har inte uppgett hur mycket du amorterar på ${balance}. Tills du anger det saknas beloppet i din månadskostnad och i året då du blir skuldfri.`,
  youAmortize: (amount) => `Du amorterar ${amount} i månaden.`,
  youAmortizeNothing: 'Du amorterar inget i dag.',
  belowMinimumTitle: 'Stäm av amorteringen med banken',
  belowMinimum: (f) =>
    `När skulden är ${f.share} av bostadens värde uppskattar vi det vanliga amorteringskravet till ${f.minimum}. Äldre lån och tidigare värderingar kan ge ett annat belopp: det riktiga står i bankens amorteringsunderlag.`,
  ifValueIsRight: 'Det förutsätter att bostadens värde stämmer.',
  toReachEstimate: 'För att nå vår uppskattning',
  belowTargetTitle: (amount) => `Med ${amount} mer i månaden når du målet`,
  belowTarget: (target) =>
    `Din skuld är större än 4,5 gånger årsinkomsten, så poängen räknas mot målet ${target}. Det extra steget togs bort ur lagen den 1 april 2026, men kan finnas kvar i äldre avtal.`,
  noneTitle: 'Börja betala av på skulden',
  none: (f) =>
    `Du amorterar inget, så skulden ligger kvar på ${f.debt}. Med ${f.amount} i månaden är den betald senast ${f.year}.`,
  youWouldPay: 'Du skulle betala',
  earlierTitle: (years) => `Skuldfri ${years === 1 ? 'ett' : years} år tidigare`,
  fasterTitle: 'Betala av lite snabbare',
  yearMoves: (f) =>
    `Med ${f.amount} mer i månaden är du skuldfri senast ${f.after} i stället för ${f.before}.`,
  yearStays: (f) =>
    `Med ${f.amount} mer i månaden är skulden borta lite tidigare, men fortfarande senast ${f.after}.`,
  yearComesInSight: (f) => `Med ${f.amount} mer i månaden är du skuldfri senast ${f.after}.`,
  presentPaceTooSlow: 'I den takten finns skulden kvar i mer än 100 år.',
  moreOffEachYear: (f) => `Med ${f.amount} mer i månaden minskar den med ytterligare ${f.yearly} om året.`,
  incomeMissingTitle: 'Ange hushållets inkomst',
  incomeMissing: (income) =>
    `Med din skuld blir amorteringsmålet högre om hushållet tjänar mindre än ${income} i månaden före skatt. Tills du anger inkomsten kan poängen för amortering vara för hög.`,
};
