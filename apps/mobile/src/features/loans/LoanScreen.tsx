import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { useEstimateText, useReviewTexts } from '@/shared/lib/review';
import { Button, Card, DetailScreen, Notice } from '@/shared/ui';

import { StatedFacts, TermsToday } from './LoanFacts';
import { LoanSummary } from './LoanSummary';
import { RateHistory } from './RateHistory';
import { RemoveLoan } from './RemoveLoan';
import { useLoanTexts } from './texts';
import type { LoanToday } from './use-loans-today';
import { WithLoan } from './WithLoan';

/** Says what is our own count and not the user's or the bank's word. */
function OurCount({ loan, part }: LoanToday) {
  const t = useLoanTexts();
  const review = useReviewTexts();
  const estimateText = useEstimateText();
  const check = loan.source === 'manual' && (
    <Button variant="outline" label={review('checkFigures')} onPress={() => router.navigate('/check-in')} />
  );
  if (!part)
    return (
      <Notice mood="good" text={t('detail.paidOff')}>
        {check}
      </Notice>
    );
  if (!part.estimate) return null;
  return (
    <Notice mood="warning" title={t('detail.estimated')} text={estimateText(part)}>
      {check}
    </Notice>
  );
}

export function LoanPage(shown: LoanToday) {
  const t = useLoanTexts();
  const { loan, part } = shown;
  return (
    <DetailScreen title={t('detail.title')}>
      <Card raised>
        <LoanSummary {...shown} />
        {part && (
          <Button
            icon={Pencil}
            label={t('detail.edit')}
            onPress={() => router.navigate(`/loans/${loan.id}/edit`)}
          />
        )}
      </Card>
      <OurCount {...shown} />
      {loan.missingAtBank && <Notice mood="warning" text={t('detail.missing')} />}
      {part && <TermsToday {...shown} part={part} />}
      <StatedFacts loan={loan} />
      <RateHistory loanId={loan.id} />
      <RemoveLoan {...shown} />
    </DetailScreen>
  );
}

export function LoanScreen() {
  return <WithLoan>{(found) => <LoanPage {...found} />}</WithLoan>;
}
