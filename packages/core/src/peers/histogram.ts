/** From and including `from`, up to `to`. */
export interface Bin {
  from: number | null;
  to: number | null;
  count: number;
}

const BINS_PER_POINT = 10;
const FEWEST_IN_A_BIN = 5;

// The nudge keeps a rate on an edge, such as 2.3, from landing at 22.999….
const binOf = (rate: number) => Math.floor(rate * BINS_PER_POINT + 1e-12);

/** A thin bin joins the next, and the outer ones are open, so that no household can be picked out. */
export function histogramOf(ascending: Float64Array): Bin[] {
  let bin: Bin = { from: null, to: null, count: 0 };
  const bins = [bin];
  let previous = 0;
  for (let at = 0; at < ascending.length; at += 1) {
    const current = binOf(ascending[at] ?? 0);
    if (current > previous && bin.count >= FEWEST_IN_A_BIN && ascending.length - at >= FEWEST_IN_A_BIN) {
      bin.to = (previous + 1) / BINS_PER_POINT;
      bin = { from: bin.to, to: null, count: 0 };
      bins.push(bin);
    }
    bin.count += 1;
    previous = current;
  }
  return bins;
}
