import { AlertSettings } from '@/features/alerts';
import { ConnectedBanks } from '@/features/connect';
import { HouseholdCard } from '@/features/household';
import { useCommonTexts } from '@/shared/lib/i18n';
import { TabScreen } from '@/shared/ui';

import { AccountCard } from './AccountCard';
import { AppCard } from './AppCard';

export function ProfileScreen() {
  const t = useCommonTexts();
  return (
    <TabScreen title={t('tabs.profile')}>
      <HouseholdCard />
      <ConnectedBanks />
      <AlertSettings />
      <AppCard />
      <AccountCard />
    </TabScreen>
  );
}
