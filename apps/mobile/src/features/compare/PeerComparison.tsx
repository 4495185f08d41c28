import {
  FEWEST_PEERS,
  formatDay,
  formatLtv,
  formatMeanRate,
  formatPercent,
  formatWhole,
  type Review,
  stockholmDay,
  sumOf,
  yearlyAmortizationShare,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { useLanguage } from '@/shared/lib/i18n';
import { useBandText } from '@/shared/lib/review';
import { BeforeAfterTable, Blank, Button, Card, Loaded, Text } from '@/shared/ui';

import { type Peers, useComparison } from './api';
import { Histogram } from './Histogram';
import { useCompareTexts } from './texts';

interface Props {
  review: Review;
  propertyValue: number;
}

function verdictFor(percentile: number) {
  if (percentile === 0) return 'lowest';
  if (percentile === 100) return 'highest';
  return percentile < 50 ? 'less' : 'more';
}

function Figures({ peers, band, review: own }: Props & { peers: Peers; band: string }) {
  const t = useCompareTexts();
  const language = useLanguage();
  const households = sumOf(peers.histogram, ({ count }) => count);
  const share = formatPercent(Math.max(peers.percentile, 100 - peers.percentile), language);

  const row = (label: string, median: number | null, yours: number | null, format: typeof formatLtv) => {
    const show = (value: number | null) => (value === null ? t('unknown') : format(value, language));
    return { label, before: show(median), after: show(yours) };
  };

  return (
    <>
      <Card raised>
        <Text variant="cardTitle" heading={2}>
          {t(`verdict.${verdictFor(peers.percentile)}`, { share })}
        </Text>
        <Histogram peers={peers} households={households} rate={own.weightedRate} />
        <Text variant="caption">{t('axis')}</Text>
      </Card>
      <BeforeAfterTable
        before={t('median')}
        after={t('you')}
        rows={[
          row(t('rate'), peers.p50, own.weightedRate, formatMeanRate),
          row(t('ltv'), peers.medianLtv, own.ltv, formatLtv),
          row(t('amortization'), peers.medianAmortPct, yearlyAmortizationShare(own), formatPercent),
        ]}
      />
      <Text variant="caption">
        {t('group.note', {
          households: formatWhole(households),
          band,
          day: formatDay(stockholmDay(new Date(peers.updatedAt)), language),
        })}
      </Text>
    </>
  );
}

export function PeerComparison(props: Props) {
  const t = useCompareTexts();
  const band = useBandText(props.propertyValue);
  const otherLenders = (
    <Button variant="outline" label={t('otherLenders')} onPress={() => router.push('/switch')} />
  );
  return (
    <Loaded answer={useComparison()}>
      {(comparison) =>
        comparison.enough ? (
          <>
            <Figures {...props} peers={comparison} band={band} />
            {otherLenders}
          </>
        ) : (
          <Blank
            icon={Users}
            title={t('thin.title')}
            message={t('thin.message', { fewest: FEWEST_PEERS, band })}
          >
            {otherLenders}
          </Blank>
        )
      }
    </Loaded>
  );
}
