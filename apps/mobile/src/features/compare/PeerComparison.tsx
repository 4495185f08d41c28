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
import { BeforeAfterTable, Blank, Button, Card, Loaded, Notice, Text } from '@/shared/ui';
import { EstimateMark } from '@/shared/ui/review';

import { type Peers, useComparison } from './api';
import { Histogram } from './Histogram';
import { useCompareTexts } from './texts';

interface Props {
  review: Review;
  propertyValue: number;
}

/** The percentile is the server's, for the rate that it saw. Once that has moved, only the median is compared with. */
function verdictFor({ percentile, weightedRate, p50 }: Peers, rate: number) {
  const gap = (other: number) => Math.round(rate * 100) - Math.round(other * 100);
  if (gap(weightedRate) !== 0) {
    if (gap(p50) === 0) return 'middle';
    return gap(p50) < 0 ? 'belowMedian' : 'aboveMedian';
  }
  if (percentile === 50) return 'middle';
  if (percentile === 0) return 'lowest';
  if (percentile === 100) return 'highest';
  return percentile < 50 ? 'less' : 'more';
}

function Figures({ peers, band, review: own }: Props & { peers: Peers; band: string }) {
  const t = useCompareTexts();
  const language = useLanguage();
  const { basis } = own.benchmark;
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
          {t(`verdict.${verdictFor(peers, own.weightedRate)}`, { share })}
        </Text>
        <Histogram peers={peers} households={households} rate={own.weightedRate} />
        <Text variant="caption">{t('axis')}</Text>
        <EstimateMark parts={own.parts} />
      </Card>
      {basis !== 'peers' && <Notice text={`${t('basis.unfit')} ${t(`basis.${basis}`)}`} />}
      <BeforeAfterTable
        before={t('median')}
        after={t('you')}
        rows={[
          row(t('rate'), peers.p50, own.weightedRate, formatMeanRate),
          row(t('ltv'), peers.medianLtv, own.ltv, formatLtv),
          row(t('amortization'), peers.medianAmortPct, yearlyAmortizationShare(own), (share) =>
            formatPercent(share, language, 0, 2),
          ),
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
  const { basis } = props.review.benchmark;
  const scoredAgainst = basis === 'peers' ? '' : ` ${t(`basis.${basis}`)}`;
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
            message={t('thin.message', { fewest: FEWEST_PEERS, band }) + scoredAgainst}
          >
            {otherLenders}
          </Blank>
        )
      }
    </Loaded>
  );
}
