import type { AdviceCard } from '../../advice/card';
import { subScoreMoves } from '../../score/points';
import { reduceLoans, standingOf, withChange } from '../../score/standing';
import { withSign } from '../../text/format';
import type { Language } from '../../types';
import { amortizationCards } from './amortization-cards';
import { debtCards } from './debt-cards';
import { durationCards } from './duration-cards';
import { en } from './phrases.en';
import { sv } from './phrases.sv';
import { messageToBank, rateCards } from './rate-cards';
import type { AdviceContext, Effect, Subject } from './writer';

export type { AdviceContext, Effect };

export interface AdviceWords {
  title: string;
  body: string;
  effect: Effect | null;
}

const PHRASES = { en, sv };
const WRITERS = { ...rateCards, ...durationCards, ...debtCards, ...amortizationCards };

function subjectOf(card: AdviceCard, context: AdviceContext, language: Language): Subject {
  const { input, review, marketDates, decision } = context;
  const mortgage = reduceLoans(input);
  const { parts } = mortgage;
  const cardParts = parts.filter(({ loan }) => card.loanIds.includes(loan.id));
  const after = card.change ? standingOf(withChange(mortgage, card.change)) : review;
  return {
    input,
    review,
    marketDates,
    decision,
    card,
    parts,
    cardParts,
    after,
    say: PHRASES[language],
    language,
  };
}

/** When a change moves another sub-score than its own, the total alone would puzzle the reader. */
function pointMoves({ card, review, after, say }: Subject): string | false {
  const moves = subScoreMoves(review.score, after.score);
  if (moves.every(({ category }) => category === card.category)) return false;
  return say.pointMoves(
    moves.map(({ category, points }) => `${say.category[category]} ${withSign(points)}`).join(', '),
  );
}

export function describeAdvice(card: AdviceCard, context: AdviceContext, language: Language): AdviceWords {
  const subject = subjectOf(card, context, language);
  const { title, sentences, effect = null } = WRITERS[card.rule](subject);
  return { title, body: [...sentences, pointMoves(subject)].filter(Boolean).join(' '), effect };
}

/** `+10 points`, `−1 point` or `Same score`. */
export function describePoints(points: number, language: Language): string {
  const say = PHRASES[language];
  return points === 0 ? say.samePoints : say.pointChange(withSign(points), Math.abs(points) === 1);
}

/** A whole card as plain lines of text. */
export function adviceText(card: AdviceCard, context: AdviceContext, language: Language): string {
  const { title, body, effect } = describeAdvice(card, context, language);
  const heading = card.points === null ? title : `${title} (${describePoints(card.points, language)})`;
  return effect ? `${heading}\n${body}\n${effect.label} ${effect.value}.` : `${heading}\n${body}`;
}

/** What to send the bank about a `rate.negotiate` card. */
export const negotiationMessage = (card: AdviceCard, context: AdviceContext, language: Language): string =>
  messageToBank(subjectOf(card, context, language));
