import { daysBetween } from '../../day';
import { isUnnamedLender } from '../../lenders';
import { balanceOf, bindingEndsOf, discountUntil, floats, isDear, type Part } from '../../loans/part';
import { SCORE_RULES } from '../../score/rules';
import { formatDay, formatDecimal, formatKronor, formatMonth, formatRate } from '../../text/format';
import { formatLtv } from '../../text/shares';
import { type Day, FIXED_TERMS } from '../../types';
import { byLender, floatingAverageOf, listOf, rateOf, type Voice } from './writer';

export interface Letter {
  /** Null when the user has not named it. */
  lender: string | null;
  loanIds: string[];
  text: string;
}

function termsOf(part: Part, voice: Voice): string {
  const { say, facts, language } = voice;
  const rate = rateOf([part], voice);
  if (part.fixedUntil) return say.letter.fixedPart({ rate, day: formatDay(part.fixedUntil, language) });
  const discountEnd = discountUntil(part, facts.today);
  if (!discountEnd) return say.letter.floatingPart(rate);
  const discount = formatDecimal(part.loan.discount ?? 0, language, 2, 3);
  return say.letter.discountedPart({ rate, discount, day: formatDay(discountEnd, language) });
}

function debtOf(parts: Part[], voice: Voice): string {
  const debt = voice.say.letter.debt(formatKronor(balanceOf(parts)));
  const [only] = parts;
  if (only && parts.length === 1) return `${debt}, ${termsOf(only, voice)}.`;
  return [`${debt}:`, ...parts.map((part) => `- ${formatKronor(part.balance)} ${termsOf(part, voice)}`)].join(
    '\n',
  );
}

function letterAbout(parts: Part[], voice: Voice): string {
  const { facts, review, marketDates, language } = voice;
  const say = voice.say.letter;
  const isSoon = (day: Day | null) =>
    day !== null && daysBetween(facts.today, day) <= SCORE_RULES.bindingEndsWithinDays;
  const floating = parts.filter(floats);
  const ending = parts.filter(({ fixedUntil }) => isSoon(fixedUntil));
  const lastEnd = bindingEndsOf(ending).at(-1);
  const shareOf = (some: Part[]) => (some.length === parts.length ? say.all : formatKronor(balanceOf(some)));
  const ltv = review.ltv !== null && review.ltv <= 100 && formatLtv(review.ltv, language);
  const fixedAverages = FIXED_TERMS.map((term) =>
    say.termAverage({
      rate: formatRate(facts.market[term], language),
      term: voice.say.fixedFor[term],
      month:
        marketDates[term] === marketDates.floating ? '' : ` (${formatMonth(marketDates[term], language)})`,
    }),
  );

  const paragraphs = [
    [say.greeting],
    [debtOf(parts, voice)],
    [
      ltv && (parts.length === review.parts.length ? say.ltv(ltv) : say.ltvWithOthers(ltv)),
      floating.length > 0 && say.freeNow(shareOf(floating)),
      lastEnd && say.freeSoon({ balance: shareOf(ending), day: formatDay(lastEnd, language) }),
    ],
    [say.average(floatingAverageOf(voice)), lastEnd && say.fixedAverages(listOf(fixedAverages, voice))],
    [
      floating.some(isDear) && say.askToMatch,
      parts.some((part) => isSoon(discountUntil(part, facts.today))) && say.askToExtend,
      lastEnd && say.askForOffer,
      say.askForTerms,
    ],
    [say.closing],
  ];
  return paragraphs.map((sentences) => sentences.filter(Boolean).join(' ')).join('\n\n');
}

/** Each is about the whole mortgage at its lender, and gives no figure of another's. */
export const writeLetters = (voice: Voice): Letter[] =>
  byLender(voice.review.parts).map(([lender, parts]) => ({
    lender: isUnnamedLender(lender) ? null : lender,
    loanIds: parts.map(({ loan }) => loan.id),
    text: letterAbout(parts, voice),
  }));
