import type { Benchmark, Day, Quartiles } from '../types';

/** The lowest property value of each band. */
export const VALUE_BANDS = [0, 2_000_000, 3_000_000, 4_000_000, 6_000_000, 9_000_000] as const;

/** How many other households a group needs before anyone is compared with it. */
export const FEWEST_PEERS = 30;

export const bandOf = (propertyValue: number): number =>
  VALUE_BANDS.filter((from) => from <= propertyValue).length - 1;

/** One user's view of the stored benchmarks: a group is null until it has enough other households. */
export interface PeerRates {
  date: Day;
  bands: (Quartiles | null)[];
  everyone: Quartiles | null;
}

/** The `benchmark` to review with: the band's, else everyone's, else null for the market. */
export function pickBenchmark(peerRates: PeerRates | null, propertyValue: number | null): Benchmark | null {
  const band = propertyValue === null ? null : peerRates?.bands[bandOf(propertyValue)];
  if (band) return { basis: 'peers', ...band };
  return peerRates?.everyone ? { basis: 'everyone', ...peerRates.everyone } : null;
}
