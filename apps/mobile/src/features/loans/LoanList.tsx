import type { Day, Loan } from '@mortgage-review/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, space, Text } from '@/shared/ui';

import { LoanSummary } from './LoanSummary';
import { useLoanTexts } from './texts';

export const LoanList = memo(function LoanList({ loans, today }: { loans: readonly Loan[]; today: Day }) {
  const t = useLoanTexts();
  return (
    <View style={styles.list}>
      <Text variant="capitals" heading={2} style={styles.title}>
        {t('list.title')}
      </Text>
      {loans.map((loan) => (
        <Card key={loan.id} onPress={() => router.navigate(`/loans/${loan.id}`)}>
          <LoanSummary loan={loan} today={today} />
        </Card>
      ))}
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
