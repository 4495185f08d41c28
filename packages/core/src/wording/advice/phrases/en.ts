/** Figures arrive formatted, so a phrase only places them. `which` is empty or starts with its own space. */
export type Figures<Name extends string> = Record<Name, string>;

type Estimated = Figures<'balance' | 'which' | 'rate' | 'stated' | 'day'>;
type Ended = Figures<'balance' | 'which' | 'from' | 'to'>;

export const en = {
  category: { rate: 'Interest rate', duration: 'Duration', debt: 'Debt', amortization: 'Amortization' },
  tolerance: { low: 'low', medium: 'medium', high: 'high' },
  floating: 'floating',
  fixedFor: { '1y': 'one year fixed', '3y': 'three years fixed', '5y': 'five years fixed' },
  and: 'and',
  about: (rate: string) => `about ${rate}`,
  meanRate: (rate: string) => `${rate} on average`,
  manyParts: (count: number) => `${count} parts`,
  more: {
    month: (amount: string) => `${amount} more a month`,
    year: (amount: string) => `${amount} more a year`,
  },
  less: {
    month: (amount: string) => `${amount} less a month`,
    year: (amount: string) => `${amount} less a year`,
  },
  sameCost: 'the same cost',
  pointChange: (points: string, isOne: boolean) => `${points} ${isOne ? 'point' : 'points'}`,
  samePoints: 'Same score',
  pointMoves: (moves: string) => `Points: ${moves}.`,
  restsOnEstimate: 'This rests on an estimated rate.',
  estimatedLabel: (label: string) => `${label} · estimated`,
  beforeTax: 'Interest is given before tax relief.',

  stepsTogether: (count: number): string => (count === 2 ? 'Two steps together' : 'Three steps together'),
  fromTo: (f: Figures<'from' | 'to'>) => `${f.from} → ${f.to} points`,
  lessInterest: (amount: string) => `${amount} less interest a year`,
  moreInterest: (amount: string) => `${amount} more interest a year`,
  isFixedForAYear: (amount: string) => `${amount} fixed for a year`,
  moreAmortized: (amount: string) => `${amount} more amortized a month`,

  inDays: (days: number): string => ['Today', 'Tomorrow'][days] ?? `In ${days} days`,
  bindingEnds: {
    title: (day: string) => `A binding ends on ${day}`,
    body: (f: Ended) => `${f.balance} at ${f.from}${f.which} starts to float, at ${f.to}.`,
  },
  discountEnds: {
    title: (day: string) => `A discount ends on ${day}`,
    body: (f: Ended) => `The rate on ${f.balance}${f.which} rises from ${f.from} to ${f.to}.`,
  },
  scoreAfter: (score: string) => `Your score is then ${score}.`,
  ifYouDoNothing: 'If you do nothing',
  thatIs: (change: string) => `That is ${change}, before tax relief.`,
  othersMoveToo: (balance: string) =>
    `The figures include another ${balance} whose rate changes on the same day.`,
  othersFollow: (balance: string) => `Another ${balance} follows.`,
  anotherEnds: (day: string) => `Another ends on ${day}.`,
  paidDownBy: (f: Figures<'now' | 'then'>) =>
    `Your payments take the balance from ${f.now} to ${f.then} by then.`,
  endedBindingRate:
    'The new rate is an estimate: what your floating parts at that lender cost, or else the market average.',
  discountIs: (discount: string) => `The discount is ${discount} percentage points.`,

  rateChangedTitle: 'Your rate has probably changed',
  checkRateTitle: 'Is your rate still right?',
  estimatedBecause: {
    'binding-ended': (f: Estimated) =>
      `The binding at ${f.stated} on ${f.balance}${f.which} ended on ${f.day}, so we assume ${f.rate}.`,
    'discount-ended': (f: Estimated) =>
      `The discount on ${f.balance}${f.which} ended on ${f.day}, so we assume ${f.rate} instead of ${f.stated}.`,
    aged: (f: Estimated) =>
      `The rate on ${f.balance}${f.which} was ${f.stated} on ${f.day}. The market has moved since, so we assume ${f.rate}.`,
  },
  rateIsOld: (f: Estimated) =>
    `The rate on ${f.balance}${f.which} was ${f.stated} on ${f.day}, and is reset every three months.`,
  severalEstimated: (f: Figures<'balance' | 'rate'>) => `We assume ${f.rate} on ${f.balance}.`,
  checkStatement: 'Check it against your latest statement.',

  floatingAverage: (f: Figures<'rate' | 'month'>) => `The floating average in ${f.month} was ${f.rate}.`,
  youPay: (f: Figures<'rate' | 'balance' | 'which'>) => `You pay ${f.rate} on ${f.balance}${f.which}.`,
  rateAt: (f: Figures<'rate' | 'lender'>) => `${f.rate} at ${f.lender}`,
  youPayRates: (rates: string) => `You pay ${rates}.`,
  negotiateTitle: (lender: string | null) =>
    lender ? `Ask ${lender} for a lower rate` : 'Ask for a lower rate',
  ifMatched: 'If they match it',
  partOverAverage: (f: Figures<'balance' | 'which' | 'rate' | 'amount'>) =>
    `${f.balance} at ${f.rate}${f.which} costs ${f.amount} a year more than at the average.`,
  averageNotList: 'The average is what customers really paid on new and renegotiated loans, not a list rate.',
  lockedTitle: 'Your rates are fixed for now',
  allFixedUntil: (f: Figures<'rate' | 'day'>) => `You pay ${f.rate} until ${f.day}.`,
  freeAfter: (f: Figures<'balance' | 'which' | 'day'>) => `${f.balance}${f.which} is free after ${f.day}.`,
  fairWhenBound: "A rate that was fair when it was fixed can score low against today's.",
  beatsAverageTitle: 'Your floating rate beats the average',
  nearAverageTitle: 'Your floating rate is close to the average',
  heldByOtherParts: (f: Figures<'points' | 'rate'>) =>
    `The rate gives ${f.points} points, because your fixed parts cost ${f.rate}.`,
  heldByBenchmark: (f: Figures<'points' | 'best'>) =>
    `The rate gives ${f.points} points, because full points take ${f.best} or less across your loans.`,

  mix: (f: Figures<'share' | 'tolerance' | 'range'>) =>
    `Your fixed share is ${f.share}. With a ${f.tolerance} risk tolerance, ${f.range} gives full points.`,
  fixMoreTitle: (amount: string) => `Fixing ${amount} steadies your cost`,
  fixingBuys: (f: Figures<'which' | 'amount'>) =>
    `A year's binding${f.which} spares ${f.amount} a month per percentage point that rates rise.`,
  fixingLosesPoints: 'The dearer rate costs more points than the mix gains.',
  ifYouFix: 'If you fix it',
  fixingPrice: (f: Figures<'gap' | 'month'>) =>
    `Going by the averages for ${f.month}, fixing moves the rate by ${f.gap} percentage points.`,
  decisionPoints: (choice: string) => `Rate Decision points to ${choice} today.`,
  decisionLeans: (choice: string) => `Rate Decision leans to ${choice}.`,
  lowConfidence: 'Rate Decision has low confidence today.',
  decisionNeutral: 'Rate Decision finds it about even.',
  floatMoreTitle: 'More is fixed than your risk tolerance calls for',
  floatMore: (f: Figures<'amount' | 'day'>) =>
    `Full points take ${f.amount} less fixed. There is nothing to do until the next binding ends, on ${f.day}.`,
  mixFineTitle: 'Your mix suits you',
  closeEnough: 'Yours is close enough.',
  nextBindingEnd: (day: string) => `The next binding ends on ${day}.`,

  checkValueTitle: "Is the home's value right?",
  checkValue: (f: Figures<'debt' | 'value'>) =>
    `Your debt, ${f.debt}, is above the value, ${f.value}. If the loans are on several homes, enter their total value.`,
  valueCounts: 'The points for both debt and amortization depend on the value.',
  valueMissingTitle: "Add your home's value",
  valueMissing: (f: Figures<'points' | 'full'>) =>
    `Without it, the debt gets an estimated ${f.points} of ${f.full} points. The price of a similar home nearby will do.`,
  debtShare: (share: string) => `Your debt is ${share} of your home's value.`,
  nextStepTitle: (f: Figures<'amount' | 'step'>) => `${f.amount} to go to ${f.step}`,
  paceReaches: (month: string) => `At your present pace you get there in ${month}.`,
  paceTooSlow: (years: string) => `At your present pace it takes more than ${years} years.`,
  paceNone: 'With no amortization, the debt does not get there by itself.',
  paceUnknown: 'Add your amortization to see when you get there.',
  payNow: (which: string) => `Paid now, it cuts the dearest floating debt${which}.`,
  payAnyTime: 'A floating loan can be paid down at any time.',
  ifPaidNow: 'Interest if paid now',
  notEnoughFloats: 'Your floating debt does not cover it, and paying off a fixed part early can cost a fee.',
  debtFineTitle: "Your debt is low for your home's value",
  debtFine: (limit: string) => `Up to ${limit} gives full points.`,

  unknownTitle: 'Add your amortization',
  unknown: (f: Figures<'balance' | 'which'>) =>
    `The bank did not say what you amortize on ${f.balance}${f.which}, so your monthly cost and debt-free year leave it out.`,
  youAmortize: (amount: string) => `You amortize ${amount} a month.`,
  youAmortizeNothing: 'You amortize nothing.',
  addedTo: (which: string) => `We count the extra payment on one part${which}.`,
  belowMinimumTitle: 'Check your amortization with the bank',
  belowMinimum: (required: string) =>
    `Your amorteringsunderlag gives ${required}, unless the bank has exempted the loan.`,
  toReachIt: 'To reach it',
  exemptions: 'Loans from before June 2016 are exempt, and a bank can grant a pause.',
  belowTargetTitle: (amount: string) => `Amortize ${amount} more a month`,
  belowTarget: (percent: string) => `That reaches the score's target of ${percent} a year.`,
  bankSetsItsOwn: 'Your bank sets its own requirement.',
  bankRequires: (amount: string) => `The bank's own requirement is ${amount}.`,
  ofWhichIncomeRule: (amount: string) => `${amount} of the target is the old income rule.`,
  targetIs: (amount: string) => `The target is ${amount} a month.`,
  incomeRule: (times: string) =>
    `The extra step for debt above ${times} yearly incomes left the law on 1 April 2026, but can remain in older contracts.`,
  revalueTitle: 'A new valuation could lower what you must amortize',
  revalue: (f: Figures<'required' | 'target'>) =>
    `It could go from ${f.required} to ${f.target}. That frees money each month but slows the repayment, and the bank decides.`,
  ifBankAgrees: 'If the bank agrees',
  revalueWhen: (years: string) =>
    `A new valuation is allowed after ${years} years, and a lower requirement applies only on request.`,
  noneTitle: 'You amortize nothing',
  noneNeeded: 'The score asks for no amortization at your level of debt.',
  none: (f: Figures<'debt' | 'amount' | 'year'>) => `${f.amount} a month would clear ${f.debt} by ${f.year}.`,
  earlierTitle: (years: number) => `Debt-free ${years === 1 ? 'a year' : `${years} years`} earlier`,
  fasterTitle: 'Pay off a little faster',
  yearMoves: (f: Figures<'amount' | 'before' | 'after'>) =>
    `With ${f.amount} more a month you are debt-free by ${f.after} instead of ${f.before}.`,
  monthsSooner: (amount: string, months: number) =>
    `With ${amount} more a month the debt is gone ${months === 1 ? 'a month' : `${months} months`} sooner.`,
  lessInterestToo: (amount: string) => `${amount} more a month trims the interest on the last few payments.`,
  yearComesInSight: (f: Figures<'amount' | 'after' | 'years'>) =>
    `With ${f.amount} more a month you are debt-free by ${f.after}, instead of in more than ${f.years} years.`,
  moreOffEachYear: (f: Figures<'amount' | 'yearly'>) =>
    `${f.amount} more a month takes another ${f.yearly} off the debt each year.`,
  incomeMissingTitle: "Add your household's income",
  incomeMissing: (income: string) =>
    `The amortization target is higher if you earn less than ${income} a month before tax, so those points may be too high.`,

  letter: {
    greeting: 'Hello,',
    debt: (balance: string) => `I have a mortgage of ${balance} with you`,
    floatingPart: (rate: string) => `floating at ${rate}`,
    discountedPart: (f: Figures<'rate' | 'discount' | 'day'>) =>
      `floating at ${f.rate}, with a discount of ${f.discount} percentage points that ends on ${f.day}`,
    fixedPart: (f: Figures<'rate' | 'day'>) => `fixed at ${f.rate} until ${f.day}`,
    all: 'All of it',
    ltv: (share: string) => `By my estimate the loan-to-value is ${share}.`,
    ltvWithOthers: (share: string) => `By my estimate the loan-to-value, with all my mortgages, is ${share}.`,
    freeNow: (balance: string) => `${balance} is free to move today.`,
    freeSoon: (f: Figures<'balance' | 'day'>) => `${f.balance} becomes free after ${f.day}.`,
    average: (f: Figures<'rate' | 'month'>) =>
      `Statistics Sweden's average for new and renegotiated floating mortgages was ${f.rate} in ${f.month}.`,
    termAverage: (f: Figures<'rate' | 'term' | 'month'>) => `${f.rate} for ${f.term}${f.month}`,
    fixedAverages: (averages: string) => `It was ${averages}.`,
    askToMatch: 'Can you match that floating rate?',
    askToExtend: 'Can you extend my discount?',
    askForOffer: 'What can you offer, floating and fixed, when the binding ends?',
    askForTerms: 'Please send me your best terms, and how long any discount lasts.',
    closing: 'Kind regards',
  },
};

export type Phrases = typeof en;
