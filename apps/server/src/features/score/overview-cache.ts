import { hash } from 'node:crypto';

import type { Language } from '@mortgage-review/core';
import { LruMap } from 'toad-cache';

import type { MarketDay } from '../rates/rate-table';
import type { StoredFacts } from './current';

const MOST_ANSWERS = 6000;
/** A usual answer is half of this. */
const LARGEST_ANSWER = 8192;

/** `generatedAt` is an answer's first field, and always has the same length. */
const TIME_AT = '{"generatedAt":"'.length;

export const overviewKey = ({ userId, build, household, loans }: StoredFacts, language: Language): string =>
  hash('sha256', `${userId} ${language} ${build} ${household} ${loans}`);

/** The latest answers for one `MarketDay`. Their keys hold all else that they are made from, so none is out of date. */
export class OverviewCache {
  private readonly answers = new LruMap<Buffer>(MOST_ANSWERS);
  private marketDay: MarketDay | undefined;

  get(key: string, marketDay: MarketDay, generatedAt: string): Buffer | undefined {
    if (marketDay !== this.marketDay) this.answers.clear();
    this.marketDay = marketDay;
    const kept = this.answers.get(key);
    const answer = kept && Buffer.from(kept);
    answer?.write(generatedAt, TIME_AT);
    return answer;
  }

  keep(key: string, marketDay: MarketDay, answer: Buffer): void {
    if (marketDay === this.marketDay && answer.length <= LARGEST_ANSWER) this.answers.set(key, answer);
  }
}
