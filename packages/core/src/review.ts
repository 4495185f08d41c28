import { advise, combine, type Together } from './advice/advise';
import type { AdviceCard } from './advice/card';
import { daysBetween } from './day';
import type { MortgageFacts } from './facts';
import { endingDays, endingsOn } from './forecast/endings';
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
  const soon = endingDays(parts, today).filter(
    (day) => daysBetween(today, day) <= SCORE_RULES.bindingEndsWithinDays,
  );
  const examined = { facts, parts, figures, endings: endingsOn(soon, timeline, facts) };
  const advice = advise(examined);
  return Object.assign(figures, { parts, advice, together: combine(advice, examined) });
}
