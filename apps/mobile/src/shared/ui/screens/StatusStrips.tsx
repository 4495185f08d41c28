import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';

import { useLastUpdated, useOffline, useServerInfo } from '@/shared/lib/api';
import { formatMoment, useCommonTexts, useLanguage } from '@/shared/lib/i18n';

import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { colors, radius, space } from '../theme';

/** Says when what is on screen is old, or not real. */
export function StatusStrips() {
  const t = useCommonTexts();
  const language = useLanguage();
  const offline = useOffline();
  const lastUpdated = useLastUpdated();
  const isSample = useServerInfo().data?.sampleData;
  return (
    <>
      {isSample && (
        <View style={styles.sample}>
          <Tag mood="warning" label={t('sampleData')} />
        </View>
      )}
      {offline && (
        <View role="status" aria-live="polite" style={styles.offline}>
          <CloudOff size={20} color={colors.warning} />
          <View style={styles.words}>
            <Text variant="label">{t('offline.title')}</Text>
            <Text variant="caption" tone="text">
              {lastUpdated
                ? t('offline.lastUpdated', { moment: formatMoment(lastUpdated, language) })
                : t('offline.waiting')}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sample: { alignSelf: 'center' },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.warningEdge,
    backgroundColor: colors.warningTint,
  },
  words: { flex: 1 },
});
