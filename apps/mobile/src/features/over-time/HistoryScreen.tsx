import type { ScoreSnapshot } from '@mortgage-review/core';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { api, useAnswer } from '@/shared/lib/api';
import { Blank, ListScreen, Loaded, Text } from '@/shared/ui';

import { HistoryEntry } from './HistoryEntry';
import { ScoreChart } from './ScoreChart';
import { useHistoryTexts } from './texts';

const { getScores } = api.injectEndpoints({
  endpoints: (build) => ({
    getScores: build.query<ScoreSnapshot[], void>({ query: () => '/scores', providesTags: ['Scores'] }),
  }),
}).endpoints;

/** How many snapshots the server sends at most. */
const FULL_PAGE = 100;

export function HistoryScreen() {
  const t = useHistoryTexts();
  const answer = useAnswer(getScores);
  const snapshots = answer.data ?? [];
  const isCapped = snapshots.length >= FULL_PAGE;
  // The oldest of a full page may not be the first score, and has nothing to be compared with.
  const listed = isCapped ? snapshots.slice(0, -1) : snapshots;

  return (
    <ListScreen
      title={t('title')}
      data={listed}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <HistoryEntry snapshot={item} previous={snapshots[index + 1]} />}
      ListEmptyComponent={
        <Loaded answer={answer}>
          {() => <Blank icon={ChartLine} title={t('empty.title')} message={t('empty.message')} />}
        </Loaded>
      }
    >
      {snapshots.length > 0 && <ScoreChart snapshots={snapshots} />}
      {isCapped && <Text variant="caption">{t('capped', { number: listed.length })}</Text>}
    </ListScreen>
  );
}
