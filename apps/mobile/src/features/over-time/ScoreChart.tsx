import { formatDay, PAGE_SIZE, type ScoreSnapshot, stockholmDay } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { Card } from '@/shared/ui';
import { LineChart } from '@/shared/ui/charts';

import { useOverTimeTexts } from './texts';

/** The room after the last change, so that today's score is a line and not a point. */
const TAIL = 0.08;

/** Draws the newest page only, so that it stays as it is while older ones load. */
export function ScoreChart({ snapshots }: { snapshots: ScoreSnapshot[] }) {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const moments = snapshots
    .slice(0, PAGE_SIZE)
    .map(({ computedAt, total }) => ({ at: Date.parse(computedAt), total }))
    .reverse();
  const [first, last] = [moments[0], moments.at(-1)];
  if (!first || !last) return null;

  const span = last.at - first.at;
  const xOf = (index: number) => {
    const at = moments[index]?.at;
    if (at === undefined) return 1;
    return (1 - TAIL) * (span > 0 ? (at - first.at) / span : index / (moments.length - 1));
  };
  // A score holds until the next change, so the line moves in steps.
  const points = moments.flatMap(({ total }, index) =>
    [index, index + 1].map((edge) => ({ x: xOf(edge), y: total / 100 })),
  );
  const totals = moments.map(({ total }) => total);
  const [from = '', to = ''] = [first, last].map(({ at }) => formatDay(stockholmDay(at), language));
  const extremes = { lowest: Math.min(...totals), highest: Math.max(...totals) };

  return (
    <Card
      raised
      title={moments.length < PAGE_SIZE ? t('history.title') : t('history.latest', { number: PAGE_SIZE })}
    >
      <LineChart
        lines={[{ points }]}
        yLabels={['100', '50', '0']}
        xLabels={from === to ? [from] : [from, to]}
        summary={t('history.summary', { from, to, first: first.total, last: last.total, ...extremes })}
      />
    </Card>
  );
}
