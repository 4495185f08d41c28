import type { AdviceRule } from '@mortgage-review/core';
import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { useFailureText } from '@/shared/lib/api';
import { useCommonTexts } from '@/shared/lib/i18n';
import { colors, PRESSED, showToast, space, TOUCH_SIZE } from '@/shared/ui';

import { useDismissAdviceMutation } from './dismissals';
import { useAdviceTexts } from './texts';

export function HideButton({ rule, title, hidden }: { rule: AdviceRule; title: string; hidden: boolean }) {
  const t = useAdviceTexts();
  const common = useCommonTexts();
  const failureText = useFailureText();
  const [dismiss, { isLoading }] = useDismissAdviceMutation();
  const Glyph = hidden ? Eye : X;

  async function setHidden(dismissed: boolean) {
    const { error } = await dismiss({ rule, dismissed });
    if (error) showToast(failureText(error), 'error');
    else if (dismissed)
      showToast(t('hidden.done'), 'done', { label: common('undo'), onPress: () => setHidden(false) });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t(hidden ? 'hidden.show' : 'hidden.hide')}: ${title}`}
      aria-busy={isLoading}
      onPress={() => !isLoading && setHidden(!hidden)}
      style={({ pressed }) => [styles.button, pressed && PRESSED]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.secondary} />
      ) : (
        <Glyph size={18} color={colors.secondary} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Its touch area reaches into the card's padding.
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -space.md,
    marginLeft: -space.xs,
  },
});
