import { costOverMarket } from '../../advice/rate-rules';
import { sumOf, toThousandths } from '../../arithmetic';
import { rateVerdictOf } from '../../explanation/rate';
import { isUnnamedLender } from '../../lenders';
import { balanceOf, bindingEndsOf, interestUnitsOf, type Part } from '../../loans/part';
import { strengthOf } from '../../score/points';
import { formatDay, formatKronor, formatMeanRate, formatRate } from '../../text/format';
import { endingCard } from './ending-cards';
import {
  amountOf,
  byLender,
  floatingAverageOf,
  listOf,
  rateOf,
  type Subject,
  whichParts,
  type WritersOf,
  yearlyEffect,
} from './writer';

const MOST_LISTED = 3;

const priceOf = (parts: readonly Part[], subject: Subject) => ({
  rate: rateOf(parts, subject),
  balance: formatKronor(balanceOf(parts)),
  which: whichParts(parts, subject),
});

/** A reassuring card must not leave a low sub-score unexplained. */
function whatHoldsItDown(subject: Subject): string | false {
  const { review, cardParts, say, language } = subject;
  const { benchmark, score } = review;
  if (strengthOf(score.rateScore) === 'strong') return false;
  const points = String(score.rateScore);
  const others = review.parts.filter((part) => !cardParts.includes(part));
  const usualRate = (part: Part) =>
    benchmark.basis === 'market' ? part.marketRate : toThousandths(benchmark.p50);
  const excess = (some: Part[]) => sumOf(some, (part) => part.balance * (part.rate - usualRate(part)));
  if (excess(others) > Math.max(0, excess(cardParts)))
    return say.heldByOtherParts({ points, rate: rateOf(others, subject) });
  return say.heldByBenchmark({ points, best: formatMeanRate(benchmark.p25, language) });
}

function whyEstimated(part: Part, subject: Subject): string {
  const { say, language } = subject;
  const { loan, estimate } = part;
  const since = { 'binding-ended': loan.bindingEnd, 'discount-ended': loan.discountEnd, aged: loan.rateDate };
  const cause = estimate ?? 'aged';
  const isUnmoved = cause === 'aged' && part.rate === toThousandths(loan.rate);
  return (isUnmoved ? say.rateIsOld : say.estimatedBecause[cause])({
    ...priceOf([part], subject),
    stated: formatRate(loan.rate, language),
    day: formatDay(since[cause] ?? loan.rateDate, language),
  });
}

export const rateCards: WritersOf<'rate'> = {
  'rate.update': (subject) => {
    const { say, cardParts, card } = subject;
    const reasons = cardParts.map((part) => whyEstimated(part, subject));
    const isOne = cardParts.length === 1;
    return {
      title: card.severity === 'warn' ? say.rateChangedTitle : say.checkRateTitle,
      body: isOne
        ? reasons
        : [
            say.severalEstimated({ balance: amountOf(subject), rate: rateOf(cardParts, subject) }),
            say.checkStatement,
          ],
      details: isOne ? [say.checkStatement] : reasons,
    };
  },
  'rate.discount-ends': endingCard,
  'rate.negotiate': (subject) => {
    const { say, cardParts } = subject;
    const lenders = byLender(cardParts);
    const named = lenders.filter(([lender]) => !isUnnamedLender(lender));
    const isListable = lenders.length > 1 && named.length === lenders.length && named.length <= MOST_LISTED;
    const rates = named.map(([lender, parts]) => say.rateAt({ rate: rateOf(parts, subject), lender }));
    return {
      title: say.negotiateTitle(lenders.length === 1 ? (named[0]?.[0] ?? null) : null),
      body: [
        isListable ? say.youPayRates(listOf(rates, subject)) : say.youPay(priceOf(cardParts, subject)),
        say.floatingAverage(floatingAverageOf(subject)),
      ],
      pricedOn: cardParts,
      effect: yearlyEffect(subject, say.ifMatched),
      details: [
        ...(cardParts.length > 1 ? cardParts : []).map((part) =>
          say.partOverAverage({ ...priceOf([part], subject), amount: formatKronor(costOverMarket([part])) }),
        ),
        say.averageNotList,
      ],
    };
  },
  'rate.locked': (subject) => {
    const { say, cardParts, facts, review, language } = subject;
    const [next = facts.today] = bindingEndsOf(cardParts);
    const first = cardParts.filter(({ fixedUntil }) => fixedUntil === next);
    const isLow = review.weightedRate > review.benchmark.p50;
    const day = formatDay(next, language);
    return {
      title: say.lockedTitle,
      body: [
        first.length === cardParts.length
          ? say.allFixedUntil({ rate: rateOf(cardParts, subject), day })
          : say.freeAfter({ ...priceOf(first, subject), day }),
        isLow && say.fairWhenBound,
      ],
      details: [whatHoldsItDown(subject)],
    };
  },
  'rate.fine': (subject) => {
    const { say, cardParts, facts } = subject;
    const overMarket =
      interestUnitsOf(cardParts) / balanceOf(cardParts) - toThousandths(facts.market.floating);
    return {
      title: rateVerdictOf(overMarket) === 'cheap' ? say.beatsAverageTitle : say.nearAverageTitle,
      body: [
        say.youPay({ ...priceOf(cardParts, subject), which: '' }),
        say.floatingAverage(floatingAverageOf(subject)),
      ],
      details: [whatHoldsItDown(subject)],
    };
  },
};
