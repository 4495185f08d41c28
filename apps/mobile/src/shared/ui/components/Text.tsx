import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TEXT_STYLES, type TextVariant, type Tone, TONES } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** The level at which a screen reader lists it. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export const Text = memo(function Text({ variant = 'body', tone, centered, heading, style, ...rest }: Props) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        TEXT_STYLES[variant],
        tone && { color: TONES[tone] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
});
