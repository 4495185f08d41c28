import { toThousandths } from '../arithmetic';
import type { Benchmark, Day, Market, Quartiles } from '../types';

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

// In thousandths of a percentage point.
const NARROWEST_SPREAD = 100;
const FARTHEST_FROM_MARKET = 1000;

/** A group that is this alike, or this far from the market, is stale or made up. */
const isCredible = ({ p25, p50, p75 }: Quartiles, market: Market): boolean =>
  toThousandths(p75 - p25) >= NARROWEST_SPREAD &&
  Math.abs(toThousandths(p50 - market.floating)) <= FARTHEST_FROM_MARKET;

/** The `benchmark` to review with: the band's, else everyone's, else null for the market. */
export function pickBenchmark(
  peerRates: PeerRates | null,
  propertyValue: number | null,
  market: Market,
): Benchmark | null {
  const band = propertyValue === null ? null : peerRates?.bands[bandOf(propertyValue)];
  if (band && isCredible(band, market)) return { basis: 'peers', ...band };
  const everyone = peerRates?.everyone;
  return everyone && isCredible(everyone, market) ? { basis: 'everyone', ...everyone } : null;
}
