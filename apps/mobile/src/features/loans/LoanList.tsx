import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, space, Text } from '@/shared/ui';
import { FirstFew } from '@/shared/ui/review';

import { LoanSummary } from './LoanSummary';
import { useLoanTexts } from './texts';
import { type LoanToday, useLoansToday } from './use-loans-today';

const LoanCard = memo(function LoanCard({ shown }: { shown: LoanToday }) {
  return (
    <Card onPress={() => router.navigate(`/loans/${shown.loan.id}`)}>
      <LoanSummary {...shown} />
    </Card>
  );
});

export const LoanList = memo(function LoanList() {
  const t = useLoanTexts();
  const loans = useLoansToday().data ?? [];
  return (
    <View style={styles.list}>
      <Text variant="capitals" heading={2} style={styles.title}>
        {t('list.title')}
      </Text>
      <FirstFew items={loans}>
        {(few) => few.map((shown) => <LoanCard key={shown.loan.id} shown={shown} />)}
      </FirstFew>
      <Button
        variant="outline"
        icon={Plus}
        label={t('list.add')}
        onPress={() => router.navigate('/loans/new')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.md },
  title: { paddingTop: space.xs, paddingHorizontal: space.xs },
});
