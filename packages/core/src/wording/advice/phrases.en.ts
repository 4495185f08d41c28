import type { Category, FixedTerm, RiskTolerance } from '../../types';

/** Figures arrive formatted, so a phrase only places them. */
export type Figures<Name extends string> = Record<Name, string>;

export const en = {
  category: {
    rate: 'interest rate',
    duration: 'duration',
    debt: 'debt',
    amortization: 'amortization',
  } satisfies Record<Category, string>,
  tolerance: { low: 'low', medium: 'medium', high: 'high' } satisfies Record<RiskTolerance, string>,
  term: { '1y': 'one year', '3y': 'three years', '5y': 'five years' } satisfies Record<FixedTerm, string>,
  meanRate: (rate: string) => `${rate} on average`,
  aYear: (amount: string) => `${amount} a year`,
  moreAMonth: (amount: string) => `${amount} more a month`,
  pointChange: (points: string, isOne: boolean) => `${points} ${isOne ? 'point' : 'points'}`,
  samePoints: 'Same score',
  pointMoves: (moves: string) => `Points: ${moves}.`,
  interestSaved: 'You save',
  interestCost: 'It costs',
  floatingAverage: (f: Figures<'rate' | 'month'>) =>
    `The market average for floating loans was ${f.rate} in ${f.month}.`,
  youPay: (f: Figures<'rate' | 'balance'>) => `You pay ${f.rate} on ${f.balance}.`,

  updateTitle: 'A binding has ended: update the rate',
  update: (f: Figures<'balance' | 'day' | 'rate'>) =>
    `${f.balance} was fixed until ${f.day} at the latest, so ${f.rate} is probably no longer your rate. Check the new terms with your bank and update the loan.`,
  updateOne: (f: Figures<'balance' | 'day' | 'rate'>) =>
    `${f.balance} was fixed until ${f.day}, so ${f.rate} is probably no longer your rate. Check the new terms with your bank and update the loan.`,
  negotiateTitle: (lender: string | null) => `Ask ${lender ?? 'your bank'} for a lower rate`,
  ifMatched: 'If matched, you save',
  messageToBank: (f: Figures<'balance' | 'rate' | 'average' | 'month' | 'saving'>) =>
    `Hello,\n\nI pay ${f.rate} on ${f.balance} of floating-rate mortgage with you. The market average for new and renegotiated floating loans was ${f.average} in ${f.month}, so I pay about ${f.saving} more a year.\n\nCan you match that rate? Please also tell me how long the discount would last.\n\nKind regards`,
  lockedTitle: 'Your rates are fixed for now',
  locked: (f: Figures<'rate' | 'day'>) =>
    `All your debt is fixed, at ${f.rate}. The time to negotiate comes when the next binding ends, on ${f.day}.`,
  beatsAverageTitle: 'Your floating rate beats the average',
  nearAverageTitle: 'Your floating rate is close to the average',
  heldByOtherParts: (f: Figures<'points' | 'rate'>) =>
    `The rate score is still ${f.points} of 25, because your other loan parts cost ${f.rate}.`,
  heldByBenchmark: (f: Figures<'points' | 'best' | 'rate'>) =>
    `The rate score is ${f.points} of 25, because full points take ${f.best} or less across your loans, and you pay ${f.rate}.`,

  endsTitle: (day: string) => `A binding ends on ${day}`,
  endsTodayTitle: 'A binding ends today',
  ends: (f: Figures<'balance' | 'rate'>) =>
    `${f.balance} at ${f.rate} then starts to float, unless you fix it again.`,
  endsSeveral: (f: Figures<'balance' | 'rate' | 'day'>) =>
    `By ${f.day}, ${f.balance} at ${f.rate} starts to float, unless you fix it again.`,
  newMonthlyCost: (f: Figures<'rate' | 'month' | 'before' | 'after'>) =>
    `At the floating average for ${f.month}, ${f.rate}, your monthly cost goes from ${f.before} to ${f.after}.`,
  sameMonthlyCost: (f: Figures<'rate' | 'month' | 'before'>) =>
    `At the floating average for ${f.month}, ${f.rate}, your monthly cost stays at ${f.before}.`,
  floatingSaves: 'If it floats, you save',
  floatingCosts: 'If it floats, it costs',
  mix: (f: Figures<'share' | 'tolerance' | 'range'>) =>
    `The fixed share of your debt is ${f.share}. With a ${f.tolerance} risk tolerance, ${f.range} gives full points.`,
  fixMoreTitle: (amount: string) => `Fixing ${amount} would steady your cost`,
  fixingLosesTitle: 'Fixing more would steady your cost but lower your score',
  almostInRangeTitle: 'Your fixed share is just under the range',
  fixMore: (f: Figures<'amount' | 'gap' | 'month'>) =>
    `Fixing ${f.amount} for a year would move its rate by ${f.gap} percentage points, going by the averages for ${f.month}.`,
  updateFirst: 'If you have already renewed the ended binding, update that loan first.',
  decisionFixed: (term: string) => `Rate Decision points the same way today, to ${term} fixed.`,
  decisionFloating: 'Rate Decision points to floating today, so fixing buys calm, not a saving.',
  decisionNeutral: 'Rate Decision finds fixed and floating about even today.',
  decisionUncertain: 'That result is uncertain.',
  floatMoreTitle: 'More is fixed than your risk tolerance calls for',
  floatMore: (f: Figures<'amount' | 'day'>) =>
    `You are ${f.amount} over. There is nothing to do now: when the next binding ends, on ${f.day}, you can let it float.`,
  mixFineTitle: 'Your mix suits you',
  nextBindingEnd: (day: string) => `The next binding ends on ${day}.`,

  checkValueTitle: "Is the home's value right?",
  checkValue: (f: Figures<'debt' | 'value'>) =>
    `Your debt, ${f.debt}, is above the value that you entered, ${f.value}. If the loans are on more than one home, enter their total value. The debt and amortization scores both depend on it.`,
  valueMissingTitle: "Add your home's value",
  valueMissing: (debt: string) =>
    `Without it we cannot weigh your debt of ${debt} against the home, so the debt score is an estimated 12 of 25. The price of a similar home nearby will do.`,
  debtShare: (share: string) => `Your debt is ${share} of your home's value.`,
  nextStepTitle: (f: Figures<'amount' | 'step'>) => `${f.amount} to go to ${f.step}`,
  stepReached: (f: Figures<'step' | 'year'>) => `At your present pace it is down to ${f.step} by ${f.year}.`,
  stepTooDistant: (step: string) =>
    `At your present pace, getting down to ${step} takes more than 100 years.`,
  stepNoPayment: (step: string) => `You amortize nothing, so getting down to ${step} takes a payment.`,
  stepUnknownPayment: (step: string) => `Add your amortization to see when it is down to ${step}.`,
  savedFromThen: 'From then on, you save',
  debtFineTitle: "Your debt is low for your home's value",
  debtFine: (limit: string) => `Up to ${limit} gives full points.`,

  unknownTitle: 'Add your amortization',
  unknown: (balance: string) =>
    `The bank did not say how much you amortize on ${balance}. Until you add it, your monthly cost and debt-free year leave it out.`,
  youAmortize: (amount: string) => `You amortize ${amount} a month.`,
  youAmortizeNothing: 'You amortize nothing today.',
  belowMinimumTitle: 'Check your amortization with the bank',
  belowMinimum: (f: Figures<'share' | 'minimum'>) =>
    `With a debt of ${f.share} of the home's value, we estimate the usual minimum at ${f.minimum}. Older loans and earlier valuations can give another amount: your bank's amortization statement (amorteringsunderlag) has the real one.`,
  ifValueIsRight: "This assumes that the home's value is right.",
  toReachEstimate: 'To reach our estimate',
  belowTargetTitle: (amount: string) => `${amount} more a month reaches the target`,
  belowTarget: (target: string) =>
    `Your debt is above 4.5 times your yearly income, so the score aims at ${target}. That extra step left the law on 1 April 2026, but it can remain in older contracts.`,
  noneTitle: 'Start paying off the debt',
  none: (f: Figures<'debt' | 'amount' | 'year'>) =>
    `You amortize nothing, so your debt stays at ${f.debt}. ${f.amount} a month would clear it by ${f.year}.`,
  youWouldPay: 'You would pay',
  earlierTitle: (years: number) => `Debt-free ${years === 1 ? 'a year' : `${years} years`} earlier`,
  fasterTitle: 'Pay off a little faster',
  yearMoves: (f: Figures<'amount' | 'before' | 'after'>) =>
    `With ${f.amount} more a month you are debt-free by ${f.after} instead of ${f.before}.`,
  yearStays: (f: Figures<'amount' | 'after'>) =>
    `With ${f.amount} more a month the debt is gone a little sooner, though still by ${f.after}.`,
  yearComesInSight: (f: Figures<'amount' | 'after'>) =>
    `With ${f.amount} more a month you are debt-free by ${f.after}.`,
  presentPaceTooSlow: 'At that pace the debt lasts more than 100 years.',
  moreOffEachYear: (f: Figures<'amount' | 'yearly'>) =>
    `${f.amount} more a month takes another ${f.yearly} off it each year.`,
  incomeMissingTitle: "Add your household's income",
  incomeMissing: (income: string) =>
    `With your debt, the amortization target is higher if the household earns less than ${income} a month before tax. Until you add the income, that score may be too high.`,
};

export type Phrases = typeof en;
