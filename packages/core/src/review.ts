import { advise, combine, type Together } from './advice/advise';
import type { AdviceCard } from './advice/card';
import { daysAfter } from './day';
import type { MortgageFacts } from './facts';
import { firstEndingsBefore } from './forecast/endings';
import { timelineOf } from './loans/on-day';
import type { Part } from './loans/part';
import { type Figures, figuresOf } from './score/figures';
import { SCORE_RULES } from './score/rules';

/** A mortgage today: its parts, their figures, and what to do about them. */
export interface Review extends Figures {
  parts: readonly Part[];
  advice: AdviceCard[];
  together: Together | null;
}

/** Null with no debt today. */
export function reviewMortgage(facts: MortgageFacts): Review | null {
  const { today } = facts;
  const timeline = timelineOf(facts);
  const parts = timeline(today);
  if (parts.length === 0) return null;

  const figures = figuresOf(parts, facts);
  const tooFar = daysAfter(today, SCORE_RULES.bindingEndsWithinDays + 1);
  const examined = { facts, parts, figures, endings: firstEndingsBefore(tooFar, parts, timeline, facts) };
  const advice = advise(examined);
  return Object.assign(figures, { parts, advice, together: combine(advice, examined) });
}
