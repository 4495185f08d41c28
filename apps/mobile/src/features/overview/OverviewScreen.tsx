import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { AdviceCardView, shownCards } from '@/features/advice';
import { AlertsBell } from '@/features/alerts';
import { BankNotices, useBankRefresh } from '@/features/connect';
import { LoanList } from '@/features/loans';
import { useOverview } from '@/shared/lib/api';
import { AfterFirstPaint } from '@/shared/lib/first-paint';
import { useCommonTexts } from '@/shared/lib/i18n';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { RoundButton, TabScreen } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { KeyFigures } from './KeyFigures';
import { Links } from './Links';
import { ScoreCard } from './ScoreCard';
import { useOverviewTexts } from './texts';

export function OverviewScreen() {
  const t = useOverviewTexts();
  const answer = useReview();
  const isPaidOff = Boolean(useOverview().data?.loans.length) && answer.data === null;
  const { refresh, refreshing, disabled } = useBankRefresh();

  return (
    <TabScreen
      title={useCommonTexts()('tabs.index')}
      onRefresh={disabled ? undefined : refresh}
      refreshing={refreshing}
      actions={
        <>
          <RoundButton
            icon={RotateCw}
            label={t('refresh')}
            onPress={refresh}
            busy={refreshing}
            disabled={disabled}
          />
          <AlertsBell />
        </>
      }
    >
      <BankNotices />
      <WithReview answer={answer}>{(context) => <Mortgage context={context} />}</WithReview>
      {isPaidOff && <LoanList />}
    </TabScreen>
  );
}

function Mortgage({ context }: { context: ReviewContext }) {
  const [nextStep] = shownCards(context);
  return (
    <>
      <ScoreCard context={context} />
      <AfterFirstPaint>
        {nextStep && <AdviceCardView key={nextStep.rule} card={nextStep} context={context} prominent />}
        <Links context={context} offersCheck={nextStep?.rule !== 'rate.update'} />
        <KeyFigures context={context} />
        <LoanList />
        <Disclaimer />
      </AfterFirstPaint>
    </>
  );
}
