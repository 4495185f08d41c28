import { formatWhole } from '@mortgage-review/core';
import { useState } from 'react';

import { defineTexts } from '../../lib/i18n';
import { TextField } from '../components/TextField';

const useTexts = defineTexts('liveField', {
  en: { range: 'Enter a figure from {{lowest}} to {{highest}}\u00a0{{unit}}.' },
  sv: { range: 'Ange ett tal från {{lowest}} till {{highest}}\u00a0{{unit}}.' },
});

export interface FigureRules {
  label: string;
  unit: string;
  lowest: number;
  highest: number;
  parse: (text: string) => number | null;
  format: (figure: number) => string;
}

interface Props {
  rules: FigureRules;
  /** The user's own figure, if there is one. */
  own: number | undefined;
  /** What the field shows when nothing is being typed. Null leaves it empty. */
  shown: number | null;
  onChange: (own: number | undefined) => void;
}

interface Typing {
  text: string;
  /** Stays in use for as long as the text is no usable figure. */
  before: number | undefined;
  isFinished?: boolean;
}

const RIGHT = { textAlign: 'right' } as const;

/** A figure that takes effect as it is typed, with no form around it. */
export function LiveField({ rules, own, shown, onChange }: Props) {
  const t = useTexts();
  const [typing, setTyping] = useState<Typing>();
  const { label, unit, lowest, highest, parse, format } = rules;

  function usable(text: string) {
    const figure = parse(text);
    return figure !== null && figure >= lowest && figure <= highest ? figure : undefined;
  }

  // Something else, such as a slider, has set the figure since.
  if (typing && own !== (usable(typing.text) ?? typing.before)) setTyping(undefined);

  function type(text: string) {
    const before = typing ? typing.before : own;
    setTyping({ text, before });
    onChange(usable(text) ?? before);
  }

  function finish() {
    const isWrong = typing && typing.text.trim() !== '' && usable(typing.text) === undefined;
    setTyping(isWrong ? { ...typing, isFinished: true } : undefined);
  }

  // More typing can mend "3 5", so only a figure that is too large is wrong at once.
  const hasError = typing && (typing.isFinished || (parse(typing.text) ?? 0) > highest);
  const range = () => t('range', { lowest: formatWhole(lowest), highest: formatWhole(highest), unit });

  return (
    <TextField
      label={label}
      hideLabel
      unit={unit}
      inputMode="decimal"
      selectTextOnFocus
      value={typing?.text ?? (shown === null ? '' : format(shown))}
      error={hasError ? range() : undefined}
      onChangeText={type}
      onBlur={finish}
      style={RIGHT}
    />
  );
}
