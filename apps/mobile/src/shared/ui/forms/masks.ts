import { createNumberMask, formatWithMask } from 'react-native-mask-input';

/**
 * Arranges a field's text after an edit. The library's masks drop whatever does not fit, which turns
 * `450 000,00` into 45 000 000, so each is given only text whose meaning it keeps.
 */
export type Arrange = (text: string, previous: string) => string;

const THOUSANDS = createNumberMask({ delimiter: '\u00a0', precision: 0 });
const DAY = [/\d/, /\d/, /\d/, /\d/, '-', /\d/, /\d/, '-', /\d/, /\d/];

const WHOLE_NUMBER = /^[1-9][\d\s]{0,15}$/;
const UNSPLIT_DAY = /^\d{4}(\d{1,4}|-\d{3,4})$/;

/** A keystroke or a deletion, as against a paste: at most one character is new. */
function isKeyed(text: string, previous: string): boolean {
  let same = 0;
  while (same < text.length && text[same] === previous[same]) same++;
  return previous.slice(same).endsWith(text.slice(same + 1));
}

/** A pasted `20 00 000` is left for the parser to refuse, since a digit may be missing. */
export const groupThousands: Arrange = (text, previous) =>
  WHOLE_NUMBER.test(text) && (!/\s/.test(text) || isKeyed(text, previous))
    ? formatWithMask({ text: text.replace(/\s/g, ''), mask: THOUSANDS }).masked
    : text;

export const hyphenateDay: Arrange = (text) =>
  UNSPLIT_DAY.test(text) ? formatWithMask({ text, mask: DAY }).masked : text;
