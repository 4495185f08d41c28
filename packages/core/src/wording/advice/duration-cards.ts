import { fromThousandths, toThousandths } from '../../arithmetic';
import { FULL_POINTS, SCORE_RULES } from '../../score/rules';
import { formatDay, formatKronor, formatMonth, formatPoints } from '../../text/format';
import { formatFixedShare, formatShareRange } from '../../text/shares';
import {
  amountOf,
  bindingEndsOf,
  floatingAverageOf,
  rateOf,
  type Subject,
  type WritersOf,
  yearlyEffect,
} from './writer';

function mixOf({ input, review, say, language }: Subject): string {
  const { riskTolerance } = input.household;
  return say.mix({
    share: formatFixedShare(review, language),
    tolerance: say.tolerance[riskTolerance],
    range: formatShareRange(SCORE_RULES.fixedShareRange[riskTolerance]),
  });
}

/** Fixing more and Rate Decision answer different questions, so the card says where the other stands. */
function decisionToday({ decision, say }: Subject): string | false {
  if (!decision) return false;
  if (decision.term) return say.decisionFixed(say.term[decision.term]);
  return decision.outcome === 'floating' ? say.decisionFloating : say.decisionNeutral;
}

function fixMoreTitle(subject: Subject): string {
  const { say, review, card } = subject;
  if (review.score.durationScore === FULL_POINTS) return say.almostInRangeTitle;
  return (card.points ?? 0) < 0 ? say.fixingLosesTitle : say.fixMoreTitle(amountOf(subject));
}

function nextEndOf({ cardParts, language }: Subject): string {
  const [next] = bindingEndsOf(cardParts);
  return next ? formatDay(next, language) : '';
}

export const durationCards: WritersOf<'duration'> = {
  'duration.binding-ends': (subject) => {
    const { say, cardParts, input, review, after, language } = subject;
    const ends = bindingEndsOf(cardParts);
    const last = ends.at(-1) ?? input.today;
    const ending = {
      balance: amountOf(subject),
      rate: rateOf(cardParts, subject),
      day: formatDay(last, language),
    };
    const costs = {
      ...floatingAverageOf(subject),
      before: formatKronor(review.monthlyCost),
      after: formatKronor(after.monthlyCost),
    };
    return {
      title: ends[0] === input.today ? say.endsTodayTitle : say.endsTitle(nextEndOf(subject)),
      sentences: [
        ends[0] === last ? say.ends(ending) : say.endsSeveral(ending),
        costs.before === costs.after ? say.sameMonthlyCost(costs) : say.newMonthlyCost(costs),
      ],
      effect: yearlyEffect(subject, say.floatingSaves, say.floatingCosts),
    };
  },

  'duration.fix-more': (subject) => {
    const { say, input, parts, marketDates, decision, language } = subject;
    const gap = fromThousandths(toThousandths(input.market['1y']) - toThousandths(input.market.floating));
    const amount = amountOf(subject);
    return {
      title: fixMoreTitle(subject),
      sentences: [
        mixOf(subject),
        parts.some(({ kind }) => kind === 'ended') && say.updateFirst,
        say.fixMore({
          amount,
          gap: formatPoints(gap, language),
          month: formatMonth(marketDates['1y'], language),
        }),
        decisionToday(subject),
        decision?.confidence === 'low' && decision.outcome !== 'neutral' && say.decisionUncertain,
      ],
      effect: yearlyEffect(subject),
    };
  },

  'duration.float-more': (subject) => ({
    title: subject.say.floatMoreTitle,
    sentences: [
      mixOf(subject),
      subject.say.floatMore({ amount: amountOf(subject), day: nextEndOf(subject) }),
    ],
  }),

  'duration.fine': (subject) => ({
    title: subject.say.mixFineTitle,
    sentences: [
      mixOf(subject),
      subject.cardParts.length > 0 && subject.say.nextBindingEnd(nextEndOf(subject)),
    ],
  }),
};
