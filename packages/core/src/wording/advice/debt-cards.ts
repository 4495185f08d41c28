import { tierOf } from '../../score/amortization';
import { isTooDistant, yearRepaid } from '../../score/repayment';
import { SCORE_RULES } from '../../score/rules';
import { formatKronor, formatPercent } from '../../text/format';
import { formatLtv } from '../../text/shares';
import { amountOf, type Subject, type WritersOf, yearlyEffect } from './writer';

const debtShareOf = ({ review, say, language }: Subject) =>
  say.debtShare(formatLtv(review.ltv ?? 0, language));

function whenReached({ card, review, input, say }: Subject, step: string): string {
  const year = yearRepaid(card.amount ?? 0, review.monthlyAmortization, input.today);
  if (year === null)
    return review.amortizationUnknown ? say.stepUnknownPayment(step) : say.stepNoPayment(step);
  return isTooDistant(year, input.today)
    ? say.stepTooDistant(step)
    : say.stepReached({ step, year: String(year) });
}

export const debtCards: WritersOf<'debt'> = {
  'debt.check-value': ({ say, review, input }) => ({
    title: say.checkValueTitle,
    sentences: [
      say.checkValue({
        debt: formatKronor(review.totalDebt),
        value: formatKronor(input.household.propertyValue ?? 0),
      }),
    ],
  }),

  'debt.value-missing': ({ say, review }) => ({
    title: say.valueMissingTitle,
    sentences: [say.valueMissing(formatKronor(review.totalDebt))],
  }),

  'debt.next-step': (subject) => {
    const { say, review, input, language } = subject;
    const step = formatPercent(
      tierOf(review.totalDebt, input.household.propertyValue ?? 0)?.aboveLtv ?? 0,
      language,
    );
    return {
      title: say.nextStepTitle({ amount: amountOf(subject), step }),
      sentences: [debtShareOf(subject), whenReached(subject, step)],
      effect: yearlyEffect(subject, say.savedFromThen),
    };
  },

  'debt.fine': (subject) => ({
    title: subject.say.debtFineTitle,
    sentences: [
      debtShareOf(subject),
      subject.say.debtFine(formatPercent(SCORE_RULES.ltv.fullPoints, subject.language)),
    ],
  }),
};
