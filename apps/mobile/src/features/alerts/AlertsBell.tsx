import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { RoundButton } from '@/shared/ui';

import { useNewestAlerts } from './api';
import { useAlertTexts } from './texts';

export function AlertsBell() {
  const t = useAlertTexts();
  const hasUnread = useNewestAlerts().data?.some(({ read }) => !read);
  return (
    <RoundButton
      icon={Bell}
      label={t(hasUnread ? 'bellUnread' : 'title')}
      dot={hasUnread}
      onPress={() => router.push('/alerts')}
    />
  );
}
