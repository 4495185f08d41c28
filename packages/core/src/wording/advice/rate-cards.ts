import { sumOf, toThousandths } from '../../arithmetic';
import { isUnnamedLender } from '../../lenders';
import { balanceOf, type Part } from '../../score/parts';
import { strengthOf } from '../../score/points';
import { formatDay, formatKronor, formatMeanRate } from '../../text/format';
import {
  bindingEndsOf,
  floatingAverageOf,
  rateOf,
  type Subject,
  type WritersOf,
  yearlyEffect,
} from './writer';

const priceOf = (subject: Subject) => ({
  rate: rateOf(subject.cardParts, subject),
  balance: formatKronor(balanceOf(subject.cardParts)),
});

const againstAverage = (subject: Subject) => [
  subject.say.youPay(priceOf(subject)),
  subject.say.floatingAverage(floatingAverageOf(subject)),
];

function soleLender(parts: readonly Part[]): string | null {
  const lender = parts[0]?.loan.lender;
  return lender && !isUnnamedLender(lender) && parts.every(({ loan }) => loan.lender === lender)
    ? lender
    : null;
}

/** A reassuring card must not leave a low sub-score unexplained. */
function whatHoldsItDown(subject: Subject): string | false {
  const { review, parts, cardParts, say, language } = subject;
  const { benchmark, score } = review;
  if (strengthOf(score.rateScore) === 'strong') return false;

  const points = String(score.rateScore);
  const others = parts.filter((part) => !cardParts.includes(part));
  const usualRate = (part: Part) =>
    benchmark.basis === 'market' ? part.marketRate : toThousandths(benchmark.p50);
  const excess = (some: Part[]) => sumOf(some, (part) => part.balance * (part.rate - usualRate(part)));
  if (excess(others) > Math.max(0, excess(cardParts))) {
    return say.heldByOtherParts({ points, rate: rateOf(others, subject) });
  }
  const best = formatMeanRate(benchmark.p25, language);
  return say.heldByBenchmark({ points, best, rate: formatMeanRate(review.weightedRate, language) });
}

export const rateCards: WritersOf<'rate'> = {
  'rate.update': (subject) => {
    const { say, cardParts, input, language } = subject;
    const ends = bindingEndsOf(cardParts);
    const figures = { ...priceOf(subject), day: formatDay(ends.at(-1) ?? input.today, language) };
    return {
      title: say.updateTitle,
      sentences: [
        ends[0] === ends.at(-1) ? say.updateOne(figures) : say.update(figures),
        say.floatingAverage(floatingAverageOf(subject)),
      ],
    };
  },

  'rate.negotiate': (subject) => ({
    title: subject.say.negotiateTitle(soleLender(subject.cardParts)),
    sentences: againstAverage(subject),
    effect: yearlyEffect(subject, subject.say.ifMatched),
  }),

  'rate.locked': (subject) => {
    const { say, parts, input, language } = subject;
    const day = formatDay(bindingEndsOf(parts)[0] ?? input.today, language);
    return {
      title: say.lockedTitle,
      sentences: [say.locked({ rate: rateOf(parts, subject), day }), whatHoldsItDown(subject)],
    };
  },

  'rate.fine': (subject) => {
    const { say, cardParts } = subject;
    const isBelow = sumOf(cardParts, ({ balance, rate, marketRate }) => balance * (rate - marketRate)) < 0;
    return {
      title: isBelow ? say.beatsAverageTitle : say.nearAverageTitle,
      sentences: [...againstAverage(subject), whatHoldsItDown(subject)],
    };
  },
};

export function messageToBank(subject: Subject): string {
  const { rate: average, month } = floatingAverageOf(subject);
  const saving = formatKronor(subject.card.savingPerYear ?? 0);
  return subject.say.messageToBank({ ...priceOf(subject), average, month, saving });
}
