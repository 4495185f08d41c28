import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';

import { colors, COLUMN_WIDTH, radius, RAISED_SHADOW, space } from '../theme';
import { Text } from './Text';

const DURATION_MS = { done: 2500, error: 6000 };
const BELOW_HEADER = 64;

interface Toast {
  id: number;
  message: string;
  type: keyof typeof DURATION_MS;
}

let toastsShown = 0;
let present: ((toast: Toast) => void) | undefined;

/** Replaces the toast on screen, if there is one. */
export function showToast(message: string, type: Toast['type'] = 'done'): void {
  present?.({ id: ++toastsShown, message, type });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts keep clear of the header, Save and the tabs, and let touches through to what they cover. */
export function Toasts() {
  const [toast, setToast] = useState<Toast>();
  useEffect(() => {
    present = setToast;
    return () => (present = undefined);
  }, []);

  const show = useCallback(
    (container: ToastContainer | null) => {
      if (toast) container?.show(toast.message, { type: toast.type, duration: DURATION_MS[toast.type] });
    },
    [toast],
  );

  // Each toast gets its own container: in a shared one, a closing toast can take the next with it.
  return (
    toast && (
      <View id="toasts" style={styles.layer}>
        <ToastContainer
          key={toast.id}
          ref={show}
          placement="top"
          offsetTop={BELOW_HEADER}
          swipeEnabled={false}
          // Half-faded text has too little contrast.
          animationDuration={0}
          renderToast={({ message, type }) => (
            <View role="alert" style={[styles.toast, type === 'error' && styles.error]}>
              <Text variant="strong" tone="inverse">
                {message}
              </Text>
            </View>
          )}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: RAISED_SHADOW,
  },
  error: { backgroundColor: colors.error },
});
