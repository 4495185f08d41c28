import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet } from 'react-native';

import { AdviceCardView, shownCards } from '@/features/advice';
import { AlertsBell } from '@/features/alerts';
import { BankNotices, useBankRefresh } from '@/features/connect';
import { LoanList } from '@/features/loans';
import { AfterFirstPaint } from '@/shared/lib/first-paint';
import { useCommonTexts } from '@/shared/lib/i18n';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Blank, Button, Card, Loaded, MenuRow, RoundButton, Rows, space, TabScreen } from '@/shared/ui';

import { Headline } from './Headline';
import { KeyFigures } from './KeyFigures';
import { LookAhead } from './LookAhead';
import { SubScores } from './SubScores';
import { useOverviewTexts } from './texts';

export function OverviewScreen() {
  const t = useOverviewTexts();
  const answer = useReview();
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
      <Loaded answer={answer}>
        {(context) => (context ? <Review context={context} /> : <NoLoans offline={answer.offline} />)}
      </Loaded>
    </TabScreen>
  );
}

function Review({ context }: { context: ReviewContext }) {
  const t = useOverviewTexts();
  const [nextStep] = shownCards(context);
  const link = (name: 'whatIf' | 'history') => ({
    label: t(`${name}.label`),
    description: t(`${name}.description`),
  });

  return (
    <>
      <Headline review={context.review} />
      <SubScores context={context} />
      <AfterFirstPaint>
        <LookAhead context={context} />
        {nextStep && (
          <AdviceCardView key={nextStep.rule} card={nextStep} context={context} place="next-step" />
        )}
        <KeyFigures context={context} />
        <Card style={styles.links}>
          <Rows>
            <MenuRow icon={SlidersHorizontal} {...link('whatIf')} onPress={() => router.push('/what-if')} />
            <MenuRow icon={ChartLine} {...link('history')} onPress={() => router.push('/history')} />
          </Rows>
        </Card>
        <LoanList loans={context.overview.loans} today={context.input.today} />
      </AfterFirstPaint>
    </>
  );
}

function NoLoans({ offline }: { offline: boolean }) {
  const t = useOverviewTexts();
  return (
    <Blank icon={House} title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.connect')} disabled={offline} onPress={() => router.push('/connect')} />
      <Button variant="outline" label={t('empty.add')} onPress={() => router.push('/loans/new')} />
    </Blank>
  );
}

const styles = StyleSheet.create({ links: { paddingVertical: space.xs } });
