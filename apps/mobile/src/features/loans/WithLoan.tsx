import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Blank, Button, DetailScreen, Loaded, Loading } from '@/shared/ui';

import { useLoanTexts } from './texts';
import { type LoanToday, useLoansToday } from './use-loans-today';

/** Finds the route's loan, or else says why it cannot. */
export function WithLoan({ children }: { children: (found: LoanToday) => ReactNode }) {
  const t = useLoanTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useLoansToday();
  const found = answer.data?.find(({ loan }) => loan.id === id);
  if (found) return children(found);

  return (
    <DetailScreen title={t('detail.title')}>
      <Loaded answer={answer}>
        {() =>
          answer.isFetching && !answer.offline ? (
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
