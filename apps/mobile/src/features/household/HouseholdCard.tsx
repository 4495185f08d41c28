import { formatKronor } from '@mortgage-review/core';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Wallet from 'lucide-react-native/icons/wallet';

import { useOverview } from '@/shared/lib/api';
import { useCommonTexts } from '@/shared/lib/i18n';
import { Card, Loaded, MenuRow, Rows } from '@/shared/ui';

import { useHouseholdTexts } from './texts';

export function HouseholdCard() {
  const t = useHouseholdTexts();
  const common = useCommonTexts();
  return (
    <Card title={t('title')}>
      <Loaded answer={useOverview()}>
        {({ household: { propertyValue, monthlyIncome, riskTolerance } }) => (
          <Rows>
            <MenuRow
              icon={House}
              label={t('propertyValue.short')}
              description={propertyValue === null ? t('missing') : formatKronor(propertyValue)}
              onPress={() => router.navigate('/household?focus=propertyValue')}
            />
            <MenuRow
              icon={Wallet}
              label={t('monthlyIncome.short')}
              description={
                monthlyIncome === null
                  ? t('missing')
                  : t('monthlyIncome.value', { amount: formatKronor(monthlyIncome) })
              }
              onPress={() => router.navigate('/household?focus=monthlyIncome')}
            />
            <MenuRow
              icon={Gauge}
              label={common('risk.label')}
              description={common(`risk.${riskTolerance}`)}
              onPress={() => router.navigate('/household')}
            />
          </Rows>
        )}
      </Loaded>
    </Card>
  );
}
