import { formatKronor } from '@mortgage-review/core';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import { useOverview } from '@/shared/lib/api';
import { useCommonTexts } from '@/shared/lib/i18n';
import { useReview } from '@/shared/lib/review';
import { Card, Loaded, MenuRow, Rows } from '@/shared/ui';

import { useHouseholdTexts } from './texts';

export function HouseholdCard() {
  const t = useHouseholdTexts();
  const common = useCommonTexts();
  const asksBorrowers = useReview().data?.review.borrowersMatter;
  return (
    <Card title={t('title')}>
      <Loaded answer={useOverview()}>
        {({
          household: { propertyValue, monthlyIncome, riskTolerance, borrowers, basisValue, basisDebt },
        }) => (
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
            {asksBorrowers && (
              <MenuRow
                icon={Users}
                label={t('borrowers.short')}
                description={t(borrowers ? `borrowers.${borrowers}` : 'missing')}
                onPress={() => router.navigate('/household?focus=borrowers')}
              />
            )}
            <MenuRow
              icon={Gauge}
              label={common('risk.label')}
              description={common(`risk.${riskTolerance}`)}
              onPress={() => router.navigate('/household')}
            />
            <MenuRow
              icon={FileText}
              label={t('basis.title')}
              description={
                basisValue && basisDebt
                  ? t('basis.summary', { value: formatKronor(basisValue), debt: formatKronor(basisDebt) })
                  : t('missing')
              }
              onPress={() => router.navigate('/basis')}
            />
          </Rows>
        )}
      </Loaded>
    </Card>
  );
}
