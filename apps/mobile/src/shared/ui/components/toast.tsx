import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
// The package's container can only float over the screen, so its toast is used on its own.
import TimedToast from 'react-native-toast-notifications/lib/commonjs/toast';

import { colors, COLUMN_WIDTH, PRESSED, radius, space, TOUCH_SIZE } from '../theme';
import { Text } from './Text';

const DURATION_MS = { done: 3000, error: 6000, withAction: 8000 };

interface Toast {
  id: number;
  message: string;
  type: 'done' | 'error';
  /** Such as Undo. Pressing it also closes the toast. */
  action?: { label: string; onPress: () => void };
}

const CurrentToast = createContext<Toast | undefined>(undefined);

let toastsShown = 0;
let present: ((next: (shown?: Toast) => Toast | undefined) => void) | undefined;

/** Replaces the toast on screen, if there is one. */
export function showToast(message: string, type: Toast['type'] = 'done', action?: Toast['action']): void {
  const toast = { id: ++toastsShown, message, type, action };
  present?.(() => toast);
  AccessibilityInfo.announceForAccessibility(message);
}

/** For work that ends later. Its toast gives way to one that came meanwhile, such as an alert that it raised. */
export function prepareToast(message: string): () => void {
  const shownBefore = toastsShown;
  return () => {
    if (toastsShown === shownBefore) showToast(message);
  };
}

/** Holds the toast, which follows the user from screen to screen. */
export function ToastRoot({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  useEffect(() => {
    present = setToast;
    return () => (present = undefined);
  }, []);
  return <CurrentToast value={toast}>{children}</CurrentToast>;
}

/** A screen's place for the toast. It takes its room from the foot of the content, so it covers and moves nothing. */
export function ToastDock({ bottomInset = 0 }: { bottomInset?: number }) {
  const toast = use(CurrentToast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { id, message, type, action } = toast;
  const close = () => present?.((shown) => (shown === toast ? undefined : shown));
  return (
    <View style={[styles.dock, { paddingBottom: bottomInset + space.sm }]}>
      <TimedToast
        key={id}
        id={String(id)}
        open
        message={message}
        duration={DURATION_MS[action ? 'withAction' : type]}
        // Half-faded text has too little contrast.
        animationDuration={0}
        onHide={close}
        onDestroy={close}
        renderToast={() => (
          <View style={[styles.toast, type === 'error' && styles.error]}>
            <Text role="alert" variant="strong" tone="inverse" style={styles.message}>
              {message}
            </Text>
            {action && (
              <Pressable
                role="button"
                onPress={() => {
                  close();
                  action.onPress();
                }}
                style={({ pressed }) => [styles.action, pressed && PRESSED]}
              >
                <Text variant="strong" tone="inverse" style={styles.actionLabel}>
                  {action.label}
                </Text>
              </Pressable>
            )}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingTop: space.sm, paddingHorizontal: space.lg, backgroundColor: colors.page },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { justifyContent: 'center', minHeight: TOUCH_SIZE, paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
