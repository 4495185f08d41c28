import { clamp } from '@mortgage-review/core';

import type { Peers } from './api';

/** How wide, in percentage points, an open bin is drawn. Its true edge is never sent. */
const OPEN_WIDTH = 0.2;

/** Positions are shares of the chart. A bar's area is its count, so a merged bin does not tower over the rest. */
export function layOutHistogram({ histogram, p50 }: Pick<Peers, 'histogram' | 'p50'>, rate: number) {
  const bins = histogram.map(({ from, to, count }) => {
    const start = from ?? (to ?? p50 + OPEN_WIDTH / 2) - OPEN_WIDTH;
    const width = to === null ? OPEN_WIDTH : to - start;
    return { start, width, density: count / width };
  });
  const left = bins[0]?.start ?? p50;
  const span = bins.reduce((sum, { width }) => sum + width, 0);
  const peak = Math.max(...bins.map(({ density }) => density));
  const own = histogram.findIndex(({ to }) => to === null || rate < to);
  // A rate beyond the drawn edge still belongs to the open bin, so the marker stays on that bar.
  const inset = OPEN_WIDTH / 4;
  return {
    bars: bins.map(({ start, width, density }, at) => ({
      left: (start - left) / span,
      width: width / span,
      height: density / peak,
      isOwn: at === own,
    })),
    marker: clamp(rate - left, inset, span - inset) / span,
  };
}
