import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { MenuRow } from '@/shared/ui';

import { useAdviceTexts } from './texts';

export function SwitchLenderLink() {
  const t = useAdviceTexts();
  return (
    <MenuRow
      icon={ArrowLeftRight}
      label={t('action.switchLender')}
      description={t('switchLender')}
      onPress={() => router.push('/switch')}
    />
  );
}
