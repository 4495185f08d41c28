import { sumOf } from '../arithmetic';
import { daysAfter } from '../day';
import type { MortgageFacts } from '../facts';
import { lastDayOfTerms } from '../forecast/endings';
import { timelineOf } from '../loans/on-day';
import { isFixed } from '../loans/part';
import { scoreOf } from '../score/figures';
import { subScoreMoves } from '../score/points';
import { RULES_VERSION } from '../score/rules';
import type { Day, Score } from '../types';
import type { SnapshotCause } from './snapshot';

/** A score, with all that it rested on besides the user's facts. */
export interface Baseline extends Pick<MortgageFacts, 'today' | 'market' | 'benchmark'> {
  score: Score;
  rules: number;
}

export const baselineOf = ({ today, market, benchmark }: MortgageFacts, score: Score): Baseline => ({
  today,
  market,
  benchmark,
  score,
  rules: RULES_VERSION,
});

const distance = (a: Score, b: Score) => sumOf(subScoreMoves(a, b), ({ points }) => Math.abs(points));

const scoreOn = (day: Day, facts: MortgageFacts) => scoreOf(timelineOf(facts)(day), facts);

/**
 * Why the points have left their baseline while the user's facts stayed. The time since then is replayed one
 * cause at a time, and the one that moves the most points is named.
 */
export function causeOfMove(facts: MortgageFacts, baseline: Baseline): SnapshotCause {
  const yesterday = daysAfter(facts.today, -1);
  // Then all that happened earlier moved nothing, and only the last day is replayed.
  const movedToday = baseline.today <= yesterday && distance(scoreOn(yesterday, facts), baseline.score) === 0;
  if (!movedToday && baseline.rules !== RULES_VERSION) return 'rules';

  const then = movedToday ? { ...facts, today: yesterday } : { ...facts, ...baseline };
  const timeline = timelineOf(then);
  const paid = timeline(then.today, facts.today);
  const moved = { payments: 0, binding: 0, discount: 0, benchmark: 0 };
  let reached = baseline.score;
  function pass(cause: keyof typeof moved, score: Score) {
    moved[cause] += distance(reached, score);
    reached = score;
  }

  pass('payments', scoreOf(paid, then));
  const endings = paid
    .map((part) => ({ day: lastDayOfTerms(part, then.today) ?? facts.today, isBinding: isFixed(part) }))
    .filter(({ day }) => day < facts.today)
    .sort((a, b) => a.day.localeCompare(b.day) || Number(b.isBinding) - Number(a.isBinding));
  for (const { day, isBinding } of endings)
    pass(isBinding ? 'binding' : 'discount', scoreOf(timeline(daysAfter(day, 1), facts.today), then));
  // The market's rate for a binding follows its days left, and an aged rate follows the market.
  pass('benchmark', scoreOn(facts.today, facts));

  const causes = ['binding', 'discount', 'payments', 'benchmark'] as const;
  return causes.reduce((main, cause) => (moved[cause] > moved[main] ? cause : main));
}
