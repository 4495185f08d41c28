import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { Log } from './log';

/** Work that no request has to wait for. Its failures are logged, and stopping waits for it. */
export class Background {
  /** Long work checks this between its steps. */
  stopping = false;
  private readonly running = new Set<Promise<unknown>>();

  private lastStep: Promise<unknown> = Promise.resolve();

  constructor(private readonly log: Log) {}

  /** Never rejects: the result of failed work is undefined. */
  run<Result>(name: string, work: Promise<Result>): Promise<Result | undefined> {
    const watched = work
      .catch((error) => void this.log.failure(name, error))
      .finally(() => this.running.delete(watched));
    this.running.add(watched);
    return watched;
  }

  /** For a job's database work: one step at a time, with the waiting requests served between any two. */
  inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.lastStep.then(() => letRequestsIn()).then(step);
    this.lastStep = result.catch(() => {});
    return result;
  }

  async stop(): Promise<void> {
    this.stopping = true;
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
