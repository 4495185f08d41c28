import { LIMITS, type Plan } from '@mortgage-review/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

const { balance, rate } = LIMITS;
const MOST_DEBT = balance.max * LIMITS.openLoans;

const RANGES = {
  float: [0, MOST_DEBT],
  fix: [0, MOST_DEBT],
  floatingRate: [rate.min, rate.max],
  pay: [0, MOST_DEBT],
  amortize: [-MOST_DEBT, MOST_DEBT],
} as const satisfies Record<Exclude<keyof Plan, 'match'>, [number, number]>;

/** A link that carries a plan to What if, or into Check your figures. */
export const linkWithPlan = <Path extends '/what-if' | '/check-in'>(pathname: Path, plan: Plan) => ({
  pathname,
  params: Object.fromEntries(
    Object.entries(plan).flatMap(([step, value]) => (value === undefined ? [] : [[step, Number(value)]])),
  ),
});

/** Anyone can edit an address, so a step that is out of range is left out. */
function readPlan(params: Partial<Record<keyof Plan, string>>): Plan {
  const plan: Plan = params.match === '1' ? { match: true } : {};
  for (const step of Object.keys(RANGES) as (keyof typeof RANGES)[]) {
    const [lowest, highest] = RANGES[step];
    const value = Number(params[step] || NaN);
    if (value >= lowest && value <= highest) plan[step] = step === 'floatingRate' ? value : Math.round(value);
  }
  return plan;
}

/** The plan in the screen's address. It is empty when there is none. */
export function useLinkedPlan(): Plan {
  const { match, float, fix, floatingRate, pay, amortize } =
    useLocalSearchParams<Partial<Record<keyof Plan, string>>>();
  return useMemo(
    () => readPlan({ match, float, fix, floatingRate, pay, amortize }),
    [match, float, fix, floatingRate, pay, amortize],
  );
}
