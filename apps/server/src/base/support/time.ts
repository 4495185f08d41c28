import { setTimeout as sleep } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970, which is also how every instant is stored. */
export type Clock = () => number;

export const isoTime = (instant: number): string => new Date(instant).toISOString();

/** Waits for `work`, but no longer than `patience`: then it goes on by itself, and the result is undefined. */
export const waitAtMost = <Result>(patience: number, work: Promise<Result>): Promise<Result | undefined> =>
  Promise.race([work, sleep(patience, undefined, { ref: false })]);
