import { AlertSettings } from '@/features/alerts';
import { ConnectedBanks } from '@/features/connect';
import { HouseholdCard } from '@/features/household';
import { useCommonTexts } from '@/shared/lib/i18n';
import { Card, Rows, TabScreen } from '@/shared/ui';

import { DeleteAccountRow, DownloadRow, SignOutEverywhereRow, SignOutRow } from './account-rows';
import { AppCard } from './AppCard';
import { useProfileTexts } from './texts';

export function ProfileScreen() {
  const t = useProfileTexts();
  const common = useCommonTexts();
  return (
    <TabScreen title={common('tabs.profile')}>
      <HouseholdCard />
      <ConnectedBanks />
      <AlertSettings />
      <AppCard />
      <Card title={t('account')}>
        <Rows>
          <DownloadRow />
          <SignOutRow />
          <SignOutEverywhereRow />
          <DeleteAccountRow />
        </Rows>
      </Card>
    </TabScreen>
  );
}
