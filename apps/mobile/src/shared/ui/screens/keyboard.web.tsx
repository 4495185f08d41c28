// A browser makes room for its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardRoot } from 'react';
export { ScrollView as FieldScroller } from 'react-native';

/** A browser scrolls only as far as the focused input, which leaves its error behind the footer. */
export function reveal(field: HTMLElement | null): void {
  if (!field) return;
  field.style.scrollMargin = '12px';
  field.scrollIntoView({ block: 'nearest' });
}
