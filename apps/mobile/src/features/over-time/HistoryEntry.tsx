import type { ScoreSnapshot } from '@mortgage-review/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatMoment, useLanguage } from '@/shared/lib/i18n';
import { Card, Notice, space, Text } from '@/shared/ui';
import { PointsTag, Spread } from '@/shared/ui/review';

import { useSnapshotChanges } from './snapshot-changes';
import { useOverTimeTexts } from './texts';

interface Props {
  snapshot: ScoreSnapshot;
  /** Missing for the first score. */
  previous: ScoreSnapshot | undefined;
}

function causeOf({ snapshot: { cause, figures }, previous }: Props) {
  if (!previous) return 'first';
  const isConfirmed = previous.figures.estimated.includes('rate') && !figures.estimated.includes('rate');
  return cause === 'edit' && isConfirmed ? 'checked' : cause;
}

export const HistoryEntry = memo(function HistoryEntry({ snapshot, previous }: Props) {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const { scores, figures } = useSnapshotChanges(previous, snapshot);
  return (
    <Card testID="history-entry" style={styles.entry}>
      <Spread>
        <Text variant="capitals">{formatMoment(snapshot.computedAt, language)}</Text>
        {previous && <PointsTag points={snapshot.total - previous.total} />}
      </Spread>
      <Spread>
        <Text variant="cardTitle" heading={2}>
          {t(`cause.${causeOf({ snapshot, previous })}`)}
        </Text>
        <Text variant="figure">{snapshot.total}</Text>
      </Spread>
      {scores.length > 0 && <Text variant="strong">{scores.join('\n')}</Text>}
      {figures.length > 0 && <Text variant="caption">{figures.join('\n')}</Text>}
      {previous && previous.rules !== snapshot.rules && <Notice text={t('newRules')} />}
    </Card>
  );
});

const styles = StyleSheet.create({ entry: { gap: space.xs } });
