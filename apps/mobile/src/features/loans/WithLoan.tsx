import type { Day, Loan } from '@mortgage-review/core';
import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { useOverview } from '@/shared/lib/api';
import { Blank, Button, DetailScreen, Loaded, Loading } from '@/shared/ui';

import { useLoanTexts } from './texts';

/** Finds the route's loan in the overview, which is there offline too, or else says why it cannot. */
export function WithLoan({ children }: { children: (loan: Loan, today: Day) => ReactNode }) {
  const t = useLoanTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const overview = useOverview();
  const loan = overview.data?.loans.find((candidate) => candidate.id === id);
  if (overview.data && loan) return children(loan, overview.data.today);

  return (
    <DetailScreen title={t('detail.title')}>
      <Loaded answer={overview}>
        {() =>
          overview.isFetching && !overview.offline ? (
            <Loading />
          ) : (
            <Blank icon={FileX} title={t('gone.title')} message={t('gone.message')}>
              <Button label={t('gone.action')} onPress={() => router.dismissTo('/')} />
            </Blank>
          )
        }
      </Loaded>
    </DetailScreen>
  );
}
