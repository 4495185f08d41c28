import type { Ending } from '../forecast/endings';
import type { Examined, Rule } from './card';

export const nextEnding = ({ endings }: Examined, kind: Ending['kind']): Ending | undefined =>
  endings.find((ending) => ending.kind === kind);

export const endingRule =
  (kind: Ending['kind']): Rule =>
  (examined) => {
    const ending = nextEnding(examined, kind);
    if (!ending) return null;
    const parts = ending.changes.filter(({ ends }) => ends).map(({ before }) => before);
    // A binding's date is in its terms, but a discount's is not.
    const marker = kind === 'discount-ends' ? ending.date : '';
    return { severity: 'warn', amount: ending.amount, ending, parts, marker };
  };
