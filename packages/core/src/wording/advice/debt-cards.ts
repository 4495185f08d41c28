import { tierOf } from '../../score/amortization';
import { LONGEST_YEARS_SHOWN, monthRepaid } from '../../score/repayment';
import { FULL_POINTS, SCORE_RULES, UNKNOWN_POINTS } from '../../score/rules';
import { formatKronor, formatMonth, formatPercent } from '../../text/format';
import { formatLtv } from '../../text/shares';
import { amountOf, partsChanged, type Subject, whichParts, type WritersOf, yearlyEffect } from './writer';

const debtShareOf = ({ review, say, language }: Subject) =>
  say.debtShare(formatLtv(review.ltv ?? 0, language));

function atPresentPace({ card, review, facts, say, language }: Subject): string {
  if (review.amortizationUnknown) return say.paceUnknown;
  if (review.monthlyAmortization === 0) return say.paceNone;
  const month = monthRepaid(card.amount ?? 0, review.monthlyAmortization, facts.today);
  return month ? say.paceReaches(formatMonth(month, language)) : say.paceTooSlow(String(LONGEST_YEARS_SHOWN));
}

export const debtCards: WritersOf<'debt'> = {
  'debt.check-value': ({ say, review, facts }) => ({
    title: say.checkValueTitle,
    body: [
      say.checkValue({
        debt: formatKronor(review.totalDebt),
        value: formatKronor(facts.household.propertyValue ?? 0),
      }),
    ],
    details: [say.valueCounts],
  }),
  'debt.value-missing': ({ say }) => ({
    title: say.valueMissingTitle,
    body: [say.valueMissing({ points: String(UNKNOWN_POINTS), full: String(FULL_POINTS) })],
    details: [say.valueCounts],
  }),
  'debt.next-step': (subject) => {
    const { say, card, review, facts, language } = subject;
    const step = formatPercent(
      tierOf(review.totalDebt, facts.household.propertyValue ?? 0)?.aboveLtv ?? 0,
      language,
    );
    const paid = partsChanged(subject);
    const which = whichParts(paid, subject);
    return {
      title: say.nextStepTitle({ amount: amountOf(subject), step }),
      body: [atPresentPace(subject), card.plan !== null && (which ? say.payNow(which) : say.payAnyTime)],
      pricedOn: paid,
      effect: yearlyEffect(subject, say.ifPaidNow),
      details: [debtShareOf(subject), card.plan === null && review.fixedDebt > 0 && say.notEnoughFloats],
    };
  },
  'debt.fine': (subject) => ({
    title: subject.say.debtFineTitle,
    body: [
      debtShareOf(subject),
      subject.say.debtFine(formatPercent(SCORE_RULES.ltv.fullPoints, subject.language)),
    ],
  }),
};
