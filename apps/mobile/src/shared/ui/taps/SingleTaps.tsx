import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, TextInput, View } from 'react-native';

import { DOUBLE_TAP } from './double-tap';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

const touchOf = ({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): Touch => ({
  pageX,
  pageY,
  timestamp,
});

const followsClosely = (first: Touch | undefined, second: Touch) =>
  first !== undefined &&
  second.timestamp - first.timestamp < DOUBLE_TAP.ms &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP.radius;

/** Takes the second tap of a double tap before any control inside it can, in dialogs too. */
export function SingleTaps({ children }: { children: ReactNode }) {
  const lastStart = useRef<Touch>(undefined);
  const lastTap = useRef<Touch>(undefined);

  function isSecondTap(event: GestureResponderEvent) {
    lastStart.current = touchOf(event);
    const selectsWord = event.target === TextInput.State.currentlyFocusedInput();
    return !selectsWord && followsClosely(lastTap.current, lastStart.current);
  }

  function rememberTap(event: GestureResponderEvent) {
    const end = touchOf(event);
    // A drag is no tap, so one flick may follow another at once.
    lastTap.current = followsClosely(lastStart.current, end) ? end : undefined;
  }

  return (
    <View
      testID="single-taps"
      style={styles.all}
      onStartShouldSetResponderCapture={isSecondTap}
      onTouchEnd={rememberTap}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ all: { flex: 1 } });
