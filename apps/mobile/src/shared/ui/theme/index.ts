export { colors, type Mood, MOODS, type Tone, TONES } from './colors';
export { COLUMN_WIDTH, PRESSED, radius, RAISED_SHADOW, space, TOUCH_SIZE } from './measures';
export { FONT_FILES, fonts, growingUpTo, scalable, TEXT_STYLES, textStyle, type TextVariant } from './text';
