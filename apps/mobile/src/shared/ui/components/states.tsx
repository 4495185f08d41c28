import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type Answer, isUnreachable, useFailureText } from '@/shared/lib/api';
import { useCommonTexts } from '@/shared/lib/i18n';

import { colors, space } from '../theme';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnounced } from './use-announced';

interface BlankProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show. */
export function Blank({ icon: Glyph, title, message, children }: BlankProps) {
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.disc}>
        <Glyph size={32} strokeWidth={1.75} color={colors.navy} />
      </View>
      <Text variant="figure" heading={2} centered style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="secondary" centered style={styles.words}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function Loading() {
  const t = useCommonTexts();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.petrol} />
    </View>
  );
}

export function LoadFailed({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = useCommonTexts();
  const failureText = useFailureText();
  const offline = isUnreachable(error);
  const message = offline ? t('offline.nothingSaved') : failureText(error);
  useAnnounced(message);
  return (
    <Blank icon={offline ? CloudOff : CircleAlert} title={t('failure.title')} message={message}>
      <Button variant="outline" label={t('tryAgain')} onPress={onRetry} />
    </Blank>
  );
}

/** Shows an answer's data when there is any, and otherwise that it is loading or why it failed. */
export function Loaded<Data>({
  answer,
  children,
}: {
  answer: Answer<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (answer.data !== undefined) return children(answer.data);
  return answer.isLoading ? <Loading /> : <LoadFailed error={answer.error} onRetry={answer.refetch} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
  },
  disc: { marginBottom: space.sm, padding: space.xl, borderRadius: 36, backgroundColor: colors.tintStrong },
  words: { width: '100%', maxWidth: 360 },
  actions: { gap: space.sm, width: '100%', maxWidth: 320, marginTop: space.lg },
});
