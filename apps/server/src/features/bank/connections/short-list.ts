import type { Language } from '@mortgage-review/core';

const MOST_NAMED = 10;

const AND_MORE = {
  en: (count: number) => `and ${count} more`,
  sv: (count: number) => `och ${count} till`,
};

export function shortList(items: string[], language: Language): string {
  const named = items.slice(0, MOST_NAMED).join(', ');
  return items.length > MOST_NAMED ? `${named} ${AND_MORE[language](items.length - MOST_NAMED)}` : named;
}
