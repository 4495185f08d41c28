import type { ReactNode } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Room under the focused field for its error and for the footer. */
const CLEARANCE = 130;

/** Keeps the focused field in view above the keyboard. */
export function FieldScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}

/** Brings a focused field's error into view, which on a phone the scroller's clearance has done already. */
export function reveal(_field: View | null): void {}

export function AboveKeyboard({ children }: { children: ReactNode }) {
  // The keyboard covers the home bar, so the padding for that slides in behind it.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}
