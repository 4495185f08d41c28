import { formatDay, type ScoreSnapshot, stockholmDay } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Text } from '@/shared/ui';
import { LineChart } from '@/shared/ui/charts';

import { useHistoryTexts } from './texts';

/** The room after the last change, so that today's score is a line and not a point. */
const TAIL = 0.08;

export function ScoreChart({ snapshots }: { snapshots: ScoreSnapshot[] }) {
  const t = useHistoryTexts();
  const language = useLanguage();
  const moments = snapshots.map(({ computedAt, total }) => ({ at: Date.parse(computedAt), total })).reverse();
  const [first, last] = [moments[0], moments.at(-1)];
  if (!first || !last || first === last) return <Text variant="caption">{t('onlyOne')}</Text>;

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
    <Card raised title={t('chart')}>
      <LineChart
        lines={[{ points }]}
        yLabels={['100', '50', '0']}
        xLabels={[from, to]}
        summary={t('summary', { from, to, first: first.total, last: last.total, ...extremes })}
      />
    </Card>
  );
}
