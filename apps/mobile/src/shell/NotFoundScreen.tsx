import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { useCommonTexts } from '@/shared/lib/i18n';
import { useSignedIn } from '@/shared/lib/store';
import { Blank, Button, Page } from '@/shared/ui';

export function NotFoundScreen() {
  const t = useCommonTexts();
  const start = useSignedIn() ? '/' : '/welcome';
  return (
    <Page title={t('notFound.title')}>
      <Blank icon={Compass} title={t('notFound.title')}>
        <Button label={t('notFound.action')} onPress={() => router.replace(start)} />
      </Blank>
    </Page>
  );
}
