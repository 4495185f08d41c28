import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';

import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Blank, Button, TabScreen } from '@/shared/ui';
import { WithReview } from '@/shared/ui/review';

import { PeerComparison } from './PeerComparison';
import { useCompareTexts } from './texts';

export function CompareScreen() {
  const t = useCompareTexts();

  function content({ facts, review }: ReviewContext) {
    const { propertyValue } = facts.household;
    if (propertyValue !== null) return <PeerComparison review={review} propertyValue={propertyValue} />;
    return (
      <Blank icon={House} title={t('noValue.title')} message={t('noValue.message')}>
        <Button label={t('noValue.action')} onPress={() => router.push('/household?focus=propertyValue')} />
      </Blank>
    );
  }

  return (
    <TabScreen title={t('title')}>
      <WithReview answer={useReview()}>{content}</WithReview>
    </TabScreen>
  );
}
