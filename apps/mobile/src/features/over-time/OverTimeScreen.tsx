import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { Blank, ListScreen, Loaded, Segments } from '@/shared/ui';

import { Ahead } from './Ahead';
import { useSnapshots } from './api';
import { HistoryEntry } from './HistoryEntry';
import { ScoreChart } from './ScoreChart';
import { useOverTimeTexts } from './texts';

const VIEWS = ['ahead', 'so-far'] as const;

/** The forecast and the history. `?view=so-far` opens the history. */
export function OverTimeScreen() {
  const t = useOverTimeTexts();
  const isAhead = useLocalSearchParams().view !== 'so-far';
  const history = useSnapshots();
  const snapshots = isAhead ? [] : history.rows;

  return (
    <ListScreen
      title={t('title')}
      pinned={
        <Segments
          label={t('title')}
          hideLabel
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={isAhead ? 'ahead' : 'so-far'}
          onChange={(view) => router.setParams({ view })}
        />
      }
      // The oldest that is loaded has nothing to be compared with until the next page comes.
      data={history.more ? snapshots.slice(0, -1) : snapshots}
      more={isAhead ? undefined : history.more}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <HistoryEntry snapshot={item} previous={snapshots[index + 1]} />}
      ListEmptyComponent={
        isAhead ? null : (
          <Loaded answer={history.newest}>
            {() => <Blank icon={ChartLine} title={t('empty.title')} message={t('empty.message')} />}
          </Loaded>
        )
      }
    >
      {isAhead && <Ahead />}
      {snapshots.length > 1 && <ScoreChart snapshots={snapshots} />}
    </ListScreen>
  );
}
