import { daysBetween } from '../../day';
import { balanceOf, bindingEndsOf } from '../../loans/part';
import { SCORE_RULES } from '../../score/rules';
import { formatDay, formatDecimal, formatKronor } from '../../text/format';
import { changeInCost, type Draft, rateOf, type Subject, whichParts } from './writer';

/** An ending happens by itself, so it is told as what follows from doing nothing, and not as a step. */
export function endingCard(subject: Subject): Draft {
  const { card, facts, review, say, language } = subject;
  const { ending } = card;
  if (!ending) throw new Error(`${card.rule} has no ending`);

  const isBinding = ending.kind === 'binding-ends';
  const own = ending.changes.filter(({ ends, before }) => ends && isBinding === (before.fixedUntil !== null));
  const others = ending.changes.filter((change) => !own.includes(change));
  const othersBalance = formatKronor(balanceOf(others.map((change) => change.before)));
  const before = own.map((change) => change.before);
  const balanceToday = balanceOf(
    review.parts.filter(({ loan }) => before.some((part) => part.loan === loan)),
  );
  const another =
    isBinding &&
    bindingEndsOf(review.parts).find(
      (end) => end > ending.date && daysBetween(facts.today, end) <= SCORE_RULES.bindingEndsWithinDays,
    );
  const figures = {
    balance: formatKronor(balanceOf(before)),
    which: whichParts(before, subject),
    from: rateOf(before, subject),
    to: rateOf(
      own.map(({ after }) => after),
      subject,
    ),
  };
  const day = formatDay(ending.date, language);
  const words = isBinding ? say.bindingEnds : say.discountEnds;
  const discounts = new Set(before.map(({ loan }) => formatDecimal(loan.discount ?? 0, language, 2, 3)));
  const yearly = changeInCost(-ending.savingPerYear, 'year', subject);

  return {
    label: say.inDays(daysBetween(facts.today, ending.date)),
    title: words.title(day),
    body: [
      words.body(figures),
      others.length > 0 && say.othersFollow(othersBalance),
      say.scoreAfter(String(ending.score)),
      another ? say.anotherEnds(formatDay(another, language)) : false,
    ],
    effect: { label: say.ifYouDoNothing, ...changeInCost(ending.costPerMonth, 'month', subject) },
    details: [
      ending.savingPerYear !== 0 && say.thatIs(yearly.value),
      balanceToday !== balanceOf(before) &&
        say.paidDownBy({ now: formatKronor(balanceToday), then: figures.balance }),
      others.length > 0 && say.othersMoveToo(othersBalance),
      isBinding ? say.endedBindingRate : say.discountIs([...discounts].join(' / ')),
    ],
  };
}
