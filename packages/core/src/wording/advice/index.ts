import type { AdviceCard } from '../../advice/card';
import { isEstimated } from '../../loans/part';
import { applyPlan } from '../../loans/steps';
import { scoreOf } from '../../score/figures';
import { subScoreMoves } from '../../score/points';
import { formatKronor, withSign } from '../../text/format';
import type { Language } from '../../types';
import { amortizationCards } from './amortization-cards';
import { debtCards } from './debt-cards';
import { durationCards } from './duration-cards';
import { type Letter, writeLetters } from './letters';
import { PHRASES } from './phrases';
import { rateCards } from './rate-cards';
import { type AdviceContext, type Effect, listOf, type Subject, type Voice } from './writer';

export type { AdviceContext, Effect, Letter };

export interface AdviceWords {
  /** The category, or how soon an ending comes. */
  label: string;
  title: string;
  body: string;
  effect: Effect | null;
  /** Sums and sources. */
  details: string[];
}

const WRITERS = { ...rateCards, ...durationCards, ...debtCards, ...amortizationCards };

const voiceOf = ({ facts, review, marketDates, decision }: AdviceContext, language: Language): Voice => ({
  facts,
  review,
  marketDates,
  decision,
  say: PHRASES[language],
  language,
});

function subjectOf(card: AdviceCard, voice: Voice): Subject {
  const { parts } = voice.review;
  return Object.assign(voice, {
    card,
    cardParts: parts.filter(({ loan }) => card.loanIds.includes(loan.id)),
    after: card.plan ? applyPlan(parts, card.plan, voice.facts) : parts,
  });
}

/** When a step moves another sub-score than its own, the total alone would puzzle the reader. */
function pointMoves({ card, facts, review, after, say }: Subject): string | false {
  if (!card.plan) return false;
  const moves = subScoreMoves(review.score, scoreOf(after, facts));
  if (moves.every(({ category }) => category === card.category)) return false;
  return say.pointMoves(
    moves
      .map(({ category, points }) => `${say.category[category].toLowerCase()} ${withSign(points)}`)
      .join(', '),
  );
}

const said = (sentences: (string | false)[]) => sentences.filter((sentence) => sentence !== false);

export function describeAdvice(card: AdviceCard, context: AdviceContext, language: Language): AdviceWords {
  const subject = subjectOf(card, voiceOf(context, language));
  const { say } = subject;
  const {
    label = say.category[card.category],
    title,
    body,
    effect = null,
    details = [],
    pricedOn = [],
  } = WRITERS[card.rule](subject);
  const isEstimate = pricedOn.some(isEstimated);
  return {
    label: isEstimate ? say.estimatedLabel(label) : label,
    title,
    body: said(body).join(' '),
    effect,
    details: said([
      isEstimate && say.restsOnEstimate,
      ...details,
      effect !== null && pricedOn.length > 0 && say.beforeTax,
      pointMoves(subject),
    ]),
  };
}

/** `+10 points`, `−1 point` or `Same score`. */
export function describePoints(points: number, language: Language): string {
  const say = PHRASES[language];
  return points === 0 ? say.samePoints : say.pointChange(withSign(points), Math.abs(points) === 1);
}

/** A whole card as plain lines of text. */
export function adviceText(card: AdviceCard, context: AdviceContext, language: Language): string {
  const { title, body, effect, details } = describeAdvice(card, context, language);
  const heading =
    card.plan && card.points !== null ? `${title} (${describePoints(card.points, language)})` : title;
  const strip = effect !== null && `${effect.label}: ${effect.value}.`;
  return said([heading, body, strip, details.length > 0 && details.join(' ')]).join('\n');
}

/** Null when fewer than two steps apply. */
export function describeTogether(context: AdviceContext, language: Language) {
  const voice = voiceOf(context, language);
  const { say, review } = voice;
  if (!review.together) return null;
  const { points, savingPerYear, plan, rules } = review.together;
  const interest = formatKronor(Math.abs(savingPerYear));
  const changes = said([
    savingPerYear !== 0 && (savingPerYear > 0 ? say.lessInterest(interest) : say.moreInterest(interest)),
    plan.fix !== undefined && say.isFixedForAYear(formatKronor(plan.fix)),
    plan.amortize !== undefined && say.moreAmortized(formatKronor(plan.amortize)),
  ]);
  return {
    label: say.stepsTogether(rules.length),
    title: say.fromTo({ from: String(review.score.total), to: String(review.score.total + points) }),
    body: said([`${listOf(changes, voice)}.`, review.estimated.includes('rate') && say.restsOnEstimate]).join(
      ' ',
    ),
  };
}

export const lettersToLenders = (context: AdviceContext, language: Language): Letter[] =>
  writeLetters(voiceOf(context, language));
