import { fromThousandths, toThousandths } from '../../arithmetic';
import { bindingEndsOf } from '../../loans/part';
import { fixedShareGap } from '../../score/gaps';
import { SCORE_RULES } from '../../score/rules';
import { monthlyInterestAt } from '../../score/totals';
import { formatDay, formatKronor, formatMonth, formatPoints } from '../../text/format';
import { formatFixedShare, formatShareRange } from '../../text/shares';
import { endingCard } from './ending-cards';
import { amountOf, partsChanged, type Subject, whichParts, type WritersOf, yearlyEffect } from './writer';

function mixOf({ facts, review, say, language }: Subject): string {
  const { riskTolerance } = facts.household;
  return say.mix({
    share: formatFixedShare(review, language),
    tolerance: say.tolerance[riskTolerance],
    range: formatShareRange(SCORE_RULES.fixedShareRange[riskTolerance]),
  });
}

/** Fixing more and Rate Decision answer different questions, so the card says where the other stands. */
function decisionToday({ decision, say }: Subject): string | false {
  if (!decision) return false;
  if (decision.outcome === 'neutral') return say.decisionNeutral;
  const choice = decision.term ? say.fixedFor[decision.term] : say.floating;
  return decision.confidence === 'low' ? say.decisionLeans(choice) : say.decisionPoints(choice);
}

function nextEndOf({ cardParts, language }: Subject): string {
  const [next] = bindingEndsOf(cardParts);
  return next ? formatDay(next, language) : '';
}

export const durationCards: WritersOf<'duration'> = {
  'duration.binding-ends': endingCard,
  'duration.fix-more': (subject) => {
    const { say, facts, card, marketDates, language } = subject;
    const fixed = partsChanged(subject);
    const gap = fromThousandths(toThousandths(facts.market['1y']) - toThousandths(facts.market.floating));
    return {
      title: say.fixMoreTitle(amountOf(subject)),
      body: [
        say.fixingBuys({
          which: whichParts(fixed, subject),
          amount: formatKronor(monthlyInterestAt(card.amount ?? 0, 1)),
        }),
        decisionToday(subject),
        (card.points ?? 0) < 0 && say.fixingLosesPoints,
      ],
      effect: yearlyEffect(subject, say.ifYouFix),
      details: [
        mixOf(subject),
        say.fixingPrice({
          gap: formatPoints(gap, language),
          month: formatMonth(marketDates['1y'], language),
        }),
        subject.decision?.confidence === 'low' && say.lowConfidence,
      ],
      pricedOn: fixed,
    };
  },
  'duration.float-more': (subject) => ({
    title: subject.say.floatMoreTitle,
    body: [subject.say.floatMore({ amount: amountOf(subject), day: nextEndOf(subject) })],
    details: [mixOf(subject)],
  }),
  'duration.fine': (subject) => {
    const { say, review, facts, cardParts } = subject;
    const { under, over } = fixedShareGap(review.fixedDebt, review.totalDebt, facts.household.riskTolerance);
    return {
      title: say.mixFineTitle,
      body: [mixOf(subject), under + over > 0 && say.closeEnough],
      details: [cardParts.length > 0 && say.nextBindingEnd(nextEndOf(subject))],
    };
  },
};
