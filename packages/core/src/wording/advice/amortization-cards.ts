import { incomeThatCovers } from '../../score/amortization';
import { balanceOf } from '../../score/parts';
import { isTooDistant } from '../../score/repayment';
import { formatKronor } from '../../text/format';
import { formatLtv } from '../../text/shares';
import { amountOf, type Draft, type Effect, type Subject, type WritersOf } from './writer';

const paymentOf = ({ review, say }: Subject) =>
  review.monthlyAmortization > 0
    ? say.youAmortize(formatKronor(review.monthlyAmortization))
    : say.youAmortizeNothing;

const extraPayment = (subject: Subject, label = subject.say.youWouldPay): Effect => ({
  label,
  value: subject.say.moreAMonth(amountOf(subject)),
  tone: 'cost',
});

/** What the extra payment does to the debt-free year. */
function yearGained(subject: Subject): Omit<Draft, 'effect'> {
  const { say, card, review, after, input } = subject;
  const [before, sooner] = [review.debtFreeYear ?? Infinity, after.debtFreeYear ?? Infinity];
  const figures = { amount: amountOf(subject), before: String(before), after: String(sooner) };

  if (isTooDistant(before, input.today)) {
    const yearly = formatKronor((card.amount ?? 0) * 12);
    const gain = isTooDistant(sooner, input.today)
      ? say.moreOffEachYear({ ...figures, yearly })
      : say.yearComesInSight(figures);
    return { title: say.fasterTitle, sentences: [say.presentPaceTooSlow, gain] };
  }
  if (sooner === before) return { title: say.fasterTitle, sentences: [say.yearStays(figures)] };
  return { title: say.earlierTitle(before - sooner), sentences: [say.yearMoves(figures)] };
}

export const amortizationCards: WritersOf<'amortization'> = {
  'amortization.unknown': ({ say, cardParts }) => ({
    title: say.unknownTitle,
    sentences: [say.unknown(formatKronor(balanceOf(cardParts)))],
  }),

  'amortization.below-minimum': (subject) => {
    const { say, review, after, language } = subject;
    const ltv = review.ltv ?? 0;
    return {
      title: say.belowMinimumTitle,
      sentences: [
        paymentOf(subject),
        say.belowMinimum({
          share: formatLtv(ltv, language),
          minimum: formatKronor(after.monthlyAmortization),
        }),
        ltv > 100 && say.ifValueIsRight,
      ],
      effect: extraPayment(subject, say.toReachEstimate),
    };
  },

  'amortization.below-target': (subject) => ({
    title: subject.say.belowTargetTitle(amountOf(subject)),
    sentences: [paymentOf(subject), subject.say.belowTarget(formatKronor(subject.after.monthlyAmortization))],
    effect: extraPayment(subject),
  }),

  'amortization.none': (subject) => {
    const { say, review, after } = subject;
    const figures = {
      debt: formatKronor(review.totalDebt),
      amount: amountOf(subject),
      year: String(after.debtFreeYear),
    };
    return { title: say.noneTitle, sentences: [say.none(figures)], effect: extraPayment(subject) };
  },

  'amortization.faster': (subject) => {
    const { title, sentences } = yearGained(subject);
    return { title, sentences: [paymentOf(subject), ...sentences] };
  },

  'amortization.income-missing': ({ say, review }) => ({
    title: say.incomeMissingTitle,
    sentences: [say.incomeMissing(formatKronor(incomeThatCovers(review.totalDebt)))],
  }),
};
