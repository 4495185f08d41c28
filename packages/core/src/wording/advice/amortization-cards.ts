import { balanceOf } from '../../loans/part';
import { estimateOf, incomePercentOf, incomeThatCovers, tierPercentOf } from '../../score/amortization';
import { isTooDistant, LONGEST_YEARS_SHOWN, monthsToRepay, yearRepaid } from '../../score/repayment';
import { SCORE_RULES } from '../../score/rules';
import { formatDecimal, formatKronor, formatPercent } from '../../text/format';
import {
  amountOf,
  changeInCost,
  type Draft,
  type Effect,
  type Subject,
  whichParts,
  type WritersOf,
} from './writer';

const paymentOf = ({ review, say }: Subject) =>
  review.monthlyAmortization > 0
    ? say.youAmortize(formatKronor(review.monthlyAmortization))
    : say.youAmortizeNothing;

const incomeRuleOf = ({ say, language }: Subject) =>
  say.incomeRule(formatDecimal(SCORE_RULES.incomePoint.aboveYearlyIncomes, language, 1));

/** Names the part that gets the extra payment. */
function addedTo(subject: Subject): string | false {
  const { review, after, say } = subject;
  const which = whichParts(
    review.parts.filter((part, at) => after[at]?.payment !== part.payment),
    subject,
  );
  return which !== '' && say.addedTo(which);
}

const yearAfter = ({ card, review, facts }: Subject) =>
  yearRepaid(review.totalDebt, review.monthlyAmortization + (card.amount ?? 0), facts.today) ?? Infinity;

const extraPayment = (subject: Subject, label: string): Effect => ({
  label,
  ...changeInCost(subject.card.amount ?? 0, 'month', subject),
});

/** What the extra payment does to the debt-free year. */
function yearGained(subject: Subject): Pick<Draft, 'title'> & { sentence: string } {
  const { say, card, review, facts } = subject;
  const [before, sooner] = [review.debtFreeYear ?? Infinity, yearAfter(subject)];
  const figures = { amount: amountOf(subject), before: String(before), after: String(sooner) };
  if (isTooDistant(sooner, facts.today)) {
    const yearly = formatKronor((card.amount ?? 0) * 12);
    return { title: say.fasterTitle, sentence: say.moreOffEachYear({ ...figures, yearly }) };
  }
  if (isTooDistant(before, facts.today))
    return {
      title: say.fasterTitle,
      sentence: say.yearComesInSight({ ...figures, years: String(LONGEST_YEARS_SHOWN) }),
    };
  if (sooner < before) return { title: say.earlierTitle(before - sooner), sentence: say.yearMoves(figures) };
  const monthsWith = (extra: number) =>
    monthsToRepay(review.totalDebt, review.monthlyAmortization + extra) ?? 0;
  const months = monthsWith(0) - monthsWith(card.amount ?? 0);
  return {
    title: say.fasterTitle,
    sentence: months > 0 ? say.monthsSooner(figures.amount, months) : say.lessInterestToo(figures.amount),
  };
}

export const amortizationCards: WritersOf<'amortization'> = {
  'amortization.unknown': (subject) => ({
    title: subject.say.unknownTitle,
    body: [
      subject.say.unknown({
        balance: formatKronor(balanceOf(subject.cardParts)),
        which: whichParts(subject.cardParts, subject),
      }),
    ],
  }),
  'amortization.below-minimum': (subject) => {
    const { say, review } = subject;
    return {
      title: say.belowMinimumTitle,
      body: [paymentOf(subject), say.belowMinimum(formatKronor(review.amortizationRequirement ?? 0))],
      effect: extraPayment(subject, say.toReachIt),
      details: [say.exemptions, addedTo(subject)],
    };
  },
  'amortization.below-target': (subject) => {
    const { say, review, facts, language } = subject;
    const { totalDebt: debt, amortizationTarget: target, amortizationRequirement: required } = review;
    const { propertyValue, monthlyIncome } = facts.household;
    const incomePercent = incomePercentOf(debt, monthlyIncome);
    const percent = formatPercent(tierPercentOf(debt, propertyValue ?? 0) + incomePercent, language);
    const fromIncome = formatKronor((target ?? 0) - (estimateOf(debt, facts.household) ?? 0));
    return {
      title: say.belowTargetTitle(amountOf(subject)),
      body: [
        say.belowTarget(percent),
        required === null ? say.bankSetsItsOwn : say.bankRequires(formatKronor(required)),
        incomePercent > 0 && say.ofWhichIncomeRule(fromIncome),
      ],
      details: [
        paymentOf(subject),
        say.targetIs(formatKronor(target ?? 0)),
        incomePercent > 0 && incomeRuleOf(subject),
        addedTo(subject),
      ],
    };
  },
  'amortization.revalue': (subject) => {
    const { say, card, review } = subject;
    return {
      title: say.revalueTitle,
      body: [
        say.revalue({
          required: formatKronor(review.amortizationRequirement ?? 0),
          target: formatKronor(review.amortizationTarget ?? 0),
        }),
      ],
      effect: {
        label: say.ifBankAgrees,
        value: changeInCost(-(card.amount ?? 0), 'month', subject).value,
        tone: 'neutral',
      },
      details: [say.revalueWhen(String(SCORE_RULES.yearsBetweenValuations))],
    };
  },
  'amortization.none': (subject) => {
    const { say, review } = subject;
    const figures = {
      debt: formatKronor(review.totalDebt),
      amount: amountOf(subject),
      year: String(yearAfter(subject)),
    };
    return {
      title: say.noneTitle,
      body: [review.amortizationTarget === 0 && say.noneNeeded, say.none(figures)],
      details: [addedTo(subject)],
    };
  },
  'amortization.faster': (subject) => {
    const { title, sentence } = yearGained(subject);
    return { title, body: [sentence], details: [paymentOf(subject), addedTo(subject)] };
  },
  'amortization.income-missing': (subject) => ({
    title: subject.say.incomeMissingTitle,
    body: [subject.say.incomeMissing(formatKronor(incomeThatCovers(subject.review.totalDebt)))],
    details: [incomeRuleOf(subject)],
  }),
};
