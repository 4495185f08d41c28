import type { UserNotification } from '@mortgage-review/core';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePages } from '@/shared/lib/api';
import { formatMoment, useLanguage } from '@/shared/lib/i18n';
import { Blank, Card, colors, ListScreen, Loaded, space, Tag, Text } from '@/shared/ui';

import { alertsApi, useNewestAlerts } from './api';
import { targetOf, titleKeyOf } from './presentation';
import { useAlertTexts } from './texts';
import { useReading } from './use-reading';

const AlertCard = memo(function AlertCard({ alert, isNew }: { alert: UserNotification; isNew: boolean }) {
  const t = useAlertTexts();
  const language = useLanguage();
  const target = targetOf(alert);
  return (
    <Card style={styles.card} onPress={target ? () => router.navigate(target) : undefined}>
      <View style={styles.words}>
        {isNew && <Tag label={t('unread')} />}
        <Text variant="cardTitle">{t(`type.${titleKeyOf(alert)}`)}</Text>
        <Text>{alert.body}</Text>
        <Text variant="caption">{formatMoment(alert.sentAt, language)}</Text>
      </View>
      {target && <ChevronRight size={18} color={colors.secondary} />}
    </Card>
  );
});

export function AlertsScreen() {
  const t = useAlertTexts();
  const newest = useNewestAlerts();
  const { pages, rows, more } = usePages(newest, alertsApi.endpoints.getAlertPages);
  const isNew = useReading(pages);
  return (
    <ListScreen
      title={t('title')}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlertCard alert={item} isNew={isNew(item)} />}
      more={more && { ...more, label: t('older') }}
      ListEmptyComponent={
        <Loaded answer={newest}>
          {() => <Blank icon={Bell} title={t('empty.title')} message={t('empty.message')} />}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
});
