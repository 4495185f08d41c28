import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { refetchShown, useOffline, useServerInfo, useStaleSince } from '@/shared/lib/api';
import { formatMoment, useCommonTexts, useLanguage } from '@/shared/lib/i18n';

import { RoundButton } from '../components/RoundButton';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { colors, radius, space } from '../theme';

function StaleStrip() {
  const t = useCommonTexts();
  const language = useLanguage();
  const dispatch = useDispatch();
  const offline = useOffline();
  const since = useStaleSince();
  if (!offline && since === undefined) return null;
  return (
    <View style={styles.stale}>
      <CloudOff size={20} color={colors.warning} />
      <View role="status" aria-live="polite" style={styles.words}>
        <Text variant="label">{t(offline ? 'offline.title' : 'stale.title')}</Text>
        <Text variant="caption" tone="text">
          {since ? t('offline.lastUpdated', { moment: formatMoment(since, language) }) : t('offline.waiting')}
        </Text>
      </View>
      {since !== undefined && (
        <RoundButton icon={RotateCw} label={t('stale.retry')} onPress={() => dispatch(refetchShown())} />
      )}
    </View>
  );
}

/** Says when what is on screen is old, or not real. */
export function StatusStrips() {
  const t = useCommonTexts();
  const isSample = useServerInfo().data?.sampleData;
  return (
    <>
      {isSample && (
        <View style={styles.sample}>
          <Tag mood="warning" label={t('sampleData')} />
        </View>
      )}
      <StaleStrip />
    </>
  );
}

const styles = StyleSheet.create({
  sample: { alignSelf: 'center' },
  stale: {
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
