import { type Clock, MINUTE } from './time';

/** A time server's corrections are far smaller. */
const NOTICED = MINUTE;

/** Reads a clock, and notices when it is set back. */
export class ClockWatch {
  /** Starts at 1, since it may have happened while no server ran. */
  timesSetBack = 1;
  timesHandled = 0;
  private last = -Infinity;

  constructor(private readonly clock: Clock) {}

  readonly now: Clock = () => {
    const instant = this.clock();
    if (instant < this.last - NOTICED) this.timesSetBack += 1;
    this.last = instant;
    return instant;
  };
}
