import { createNumberMask, formatWithMask } from 'react-native-mask-input';

/**
 * Arranges a field's text after an edit. The library's masks drop whatever does not fit, which turns
 * `450 000,00` into 45 000 000, so each is given only text whose meaning it keeps.
 */
export type Arrange = (text: string, previous: string) => string;

const THOUSANDS = createNumberMask({ delimiter: '\u00a0', precision: 0 });
const YEAR = [/\d/, /\d/, /\d/, /\d/, '-'];
const PAIR = [/\d/, /\d/];

const WHOLE_NUMBER = /^[1-9][\d\s]{0,20}$/;
const BEGUN_DAY = /^\d{5,7}$/;
const WHOLE_DAY = /^\d{4}-?\d{2}-?\d{2}$/;

/** What an edit put in: all but the start and the end that both texts share. */
function insertedInto(previous: string, text: string): string {
  const shared = Math.min(previous.length, text.length);
  let start = 0;
  while (start < shared && text[start] === previous[start]) start++;
  let end = 0;
  while (start + end < shared && text.at(-1 - end) === previous.at(-1 - end)) end++;
  return text.slice(start, text.length - end);
}

/** A pasted `20 00 000` is left for the parser to refuse, since a digit may be missing. */
export const groupThousands: Arrange = (text, previous) =>
  WHOLE_NUMBER.test(text) && !/\d\s+\d/.test(insertedInto(previous, text))
    ? formatWithMask({ text: text.replace(/\s/g, ''), mask: THOUSANDS }).masked
    : text;

/** The second hyphen waits for the eighth digit, so that `2028063` never passes for 3 June. */
export const hyphenateDay: Arrange = (text) => {
  if (WHOLE_DAY.test(text)) return formatWithMask({ text, mask: [...YEAR, ...PAIR, '-', ...PAIR] }).masked;
  return BEGUN_DAY.test(text) ? formatWithMask({ text, mask: [...YEAR, ...PAIR, /\d/] }).masked : text;
};
