import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

import { colors } from './colors';

export const FONT_FILES = { Manrope_400Regular, Manrope_700Bold };

const isWeb = Platform.OS === 'web';
const family = (name: keyof typeof FONT_FILES) => (isWeb ? `${name}, system-ui, sans-serif` : name);

export const fonts = { regular: family('Manrope_400Regular'), bold: family('Manrope_700Bold') };

// A phone scales points by the user's text size. A browser does that only for rem.
export const scalable = (points: number) => (isWeb ? (`${points / 16}rem` as unknown as number) : points);

/** Props for text in a bar, where it has room to grow only by `most` times. */
export function growingUpTo(most: number, size: number, lineHeight: number) {
  const capped = (points: number) =>
    isWeb ? (`min(${scalable(points)}, ${points * most}px)` as unknown as number) : points;
  return { maxFontSizeMultiplier: most, style: { fontSize: capped(size), lineHeight: capped(lineHeight) } };
}

export const textStyle = (size: number, lineHeight: number, weight: keyof typeof fonts): TextStyle => ({
  fontFamily: fonts[weight],
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
  color: colors.text,
});

export const TEXT_STYLES = StyleSheet.create({
  display: { ...textStyle(32, 40, 'bold'), color: colors.navy },
  pageTitle: textStyle(24, 32, 'bold'),
  figure: { ...textStyle(20, 28, 'bold'), color: colors.navy },
  cardTitle: { ...textStyle(16, 22, 'bold'), color: colors.navy },
  body: textStyle(15, 22, 'regular'),
  strong: textStyle(15, 22, 'bold'),
  // Safari zooms in on a field with smaller text.
  input: textStyle(16, 22, 'regular'),
  label: textStyle(13, 18, 'bold'),
  caption: { ...textStyle(13, 18, 'regular'), color: colors.secondary },
  capitals: {
    ...textStyle(11, 16, 'bold'),
    color: colors.secondary,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
