import { formatDay } from '@mortgage-review/core';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { useLanguage } from '@/shared/lib/i18n';
import { lastChecked, type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { MenuRow, Text } from '@/shared/ui';
import { LinksCard } from '@/shared/ui/review';

import { useOverviewTexts } from './texts';

interface Props {
  context: ReviewContext;
  /** False when the next step leads there already. */
  offersCheck: boolean;
}

export function Links({ context: { review, facts }, offersCheck }: Props) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const checked = lastChecked(review.parts.map(({ loan }) => loan)) ?? facts.today;
  const words = (name: 'whatIf' | 'overTime') => ({
    label: t(`${name}.label`),
    description: t(`${name}.description`),
  });

  const age =
    checked === facts.today ? t('checkedToday') : t('lastChecked', { day: formatDay(checked, language) });

  return (
    <>
      {!offersCheck && (
        <Text variant="caption" centered>
          {age}
        </Text>
      )}
      <LinksCard>
        {offersCheck && (
          <MenuRow
            icon={ClipboardCheck}
            label={shared('checkFigures')}
            description={age}
            onPress={() => router.push('/check-in')}
          />
        )}
        <MenuRow icon={ChartLine} {...words('overTime')} onPress={() => router.push('/over-time')} />
        <MenuRow icon={SlidersHorizontal} {...words('whatIf')} onPress={() => router.push('/what-if')} />
      </LinksCard>
    </>
  );
}
