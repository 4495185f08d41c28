import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';

import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Blank, Button, Loaded, TabScreen } from '@/shared/ui';

import { PeerComparison } from './PeerComparison';
import { useCompareTexts } from './texts';

const MISSING = {
  noLoans: { icon: ChartColumn, path: '/loans/new' },
  noValue: { icon: House, path: '/household?focus=propertyValue' },
};

export function CompareScreen() {
  const t = useCompareTexts();

  const askFor = (fact: keyof typeof MISSING) => (
    <Blank icon={MISSING[fact].icon} title={t(`${fact}.title`)} message={t(`${fact}.message`)}>
      <Button label={t(`${fact}.action`)} onPress={() => router.push(MISSING[fact].path)} />
    </Blank>
  );

  function content(context: ReviewContext | null) {
    if (!context) return askFor('noLoans');
    const { propertyValue } = context.facts.household;
    if (propertyValue === null) return askFor('noValue');
    return <PeerComparison review={context.review} propertyValue={propertyValue} />;
  }

  return (
    <TabScreen title={t('title')}>
      <Loaded answer={useReview()}>{content}</Loaded>
    </TabScreen>
  );
}
